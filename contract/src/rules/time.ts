import { tzOffset } from '@date-fns/tz/tzOffset';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_SECONDS = DAY / SECOND;

export const JAPAN = 'Asia/Tokyo';

/** The rider's day turns at 03:00: at 00:20 on Saturday it is still Friday night. */
export const DAY_TURNS_AT = 3 * HOUR;

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

/** A calendar date, as days since 1970-01-01. */
export type Day = number;

/** Japan has no daylight saving, which spares phones their unreliable `Intl` zones. */
export function zoneOffset(instant: Instant, zone: string): number {
  return zone === JAPAN ? 9 * HOUR : tzOffset(zone, new Date(instant)) * MINUTE;
}

const wallClock = (instant: Instant, zone: string) =>
  instant + zoneOffset(instant, zone);

export const calendarDay = (instant: Instant, zone: string): Day =>
  Math.floor(wallClock(instant, zone) / DAY);

export const riderDay = (instant: Instant, zone: string): Day =>
  Math.floor((wallClock(instant, zone) - DAY_TURNS_AT) / DAY);

/** Milliseconds after midnight that the zone's clocks show. */
export const timeOfDay = (instant: Instant, zone: string): number =>
  wallClock(instant, zone) - calendarDay(instant, zone) * DAY;

/** When the zone's clocks show `time` (milliseconds, possibly past 24:00) on `day`. */
export function instantAt(day: Day, time: number, zone: string): Instant {
  const wall = day * DAY + time;
  return wall - zoneOffset(wall - zoneOffset(wall, zone), zone);
}

export const riderDayStart = (day: Day, zone: string): Instant =>
  instantAt(day, DAY_TURNS_AT, zone);

/** GTFS counts from noon minus twelve hours, which is not midnight when the clocks change. */
export const serviceDayStart = (day: Day, zone: string): Instant =>
  instantAt(day, 12 * HOUR, zone) - 12 * HOUR;

/** 0 is Monday and 6 is Sunday. */
export const weekday = (day: Day): number => (((day + 3) % 7) + 7) % 7;

export const formatDay = (day: Day): string =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const parseDay = (isoDate: string): Day => Date.parse(isoDate) / DAY;

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

/** Milliseconds as "HH:mm", running on past 24:00. */
export const formatHoursMinutes = (time: number): string =>
  `${twoDigits(time / HOUR)}:${twoDigits((time % HOUR) / MINUTE)}`;

export function parseHoursMinutes(text: string): number {
  const [hours, minutes] = text.split(':');
  return Number(hours) * HOUR + Number(minutes) * MINUTE;
}

export const formatClock = (instant: Instant, zone: string): string =>
  formatHoursMinutes(timeOfDay(instant, zone));

/** ISO 8601 to the second, with the zone's offset. */
export function formatInstant(instant: Instant, zone: string): string {
  const offset = zoneOffset(instant, zone);
  const wall = new Date(instant + offset).toISOString().slice(0, 19);
  return `${wall}${offset < 0 ? '-' : '+'}${formatHoursMinutes(Math.abs(offset))}`;
}

/** Whole minutes late. Every screen words a delay through this, so they agree. */
export const minutesLate = (scheduled: Instant, expected: Instant): number =>
  Math.max(0, differenceInMinutes(expected, scheduled));
