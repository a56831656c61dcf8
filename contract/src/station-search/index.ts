export { foldName } from './fold';
export { nearestStations, type NearbyStation } from './nearest';
export { createStationFinder, type StationFinder } from './station-finder';
