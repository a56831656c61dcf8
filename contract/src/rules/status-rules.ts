import type { LineState, LineStatus } from '../records/status';
import {
  calendarDay,
  instantAt,
  MINUTE,
  parseHoursMinutes,
  timeOfDay,
  type Instant,
} from './time';

/** After this long, "resumed" counts as normal. */
export const RESUMED_FOR = 60 * MINUTE;

/** A live feed that says nothing for this long no longer earns "normal". */
export const SILENT_AFTER = 10 * MINUTE;

const WORST_FIRST: readonly LineState[] = [
  'suspended',
  'delay',
  'resumed',
  'info',
  'normal',
];

export const worstFirst = (a: LineState, b: LineState): number =>
  WORST_FIRST.indexOf(a) - WORST_FIRST.indexOf(b);

/** Trains are late or not running. */
export const isTrouble = (state: LineState): boolean =>
  state === 'delay' || state === 'suspended';

/** Part of every day, as "HH:mm". It includes `from`, excludes `to`, and may cross midnight. */
export interface DailyHours {
  from: string;
  to: string;
}

export function withinHours(
  instant: Instant,
  hours: DailyHours,
  zone: string,
): boolean {
  const time = timeOfDay(instant, zone);
  const from = parseHoursMinutes(hours.from);
  const to = parseHoursMinutes(hours.to);
  return from <= to ? time >= from && time < to : time >= from || time < to;
}

/** `instant` itself, or the end of the hours if it lies within them. */
export function firstOutsideHours(
  instant: Instant,
  hours: DailyHours,
  zone: string,
): Instant {
  if (!withinHours(instant, hours, zone)) return instant;
  const to = parseHoursMinutes(hours.to);
  const day =
    calendarDay(instant, zone) + Number(timeOfDay(instant, zone) > to);
  // When the clocks change, the hour at which they end may not exist, or exist twice.
  return Math.max(instant, instantAt(day, to, zone));
}

/** A status that the phone has been unable to renew no longer vouches for "normal". */
export function isOutdated(
  { state, updatedAt, checkedAt, silent, offHours }: LineStatus,
  now: Instant,
): boolean {
  if (state === 'resumed') return now >= Date.parse(updatedAt) + RESUMED_FOR;
  if (state !== 'normal' || silent || offHours) return false;
  return now >= Date.parse(checkedAt) + SILENT_AFTER;
}
