import type { Day } from '@ttr/contract';
import type { Groups } from './groups';
import type {
  CallIndex,
  Column,
  CourseIndex,
  LabelIndex,
  LineIndex,
  LinkIndex,
  Seconds,
  ServiceIndex,
  StationIndex,
  StopIndex,
  TripIndex,
} from './indexes';

/** Bits of `lines.traits`. Every line has exactly one of the first three. */
export const RAIL = 1;
export const BUS = 2;
export const AIR = 4;
export const HIGH_SPEED = 8;

/** Bits of `calls.rules`. */
export const NO_PICKUP = 1;
export const NO_DROP_OFF = 2;

/** The time to change within one station, where the feed states none. */
export const DEFAULT_CHANGE_SECONDS = 120;

export const WALK_METRES_PER_SECOND = 80 / 60;

/**
 * Everything that the imported feeds say runs, as numbers alone, so that threads can share it.
 *
 * A *stop* is a platform and a *station* a whole complex. A *course* is one line's list of *calls*
 * in one direction; its *trips* differ only in their times and days. A *run* is a trip on one day.
 */
export interface Schedule {
  readonly timeZone: string;

  readonly stations: {
    readonly lat: Column<StationIndex>;
    readonly lon: Column<StationIndex>;
    readonly stops: Groups<StationIndex, StopIndex>;
  };

  readonly stops: {
    readonly station: Column<StopIndex, StationIndex>;
    readonly calls: Groups<StopIndex, CallIndex>;
  };

  readonly lines: {
    readonly traits: Column<LineIndex>;
    readonly courses: Groups<LineIndex, CourseIndex>;
  };

  /** Read through `runsOn`. */
  readonly services: {
    /** Bit 0 is Monday. */
    readonly weekdays: Column<ServiceIndex>;
    readonly firstDay: Column<ServiceIndex, Day>;
    readonly lastDay: Column<ServiceIndex, Day>;
    /** The days on which the weekly rule is wrong, in order. */
    readonly exceptions: Groups<ServiceIndex, Day>;
  };

  readonly courses: {
    readonly line: Column<CourseIndex, LineIndex>;
    /** 0 is `up`, 1 is `down`. */
    readonly direction: Column<CourseIndex>;
    /** Has one more entry than there are courses. */
    readonly firstCall: Column<CourseIndex, CallIndex>;
    /** In order of first departure. */
    readonly trips: Groups<CourseIndex, TripIndex>;
  };

  readonly calls: {
    readonly course: Column<CallIndex, CourseIndex>;
    readonly stop: Column<CallIndex, StopIndex>;
    readonly rules: Column<CallIndex>;
    /** The feed's `stop_sequence`. */
    readonly sequence: Column<CallIndex>;
  };

  readonly trips: {
    readonly course: Column<TripIndex, CourseIndex>;
    readonly service: Column<TripIndex, ServiceIndex>;
    readonly serviceType: Column<TripIndex, LabelIndex>;
    readonly headsign: Column<TripIndex, LabelIndex>;
    /** A trip's times start here in `times`. Has one more entry than there are trips. */
    readonly firstTime: Column<TripIndex>;
    readonly linksOut: Groups<TripIndex, LinkIndex>;
    readonly linksIn: Groups<TripIndex, LinkIndex>;
  };

  readonly times: {
    readonly arr: Column<number, Seconds>;
    readonly dep: Column<number, Seconds>;
  };

  /** Through trains: a rider on one trip may stay seated onto another. Trains split and join too. */
  readonly links: {
    readonly fromTrip: Column<LinkIndex, TripIndex>;
    readonly fromPosition: Column<LinkIndex>;
    readonly toTrip: Column<LinkIndex, TripIndex>;
    readonly toPosition: Column<LinkIndex>;
    /** 1 where the onward trip belongs to the next service day. */
    readonly dayShift: Column<LinkIndex>;
  };

  /** Every change that is possible, a stop to itself included. Changes are never chained. */
  readonly changes: {
    readonly from: Column<number, StopIndex>;
    readonly to: Column<number, StopIndex>;
    readonly seconds: Column<number, Seconds>;
    readonly leaving: Groups<StopIndex, number>;
    readonly reaching: Groups<StopIndex, number>;
  };
}
