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

/**
 * One run as a search meets it: at its expected times, and facing the search's way. The scan makes
 * one for every boarding, so its fields are declared, not defined: each is then written just once.
 */
export class RunView {
  declare readonly day: ServiceDay;
  declare readonly trip: TripIndex;
  declare readonly line: LineIndex;
  /** The position where the run ends for this search. */
  declare readonly last: Position;
  declare readonly exitMargin: Seconds;
  declare private readonly terrain: Terrain;
  declare private readonly times: RunTimes;
  declare private readonly firstCall: CallIndex;

  constructor(terrain: Terrain, day: ServiceDay, trip: TripIndex) {
    const { schedule, sign } = terrain;
    this.day = day;
    this.trip = trip;
    this.line = lineOf(schedule, trip);
    this.last = sign === FORWARD ? callCount(schedule, trip) - 1 : 0;
    this.exitMargin = entryMargin(schedule, this.line, opposite(sign));
    this.terrain = terrain;
    this.times = day.live?.find(trip)?.times ?? scheduledTimes(schedule, trip);
    this.firstCall = callAt(schedule, trip, 0);
  }

  get first(): Position {
    return callCount(this.terrain.schedule, this.trip) - 1 - this.last;
  }

  get entryMargin(): Seconds {
    return entryMargin(this.terrain.schedule, this.line, this.terrain.sign);
  }

  stopAt(position: Position): StopIndex {
    return this.terrain.schedule.calls.stop[this.firstCall + position];
  }

  leaves(position: Position): Tick {
    const { arr, dep } = this.times;
    return this.tickOf(this.terrain.sign === FORWARD ? dep : arr, position);
  }

  reaches(position: Position): Tick {
    const { arr, dep } = this.times;
    return this.tickOf(this.terrain.sign === FORWARD ? arr : dep, position);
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
