/** What a spreadsheet would run, behind any apostrophes that the text has of its own. */
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

/** A leading apostrophe makes a spreadsheet show the rest as text. */
export const guardFormula = (text: string): string =>
  FORMULA.test(text) ? `'${text}` : text;

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
