import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix, sep } from 'node:path';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { brokenFeed, feedTooLarge, LIMITS } from './faults';

export interface FeedFile {
  /** Within the zip or folder, with forward slashes. */
  path: string;
  size: number;
  read(): AsyncIterable<Buffer>;
}

interface Container {
  files: FeedFile[];
  close(): void;
}

export interface FeedFiles {
  /** By lower-case name without its extension, such as `stop_times`. */
  tables: ReadonlyMap<string, FeedFile>;
  close(): void;
}

const TABLE_FILE = /(?:^|\/)(\w+)\.(?:txt|csv)$/i;

const tableOf = (path: string) => TABLE_FILE.exec(path)?.[1].toLowerCase();

const causeOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

async function* readEntry(zip: ZipFile, entry: Entry) {
  let checksum = 0;
  try {
    const stream = await promisify(zip.openReadStream.bind(zip))(entry);
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('wrong checksum');
  } catch (error) {
    throw brokenFeed(
      `${entry.fileName} cannot be unzipped (${causeOf(error)}). Zip or fetch the feed again.`,
    );
  }
}

const entriesOf = (zip: ZipFile) =>
  new Promise<Entry[]>((resolve, reject) => {
    const entries: Entry[] = [];
    zip.on('entry', (entry: Entry) => entries.push(entry));
    zip.on('end', () => resolve(entries)).on('error', reject);
  });

async function openZip(path: string): Promise<Container> {
  let zip: ZipFile | undefined;
  try {
    const open = promisify<string, Options, ZipFile>(yauzl.open);
    const opened = (zip = await open(path, { autoClose: false }));
    if (opened.entryCount > LIMITS.filesInZip) {
      throw new Error(`it holds more than ${LIMITS.filesInZip} files`);
    }
    const files = (await entriesOf(opened)).map(entry => ({
      path: entry.fileName,
      // yauzl fails a stream that outgrows this, so the size limit can trust it.
      size: entry.uncompressedSize,
      read: () => readEntry(opened, entry),
    }));
    return { files, close: () => opened.close() };
  } catch (error) {
    zip?.close();
    throw brokenFeed(`${path} cannot be read as a zip: ${causeOf(error)}`);
  }
}

/** The folder's files and those one level down, where unzipping often leaves them. */
async function openFolder(root: string): Promise<Container> {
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
  return { files, close: () => undefined };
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

export async function openFeedFiles(path: string): Promise<FeedFiles> {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw brokenFeed(`There is no file or folder at ${path}.`);
  const container = await (found.isDirectory() ? openFolder : openZip)(path);
  try {
    return { ...container, tables: tablesIn(path, container.files) };
  } catch (error) {
    container.close();
    throw error;
  }
}
