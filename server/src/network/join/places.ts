import { foldName, type Point } from '@ttr/contract';
import { RAIL, type StationIndex, type StopIndex } from '@ttr/planner';
import { groupBy } from '../../core/multimap';
import { centreOf, NONE, type Stop } from '../../formats/gtfs';
import { idIn, type PlacedFeed } from './imported-feed';
import { pairsWithin } from './nearby';
import { traitsOf } from './route-types';

const SAME_STATION_METRES = 500;

/** A row of some feed's stops.txt. */
export interface Place extends Point {
  id: string;
  feed: PlacedFeed;
  row: Stop;
  parent?: Place;
  children: Place[];
  /** The traits of the lines that call here; 0 if none does. */
  traits: number;
  station: StationIndex;
  /** `NONE` for a station that only holds other stops. */
  stop: StopIndex;
}

export interface Complex extends Point {
  /** Gives the station its id and name. */
  lead: Place;
  members: Place[];
}

export interface Places {
  /** Each feed's places, in the order of its stops. */
  of: ReadonlyMap<PlacedFeed, Place[]>;
  stations: Complex[];
  stops: Place[];
}

function placesOf(feed: PlacedFeed): Place[] {
  const places = feed.stops.map((row): Place => ({
    id: idIn(feed, row.id),
    lat: row.lat,
    lon: row.lon,
    feed,
    row,
    children: [],
    traits: 0,
    station: NONE,
    stop: NONE,
  }));
  for (const place of places) {
    if (place.row.parent === NONE) continue;
    place.parent = places[place.row.parent];
    place.parent.children.push(place);
  }
  const patternTraits = feed.patterns.map(() => 0);
  for (const { pattern, route } of feed.trips) {
    if (pattern !== NONE)
      patternTraits[pattern] |= traitsOf(feed.routes[route].type);
  }
  feed.patterns.forEach((calls, i) => {
    for (const { stop } of calls) places[stop].traits |= patternTraits[i];
  });
  return places;
}

const isDeclared = (place: Place) =>
  place.row.isStation || place.children.length > 0;

/** Nearest pairs first. Two stations that their feeds declared stay two. */
function joinNamesakes(namesakes: Place[], groupOf: Map<Place, Place[]>) {
  const pairs = [...pairsWithin(namesakes, SAME_STATION_METRES)];
  for (const [a, b] of pairs.sort((x, y) => x[2] - y[2])) {
    const [mine = [], theirs = []] = [groupOf.get(a), groupOf.get(b)];
    if (mine === theirs) continue;
    if (mine.some(isDeclared) && theirs.some(isDeclared)) continue;
    mine.push(...theirs);
    for (const place of theirs) groupOf.set(place, mine);
  }
}

/** A railway's name for the place beats a bus company's. */
function complexOf(tops: Place[]): Complex {
  const members = tops.flatMap(top => [top, ...top.children]);
  const hasRail = (top: Place) =>
    [top, ...top.children].some(place => place.traits & RAIL);
  const rail = tops.filter(hasRail);
  const leading = rail.length > 0 ? rail : tops;
  const declared = leading.find(isDeclared);
  const { lat, lon } = declared ?? centreOf(leading);
  return { lead: declared ?? leading[0], members, lat, lon };
}

export function joinPlaces(feeds: readonly PlacedFeed[]): Places {
  const of = new Map(feeds.map(feed => [feed, placesOf(feed)]));
  const tops = [...of.values()].flat().filter(place => !place.parent);
  const groupOf = new Map(tops.map(top => [top, [top]]));
  for (const [name, namesakes] of groupBy(tops, top =>
    foldName(top.row.name),
  )) {
    if (name) joinNamesakes(namesakes, groupOf);
  }
  const groups = groupBy(tops, top => groupOf.get(top));
  const stations = [...groups.values()].map(complexOf);

  const stops: Place[] = [];
  stations.forEach(({ lead, members }, station) => {
    for (const place of members) {
      place.station = station;
      const onlyHolds =
        place === lead && place.children.length > 0 && !place.traits;
      if (!onlyHolds) place.stop = stops.push(place) - 1;
    }
  });
  return { of, stations, stops };
}
