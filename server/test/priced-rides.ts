import { callCount, priceRides } from '@ttr/planner';

/** Prices rides such as `r1` (the whole trip), `r1 0 2` (by position) or `~b1` (staying seated). */
export function priced({ network, tariff }, rides, ticket = 'ic') {
  const { schedule, findTrip, feeds } = network.current;
  const parsed = rides.map(text => {
    const [id, board = 0, alight] = text.replace(/^~/, '').split(' ');
    const trip = findTrip(`${feeds[0].name}:${id}`);
    return {
      trip,
      day: 0,
      board: Number(board),
      alight: Number(alight ?? callCount(schedule, trip) - 1),
      staySeated: text.startsWith('~'),
    };
  });
  const pricing = priceRides(schedule, tariff.current, parsed, ticket);
  return { ...pricing, fares: pricing.rides.map(ride => ride.fare) };
}
