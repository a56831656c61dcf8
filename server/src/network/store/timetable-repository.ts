import type { Kysely } from 'kysely';
import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../core/refusal';
import type { Feed } from '../../formats/gtfs';
import { openDatabase } from '../../storage/database';
import type { ImportedFeed } from '../join/imported-feed';
import { NETWORK_FORMAT, type PreparedNetwork } from '../prepared-network';
import { pack, unpack, type Bundle } from './bundle';
import { timetableMigrations } from './migrations';

type Tables = Record<
  'feeds',
  { name: string; walk_radius: number; import_number: number }
> &
  Record<'bundle_pieces', { bundle: string; start: number; bytes: Buffer }> &
  Record<'bundles', BundleRow>;

interface BundleRow {
  name: string;
  format: string;
  version: string;
  array_bytes: number;
  total_bytes: number;
}

type Db = Kysely<Tables>;

const FEED_FORMAT = '1';
const NETWORK = 'network';
const feedBundle = (name: string) => `feed:${name}`;

/** The feed that a new timetable gains, or the name of the one that it loses. */
export interface FeedChange {
  put?: ImportedFeed;
  remove?: string;
}

const headOf = (db: Db, name: string) =>
  db
    .selectFrom('bundles')
    .selectAll()
    .where('name', '=', name)
    .executeTakeFirst();

async function* piecesOf(db: Db, bundle: string) {
  const rows = db
    .selectFrom('bundle_pieces')
    .select(['start as offset', 'bytes'])
    .where('bundle', '=', bundle);
  let unbroken = performance.now();
  for await (const piece of rows.stream()) {
    yield piece;
    if (performance.now() - unbroken < 10) continue;
    // Lets waiting requests through.
    await setImmediate();
    unbroken = performance.now();
  }
}

const readBundle = (db: Db, head: BundleRow) =>
  unpack(
    { arrayBytes: head.array_bytes, totalBytes: head.total_bytes },
    piecesOf(db, head.name),
  );

const dropBundle = (db: Db, name: string) =>
  db.deleteFrom('bundles').where('name', '=', name).execute();

async function writeBundle(
  db: Db,
  head: Pick<BundleRow, 'name' | 'format' | 'version'>,
  { arrayBytes, totalBytes, pieces }: Bundle,
) {
  const sizes = { array_bytes: arrayBytes, total_bytes: totalBytes };
  await db
    .insertInto('bundles')
    .values({ ...head, ...sizes })
    .execute();
  for (const { offset, bytes } of pieces) {
    const piece = { bundle: head.name, start: offset, bytes };
    await db.insertInto('bundle_pieces').values(piece).execute();
  }
}

async function readFeed(db: Db, name: string): Promise<Feed> {
  const head = await headOf(db, feedBundle(name));
  if (head?.format === FEED_FORMAT) return (await readBundle(db, head)) as Feed;
  throw new Refusal(
    'newer-data-folder',
    `The feed "${name}" was imported by a newer version of ttr. Upgrade ttr to open it.`,
  );
}

async function dropFeed(db: Db, name: string) {
  await db.deleteFrom('feeds').where('name', '=', name).execute();
  await dropBundle(db, feedBundle(name));
}

async function writeFeed(
  db: Db,
  feed: ImportedFeed,
  version: string,
  bundle: Bundle,
) {
  const { name, walkRadius, importNumber } = feed;
  await dropFeed(db, name);
  await db
    .insertInto('feeds')
    .values({ name, walk_radius: walkRadius, import_number: importNumber })
    .execute();
  const head = { name: feedBundle(name), format: FEED_FORMAT, version };
  await writeBundle(db, head, bundle);
}

/** New with every change, yet the same on every machine that makes the same changes. */
function versionAfter(previous: string, network: Bundle): string {
  const hash = createHash('sha1').update(previous);
  for (const { bytes } of network.pieces) hash.update(bytes);
  return hash.digest('hex').slice(0, 16);
}

class Overtaken extends Error {}

export async function openTimetableRepository(file: string) {
  const db = (
    await openDatabase(file, timetableMigrations)
  ).withTables<Tables>() as Db;
  const inSnapshot = <Result>(read: (snapshot: Db) => Promise<Result>) =>
    db.transaction().execute(read);
  const versionIn = async (from: Db) =>
    (await headOf(from, NETWORK))?.version ?? '';

  return {
    /** Empty until a feed is imported. */
    version: () => versionIn(db),

    /** Without a network where none is stored, or where it is in another format. */
    readNetwork: () =>
      inSnapshot(async snapshot => {
        const head = await headOf(snapshot, NETWORK);
        const usable = head?.format === NETWORK_FORMAT;
        const network = usable ? await readBundle(snapshot, head) : undefined;
        return {
          version: head?.version ?? '',
          network: network as PreparedNetwork | undefined,
        };
      }),

    readFeeds: (except?: string) =>
      inSnapshot(async snapshot => {
        const rows = await snapshot.selectFrom('feeds').selectAll().execute();
        const feeds: ImportedFeed[] = [];
        for (const { name, walk_radius, import_number } of rows) {
          if (name === except) continue;
          feeds.push({
            ...(await readFeed(snapshot, name)),
            name,
            walkRadius: walk_radius,
            importNumber: import_number,
          });
        }
        const names = rows.map(row => row.name);
        return { version: await versionIn(snapshot), names, feeds };
      }),

    /** All in one transaction. False, with nothing changed, if the version is no longer `basis`. */
    async replace(
      basis: string,
      network: PreparedNetwork,
      { put, remove }: FeedChange,
    ) {
      const bundle = pack(network);
      const version = versionAfter(basis, bundle);
      const feed = put && { put, bundle: pack(put) };
      try {
        await db.transaction().execute(async writing => {
          // Writing first takes the lock, so that no import can slip in after the check.
          const replaced = await writing
            .deleteFrom('bundles')
            .where('name', '=', NETWORK)
            .returning('version')
            .executeTakeFirst();
          if ((replaced?.version ?? '') !== basis) throw new Overtaken();
          if (remove) await dropFeed(writing, remove);
          if (feed) await writeFeed(writing, feed.put, version, feed.bundle);
          const head = { name: NETWORK, format: NETWORK_FORMAT, version };
          await writeBundle(writing, head, bundle);
        });
        return true;
      } catch (error) {
        if (error instanceof Overtaken) return false;
        throw error;
      }
    },

    close: () => db.destroy(),
  };
}

export type TimetableRepository = Awaited<
  ReturnType<typeof openTimetableRepository>
>;
