import type { Column, Fault } from '@ttr/contract';
import {
  because,
  FaultyFile,
  quote,
  readSheet,
  type SheetRow,
} from '../formats/sheet';
import { LIMITS } from '../http/limits';
import {
  columnFinder,
  isForNotes,
  repeatedColumn,
  unknownColumn,
  type Draft,
} from './draft';

const noHeader = (columns: readonly Column[]) => {
  const names = columns.map(column => column.name);
  return because(
    `The file has no header row. Its columns should be among ${names.join(', ')}.`,
    `見出し行が見つかりません。使える列は ${names.join('、')} です。`,
  );
};

const IS_MISSING = because('The column is missing.', 'この列が必要です。');

const underNoHeading = (cell: string) =>
  because(
    `${quote(cell)} stands under no heading. A cell that holds the delimiter needs quotation marks around it.`,
    `${quote(cell)} の列に見出しがありません。区切り文字を含むセルは引用符で囲んでください。`,
  );

function headerFaults(
  { line, cells }: SheetRow,
  names: readonly (string | undefined)[],
  columns: readonly Column[],
): Fault[] {
  const wrong = cells.flatMap((heading, i) => {
    const name = names[i];
    if (name) return names.indexOf(name) < i ? [repeatedColumn(name)] : [];
    return heading && !isForNotes(heading)
      ? [unknownColumn(heading, columns)]
      : [];
  });
  return wrong.map(fault => ({ line, ...fault }));
}

export function draftOfSheet(text: string, columns: readonly Column[]): Draft {
  const findColumn = columnFinder(columns);
  const sheet = readSheet(text, cell => !!findColumn(cell), LIMITS.rows);
  if (!sheet) throw new FaultyFile([noHeader(columns)]);
  const { header } = sheet;
  const names = header.cells.map(findColumn);
  const faults = headerFaults(header, names, columns);

  // Without a column every row would be at fault, which says nothing more.
  const missing = columns
    .filter(({ name, required }) => required && !names.includes(name))
    .map(({ name }) => ({ line: header.line, column: name, ...IS_MISSING }));
  if (missing.length) throw new FaultyFile([...faults, ...missing]);

  const repeatsHeader = ({ cells }: SheetRow) =>
    header.cells.every((heading, i) => heading === (cells[i] ?? ''));
  const rows = sheet.rows
    .filter(row => !repeatsHeader(row))
    .map(({ line, cells }) => {
      const named: Record<string, string> = {};
      cells.forEach((cell, i) => {
        const name = names[i];
        if (name) named[name] = cell;
      });
      const stray = cells.find((cell, i) => cell.trim() && !header.cells[i]);
      if (stray) faults.push({ line, ...underNoHeading(stray) });
      return { place: { line }, cells: named };
    });
  return { rows, faults };
}
