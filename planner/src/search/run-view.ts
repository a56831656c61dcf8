import type { Instant } from '@ttr/contract';
import {
  callAt,
  callCount,
  lineOf,
  type CallIndex,
  type Closure,
  type Column,
  type LineIndex,
  type Position,
  type Seconds,
  type StopIndex,
  type TripIndex,
} from '../schedule';
import { entryBan, entryMargin, FORWARD, opposite } from './bearing';
import type { Obstacles } from './obstacles';
import { scheduledTimes, type RunTimes } from './run-times';
import type { ServiceDay } from './service-day';
import type { Terrain } from './terrain';
import type { Tick } from './time-axis';

/** One run as a search meets it: at its expected times, and facing the search's way. */
export class RunView {
  readonly line: LineIndex;
  /** The positions where the run begins and ends for this search. */
  readonly first: Position;
  readonly last: Position;
  readonly entryMargin: Seconds;
  readonly exitMargin: Seconds;
  private readonly times: RunTimes;
  private readonly firstCall: CallIndex;
  private readonly leaving: Column<number, Seconds>;
  private readonly reaching: Column<number, Seconds>;

  constructor(
    private readonly terrain: Terrain,
    readonly day: ServiceDay,
    readonly trip: TripIndex,
  ) {
    const { schedule, sign } = terrain;
    const times = day.live?.find(trip)?.times ?? scheduledTimes(schedule, trip);
    this.line = lineOf(schedule, trip);
    const terminus = callCount(schedule, trip) - 1;
    this.first = sign === FORWARD ? 0 : terminus;
    this.last = terminus - this.first;
    this.entryMargin = entryMargin(schedule, this.line, sign);
    this.exitMargin = entryMargin(schedule, this.line, opposite(sign));
    this.times = times;
    this.firstCall = callAt(schedule, trip, 0);
    this.leaving = sign === FORWARD ? times.dep : times.arr;
    this.reaching = sign === FORWARD ? times.arr : times.dep;
  }

  stopAt(position: Position): StopIndex {
    return this.terrain.schedule.calls.stop[this.firstCall + position];
  }

  leaves(position: Position): Tick {
    return this.tickOf(this.leaving, position);
  }

  reaches(position: Position): Tick {
    return this.tickOf(this.reaching, position);
  }

  mayEnter(position: Position): boolean {
    return this.allows(position, entryBan(this.terrain.sign));
  }

  mayExit(position: Position): boolean {
    return this.allows(position, entryBan(opposite(this.terrain.sign)));
  }

  arrival(position: Position): Instant {
    return this.terrain.axis.instantAt(this.tickOf(this.times.arr, position));
  }

  departure(position: Position): Instant {
    return this.terrain.axis.instantAt(this.tickOf(this.times.dep, position));
  }

  /** What closes the hop between two neighbouring positions, given in either order. */
  closureBetween(
    a: Position,
    b: Position,
    obstacles: Obstacles,
  ): Closure | undefined {
    const from = Math.min(a, b);
    const [dep, arr] = [this.departure(from), this.arrival(from + 1)];
    return obstacles.closureOver(this.firstCall + from, dep, arr);
  }

  private tickOf(times: Column<number, Seconds>, position: Position): Tick {
    const seconds = times[this.times.firstTime + position];
    return (this.terrain.sign * seconds + this.day.offset) | 0;
  }

  private allows(position: Position, ban: number): boolean {
    return (this.times.rules[this.times.firstRule + position] & ban) === 0;
  }
}
