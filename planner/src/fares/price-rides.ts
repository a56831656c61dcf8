import type { Ticket } from '@ttr/contract';
import type { Ride, Schedule } from '../schedule';
import {
  byDistance,
  measure,
  shareOut,
  splitRides,
  type MeasuredRide,
  type Stretch,
} from './stretches';
import type { Tariff } from './tariff';
import { ticketsFor } from './tickets';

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

/** One surcharge for each train, however many lines it runs over. */
function surchargesFor(
  { surcharged, surcharges }: Tariff,
  rides: readonly MeasuredRide[],
  ticket: Ticket,
): Stretch[] {
  return splitRides(
    rides,
    (before, ride) =>
      ride.staySeated && surcharged[ride.trip] === surcharged[before.trip],
  ).map(part => {
    const table = surcharged[part[0].trip];
    return table
      ? byDistance(surcharges[table - 1], part, ticket)
      : { rides: part, price: 0, estimated: false };
  });
}

export function priceRides(
  schedule: Schedule,
  tariff: Tariff,
  rides: readonly Ride[],
  ticket: Ticket,
): Pricing {
  const measured = rides.map(ride => measure(schedule, tariff, ride));
  const tickets = ticketsFor(schedule, tariff, measured, ticket);
  const surcharges = surchargesFor(tariff, measured, ticket);
  const extras: (number | null)[] = [];
  for (const stretch of surcharges) extras.push(...shareOut(stretch));

  const prices: RidePrice[] = [];
  for (const stretch of tickets) {
    shareOut(stretch).forEach((share, i) => {
      const extra = extras[prices.length];
      prices.push({
        fare: share === null || extra === null ? null : share + extra,
        surcharge: extra ?? 0,
        continues: i > 0,
      });
    });
  }
  return {
    rides: prices,
    currency: tariff.currency,
    estimated: [...tickets, ...surcharges].some(part => part.estimated),
  };
}
