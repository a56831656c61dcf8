import { Refusal } from '../../core/refusal';

/** Far above the largest national feeds' needs, and low enough to refuse a zip bomb at once. */
export const LIMITS = {
  unzippedBytes: 4 * 1024 ** 3,
  filesInZip: 10_000,
  rowBytes: 64 * 1024,
  /** In stop_times.txt and fare_rules.txt, and once frequencies are written out. */
  longTableRows: 30_000_000,
  rows: 2_000_000,
};

export const brokenFeed = (message: string): Refusal =>
  new Refusal('broken-feed', message);

export const feedTooLarge = (message: string): Refusal =>
  new Refusal('feed-too-large', message, 413);

/** Thrown while reading a row, to leave that row out. */
export class BadRow extends Error {}

export interface SkippedRows {
  file: string;
  count: number;
  /** The first few. */
  examples: { line: number; cause: string }[];
}

const EXAMPLES_PER_FILE = 10;

export class SkipLog {
  private readonly byFile = new Map<string, SkippedRows>();

  add(file: string, line: number, cause: string): void {
    const skipped = this.byFile.get(file) ?? { file, count: 0, examples: [] };
    this.byFile.set(file, skipped);
    if (++skipped.count <= EXAMPLES_PER_FILE) {
      skipped.examples.push({ line, cause });
    }
  }

  /** A few bad rows are strays. More than that, and the timetable would have holes. */
  refuseIfMany(file: string, rows: number): void {
    const skipped = this.byFile.get(file);
    if (!skipped) return;
    const { count, examples } = skipped;
    if (count < rows && count <= Math.max(EXAMPLES_PER_FILE, rows / 4)) return;
    throw brokenFeed(
      `${file} line ${examples[0].line}: ${examples[0].cause}. ${count} of its ${rows} rows cannot be used.`,
    );
  }

  get files(): SkippedRows[] {
    return [...this.byFile.values()];
  }
}
