import { notFound, Refusal } from '../core/refusal';
import { readFeed, type ReadOptions, type SkippedRows } from '../formats/gtfs';
import type { DataFolder } from '../storage/data-folder';
import type { ImportedFeed } from './join/imported-feed';
import { joinFeeds } from './join/join-feeds';
import type { FeedFacts } from './network';
import type { PreparedNetwork } from './prepared-network';
import {
  openTimetableRepository,
  type TimetableRepository,
} from './store/timetable-repository';

export const DEFAULT_WALK_RADIUS = 400;

/** It starts every id, before a colon, and stands in addresses and spreadsheets. */
const FEED_NAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}_.-]{0,63}$/u;

export interface ImportOptions extends ReadOptions {
  /** A GTFS zip or folder. */
  path: string;
  name: string;
  walkRadius?: number;
  /** The files are read, and joining them begins. */
  onPreparing?: () => void;
}

export interface ImportSummary extends FeedFacts {
  /** It took the place of a feed of the same name. */
  replaced: boolean;
  skipped: SkippedRows[];
}

type NewFeed = Omit<ImportedFeed, 'importNumber'>;

function checkName(name: string) {
  if (FEED_NAME.test(name) && name !== 'geo') return;
  throw new Refusal(
    'invalid-feed-name',
    `"${name}" cannot name a feed. Give --name up to 64 letters, digits, "-", "_" and ".", other than "geo".`,
  );
}

function joining(feed: NewFeed, others: readonly ImportedFeed[]): ImportedFeed {
  const stranger = others.find(other => other.timeZone !== feed.timeZone);
  if (stranger) {
    throw new Refusal(
      'other-time-zone',
      `"${feed.name}" keeps ${feed.timeZone} time, but "${stranger.name}" keeps ${stranger.timeZone} time. A data folder has one time zone: import it into another.`,
    );
  }
  const [currency, other] = new Set(
    [...others, feed].flatMap(({ fares }) => fares.map(fare => fare.currency)),
  );
  if (other) {
    throw new Refusal(
      'other-currency',
      `"${feed.name}" would mix fares in ${currency} and ${other}. A data folder has one currency.`,
    );
  }
  const last = Math.max(0, ...others.map(other => other.importNumber));
  return { ...feed, importNumber: last + 1 };
}

/**
 * Prepares the network from the stored feeds, with one added or removed, and stores it. The slow
 * part holds no lock; if another import lands meanwhile, it is done again on top of that one.
 */
export async function rebuild(
  repository: TimetableRepository,
  { add, remove }: { add?: NewFeed; remove?: string } = {},
): Promise<{ network: PreparedNetwork; namesBefore: string[] }> {
  for (;;) {
    const { version, names, feeds } = await repository.readFeeds(
      add?.name ?? remove,
    );
    if (remove !== undefined && !names.includes(remove))
      throw notFound('feed', remove);
    const put = add && joining(add, feeds);
    const network = joinFeeds(put ? [...feeds, put] : feeds);
    if (await repository.replace(version, network, { put, remove })) {
      return { network, namesBefore: names };
    }
  }
}

async function rebuildFolder(
  folder: DataFolder,
  change: Parameters<typeof rebuild>[1],
) {
  const repository = await openTimetableRepository(folder.timetableFile);
  try {
    return await rebuild(repository, change);
  } finally {
    await repository.close();
  }
}

/** Adds a feed, or replaces the one of that name, in one step. */
export async function importFeed(
  folder: DataFolder,
  { path, name, walkRadius = DEFAULT_WALK_RADIUS, ...reading }: ImportOptions,
): Promise<ImportSummary> {
  checkName(name);
  const { feed, skipped } = await readFeed(path, reading);
  reading.onPreparing?.();
  const add = { ...feed, name, walkRadius };
  const { network, namesBefore } = await rebuildFolder(folder, { add });
  const [facts] = network.feeds.filter(each => each.name === name);
  return { ...facts, replaced: namesBefore.includes(name), skipped };
}

export async function removeFeed(
  folder: DataFolder,
  name: string,
): Promise<void> {
  await rebuildFolder(folder, { remove: name });
}
