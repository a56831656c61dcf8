import type { Feed } from '../../formats/gtfs';

export interface ImportedFeed extends Feed {
  name: string;
  walkRadius: number;
  /** Higher for a later import. */
  importNumber: number;
}

/** A feed, and where its rows start in the joined lists. */
export interface PlacedFeed extends ImportedFeed {
  firstLine: number;
  firstService: number;
  firstLabel: number;
}

export const idIn = (feed: ImportedFeed, id: string): string =>
  `${feed.name}:${id}`;

export function placeFeeds(feeds: readonly ImportedFeed[]): PlacedFeed[] {
  const next = { firstLine: 0, firstService: 0, firstLabel: 1 };
  return feeds
    .toSorted((a, b) => (a.name < b.name ? -1 : 1))
    .map(feed => {
      const placed = { ...feed, ...next };
      next.firstLine += feed.routes.length;
      next.firstService += feed.services.length;
      next.firstLabel += feed.labels.length;
      return placed;
    });
}
