import {
  parseGeoPlace,
  SEARCH_DAYS,
  searchFault,
  type Instant,
  type RouteQuery,
  type SearchFault,
} from '@ttr/contract';
import type { Place, PlanRequest } from '@ttr/planner';
import { notFound, Refusal } from '../core/refusal';
import type { Network } from '../network';

const FAULT_MESSAGES: Record<SearchFault, string> = {
  'same-place': 'From must differ from To.',
  'via-is-an-end': 'Via must differ from From and To.',
  'date-out-of-range': `The date must be between yesterday and ${SEARCH_DAYS.after} days from today.`,
  'no-mode': 'At least one mode must be on.',
};

function stationOf(network: Network, id: string) {
  const station = network.findStation(id);
  if (station === undefined) throw notFound('station', id);
  return station;
}

function placeOf(network: Network, id: string): Place {
  const point = parseGeoPlace(id);
  if (point) return { point };
  if (id.startsWith('geo:') && network.findStation(id) === undefined) {
    throw new Refusal(
      'invalid-place',
      'Expected a location as geo:LAT,LON, in degrees.',
    );
  }
  return { station: stationOf(network, id) };
}

/** Checks a query and turns its ids into the planner's indexes. */
export function planRequestFor(
  query: RouteQuery,
  network: Network,
  now: Instant,
): PlanRequest {
  if (network.feeds.length === 0) {
    throw new Refusal(
      'no-timetable',
      'There is no timetable to search yet. Import one with "ttr import".',
      503,
    );
  }
  const request = {
    ...query,
    from: placeOf(network, query.from),
    to: placeOf(network, query.to),
    via: query.via === undefined ? undefined : stationOf(network, query.via),
    when: query.when === undefined ? now : Date.parse(query.when),
  };
  // Places are compared once resolved, since two ids can name one station.
  const [from, to, via] = [
    request.from,
    request.to,
    { station: request.via },
  ].map(place => JSON.stringify(place));
  const fault = searchFault(
    { ...request, from, to, via },
    now,
    network.timeZone,
  );
  if (fault) throw new Refusal(fault, FAULT_MESSAGES[fault]);
  return request;
}
