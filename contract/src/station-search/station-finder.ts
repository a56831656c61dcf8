import type { Station } from '../records/network';
import { foldName } from './fold';

export interface StationFinder {
  /** Best match first. */
  search(query: string, limit?: number): Station[];
}

export function createStationFinder(
  stations: readonly Station[],
): StationFinder {
  const entries = stations.map(station => ({
    station,
    keys: [station.name, station.kana, station.nameEn ?? ''].map(foldName),
  }));
  return {
    search(query, limit = 30) {
      const folded = foldName(query);
      const matching = (test: (key: string) => boolean) =>
        entries.filter(({ keys }) => keys.some(test)).map(e => e.station);
      const exact = matching(key => key === folded);
      const begun = matching(key => key.startsWith(folded));
      return [...new Set([...exact, ...begun])].slice(0, limit);
    },
  };
}
