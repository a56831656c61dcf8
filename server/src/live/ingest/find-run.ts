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
  let nearest: Run | undefined;
  let least = Infinity;
  for (const candidate of day === undefined
    ? [today, today - 1, today + 1]
    : [day]) {
    const run = { trip, day: candidate };
    const times = timesOf(schedule, run);
    const distance = Math.max(
      times.dep(0) - near,
      near - times.arr(times.last),
    );
    if (
      distance < least &&
      runsOn(schedule, schedule.trips.service[trip], candidate)
    ) {
      nearest = run;
      least = distance;
    }
  }
  return nearest;
}
