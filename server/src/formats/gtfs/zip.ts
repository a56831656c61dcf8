import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { brokenFeed, LIMITS } from './faults';

export interface FeedFile {
  /** Within the zip or folder, with forward slashes. */
  path: string;
  size: number;
  read(): AsyncIterable<Buffer>;
}

const END_RECORD = Buffer.from('PK\x05\x06');
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

const causeOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

class FileRanges extends yauzl.RandomAccessReader {
  constructor(private readonly path: string) {
    super();
  }

  override _readStreamForRange(start: number, end: number) {
    return createReadStream(this.path, { start, end: end - 1 });
  }
}

/** Where the zip proper ends. Some web servers append a page to it, which yauzl would refuse. */
async function lengthOfZip(path: string): Promise<number> {
  const { size } = await stat(path);
  const start = Math.max(0, size - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  const tail = await buffer(createReadStream(path, { start }));
  const record = tail.lastIndexOf(END_RECORD, -END_RECORD_BYTES);
  if (record < 0) throw new Error('it is cut short, or no zip at all');
  const end = record + END_RECORD_BYTES;
  return Math.min(size, start + end + tail.readUInt16LE(end - 2));
}

async function* readEntry(zip: ZipFile, entry: Entry) {
  let checksum = 0;
  try {
    const stream = await zip.openReadStreamPromise(entry);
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

export async function openZip(path: string): Promise<FeedFile[]> {
  try {
    // It holds no file open between reads, so it needs no closing.
    const zip = await yauzl.fromRandomAccessReaderPromise(
      new FileRanges(path),
      await lengthOfZip(path),
      { autoClose: false },
    );
    if (zip.entryCount > LIMITS.filesInZip) {
      throw new Error(`it holds more than ${LIMITS.filesInZip} files`);
    }
    const files: FeedFile[] = [];
    for await (const entry of zip.eachEntry()) {
      files.push({
        path: entry.fileName,
        // yauzl fails a stream that outgrows this, so the size limit can trust it.
        size: entry.uncompressedSize,
        read: () => readEntry(zip, entry),
      });
    }
    return files;
  } catch (error) {
    throw brokenFeed(`${path} cannot be read as a zip: ${causeOf(error)}.`);
  }
}
