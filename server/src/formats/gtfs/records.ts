import { CsvError, Parser } from 'csv-parse';
import { finished } from 'node:stream/promises';
import { TextDecoder } from 'node:util';
import { Refusal } from '../../core/refusal';
import { brokenFeed, LIMITS } from './faults';

type OnRecord = (cells: string[], line: number, lastLine: number) => void;

const LINE_END = /\r\n?|\n/;

/** Hands each record over as it is parsed, when its line number costs nothing to know. */
class RecordParser extends Parser {
  /** Where the record being parsed starts. */
  line = 1;

  constructor(
    delimiter: string,
    private readonly onRecord: OnRecord,
  ) {
    super({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: LIMITS.rowBytes,
    });
  }

  override push(cells: string[] | null): boolean {
    if (!cells) return super.push(null);
    if (this.destroyed) return true;
    try {
      this.onRecord(cells, this.line, this.info.lines);
    } catch (error) {
      this.destroy(error as Error);
    }
    this.line = this.info.lines + 1;
    return true;
  }
}

function decoderFor(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new Refusal(
      'unknown-encoding',
      `"${encoding}" is not an encoding. Try utf-8, shift_jis, euc-jp or utf-16le.`,
    );
  }
}

/** Spreadsheets save with semicolons or tabs too; the header shows which. */
function delimiterOf(start: string): string {
  const header = start.split(LINE_END).find(line => /\w_\w.*[,;\t]/.test(line));
  return /[,;\t]/.exec(header ?? '')?.[0] ?? ',';
}

function explain(error: unknown, file: string, line: number, encoding: string) {
  if (error instanceof CsvError) {
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `the row is longer than ${LIMITS.rowBytes} bytes, or a quote is never closed`
        : 'a quote is never closed';
    return brokenFeed(`${file} line ${line}: ${cause}.`);
  }
  if (error instanceof TypeError && /not valid for enc/.test(error.message)) {
    return brokenFeed(
      `${file} is not ${encoding} text, from line ${line} or soon after. Name its encoding with --encoding: shift_jis if Excel saved it.`,
    );
  }
  return error;
}

/** Streams a delimited file's records, each with the line that it starts on. */
export async function readRecords(
  file: string,
  bytes: AsyncIterable<Buffer>,
  encoding: string,
  onRecord: OnRecord,
): Promise<void> {
  const decoder = decoderFor(encoding);
  let parser: RecordParser | undefined;
  const parse = (text: string) =>
    new Promise<void>((resolve, reject) => {
      parser ??= new RecordParser(delimiterOf(text), onRecord)
        .on('error', () => undefined)
        .resume();
      const writing = parser;
      writing.write(text, error => {
        const failure = writing.errored ?? error;
        if (failure) reject(failure);
        else resolve();
      });
    });
  try {
    for await (const chunk of bytes) {
      await parse(decoder.decode(chunk, { stream: true }));
    }
    await parse(decoder.decode());
    if (parser) await finished(parser.end());
  } catch (error) {
    throw explain(error, file, parser?.line ?? 1, encoding);
  }
}
