import { metresBetween, type Point, type WalkPace } from '@ttr/contract';
import {
  WALK_METRES_PER_SECOND,
  type Schedule,
  type Seconds,
  type StationIndex,
} from '../schedule';
import { atPace } from '../search';
import type { Place } from './world';

/** A place, or a dock by its position in the world's list. */
export type Spot = Place | { dock: number; point: Point };

/** Getting somewhere under one's own power, which can begin at any time. */
export interface Move {
  mode: 'walk' | 'bike';
  from: Spot;
  to: Spot;
  seconds: Seconds;
  metres: number;
  fare: number | null;
}

/** Streets are about this much longer than the straight line. */
const STREET_FACTOR = 1.25;

export const stationPoint = (
  { stations }: Schedule,
  station: StationIndex,
): Point => ({ lat: stations.lat[station], lon: stations.lon[station] });

export const pointOf = (schedule: Schedule, spot: Spot): Point =>
  'point' in spot ? spot.point : stationPoint(schedule, spot.station);

export const streetMetres = (schedule: Schedule, a: Spot, b: Spot): number =>
  Math.round(
    STREET_FACTOR * metresBetween(pointOf(schedule, a), pointOf(schedule, b)),
  );

export const wholeMinutes = (seconds: Seconds): Seconds =>
  Math.max(1, Math.ceil(seconds / 60)) * 60;

/** A walk whose time the timetable states. */
export const timedWalk = (
  schedule: Schedule,
  from: Spot,
  to: Spot,
  seconds: Seconds,
): Move => {
  const metres = streetMetres(schedule, from, to);
  return { mode: 'walk', from, to, seconds, metres, fare: 0 };
};

/** A walk timed from the map. */
export function streetWalk(
  schedule: Schedule,
  from: Spot,
  to: Spot,
  pace: WalkPace,
): Move {
  const walk = timedWalk(schedule, from, to, 0);
  const seconds = atPace(walk.metres / WALK_METRES_PER_SECOND, pace);
  return { ...walk, seconds: wholeMinutes(seconds) };
}

export const secondsOf = (moves: readonly Move[]): Seconds =>
  moves.reduce((sum, move) => sum + move.seconds, 0);

const METRES_PER_DEGREE_OF_LATITUDE = 111_000;

/** Those of `count` points that lie within `radius` metres in a straight line, nearest first. */
export function nearby(
  centre: Point,
  radius: number,
  count: number,
  pointAt: (index: number) => Point,
): { index: number; metres: number }[] {
  const band = radius / METRES_PER_DEGREE_OF_LATITUDE;
  const found = [];
  for (let index = 0; index < count; index++) {
    const point = pointAt(index);
    if (Math.abs(point.lat - centre.lat) > band) continue;
    const metres = metresBetween(centre, point);
    if (metres <= radius) found.push({ index, metres });
  }
  return found.sort((a, b) => a.metres - b.metres);
}
