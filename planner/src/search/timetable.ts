import { DAY_SECONDS, DAY_TURNS_AT, SECOND } from '@ttr/contract';
import type { Schedule } from '../schedule';
import { BACKWARD, FORWARD, type Sign } from './bearing';
import { buildBoard, type Board } from './board';
import { buildHops, type Hops } from './hops';
import { findLeaders } from './leaders';
import { scheduledTimes, visitEntries } from './run-times';

/** Raise it whenever `Timetable` changes shape: stored timetables are then prepared again. */
export const TIMETABLE_FORMAT = 5;

/** A schedule and its search index: nested plain objects of typed arrays, numbers and strings. */
export interface Timetable {
  readonly schedule: Schedule;
  readonly departures: Board;
  readonly arrivals: Board;
  readonly hops: Hops;
  readonly leaders: Record<'forward' | 'backward', Int32Array>;
  /** How many nights the longest trip runs into; at least one. */
  readonly nights: number;
  /** 1 if any trip may be under way when the rider's day turns. */
  readonly runsOvernight: number;
}

const scheduledBoard = (schedule: Schedule, sign: Sign) =>
  buildBoard(schedule.stops.station.length, visit => {
    for (let trip = 0; trip < schedule.trips.course.length; trip++) {
      visitEntries(schedule, trip, scheduledTimes(schedule, trip), sign, visit);
    }
  });

export function prepareTimetable(schedule: Schedule): Timetable {
  const departures = scheduledBoard(schedule, FORWARD);
  const turn = DAY_TURNS_AT / SECOND;
  const arrivals = scheduledBoard(schedule, BACKWARD);
  return {
    schedule,
    departures,
    arrivals,
    hops: buildHops(schedule),
    leaders: {
      forward: findLeaders(schedule, FORWARD),
      backward: findLeaders(schedule, BACKWARD),
    },
    nights: Math.max(1, Math.floor(-arrivals.earliest / DAY_SECONDS)),
    runsOvernight: Number(
      departures.earliest < turn || -arrivals.earliest >= DAY_SECONDS + turn,
    ),
  };
}
