import type { Seconds } from '../../schedule';
import { durationOf, type Journey } from '../journey';
import { fasterFirst } from './burden';

/** How far behind the fastest route the fewest-transfers and the cheapest may finish. */
export const allowanceBehind = (fastestDuration: Seconds): Seconds =>
  Math.max(60 * 60, Math.ceil(fastestDuration / 2));

const leastBy = (journeys: Journey[], measure: (journey: Journey) => number) =>
  journeys.reduce((best, next) =>
    measure(next) < measure(best) ? next : best,
  );

function winnersOf(journeys: readonly Journey[]): Journey[] {
  const inOrder = journeys.toSorted(fasterFirst);
  const fastest = inOrder.at(0);
  if (!fastest) return [];
  const latest = fastest.finish + allowanceBehind(durationOf(fastest));
  const contenders = inOrder.filter(journey => journey.finish <= latest);
  return [
    fastest,
    leastBy(contenders, journey => journey.transfers),
    leastBy(contenders, journey => journey.fare ?? Infinity),
    inOrder.find(journey => journey.ordinary) ?? fastest,
  ];
}

/**
 * The routes that stay whatever the other filters think. Not everyone can cycle, so a bicycle takes
 * no title from a train, and is kept beside it.
 */
export function essentials(journeys: readonly Journey[]): Journey[] {
  const fastest = journeys.toSorted(fasterFirst).slice(0, 1);
  const direct = journeys.filter(journey => journey.rides.length === 0);
  const riding = journeys.filter(
    journey => journey.rides.length > 0 && !journey.cycles,
  );
  return [...new Set([...fastest, ...direct, ...winnersOf(riding)])];
}
