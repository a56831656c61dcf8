import type { FareBook, FeedFares } from '@ttr/planner';
import { append } from '../../core/multimap';
import { NONE } from '../../formats/gtfs';
import type { PlacedFeed } from './imported-feed';
import type { Place } from './places';

/** A fare without rules applies everywhere, unless its operator's other fares have some. */
function flatFares({ fares }: PlacedFeed): number[] {
  const ruled = new Set(fares.filter(f => f.hasRules).map(f => f.agency));
  const isRuled = (agency: number) =>
    agency === NONE ? ruled.size > 0 : ruled.has(agency) || ruled.has(NONE);
  return fares.flatMap(({ agency }, i) => (isRuled(agency) ? [] : i));
}

function rulesOf(feed: PlacedFeed): FareBook['rules'] {
  const { fare, route, origin, destination } = feed.fareRules;
  const flat = flatFares(feed);
  const order = fare
    .map((_, i) => i)
    .sort((a, b) => origin[a] - origin[b] || destination[a] - destination[b]);
  // Flat fares name no zone, so they sort first.
  const column = (read: (rule: number) => number) => {
    const values = new Int32Array(flat.length + order.length).fill(NONE);
    values.set(order.map(read), flat.length);
    return values;
  };
  const rules = {
    origin: column(i => origin[i]),
    destination: column(i => destination[i]),
    line: column(i => (route[i] === NONE ? NONE : feed.firstLine + route[i])),
    fare: column(i => fare[i]),
  };
  rules.fare.set(flat);
  return rules;
}

function bookOf(feed: PlacedFeed): FareBook {
  const zonesOf = new Map<number, number[]>();
  feed.fareRules.contains.forEach((zone, i) => {
    if (zone !== NONE) append(zonesOf, feed.fareRules.fare[i], zone);
  });
  return {
    currency: feed.fares.at(0)?.currency ?? '',
    fares: feed.fares.map(
      ({ price, icPrice, agency, transfers, seconds }, i) => ({
        paper: price,
        ic: icPrice,
        agency,
        transfers,
        seconds,
        zones: [...new Set(zonesOf.get(i))],
      }),
    ),
    rules: rulesOf(feed),
  };
}

/** A platform without a zone of its own lies in its station's. */
const zoneOf = ({ row, parent }: Place) =>
  row.zone === NONE ? (parent?.row.zone ?? NONE) : row.zone;

export const joinFares = (
  feeds: readonly PlacedFeed[],
  stops: readonly Place[],
): FeedFares => ({
  books: feeds.map(bookOf),
  book: new Int32Array(feeds.flatMap((feed, i) => feed.routes.map(() => i))),
  agency: new Int32Array(feeds.flatMap(feed => feed.routes.map(r => r.agency))),
  zone: new Int32Array(stops.map(zoneOf)),
});
