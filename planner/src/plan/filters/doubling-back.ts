import { stationAt, type Schedule, type StationIndex } from '../../schedule';
import type { Journey } from '../journey';

/** One train calls at a station that an earlier train has already left behind. */
export function doublesBack(schedule: Schedule, { rides }: Journey): boolean {
  const leftBehind = new Set<StationIndex>();
  let onThisTrain: StationIndex[] = [];
  for (const { trip, board, alight, staySeated } of rides) {
    if (!staySeated) {
      for (const station of onThisTrain) leftBehind.add(station);
      onThisTrain = [];
    }
    for (let position = board; position < alight; position++) {
      if (leftBehind.has(stationAt(schedule, trip, position + 1))) return true;
      onThisTrain.push(stationAt(schedule, trip, position));
    }
  }
  return false;
}
