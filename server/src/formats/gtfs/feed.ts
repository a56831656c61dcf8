import type { Day, Named, Point } from '@ttr/contract';

/*
 * A feed as it is stored: checked and compact, but not yet interpreted. Rows point at each other by
 * their place in a list. Data folders hold this shape, so a later release must still read it.
 */

/** In place of an index or a number that the feed does not give. */
export const NONE = -1;

export interface Agency extends Named {
  id: string;
}

export interface Route extends Named {
  id: string;
  agency: number;
  type: number;
  code?: string;
  colour?: string;
}

export interface Stop extends Named, Point {
  id: string;
  kana: string;
  /** Declared a station, by `location_type`. */
  isStation: boolean;
  /** The top of its `parent_station` chain. */
  parent: number;
  zone: number;
  code?: string;
  platform?: string;
}

export interface Service {
  id: string;
  /** Bit 0 is Monday. */
  weekdays: number;
  firstDay: Day;
  lastDay: Day;
  added: Day[];
  removed: Day[];
}

export interface Call {
  stop: number;
  sequence: number;
  /** The planner's `NO_PICKUP` and `NO_DROP_OFF` bits. */
  rules: number;
}

export interface Trip {
  id: string;
  route: number;
  service: number;
  direction: number;
  /** Both are places in `labels`. */
  shortName: number;
  headsign: number;
  block?: string;
  /** Its place in `patterns`; `NONE` for a trip that was left out. */
  pattern: number;
  /** Where its times start in `times`. */
  firstTime: number;
}

export interface Frequency {
  trip: number;
  start: number;
  end: number;
  headway: number;
}

export const TransferType = {
  timed: 1,
  impossible: 3,
  staySeated: 4,
  reboard: 5,
} as const;

export interface TransferEnd {
  stop: number;
  route: number;
  trip: number;
}

export interface Transfer {
  type: number;
  seconds: number;
  from: TransferEnd;
  to: TransferEnd;
}

export interface Fare {
  /** In minor units. */
  price: number;
  icPrice: number;
  currency: string;
  agency: number;
  /** `NONE` means no limit, for both. */
  transfers: number;
  seconds: number;
  /** The feed has rules for it, usable or not. A fare with none applies everywhere. */
  hasRules: boolean;
}

/** Columns, as there can be millions. `NONE` matches anything. */
export type FareRules = Record<
  'fare' | 'route' | 'origin' | 'destination' | 'contains',
  Int32Array
>;

export interface Feed {
  timeZone: string;
  agencies: Agency[];
  routes: Route[];
  stops: Stop[];
  services: Service[];
  /** Label 0 is empty. */
  labels: Named[];
  /** The lists of calls that trips share. */
  patterns: Call[][];
  trips: Trip[];
  times: { arr: Int32Array; dep: Int32Array };
  frequencies: Frequency[];
  transfers: Transfer[];
  fares: Fare[];
  fareRules: FareRules;
}
