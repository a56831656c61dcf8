import { stringify } from 'csv-stringify/sync';
import { guardFormula } from './formulas';
import { writeList } from './values';

export const SHEET_MEDIA_TYPE = 'text/csv; charset=utf-8';

/** CSV that Excel opens with its Japanese intact, and in which no text runs as a formula. */
export const writeSheet = (
  columns: readonly string[],
  rows: readonly object[],
): string =>
  stringify([...rows], {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    // Quoted even where a comma would not need it, for spreadsheets that split at other marks.
    quoted_match: /[\n\r;\t]/,
    cast: {
      string: guardFormula,
      boolean: String,
      object: list => guardFormula(writeList([list].flat())),
    },
  });
