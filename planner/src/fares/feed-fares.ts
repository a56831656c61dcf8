import { DAY_SECONDS, type Ticket } from '@ttr/contract';
import {
  callAt,
  departureAt,
  lineOf,
  type Position,
  type Ride,
  type Schedule,
} from '../schedule';
import { ANY, type FareBook, type FeedFare, type FeedFares } from './tariff';

/** The first rule at or after this origin and destination. */
function firstRule({ rules }: FareBook, origin: number, destination: number) {
  let [low, high] = [0, rules.fare.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const order =
      rules.origin[middle] - origin || rules.destination[middle] - destination;
    if (order < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The fares whose rules allow a journey between two zones on `line`. */
function faresOn(book: FareBook, from: number, to: number, line: number) {
  const { rules } = book;
  const fares: number[] = [];
  for (const origin of [from, ANY]) {
    for (const destination of [to, ANY]) {
      const end = firstRule(book, origin, destination + 1);
      for (let i = firstRule(book, origin, destination); i < end; i++) {
        if (rules.line[i] === line || rules.line[i] === ANY)
          fares.push(rules.fare[i]);
      }
    }
  }
  return fares;
}

/** The cheapest of the feed's fares that covers all of `rides` on one ticket. */
export function feedPrice(
  schedule: Schedule,
  { books, book: bookOf, agency, zone }: FeedFares,
  rides: readonly Ride[],
  ticket: Ticket,
): number | null {
  const lines = rides.map(ride => lineOf(schedule, ride.trip));
  if (lines.some(line => bookOf[line] !== bookOf[lines[0]])) return null;
  const book = books[bookOf[lines[0]]];
  const [first, last] = [rides[0], rides[rides.length - 1]];
  const boardings = rides.filter((ride, i) => i === 0 || !ride.staySeated);

  const zoneAt = ({ trip }: Ride, position: Position) =>
    zone[schedule.calls.stop[callAt(schedule, trip, position)]];
  const leaves = ({ trip, day, board }: Ride) =>
    day * DAY_SECONDS + departureAt(schedule, trip, board);

  function passesExactly(zones: readonly number[]) {
    const passed = new Set<number>();
    for (const ride of rides) {
      for (let at = ride.board; at <= ride.alight; at++)
        passed.add(zoneAt(ride, at));
    }
    passed.delete(ANY);
    return passed.size === zones.length && zones.every(z => passed.has(z));
  }

  const allows = (fare: FeedFare) =>
    (fare.transfers === ANY || boardings.length - 1 <= fare.transfers) &&
    (fare.seconds === ANY ||
      leaves(boardings[boardings.length - 1]) - leaves(first) <=
        fare.seconds) &&
    (fare.agency === ANY ||
      lines.every(line => agency[line] === fare.agency)) &&
    (fare.zones.length === 0 || passesExactly(fare.zones));

  const [from, to] = [zoneAt(first, first.board), zoneAt(last, last.alight)];
  const prices = lines
    .map(line => faresOn(book, from, to, line))
    .reduce((common, fares) => common.filter(fare => fares.includes(fare)))
    .map(fare => book.fares[fare])
    .filter(allows)
    .map(fare => fare[ticket]);
  return prices.length > 0 ? prices.reduce((a, b) => Math.min(a, b)) : null;
}
