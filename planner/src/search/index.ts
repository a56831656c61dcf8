import type { Schedule } from '../schedule';

/** Raise it whenever `Timetable` changes shape: stored timetables are then prepared again. */
export const TIMETABLE_FORMAT = 1;

/** A schedule and its search index: nested plain objects of typed arrays, numbers and strings. */
export interface Timetable {
  readonly schedule: Schedule;
}

export const prepareTimetable = (schedule: Schedule): Timetable => ({
  schedule,
});
