import type { Schedule } from '../../schedule';
import type { Journey } from '../journey';
import { fasterFirst } from './burden';
import { doublesBack } from './doubling-back';
import { essentials } from './essentials';
import { dropOutclassed } from './outclassed';
import { fillWithVariety } from './variety';

export interface ListRules {
  size: number;
  /** A via station may well lie off the way. */
  mayDoubleBack: boolean;
}

/** The routes that a rider would weigh against each other, best first. */
export function shortlist(
  schedule: Schedule,
  journeys: readonly Journey[],
  { size, mayDoubleBack }: ListRules,
): Journey[] {
  const kept = essentials(journeys);
  const sensible = journeys.filter(
    journey =>
      !kept.includes(journey) &&
      (mayDoubleBack || !doublesBack(schedule, journey)),
  );
  const others = dropOutclassed(sensible, kept);
  return fillWithVariety(kept, others, size).sort(fasterFirst);
}
