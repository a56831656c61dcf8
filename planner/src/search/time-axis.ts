import {
  riderDayStart,
  SECOND,
  serviceDayStart,
  type Day,
  type Instant,
} from '@ttr/contract';
import type { Seconds } from '../schedule';
import { FORWARD, type Sign } from './bearing';
import type { Timetable } from './timetable';

/** Whole seconds on a search's own axis, where later in the search is always greater. */
export type Tick = number;

/** Later than any search looks, yet small enough to add to. */
export const NEVER: Tick = 2 ** 28;

/** The clock of one search, which starts in one rider's day and may ride through the night. */
export class TimeAxis {
  /** The first tick of each following rider's day. No search goes past the last. */
  readonly turns: readonly Tick[];
  /** The service days whose trips can be met, in calendar order. */
  readonly serviceDays: readonly Day[];
  private readonly zero: Instant;
  private readonly zone: string;

  constructor(
    { schedule, nights }: Timetable,
    readonly sign: Sign,
    readonly day: Day,
  ) {
    this.zone = schedule.timeZone;
    this.zero = serviceDayStart(day, this.zone);
    this.turns = Array.from({ length: nights + 1 }, (_, night) =>
      sign === FORWARD
        ? this.tickAt(riderDayStart(day + night + 1, this.zone))
        : this.tickAt(riderDayStart(day - night, this.zone)) + 1,
    );
    const first = day - (sign === FORWARD ? nights : 2 * nights);
    this.serviceDays = Array.from(
      { length: 2 * nights + 2 },
      (_, i) => first + i,
    );
  }

  get end(): Tick {
    return this.turns[this.turns.length - 1];
  }

  tickAt(instant: Instant): Tick {
    return Math.ceil((this.sign * (instant - this.zero)) / SECOND) | 0;
  }

  instantAt(tick: Tick): Instant {
    return this.zero + this.sign * tick * SECOND;
  }

  /** What to add to a service day's times, once signed, to get ticks. */
  offsetOf(serviceDay: Day): Seconds {
    return this.tickAt(serviceDayStart(serviceDay, this.zone));
  }

  /** How many times the rider's day has turned by `tick`. */
  nightsBy(tick: Tick): number {
    let nights = 0;
    while (tick >= this.turns[nights]) nights++;
    return nights;
  }
}
