import { DAY_SECONDS, metresBetween, type Point } from '@ttr/contract';
import { RAIL, type LinkInput, type ServiceInput } from '@ttr/planner';
import { getOrAdd, groupBy } from '../../core/multimap';
import { NONE, TransferType, type Transfer } from '../../formats/gtfs';
import { shareADay } from './calendars';
import type { PlacedFeed } from './imported-feed';
import type { Place } from './places';
import { traitsOf } from './route-types';
import type { JoinedTrip } from './trips';

const BLOCK_WAIT_SECONDS = 10 * 60;

/** A longer wait for "the next day's trip" is a slip in the feed's times, not a sleeper train. */
const OVERNIGHT_WAIT_SECONDS = 6 * 3600;

export interface LinkContext {
  feed: PlacedFeed;
  places: readonly Place[];
  /** What each of the feed's trips became. */
  tripsOf: readonly JoinedTrip[][];
  stations: readonly Point[];
  services: readonly ServiceInput[];
}

function statedLinks({ from, to }: Transfer, { places, tripsOf }: LinkContext) {
  const at = (stop: number) => (station: number) =>
    stop === NONE || station === places[stop].station;
  const onward = tripsOf[to.trip];
  return tripsOf[from.trip].flatMap((trip): LinkInput[] => {
    const fromPosition = trip.path.stations.findLastIndex(at(from.stop));
    const stations = onward.at(0)?.path.stations.slice(0, -1) ?? [];
    const toPosition = stations.findIndex(at(to.stop));
    if (fromPosition < 1 || toPosition < 0) return [];
    const wait = (next: JoinedTrip) =>
      next.dep[toPosition] - trip.arr[fromPosition];
    const sameDay = onward.find(next => wait(next) >= 0);
    const next = sameDay ?? onward[0];
    const overnight = wait(next) + DAY_SECONDS;
    if (!sameDay && (overnight < 0 || overnight > OVERNIGHT_WAIT_SECONDS)) {
      return [];
    }
    const ends = { fromTrip: trip.index, toTrip: next.index };
    return [{ ...ends, fromPosition, toPosition, dayShift: sameDay ? 0 : 1 }];
  });
}

/** It goes back the way it came. A loop also returns to its stations, but from the other side. */
function reverses(a: JoinedTrip, b: JoinedTrip, points: readonly Point[]) {
  const [before, junction] = a.path.stations.slice(-2);
  const after = b.path.stations[1];
  if (before === after) return true;
  if (!a.path.stations.includes(after) && !b.path.stations.includes(before)) {
    return false;
  }
  const squared = (x: number, y: number) =>
    metresBetween(points[x], points[y]) ** 2;
  const isSharp =
    squared(before, after) <
    squared(before, junction) + squared(junction, after);
  const sameWay =
    a.path.line === b.path.line && a.path.direction === b.path.direction;
  return isSharp && !sameWay;
}

function runsOnAs(a: JoinedTrip, b: JoinedTrip, points: readonly Point[]) {
  const wait = b.dep[0] - a.arr[a.arr.length - 1];
  return (
    wait >= 0 &&
    wait <= BLOCK_WAIT_SECONDS &&
    a.path.stations.at(-1) === b.path.stations[0] &&
    !reverses(a, b, points)
  );
}

/** Pairs of a block's trips, as places in the feed's list. Each service has one onward trip. */
function* blockPairs({ feed, tripsOf, stations, services }: LinkContext) {
  const overlaps = new Map<string, boolean>();
  const runTogether = (
    { service: a }: JoinedTrip,
    { service: b }: JoinedTrip,
  ) =>
    getOrAdd(overlaps, `${a} ${b}`, () => shareADay(services[a], services[b]));
  const inBlocks = feed.trips.flatMap(({ block, route }, row) =>
    block && traitsOf(feed.routes[route].type) & RAIL
      ? tripsOf[row].map(trip => ({ block, row, trip }))
      : [],
  );
  for (const block of groupBy(inBlocks, ({ block }) => block).values()) {
    block.sort((a, b) => a.trip.dep[0] - b.trip.dep[0]);
    for (const [i, from] of block.entries()) {
      const latest =
        from.trip.arr[from.trip.arr.length - 1] + BLOCK_WAIT_SECONDS;
      const linked = new Set<number>();
      for (
        let j = i + 1;
        j < block.length && block[j].trip.dep[0] <= latest;
        j++
      ) {
        const { trip } = block[j];
        if (linked.has(trip.service) || !runsOnAs(from.trip, trip, stations))
          continue;
        linked.add(trip.service);
        if (runTogether(from.trip, trip)) yield [from, block[j]];
      }
    }
  }
}

/** Where a rider may stay seated: as transfers.txt states, and else along a rail block. */
export function linksOf(context: LinkContext): LinkInput[] {
  const onBoard = context.feed.transfers.filter(
    ({ type }) => type >= TransferType.staySeated,
  );
  const stated = new Set(
    onBoard.map(({ from, to }) => `${from.trip} ${to.trip}`),
  );
  const links = onBoard
    .filter(({ type }) => type === TransferType.staySeated)
    .flatMap(transfer => statedLinks(transfer, context));
  for (const [from, to] of blockPairs(context)) {
    if (stated.has(`${from.row} ${to.row}`)) continue;
    links.push({
      fromTrip: from.trip.index,
      fromPosition: from.trip.arr.length - 1,
      toTrip: to.trip.index,
      toPosition: 0,
      dayShift: 0,
    });
  }
  const byEnds = links.map(
    l =>
      [
        `${l.fromTrip} ${l.fromPosition} ${l.toTrip} ${l.toPosition}`,
        l,
      ] as const,
  );
  return [...new Map(byEnds).values()];
}
