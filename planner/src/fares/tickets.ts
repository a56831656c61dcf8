import type { Ticket } from '@ttr/contract';
import { stationAt, type Schedule } from '../schedule';
import { feedPrice } from './feed-fares';
import {
  byDistance,
  metresOf,
  splitRides,
  type MeasuredRide,
  type Stretch,
} from './stretches';
import { ANY, type Tariff } from './tariff';

/** Dearer than any journey, so that a known price always beats an unknown one. */
const UNKNOWN_COST = 1e12;

/** The cheapest way to cover the rides with the feeds' own fares. */
function feedTickets(
  schedule: Schedule,
  { feedFares }: Tariff,
  rides: readonly MeasuredRide[],
  ticket: Ticket,
): Stretch[] {
  const best = [{ cost: 0, tickets: [] as Stretch[] }];
  for (let end = 1; end <= rides.length; end++) {
    best[end] = { cost: Infinity, tickets: [] };
    for (let start = 0; start < end; start++) {
      const covered = rides.slice(start, end);
      const price = feedPrice(schedule, feedFares, covered, ticket);
      if (price === null && covered.length > 1) continue;
      const cost = best[start].cost + (price ?? UNKNOWN_COST);
      if (cost >= best[end].cost) continue;
      const last = { rides: covered, price, estimated: false };
      best[end] = { cost, tickets: [...best[start].tickets, last] };
    }
  }
  return best[rides.length].tickets;
}

function discountBetween(
  schedule: Schedule,
  { discounts }: Tariff,
  [before, after]: readonly Stretch[],
  ticket: Ticket,
): number {
  const [off, on] = [before.rides[before.rides.length - 1], after.rides[0]];
  const discount = discounts.find(
    ({ groups: [a, b], stations, upToMetres }) =>
      ((a === off.group && b === on.group) ||
        (a === on.group && b === off.group)) &&
      Math.max(metresOf(before.rides), metresOf(after.rides)) <= upToMetres &&
      (stations.length === 0 ||
        stations.includes(stationAt(schedule, off.trip, off.alight)) ||
        stations.includes(stationAt(schedule, on.trip, on.board))),
  );
  return discount?.[ticket] ?? 0;
}

/** The ordinary tickets that a journey needs, in order, with discounts taken off. */
export function ticketsFor(
  schedule: Schedule,
  tariff: Tariff,
  rides: readonly MeasuredRide[],
  ticket: Ticket,
): Stretch[] {
  const { groups } = tariff;
  const tickets = splitRides(
    rides,
    (before, { group, staySeated }) =>
      group === before.group &&
      (group === ANY || staySeated || !groups[group].perBoarding),
  ).flatMap(part =>
    part[0].group === ANY
      ? feedTickets(schedule, tariff, part, ticket)
      : byDistance(groups[part[0].group].bands, part, ticket),
  );
  for (let i = 1; i < tickets.length; i++) {
    const later = tickets[i];
    const discount = discountBetween(
      schedule,
      tariff,
      [tickets[i - 1], later],
      ticket,
    );
    if (discount === 0 || later.price === null) continue;
    later.price = Math.max(0, later.price - discount);
    // A ticket earns one discount, not one at each end.
    i++;
  }
  return tickets;
}
