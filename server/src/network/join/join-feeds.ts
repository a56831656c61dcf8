import { JAPAN } from '@ttr/contract';
import { buildSchedule, prepareTimetable } from '@ttr/planner';
import { NONE } from '../../formats/gtfs';
import type { PreparedNetwork } from '../prepared-network';
import { buildTextTable } from '../text-table';
import { boardingOf, type PlannerStop } from './boarding';
import { servicesOf } from './calendars';
import { joinChanges } from './changes';
import { linesOf, operatorsOf, stationOf, surveyFeed } from './facts';
import { joinFares } from './fare-books';
import { placeFeeds, type ImportedFeed } from './imported-feed';
import { linksOf } from './links';
import { joinPlaces } from './places';
import { traitsOf } from './route-types';
import { addTrips, type Running } from './trips';

/** Makes one network of all feeds, which share a time zone. */
export function joinFeeds(imported: readonly ImportedFeed[]): PreparedNetwork {
  const feeds = placeFeeds(imported);
  const places = joinPlaces(feeds);
  const { stations } = places;
  const services = feeds.flatMap(servicesOf);
  const lines = feeds.flatMap(linesOf);
  const stops = places.stops.map((place, index): PlannerStop => ({
    index,
    place,
    route: NONE,
    trip: NONE,
  }));
  const running: Running = { courses: [], trips: [] };
  const sizes = stations.map(() => 0);

  const parts = Array.from(places.of, ([feed, rows]) => {
    const tripsOf = addTrips(
      feed,
      rows,
      boardingOf(feed, rows, stops),
      running,
    );
    const links = linksOf({ feed, places: rows, tripsOf, stations, services });
    const facts = {
      ...surveyFeed(feed, tripsOf.flat(), services, sizes),
      stations: new Set(rows.map(place => place.station)).size,
      links: links.length,
    };
    return { links, facts };
  });

  const schedule = buildSchedule({
    ...running,
    timeZone: feeds.at(0)?.timeZone ?? JAPAN,
    stations,
    stops: stops.map(({ place }) => place),
    lines: lines.map(line => ({ traits: traitsOf(line.routeType) })),
    services,
    links: parts.flatMap(part => part.links),
    changes: joinChanges(places, stops),
  });
  return {
    feeds: parts.map(part => part.facts),
    timetable: prepareTimetable(schedule),
    feedFares: joinFares(
      feeds,
      stops.map(stop => stop.place),
    ),
    operators: feeds.flatMap(operatorsOf),
    lines,
    stations: stations.map((complex, i) => stationOf(complex, sizes[i])),
    stops: stops.map(({ place }) => ({
      id: place.id,
      platform: place.row.platform,
    })),
    labels: [{ name: '' }, ...feeds.flatMap(feed => feed.labels)],
    tripIds: buildTextTable(running.trips.map(trip => trip.id)),
  };
}
