export { openCarHints, type Alighting, type CarHintFinder } from './car-hints';
export { stationEndpoints } from './endpoints';
export { stationKinds } from './kinds';
