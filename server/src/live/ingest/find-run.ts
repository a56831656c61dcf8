import { calendarDay, type Day, type Instant } from '@ttr/contract';
import { runsOn, type Run, type Schedule, type TripIndex } from '@ttr/planner';
import { timesOf } from '../state/run-times';

/** The run of a trip on the day stated, or else the one nearest in time to `near`. */
export function findRun(
  schedule: Schedule,
  trip: TripIndex | undefined,
  day: Day | undefined,
  near: Instant,
): Run | undefined {
  if (trip === undefined) return undefined;
  const today = calendarDay(near, schedule.timeZone);
  const distance = (run: Run) => {
    const times = timesOf(schedule, run);
    return Math.max(times.dep(0) - near, near - times.arr(times.last));
  };
  const days = day === undefined ? [today, today - 1, today + 1] : [day];
  return days
    .map(candidate => ({ trip, day: candidate }))
    .sort((a, b) => distance(a) - distance(b))
    .find(run => runsOn(schedule, schedule.trips.service[trip], run.day));
}
