import type { Station } from '../records/network';
import { probesFor, Rank, type Probe } from './probes';
import { buildShelf, scanShelf, type Shelf } from './shelf';

export interface StationFinder {
  /** Exact matches first, then bigger stations. Finishes the index if it has to. */
  search(query: string, limit?: number): Station[];
  /** Indexes a few more stations, biggest first, and says whether any are left. */
  indexMore(): boolean;
  /** Like `search`, among the stations indexed so far, so that typing never waits. */
  searchIndexed(query: string, limit?: number): Station[];
}

const SHELF_SIZE = 200;
const DEFAULT_LIMIT = 30;

const biggerFirst = (a: Station, b: Station) =>
  (b.size ?? 0) - (a.size ?? 0) || b.lineIds.length - a.lineIds.length;

function bestOn(
  shelves: readonly Shelf[],
  probes: readonly Probe[],
  limit: number,
): Station[] {
  const byRank = Array.from({ length: Rank.none }, (): Station[] => []);
  const best = new Uint8Array(SHELF_SIZE);
  for (const shelf of shelves) {
    let hits = 0;
    best.fill(Rank.none);
    for (const probe of probes) {
      scanShelf(shelf, probe, (place, fit) => {
        best[place] = Math.min(probe.ranks[fit], best[place] ?? Rank.none);
        hits++;
      });
    }
    if (hits === 0) continue;
    shelf.stations.forEach((station, place) => {
      const peers = byRank[best[place] ?? Rank.none];
      if (peers && peers.length < limit) peers.push(station);
    });
  }
  return byRank.flat().slice(0, limit);
}

/** Costs nothing until it is first used. */
export function createStationFinder(
  stations: readonly Station[],
): StationFinder {
  let bySize: Station[] | undefined;
  const shelves: Shelf[] = [];
  const indexed = () => shelves.length * SHELF_SIZE;

  function indexMore() {
    bySize ??= [...stations].sort(biggerFirst);
    if (indexed() < bySize.length) {
      shelves.push(buildShelf(bySize.slice(indexed(), indexed() + SHELF_SIZE)));
    }
    return indexed() < bySize.length;
  }

  const searchIndexed = (query: string, limit = DEFAULT_LIMIT) =>
    bestOn(shelves, probesFor(query), limit);

  return {
    indexMore,
    searchIndexed,
    search(query, limit) {
      while (indexMore());
      return searchIndexed(query, limit);
    },
  };
}
