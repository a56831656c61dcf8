import type { TripNews } from '../../formats/gtfs-realtime';
import type { Railway } from '../state/places';
import { feedReferences } from './feed-references';
import { readTripUpdate } from './read-trip-update';
import { readVehicle } from './read-vehicle';
import type { Reading } from './reading';

export function readRealtime(
  railway: Railway,
  feed: string,
  { trips, vehicles }: TripNews,
): Reading[] {
  const { network } = railway;
  const references = feedReferences(network, feed);
  return [
    ...trips.map(trip => readTripUpdate(network.schedule, references, trip)),
    ...vehicles.map(vehicle => readVehicle(railway, references, vehicle)),
  ];
}
