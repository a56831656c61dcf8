import Sqlite from 'better-sqlite3';
import { existsSync, statSync } from 'node:fs';
import { chmod, copyFile, open, rename, rm } from 'node:fs/promises';
import { createDataFolder, type DataFolder } from './data-folder';

/** A copy made in steps starts again after every write, and on a busy service would never end. */
const ALL_PAGES = 2 ** 31 - 1;

/** Copies a database that nobody has open. Opening it would leave files beside it. */
async function copyIfAtRest(from: string, to: string): Promise<boolean> {
  if (existsSync(`${from}-wal`)) return false;
  const modified = () => statSync(from, { bigint: true }).mtimeNs;
  const before = modified();
  await copyFile(from, to);
  if (modified() === before) return true;
  await rm(to);
  return false;
}

async function copyDatabase(from: string, to: string) {
  if (await copyIfAtRest(from, to)) return;
  const source = new Sqlite(from, { readonly: true });
  try {
    await source.backup(to, { progress: () => ALL_PAGES });
  } finally {
    source.close();
  }
}

async function flush(path: string) {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

const partial = (path: string) => `${path}.partial`;

/** A consistent copy, also of a folder that is being served. It changes nothing in `from`. */
export async function copyDataFolder(
  from: DataFolder,
  toPath: string,
): Promise<DataFolder> {
  const to = createDataFolder(toPath);
  const files = (
    [
      ['timetableFile', copyDatabase],
      ['serviceFile', copyDatabase],
      ['editorTokenFile', copyFile],
    ] as const
  ).filter(([file]) => existsSync(from[file]));
  try {
    for (const [file, copy] of files) {
      await copy(from[file], partial(to[file]));
      await chmod(partial(to[file]), 0o600);
      await flush(partial(to[file]));
    }
    // Named last, so that an interrupted copy cannot pass for a whole one.
    for (const [file] of files) await rename(partial(to[file]), to[file]);
  } finally {
    for (const [file] of files) await rm(partial(to[file]), { force: true });
  }
  return to;
}
