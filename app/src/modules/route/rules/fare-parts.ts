import type { Route } from '@ttr/contract';
import { ridesOf, type Ride } from './journey';

/** Rides that are priced together. Their separate fares are only shares, which no machine sells. */
export interface FarePart {
  rides: Ride[];
  first: Ride;
  last: Ride;
  /** Surcharges included; null when unknown. */
  fare: number | null;
}

export function fareParts(route: Route): FarePart[] {
  const parts: FarePart[] = [];
  for (const ride of ridesOf(route)) {
    const open = ride.fareContinues ? parts.at(-1) : undefined;
    if (open) {
      open.rides.push(ride);
      open.last = ride;
      open.fare =
        open.fare === null || ride.fare === null ? null : open.fare + ride.fare;
    } else {
      parts.push({ rides: [ride], first: ride, last: ride, fare: ride.fare });
    }
  }
  return parts;
}

export const surchargeOf = ({ rides }: FarePart): number =>
  rides.reduce((sum, ride) => sum + (ride.surcharge ?? 0), 0);
