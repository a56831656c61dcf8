import { NO_PICKUP, type ServiceInput } from '@ttr/planner';
import { brokenFeed } from '../../formats/gtfs';
import type {
  FeedFacts,
  LineFacts,
  OperatorFacts,
  StationFacts,
} from '../network';
import { busiestServices, spanOf } from './calendars';
import { idIn, type PlacedFeed } from './imported-feed';
import type { Complex } from './places';
import type { JoinedTrip } from './trips';

/** Such as JY17 or M-08. Other stop codes are a bus company's pole numbers. */
const STATION_NUMBER = /^[A-Z]{1,3}[ -]?\d{1,3}(?:-\d)?$/;

export const operatorsOf = (feed: PlacedFeed): OperatorFacts[] =>
  feed.agencies.map(agency => ({
    ...agency,
    id: idIn(feed, agency.id),
    feed: feed.name,
  }));

export const linesOf = (feed: PlacedFeed): LineFacts[] =>
  feed.routes.map(({ id, agency, type, ...look }) => ({
    ...look,
    id: idIn(feed, id),
    operatorId: idIn(feed, feed.agencies[agency].id),
    routeType: type,
  }));

export function stationOf(
  { lead, members }: Complex,
  size: number,
): StationFacts {
  const { id, name, nameEn, kana } = lead.row;
  const namesakes = members
    .map(place => place.row)
    .filter(row => row.name === name);
  const codes = members.flatMap(({ row }) => row.code ?? []);
  return {
    id: lead.id,
    name: name || (members.find(place => place.row.name)?.row.name ?? id),
    nameEn: nameEn ?? namesakes.find(row => row.nameEn)?.nameEn,
    kana: kana || (namesakes.find(row => row.kana)?.kana ?? ''),
    codes: [...new Set(codes.filter(code => STATION_NUMBER.test(code)))],
    size,
  };
}

/** Sums up a feed, and adds its busiest day's departures to `sizes`. */
export function surveyFeed(
  feed: PlacedFeed,
  trips: readonly JoinedTrip[],
  allServices: readonly ServiceInput[],
  sizes: number[],
): Omit<FeedFacts, 'stations' | 'links'> {
  const { name, firstService, walkRadius } = feed;
  const services = allServices.slice(
    firstService,
    firstService + feed.services.length,
  );
  const counts = services.map(() => 0);
  for (const trip of trips) counts[trip.service - firstService]++;
  const days = services
    .flatMap((service, i) => (counts[i] > 0 ? (spanOf(service) ?? []) : []))
    .sort((a, b) => a - b);
  if (days.length === 0) {
    throw brokenFeed(
      'No trip runs on any day. Check calendar.txt and calendar_dates.txt.',
    );
  }
  const [firstDay, lastDay] = [days[0], days[days.length - 1]];

  const busy = busiestServices(services, counts, [firstDay, lastDay]);
  let stopTimes = 0;
  for (const { service, path } of trips) {
    stopTimes += path.calls.length;
    if (!busy[service - firstService]) continue;
    for (let i = 0; i < path.calls.length - 1; i++) {
      if (!(path.calls[i].rules & NO_PICKUP)) sizes[path.stations[i]]++;
    }
  }
  return {
    name,
    firstDay,
    lastDay,
    walkRadius,
    operators: feed.agencies.length,
    lines: feed.routes.length,
    trips: trips.length,
    stopTimes,
  };
}
