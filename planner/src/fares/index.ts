import type { Ticket } from '@ttr/contract';
import type { Column, LineIndex, Ride, Schedule, TripIndex } from '../schedule';

/** Plain data, so that it can be posted to a worker. */
export interface Tariff {
  currency: string;
  /** Lines priced on one ticket share a group; -1 where there is none. */
  fareGroup: Column<LineIndex>;
  /** 1 for a trip that costs more than the ordinary fare. */
  surcharged: Column<TripIndex>;
}

export interface RidePrice {
  /** Surcharge included; null when unknown. */
  fare: number | null;
  surcharge: number;
  /** On the same ticket as the ride before. */
  continues: boolean;
}

export interface Pricing {
  rides: RidePrice[];
  currency: string;
  estimated: boolean;
}

export function priceRides(
  _schedule: Schedule,
  { currency }: Tariff,
  rides: readonly Ride[],
  _ticket: Ticket,
): Pricing {
  const unknown = { fare: null, surcharge: 0, continues: false };
  return { rides: rides.map(() => unknown), currency, estimated: false };
}
