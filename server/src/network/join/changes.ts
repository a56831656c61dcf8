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

/** Between two feeds, the later import's radius holds. */
function walkRadius({ lead: a }: Complex, { lead: b }: Complex) {
  const later = a.feed.importNumber > b.feed.importNumber ? a : b;
  return later.feed.walkRadius;
}

function* neighbours({ stations, of }: Places) {
  const widest = Math.max(0, ...[...of.keys()].map(feed => feed.walkRadius));
  for (const [a, b, metres] of pairsWithin(stations, widest)) {
    const radius = walkRadius(a, b);
    if (radius > 0 && metres <= radius) yield [a, b];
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
    const [here, there] = pair.map(({ members }) =>
      stopsAt(members.filter(place => place.traits)),
    );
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
