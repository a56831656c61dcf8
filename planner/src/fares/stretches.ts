import type { Ticket } from '@ttr/contract';
import { callAt, lineOf, type Ride, type Schedule } from '../schedule';
import type { Bands, Tariff } from './tariff';

export interface MeasuredRide extends Ride {
  group: number;
  metres: number;
  estimated: boolean;
}

/** Consecutive rides that have one price. */
export interface Stretch {
  rides: readonly MeasuredRide[];
  price: number | null;
  /** The price rests on a distance read off the map. */
  estimated: boolean;
}

export function measure(
  schedule: Schedule,
  tariff: Tariff,
  ride: Ride,
): MeasuredRide {
  const { trip, day, board, alight, staySeated } = ride;
  const end = callAt(schedule, trip, alight);
  let metres = 0;
  let estimated = false;
  for (let call = callAt(schedule, trip, board); call < end; call++) {
    metres += tariff.hopMetres[call];
    estimated ||= tariff.hopEstimated[call] === 1;
  }
  const group = tariff.fareGroup[lineOf(schedule, trip)];
  return { trip, day, board, alight, staySeated, group, metres, estimated };
}

export const metresOf = (rides: readonly MeasuredRide[]): number =>
  rides.reduce((sum, ride) => sum + ride.metres, 0);

/** Cuts the rides wherever one does not go with the ride before it. */
export function splitRides(
  rides: readonly MeasuredRide[],
  goesWith: (before: MeasuredRide, ride: MeasuredRide) => boolean,
): MeasuredRide[][] {
  const parts: MeasuredRide[][] = [];
  rides.forEach((ride, i) => {
    if (i > 0 && goesWith(rides[i - 1], ride))
      parts[parts.length - 1].push(ride);
    else parts.push([ride]);
  });
  return parts;
}

export function byDistance(
  bands: Bands,
  rides: readonly MeasuredRide[],
  ticket: Ticket,
): Stretch {
  const metres = metresOf(rides);
  const band = bands.find(({ upToMetres }) => metres <= upToMetres);
  const distanceMatters = band !== undefined && bands.length > 1;
  return {
    rides,
    price: band?.[ticket] ?? null,
    estimated: distanceMatters && rides.some(ride => ride.estimated),
  };
}

/** Each ride's part of the price, by distance. The parts add up to it exactly. */
export function shareOut({ rides, price }: Stretch): (number | null)[] {
  if (price === null) return rides.map(() => null);
  // A metre more for each ride, so that rides of no length divide too.
  const whole = metresOf(rides) + rides.length;
  let [covered, paid] = [0, 0];
  return rides.map(({ metres }) => {
    covered += metres + 1;
    const share = Math.round((price * covered) / whole) - paid;
    paid += share;
    return share;
  });
}
