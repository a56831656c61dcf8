import { metresBetween } from '@ttr/contract';
import {
  DEFAULT_CHANGE_SECONDS,
  WALK_METRES_PER_SECOND,
  type ChangeInput,
} from '@ttr/planner';
import { groupBy } from '../../core/multimap';
import {
  NONE,
  TransferType,
  type Transfer,
  type TransferEnd,
} from '../../formats/gtfs';
import { changeRules, coveredBy, type PlannerStop } from './boarding';
import { pairsWithin } from './nearby';
import type { Complex, Place, Places } from './places';

const defaultSeconds = (from: PlannerStop, to: PlannerStop) =>
  Math.max(
    DEFAULT_CHANGE_SECONDS,
    Math.ceil(metresBetween(from.place, to.place) / WALK_METRES_PER_SECOND),
  );

function secondsUnder(rule: Transfer, from: PlannerStop, to: PlannerStop) {
  if (rule.seconds !== NONE) return rule.seconds;
  return rule.type === TransferType.timed ? 0 : defaultSeconds(from, to);
}

/** GTFS's order: trips before routes, both sides before one, and then stops before stations. */
function specificity({ from, to }: Transfer, places: readonly Place[]) {
  const weight = ({ stop, route, trip }: TransferEnd) =>
    (trip !== NONE ? 9 : route !== NONE ? 3 : 0) +
    (places[stop].parent ? 1 : 0);
  return weight(from) + weight(to);
}

const served = ({ members }: Complex) => members.filter(place => place.traits);

/** Between two feeds, the later import's radius holds. */
function walkRadius({ lead: a }: Complex, { lead: b }: Complex) {
  const later = a.feed.importNumber > b.feed.importNumber ? a : b;
  return later.feed.walkRadius;
}

/** Measured between the nearest stops: the middles of 東京 and 大手町 are too far apart. */
function* neighbours({ stations, of }: Places) {
  const widest = Math.max(0, ...[...of.keys()].map(feed => feed.walkRadius));
  const stops = stations.flatMap((station, number) =>
    served(station).map(({ lat, lon }) => ({ lat, lon, station, number })),
  );
  const seen = new Set<number>();
  for (const [a, b, metres] of pairsWithin(stops, widest)) {
    const radius = walkRadius(a.station, b.station);
    if (a.number === b.number || radius === 0 || metres > radius) continue;
    const pair =
      Math.min(a.number, b.number) * stations.length +
      Math.max(a.number, b.number);
    if (!seen.has(pair)) yield [a.station, b.station];
    seen.add(pair);
  }
}

/** Every change that a rider can make: the defaults first, then the feeds' rules over them. */
export function joinChanges(
  places: Places,
  stops: readonly PlannerStop[],
): ChangeInput[] {
  const leaving = stops.map(() => new Map<number, number>());
  const copiesOf = groupBy(stops, stop => stop.place);
  const stopsAt = (members: readonly Place[]) =>
    members.flatMap(place => copiesOf.get(place) ?? []);

  function connect(
    starts: PlannerStop[],
    ends: PlannerStop[],
    rule?: Transfer,
  ) {
    for (const from of starts) {
      for (const to of ends) {
        const times = leaving[from.index];
        if (!rule) times.set(to.index, defaultSeconds(from, to));
        else if (rule.type === TransferType.impossible) times.delete(to.index);
        else times.set(to.index, secondsUnder(rule, from, to));
      }
    }
  }

  for (const { members } of places.stations) {
    connect(stopsAt(members), stopsAt(members));
  }
  for (const pair of neighbours(places)) {
    const [here, there] = pair.map(station => stopsAt(served(station)));
    connect(here, there);
    connect(there, here);
  }
  for (const [feed, rows] of places.of) {
    const stopsUnder = ({ stop, route, trip }: TransferEnd) =>
      stopsAt(coveredBy(rows[stop])).filter(copy =>
        trip === NONE
          ? route === NONE || copy.route === route
          : copy.trip === trip,
      );
    const rules = changeRules(feed).sort(
      (a, b) => specificity(a, rows) - specificity(b, rows),
    );
    for (const rule of rules) {
      connect(stopsUnder(rule.from), stopsUnder(rule.to), rule);
    }
  }

  return leaving.flatMap((times, from) =>
    Array.from(times, ([to, seconds]) => ({ from, to, seconds })),
  );
}
