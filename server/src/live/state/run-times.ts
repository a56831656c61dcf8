import { SECOND, type Instant } from '@ttr/contract';
import {
  arrivalAt,
  callAt,
  callCount,
  departureAt,
  instantOf,
  type LiveRun,
  type Position,
  type Run,
  type Schedule,
} from '@ttr/planner';

/** A train stands at a call, or is under way from it. */
export interface Spot {
  position: Position;
  underWay: boolean;
}

export interface RunTimes {
  last: Position;
  arr(position: Position): Instant;
  dep(position: Position): Instant;
}

/** Many timetables give one time for both arriving and leaving. */
const SHORTEST_STOP = 25 * SECOND;

/** A class, because a realtime message makes several for each of its thousands of trips. */
class TimesOfRun implements RunTimes {
  readonly last: Position;
  private readonly dayStart: Instant;

  constructor(
    private readonly schedule: Schedule,
    private readonly run: Run,
    private readonly live?: LiveRun,
  ) {
    this.last = callCount(schedule, run.trip) - 1;
    this.dayStart = instantOf(schedule, run.day, 0);
  }

  arr(at: Position): Instant {
    const scheduled = arrivalAt(this.schedule, this.run.trip, at);
    return (
      this.dayStart + (scheduled + (this.live?.arrDelay[at] ?? 0)) * SECOND
    );
  }

  dep(at: Position): Instant {
    const scheduled = departureAt(this.schedule, this.run.trip, at);
    return (
      this.dayStart + (scheduled + (this.live?.depDelay[at] ?? 0)) * SECOND
    );
  }
}

/** A run's scheduled times, or with `live` its expected ones. */
export const timesOf = (
  schedule: Schedule,
  run: Run,
  live?: LiveRun,
): RunTimes => new TimesOfRun(schedule, run, live);

/** Where the times put a train; at either end of its trip before and after it. */
export function spotAt(times: RunTimes, instant: Instant): Spot {
  let position = 0;
  while (position < times.last && times.dep(position) < instant) position++;
  const arrives = Math.min(
    times.arr(position),
    times.dep(position) - SHORTEST_STOP,
  );
  return position > 0 && instant < arrives
    ? { position: position - 1, underWay: true }
    : { position, underWay: false };
}

/** When a train reaches a spot, and when it leaves it. */
export const stayAt = (times: RunTimes, { position, underWay }: Spot) =>
  underWay
    ? { from: times.dep(position), until: times.arr(position + 1) }
    : { from: times.arr(position), until: times.dep(position) };

export const sequenceAt = (
  schedule: Schedule,
  { trip }: Run,
  position: Position,
): number => schedule.calls.sequence[callAt(schedule, trip, position)];

/** The first call of at least this sequence, or the number of calls if there is none. */
export function positionFrom(
  schedule: Schedule,
  run: Run,
  sequence: number,
  from: Position = 0,
): Position {
  const count = callCount(schedule, run.trip);
  let position = from;
  while (position < count && sequenceAt(schedule, run, position) < sequence) {
    position++;
  }
  return position;
}

/** Tells runs apart in a Map, for trips below 2^32. */
export const runKey = ({ trip, day }: Run): number => day * 2 ** 32 + trip;
