import type { Mode } from '@ttr/contract';
import {
  AIR,
  BUS,
  HIGH_SPEED,
  lineOf,
  RAIL,
  type LineIndex,
  type TripIndex,
} from '../schedule';
import type { PlanRequest, World } from './world';

const MODE_TRAITS: Record<Mode, number> = {
  rail: RAIL,
  bus: BUS,
  air: AIR,
  bike: 0,
};

export const modeTraits = (modes: readonly Mode[]): number =>
  modes.reduce((traits, mode) => traits | MODE_TRAITS[mode], 0);

/** A further limit that one search puts on top of the rider's own. */
export interface Restriction {
  /** No surcharge and no flight. */
  ordinaryOnly?: boolean;
  keepsLine?: (line: LineIndex) => boolean;
}

export function admission(
  { workspace, tariff }: World,
  { modes, avoidHighSpeed, avoidPaidExpress }: PlanRequest,
  { ordinaryOnly = false, keepsLine }: Restriction,
): (trip: TripIndex) => boolean {
  const { schedule } = workspace.timetable;
  const wanted = modeTraits(modes);
  const avoided = (avoidHighSpeed ? HIGH_SPEED : 0) | (ordinaryOnly ? AIR : 0);
  const paysNoSurcharge = avoidPaidExpress || ordinaryOnly;
  return trip => {
    const line = lineOf(schedule, trip);
    const traits = schedule.lines.traits[line];
    return (
      (traits & wanted) !== 0 &&
      (traits & avoided) === 0 &&
      !(paysNoSurcharge && tariff.surcharged[trip]) &&
      (keepsLine === undefined || keepsLine(line))
    );
  };
}
