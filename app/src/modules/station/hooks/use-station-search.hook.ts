import {
  createStationFinder,
  type Station,
  type StationFinder,
} from '@ttr/contract';
import { useEffect, useMemo, useState } from 'react';

const NONE: Station[] = [];

/** One index for each station list, shared by every search field. */
const finders = new WeakMap<Station[], StationFinder>();

function finderFor(stations: Station[]) {
  const finder = finders.get(stations) ?? createStationFinder(stations);
  finders.set(stations, finder);
  return finder;
}

/** Indexes a slice at a time, so that frames and keystrokes get their turn in between. */
function useIndexing(finder: StationFinder): boolean {
  const [finished, setFinished] = useState<StationFinder>();
  useEffect(() => {
    const step = () => {
      if (finder.indexMore()) timer = setTimeout(step, 0);
      else setFinished(finder);
    };
    let timer = setTimeout(step, 0);
    return () => clearTimeout(timer);
  }, [finder]);
  return finished !== finder;
}

export function useStationSearch(query: string, stations = NONE) {
  const finder = finderFor(stations);
  const isIndexing = useIndexing(finder);
  return useMemo(
    () => ({ found: finder.searchIndexed(query), isIndexing }),
    [finder, query, isIndexing],
  );
}
