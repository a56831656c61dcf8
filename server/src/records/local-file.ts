import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { because, FaultyFile, quote, type Reading } from '../formats/sheet';
import { LIMITS, megabytes } from '../http/limits';
import type { RecordFile } from './draft-of-file';

const LIMIT = megabytes(LIMITS.fileBytes);

function readLimited(path: string, shownAs: string): Reading<Buffer> {
  const name = quote(shownAs);
  // A device or a pipe has no size to check, and may never end.
  if (!existsSync(path) || !statSync(path).isFile()) {
    return because(`There is no file ${name}.`, `${name} がありません。`);
  }
  if (statSync(path).size > LIMITS.fileBytes) {
    return because(
      `${name} is larger than ${LIMIT}.`,
      `${name} は ${LIMIT} を超えています。`,
    );
  }
  return { value: readFileSync(path) };
}

/** A file of this machine, which may name others beside it. For the command line alone. */
export function localFile(path: string, encoding?: string): RecordFile {
  const file = readLimited(path, path);
  if (!('value' in file)) throw new FaultyFile([file]);
  return {
    bytes: file.value,
    encoding,
    readBeside: name =>
      readLimited(resolve(dirname(path), name.replaceAll('\\', '/')), name),
  };
}
