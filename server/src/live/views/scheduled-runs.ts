import {
  calendarDay,
  DAY,
  formatInstant,
  SECOND,
  type Instant,
  type LineService,
} from '@ttr/contract';
import {
  arrivalAt,
  callCount,
  departureAt,
  instantOf,
  membersOf,
  servicesOn,
  type LineIndex,
  type Period,
  type Run,
  type Schedule,
} from '@ttr/planner';
import { timesOf } from '../state/run-times';

/** The runs that the timetable has under way on these lines at any time in the period. */
export function scheduledRuns(
  schedule: Schedule,
  lines: readonly LineIndex[],
  { from, until }: Period,
): Run[] {
  const { timeZone, courses, trips } = schedule;
  const runs: Run[] = [];
  const lastDay = calendarDay(until, timeZone);
  for (let day = calendarDay(from, timeZone) - 1; day <= lastDay; day++) {
    const running = servicesOn(schedule, day);
    const start = instantOf(schedule, day, 0);
    const [first, last] = [(from - start) / SECOND, (until - start) / SECOND];
    for (const line of lines) {
      for (const course of membersOf(schedule.lines.courses, line)) {
        for (const trip of membersOf(courses.trips, course)) {
          if (departureAt(schedule, trip, 0) > last) break;
          const ends = arrivalAt(schedule, trip, callCount(schedule, trip) - 1);
          if (running[trips.service[trip]] && ends >= first) {
            runs.push({ trip, day });
          }
        }
      }
    }
  }
  return runs;
}

export function serviceOn(
  schedule: Schedule,
  line: LineIndex,
  now: Instant,
): LineService {
  const period = { from: now, until: now + DAY };
  const starts = scheduledRuns(schedule, [line], period).map(run =>
    timesOf(schedule, run).dep(0),
  );
  const next = Math.min(...starts.filter(start => start > now));
  return {
    scheduledTrains: starts.filter(start => start <= now).length,
    nextDeparture:
      next < Infinity ? formatInstant(next, schedule.timeZone) : undefined,
  };
}
