import type { Ticket } from '@ttr/contract';
import type {
  CallIndex,
  Column,
  LineIndex,
  Seconds,
  StationIndex,
  StopIndex,
  TripIndex,
} from '../schedule';

/** In place of a group, table or zone that is absent; in a rule or a limit, it allows anything. */
export const ANY = -1;

/** Minor units, by kind of ticket. */
export type Prices = Readonly<Record<Ticket, number>>;

/** Shortest first. A distance beyond the last band has no known price. */
export type Bands = readonly (Prices & { upToMetres: number })[];

export interface FareGroup {
  bands: Bands;
  /** Each boarding pays anew, as on a bus. */
  perBoarding: boolean;
}

/** Off a change between two groups, in either order. */
export interface Discount extends Prices {
  groups: readonly [number, number];
  /** Where the change must be made; anywhere if empty. */
  stations: readonly StationIndex[];
  /** The longest that each of the two tickets may be. */
  upToMetres: number;
}

export interface FeedFare extends Prices {
  /** A place in its feed's agencies. */
  agency: number;
  transfers: number;
  seconds: Seconds;
  /** Exactly the zones that the journey must pass through, if there are any. */
  zones: readonly number[];
}

/** One feed's fares, with its rules in order of origin and then destination. */
export interface FareBook {
  currency: string;
  fares: readonly FeedFare[];
  rules: Record<'origin' | 'destination' | 'line' | 'fare', Int32Array>;
}

/** What the feeds themselves say of fares. Zones and agencies are numbered within a feed. */
export interface FeedFares {
  books: readonly FareBook[];
  book: Column<LineIndex>;
  agency: Column<LineIndex>;
  zone: Column<StopIndex>;
}

/** Plain data, so that it can be posted to a worker. */
export interface Tariff {
  currency: string;
  /** Lines priced on one ticket share a group; -1 where there is none, and the feed's fares hold. */
  fareGroup: Column<LineIndex>;
  groups: readonly FareGroup[];
  discounts: readonly Discount[];
  /** 0 for a trip at the ordinary fare; otherwise its table in `surcharges`, counted from 1. */
  surcharged: Column<TripIndex>;
  surcharges: readonly Bands[];
  /** The length of the hop that leaves each call, and 1 where that was read off the map. */
  hopMetres: Column<CallIndex>;
  hopEstimated: Column<CallIndex>;
  feedFares: FeedFares;
}
