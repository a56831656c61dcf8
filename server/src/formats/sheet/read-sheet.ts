import { CsvError, parse } from 'csv-parse/sync';
import { because, FaultyFile, tooManyRows } from './faults';
import { unguardFormula } from './formulas';

export interface SheetRow {
  /** The line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface Sheet {
  header: SheetRow;
  /** Empty rows are left out. */
  rows: SheetRow[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_LINES_ABOVE_HEADER = 30;
const MAX_HEADINGS = 200;

const BROKEN_QUOTES = because(
  'A quotation mark (") is out of place. Put the whole cell between quotation marks, and double those inside it.',
  '引用符（"）の対応が取れていません。セル全体を引用符で囲み、セル内の引用符は 2 つ重ねてください。',
);

/** The line and the delimiter that give the most known headings. Whatever lies above is a title. */
function findHeader(text: string, isHeading: (cell: string) => boolean) {
  let best = { known: 0, line: 0, start: 0, delimiter: '' };
  let start = 0;
  text.split('\n', MAX_LINES_ABOVE_HEADER + 1).forEach((line, index) => {
    for (const delimiter of DELIMITERS) {
      const known = line
        .split(delimiter, MAX_HEADINGS)
        .filter(cell => isHeading(cell.replaceAll('"', ''))).length;
      if (known > best.known)
        best = { known, line: index + 1, start, delimiter };
    }
    start += line.length + 1;
  });
  return best.known ? best : undefined;
}

/** A spreadsheet may save a million formatted but empty rows below the last real one. */
function endOfContent(text: string, delimiter: string): number {
  let end = text.length;
  while (text[end - 1] === '\n' || text[end - 1] === delimiter) end--;
  return end;
}

const linesIn = (cells: readonly string[]) => cells.join('').split('\n').length;

/** Reads CSV as spreadsheets save it. There is no sheet if no line has a known heading. */
export function readSheet(
  text: string,
  isHeading: (cell: string) => boolean,
  maxRows: number,
): Sheet | undefined {
  const found = findHeader(text, isHeading);
  if (!found) return undefined;
  const { start, delimiter } = found;
  const rows: SheetRow[] = [];
  let line = found.line;
  let count = 0;
  try {
    parse(text.slice(start, endOfContent(text, delimiter)), {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      trim: true,
      on_record(cells: string[]) {
        if (count++ > maxRows) throw new FaultyFile([tooManyRows(maxRows)]);
        if (cells.some(cell => cell.trim())) {
          rows.push({ line, cells: cells.map(unguardFormula) });
        }
        line += linesIn(cells);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FaultyFile([{ line, ...BROKEN_QUOTES }]);
  }
  return { header: rows[0], rows: rows.slice(1) };
}
