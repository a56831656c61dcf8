import {
  SECOND,
  serviceDayStart,
  weekday,
  type Day,
  type Instant,
} from '@ttr/contract';
import { membersOf } from './groups';
import type {
  CallIndex,
  LineIndex,
  Position,
  Seconds,
  ServiceIndex,
  StationIndex,
  TripIndex,
} from './indexes';
import type { Schedule } from './schedule';

/** A trip on one service day. */
export interface Run {
  trip: TripIndex;
  day: Day;
}

/** Part of a run, on one line. */
export interface Ride extends Run {
  board: Position;
  alight: Position;
  /** The rider is already on board from the ride before. */
  staySeated: boolean;
}

export interface WeeklyRule {
  weekdays: number;
  firstDay: Day;
  lastDay: Day;
}

export const weeklyRuleHolds = (rule: WeeklyRule, day: Day): boolean =>
  day >= rule.firstDay &&
  day <= rule.lastDay &&
  (rule.weekdays & (1 << weekday(day))) !== 0;

export function runsOn(
  { services }: Schedule,
  service: ServiceIndex,
  day: Day,
): boolean {
  const usually = weeklyRuleHolds(
    {
      weekdays: services.weekdays[service],
      firstDay: services.firstDay[service],
      lastDay: services.lastDay[service],
    },
    day,
  );
  for (const exception of membersOf(services.exceptions, service)) {
    if (exception >= day) return usually !== (exception === day);
  }
  return usually;
}

/** 1 for each service that runs on `day`; cheaper than `runsOn` for many trips. */
export const servicesOn = (schedule: Schedule, day: Day): Uint8Array =>
  Uint8Array.from({ length: schedule.services.weekdays.length }, (_, service) =>
    Number(runsOn(schedule, service, day)),
  );

export const callCount = ({ trips }: Schedule, trip: TripIndex): number =>
  trips.firstTime[trip + 1] - trips.firstTime[trip];

export const lineOf = (
  { trips, courses }: Schedule,
  trip: TripIndex,
): LineIndex => courses.line[trips.course[trip]];

export const callAt = (
  { trips, courses }: Schedule,
  trip: TripIndex,
  position: Position,
): CallIndex => courses.firstCall[trips.course[trip]] + position;

export const stationOfCall = (
  { stops, calls }: Schedule,
  call: CallIndex,
): StationIndex => stops.station[calls.stop[call]];

export const stationAt = (
  schedule: Schedule,
  trip: TripIndex,
  position: Position,
): StationIndex => stationOfCall(schedule, callAt(schedule, trip, position));

export const arrivalAt = (
  { trips, times }: Schedule,
  trip: TripIndex,
  position: Position,
): Seconds => times.arr[trips.firstTime[trip] + position];

export const departureAt = (
  { trips, times }: Schedule,
  trip: TripIndex,
  position: Position,
): Seconds => times.dep[trips.firstTime[trip] + position];

export const instantOf = (
  { timeZone }: Schedule,
  day: Day,
  seconds: Seconds,
): Instant => serviceDayStart(day, timeZone) + seconds * SECOND;
