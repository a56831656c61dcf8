import { AIR, BUS, HIGH_SPEED, RAIL } from '@ttr/planner';

/** Trams, subways, railways, cable trams, cableways, funiculars and monorails. */
const BASIC_RAIL = [0, 1, 2, 5, 6, 7, 12];

/** By the hundreds of an extended route type. */
const EXTENDED_RAIL = [1, 3, 4, 5, 6, 9, 13, 14];
const EXTENDED_AIR = 11;

const HIGH_SPEED_RAIL = 101;

/** Whatever is neither rail nor air, ferries included, goes with the buses. */
export function traitsOf(routeType: number): number {
  const family = Math.floor(routeType / 100);
  if (routeType === HIGH_SPEED_RAIL) return RAIL | HIGH_SPEED;
  if (BASIC_RAIL.includes(routeType) || EXTENDED_RAIL.includes(family)) {
    return RAIL;
  }
  return family === EXTENDED_AIR ? AIR : BUS;
}
