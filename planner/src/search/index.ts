export { BACKWARD, entryMargin, FORWARD, type Sign } from './bearing';
export { overlayLiveRuns, type LiveOverlay } from './live-overlay';
export { Obstacles } from './obstacles';
export {
  searchEarliest,
  searchRange,
  searchReach,
  type Path,
  type SearchRules,
} from './searches';
export { Terrain, type Gate } from './terrain';
export type { Tick } from './time-axis';
export {
  prepareTimetable,
  TIMETABLE_FORMAT,
  type Timetable,
} from './timetable';
export type { TimedRide } from './trace';
export { atPace, Workspace } from './workspace';
