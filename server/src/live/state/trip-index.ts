import type { TripIndex } from '@ttr/planner';
import type { Network } from '../../network';

const found = new WeakMap<Network, Map<string, TripIndex>>();

/** `network.findTrip`, remembered: feeds name the same trips in every message. */
export function tripIndexOf(
  network: Network,
  id: string,
): TripIndex | undefined {
  let known = found.get(network);
  if (!known) found.set(network, (known = new Map<string, TripIndex>()));
  let trip = known.get(id);
  if (trip === undefined) {
    trip = network.findTrip(id);
    if (trip !== undefined) known.set(id, trip);
  }
  return trip;
}
