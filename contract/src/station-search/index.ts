export { foldName } from './fold';
export { createStationFinder, type StationFinder } from './station-finder';
