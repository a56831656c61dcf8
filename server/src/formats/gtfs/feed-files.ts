import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix, sep } from 'node:path';
import { brokenFeed, feedTooLarge, LIMITS } from './faults';
import { openZip, type FeedFile } from './zip';

const TABLE_FILE = /(?:^|\/)(\w+)\.(?:txt|csv)$/i;

const tableOf = (path: string) => TABLE_FILE.exec(path)?.[1].toLowerCase();

/** The folder's files and those one level down, where unzipping often leaves them. */
async function openFolder(root: string): Promise<FeedFile[]> {
  const list = (folder: string) => readdir(folder, { withFileTypes: true });
  const paths: string[] = [];
  for (const entry of await list(root)) {
    const inner = entry.isDirectory() ? await list(join(root, entry.name)) : [];
    paths.push(entry.name, ...inner.map(({ name }) => join(entry.name, name)));
  }
  const files: FeedFile[] = [];
  for (const native of paths) {
    const path = native.replaceAll(sep, '/');
    if (!tableOf(path)) continue;
    const { size } = await stat(join(root, native));
    files.push({ path, size, read: () => createReadStream(join(root, path)) });
  }
  return files;
}

/** The one folder that holds the feed, however deep it was zipped. */
function feedFolder(path: string, files: readonly FeedFile[]): string {
  const folders = new Set(
    files
      .filter(file => /^(stops|routes|trips)$/.test(tableOf(file.path) ?? ''))
      .map(file => posix.dirname(file.path)),
  );
  if (folders.has('.')) return '.';
  if (folders.size === 1) return [...folders][0];
  throw brokenFeed(
    folders.size === 0
      ? `${path} is not a GTFS feed: it has no stops.txt, routes.txt or trips.txt.`
      : `${path} holds several feeds (${[...folders].join(', ')}). Import them one at a time.`,
  );
}

function tablesIn(path: string, files: readonly FeedFile[]) {
  const folder = feedFolder(path, files);
  const tables = new Map<string, FeedFile>();
  let bytes = 0;
  for (const file of files) {
    const table = tableOf(file.path);
    if (!table || posix.dirname(file.path) !== folder) continue;
    if (!tables.has(table) || /txt$/i.test(file.path)) tables.set(table, file);
    bytes += file.size;
  }
  if (bytes > LIMITS.unzippedBytes) {
    throw feedTooLarge(
      `${path} holds more than ${LIMITS.unzippedBytes / 1024 ** 3} GB of text, which is the limit.`,
    );
  }
  return tables;
}

/** A feed's files, by lower-case name without the extension, such as `stop_times`. */
export async function findTables(path: string): Promise<Map<string, FeedFile>> {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw brokenFeed(`There is no file or folder at ${path}.`);
  const open = found.isDirectory() ? openFolder : openZip;
  return tablesIn(path, await open(path));
}
