import type { Fault } from '@ttr/contract';
import { Refusal } from '../../core/refusal';

/** What is wrong, in Japanese and in English. */
export type Cause = Pick<Fault, 'cause' | 'causeEn'>;

export type Place = Pick<Fault, 'line' | 'row'>;

export const because = (causeEn: string, cause: string): Cause => ({
  cause,
  causeEn,
});

const MAX_QUOTED_LENGTH = 60;

/** A value from a file, safe and short enough for a message on a terminal. */
export const quote = (text: string): string =>
  JSON.stringify(
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text,
  );

function describe({ line, row, column, causeEn }: Fault): string {
  const place = [
    line && `line ${line}`,
    row && `row ${row}`,
    column && `column ${column}`,
  ].filter(Boolean);
  return place.length ? `${place.join(', ')}: ${causeEn}` : causeEn;
}

/** Refuses a whole file, and names all that is wrong with it. */
export class FaultyFile extends Refusal {
  constructor(readonly faults: readonly Fault[]) {
    const lines = faults.map(fault => `  ${describe(fault)}`);
    super('faulty-file', ['Nothing was changed.', ...lines].join('\n'));
  }
}

export const tooManyRows = (limit: number): Cause =>
  because(
    `A file may have up to ${limit} rows.`,
    `1 ファイルは ${limit} 行までです。`,
  );
