import holidayJp from '@holiday-jp/holiday_jp';
import {
  formatDay,
  JAPAN,
  weekday,
  type Day,
  type DayType,
} from '@ttr/contract';
import { servicesOn, type Schedule, type ServiceIndex } from '@ttr/planner';
import { append, groupBy } from '../core/multimap';

/** Long enough to meet every type of day several times, and for a phone that stays offline. */
const DAYS_AHEAD = 21;
const SATURDAY = 5;

export interface CalendarDay {
  day: Day;
  date: string;
  /** What the day would be by the wall calendar alone. */
  nominal: DayType;
  running: Uint8Array;
}

function nominalType(day: Day, zone: string): DayType {
  if (zone === JAPAN && formatDay(day) in holidayJp.holidays) return 'holiday';
  if (weekday(day) === SATURDAY) return 'saturday';
  return weekday(day) > SATURDAY ? 'holiday' : 'weekday';
}

export const comingDays = (schedule: Schedule, today: Day): CalendarDay[] =>
  Array.from({ length: DAYS_AHEAD }, (_, ahead) => ({
    day: today + ahead,
    date: formatDay(today + ahead),
    nominal: nominalType(today + ahead, schedule.timeZone),
    running: servicesOn(schedule, today + ahead),
  }));

/** Which of `services` run on a day, as a text to compare. */
export const patternOf = (
  { running }: CalendarDay,
  services: readonly ServiceIndex[],
): string => services.filter(service => running[service]).join();

const NOTHING_RUNS = '';

/** The commonest pattern with any trains, so that days outside the timetable's dates don't count. */
function usualPattern(patterns: readonly string[]): string {
  const alike = groupBy(patterns.filter(Boolean), pattern => pattern);
  const commonest = [...alike.values()].sort((a, b) => b.length - a.length);
  return commonest.at(0)?.[0] ?? NOTHING_RUNS;
}

/**
 * Sorts the coming days into types by what a line's services really do on them: a 30 December
 * that runs the holiday services is a holiday. A one-off day with no trains has no type.
 */
export function daysByType(
  days: readonly CalendarDay[],
  services: readonly ServiceIndex[],
): Map<DayType, CalendarDay[]> {
  const usual = new Map(
    [...groupBy(days, day => day.nominal)].map(([type, ofType]) => [
      type,
      usualPattern(ofType.map(day => patternOf(day, services))),
    ]),
  );
  if ([...usual.values()].every(pattern => pattern === NOTHING_RUNS)) {
    return new Map();
  }
  const types = new Map<DayType, CalendarDay[]>();
  for (const day of days) {
    const pattern = patternOf(day, services);
    const candidates = [day.nominal, 'holiday', 'weekday', 'saturday'] as const;
    const match = candidates.find(type => usual.get(type) === pattern);
    if (match ?? pattern !== NOTHING_RUNS)
      append(types, match ?? day.nominal, day);
  }
  return types;
}
