import type { StopIndex } from '@ttr/planner';
import { append, getOrAdd } from '../../core/multimap';
import {
  NONE,
  TransferType,
  type Transfer,
  type TransferEnd,
} from '../../formats/gtfs';
import type { PlacedFeed } from './imported-feed';
import type { Place } from './places';

/**
 * A stop as the planner sees it. Where a transfer rule singles out a route or trip, its calls get
 * their own copy of the stop, so that the planner needs only stop-to-stop change times.
 */
export interface PlannerStop {
  index: StopIndex;
  place: Place;
  route: number;
  trip: number;
}

export interface Boarding {
  /** Some rule names this trip. */
  singlesOut(trip: number): boolean;
  stopFor(place: Place, route: number, trip: number): StopIndex;
}

export const changeRules = (feed: PlacedFeed): Transfer[] =>
  feed.transfers.filter(({ type }) => type < TransferType.staySeated);

/** A rule for a station covers its stops. */
export const coveredBy = (place: Place): Place[] => [place, ...place.children];

/** Adds the copies that it makes to `stops`. */
export function boardingOf(
  feed: PlacedFeed,
  places: readonly Place[],
  stops: PlannerStop[],
): Boarding {
  const scoped = changeRules(feed)
    .flatMap(({ from, to }) => [from, to])
    .filter(end => end.route !== NONE || end.trip !== NONE);
  const endsAt = new Map<Place, TransferEnd[]>();
  for (const end of scoped) {
    for (const place of coveredBy(places[end.stop])) append(endsAt, place, end);
  }
  const namedTrips = new Set(scoped.map(end => end.trip));
  const copies = new Map<string, StopIndex>();

  return {
    singlesOut: trip => namedTrips.has(trip),
    stopFor(place, route, anyTrip) {
      const ends = endsAt.get(place) ?? [];
      const trip = ends.some(end => end.trip === anyTrip) ? anyTrip : NONE;
      const byRoute = ends.some(
        end => end.trip === NONE && end.route === route,
      );
      if (trip === NONE && !byRoute) return place.stop;
      return getOrAdd(
        copies,
        `${place.stop} ${route} ${trip}`,
        () => stops.push({ index: stops.length, place, route, trip }) - 1,
      );
    },
  };
}
