import type { Station } from '../records/network';
import { metresBetween, type Point } from '../rules/geo';

export interface NearbyStation {
  station: Station;
  metres: number;
}

const FARTHEST_METRES = 30_000;
const METRES_PER_DEGREE_OF_LATITUDE = 111_000;

/** The closest stations within 30 km, closest first. */
export function nearestStations(
  stations: readonly Station[],
  here: Point,
  limit = 5,
): NearbyStation[] {
  const band = FARTHEST_METRES / METRES_PER_DEGREE_OF_LATITUDE;
  return stations
    .filter(station => Math.abs(station.lat - here.lat) <= band)
    .map(station => ({ station, metres: metresBetween(here, station) }))
    .filter(({ metres }) => metres <= FARTHEST_METRES)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, limit);
}
