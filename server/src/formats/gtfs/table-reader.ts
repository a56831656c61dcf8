import { BadRow, brokenFeed, feedTooLarge, LIMITS, SkipLog } from './faults';
import { readRecords } from './records';
import { Row } from './row';
import type { FeedFile } from './zip';

export interface ReadOptions {
  encoding?: string;
  /** The share of the feed's bytes read so far, from 0 to 1. */
  onProgress?: (file: string, share: number) => void;
}

export interface TableRules {
  /** The header must have these. */
  columns: readonly string[];
  /** Trains can't run without it, so many bad rows break the feed. */
  essential?: boolean;
  maxRows?: number;
}

const MAX_TITLE_LINES = 20;

/** Large, and of no use without a map. */
const UNREAD = ['shapes', 'pathways'];

const columnName = (cell: string) =>
  cell.normalize('NFKC').trim().toLowerCase().replace(/[ -]/g, '_');

const isBlank = (cell: string) => !cell.trim();

/** A stray quote runs on to the next one, and takes whole rows into its cell. */
const swallowedRows = (cell: string, width: number) =>
  /[\r\n]/.test(cell) && cell.split(/[,;\t]/).length >= width;

/** Reads one feed's tables row by row, and logs the rows that it leaves out. */
export class TableReader {
  readonly skipped = new SkipLog();
  private readonly totalBytes: number;
  private bytesRead = 0;

  constructor(
    private readonly tables: ReadonlyMap<string, FeedFile>,
    private readonly options: ReadOptions,
  ) {
    this.totalBytes = [...tables]
      .filter(([table]) => !UNREAD.includes(table))
      .reduce((sum, [, file]) => sum + file.size, 0);
  }

  /** An absent or empty file has no rows. Gives their number. */
  async read(
    table: string,
    rules: TableRules,
    onRow: (row: Row) => void,
  ): Promise<number> {
    const source = this.tables.get(table);
    if (!source) return 0;
    const file = `${table}.txt`;
    const { columns, maxRows = LIMITS.rows } = rules;
    let row: Row | undefined;
    let width = 0;
    let rows = 0;
    let titleLine = 0;

    const noHeader = (line: number, missing = columns) =>
      brokenFeed(
        `${file} line ${line}: the header lacks ${missing.join(', ')}.`,
      );

    const takeHeader = (cells: string[], line: number) => {
      const header = cells.map(columnName);
      const missing = columns.filter(column => !header.includes(column));
      if (missing.length === 0) [row, width] = [new Row(header), header.length];
      else if (missing.length < columns.length) throw noHeader(line, missing);
      else titleLine ||= line;
      if (!row && line > MAX_TITLE_LINES) throw noHeader(titleLine);
    };

    const takeRecord = (cells: string[], line: number, lastLine: number) => {
      if (cells.every(isBlank)) return;
      if (!row) return takeHeader(cells, line);
      if (++rows > maxRows) {
        throw feedTooLarge(
          `${file} has more than ${maxRows} rows, which is the limit.`,
        );
      }
      if (lastLine > line && cells.some(cell => swallowedRows(cell, width))) {
        throw brokenFeed(`${file} line ${line}: a quote is never closed.`);
      }
      row.cells = cells;
      row.line = line;
      try {
        if (cells.length > width && !cells.slice(width).every(isBlank)) {
          throw new BadRow(`${cells.length} cells under ${width} headings`);
        }
        onRow(row);
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        this.skipped.add(file, line, error.message);
      }
    };

    const { encoding = 'utf-8' } = this.options;
    await readRecords(file, this.metered(file, source), encoding, takeRecord);
    if (!row && titleLine) throw noHeader(titleLine);
    if (rules.essential) this.skipped.refuseIfMany(file, rows);
    return rows;
  }

  private async *metered(file: string, source: FeedFile) {
    for await (const chunk of source.read()) {
      this.bytesRead += chunk.length;
      this.options.onProgress?.(file, this.bytesRead / this.totalBytes);
      yield chunk;
    }
  }
}
