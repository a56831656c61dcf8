import {
  callAt,
  callCount,
  lineOf,
  type Column,
  type Schedule,
  type Seconds,
  type TripIndex,
} from '../schedule';
import { entryBan, entryMargin, FORWARD, type Sign } from './bearing';
import type { EntryVisitor } from './board';

/** Where one trip's times and call rules lie: in the schedule, or in the live overlay. */
export interface RunTimes {
  arr: Column<number, Seconds>;
  dep: Column<number, Seconds>;
  firstTime: number;
  rules: Column<number>;
  firstRule: number;
}

export const scheduledTimes = (
  schedule: Schedule,
  trip: TripIndex,
): RunTimes => ({
  arr: schedule.times.arr,
  dep: schedule.times.dep,
  firstTime: schedule.trips.firstTime[trip],
  rules: schedule.calls.rules,
  firstRule: callAt(schedule, trip, 0),
});

/** Visits each call at which a search of this sign may get on the trip. */
export function visitEntries(
  schedule: Schedule,
  trip: TripIndex,
  { arr, dep, firstTime, rules, firstRule }: RunTimes,
  sign: Sign,
  visit: EntryVisitor,
): void {
  const firstCall = callAt(schedule, trip, 0);
  const margin = entryMargin(schedule, lineOf(schedule, trip), sign);
  const times = sign === FORWARD ? dep : arr;
  const ban = entryBan(sign);
  const start = sign === FORWARD ? 0 : 1;
  const end = start + callCount(schedule, trip) - 1;
  for (let position = start; position < end; position++) {
    if (rules[firstRule + position] & ban) continue;
    const time = sign * times[firstTime + position] - margin;
    visit(schedule.calls.stop[firstCall + position], time, trip, position);
  }
}
