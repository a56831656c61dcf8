import type { Seconds } from '../../schedule';
import { durationOf, type Journey } from '../journey';

const TRANSFER: Seconds = 5 * 60;
/** On top of the time that the walk takes. */
const WALKING_SURCHARGE = 0.5;
/** ¥30, or 30 cents, is worth about a minute. */
const SECONDS_PER_MINOR_UNIT = 2;

/** Time, changes and walking as one number of seconds. */
export const effortOf = (journey: Journey): Seconds =>
  durationOf(journey) +
  TRANSFER * journey.transfers +
  WALKING_SURCHARGE * journey.walking;

/** Effort and fare together. Among these journeys, an unknown fare counts as the dearest known. */
export function burdenAmong(
  journeys: readonly Journey[],
): (journey: Journey) => Seconds {
  const dearest = journeys.reduce((most, j) => Math.max(most, j.fare ?? 0), 0);
  return journey =>
    effortOf(journey) + SECONDS_PER_MINOR_UNIT * (journey.fare ?? dearest);
}

export function byBurden(journeys: readonly Journey[]): Journey[] {
  const burdenOf = burdenAmong(journeys);
  return journeys.toSorted(
    (a, b) => burdenOf(a) - burdenOf(b) || a.finish - b.finish,
  );
}

/** The list's own order: soonest finish, then fewest transfers, then latest start. */
export const fasterFirst = (a: Journey, b: Journey): number =>
  a.finish - b.finish ||
  a.transfers - b.transfers ||
  b.start - a.start ||
  (a.fare ?? Number.MAX_VALUE) - (b.fare ?? Number.MAX_VALUE) ||
  a.walking - b.walking;
