import type { Column, Fault } from '@ttr/contract';
import {
  because,
  closestName,
  FaultyFile,
  foldHeading,
  quote,
  tooManyRows,
  type Place,
} from '../formats/sheet';
import { LIMITS } from '../http/limits';
import type { AnyRow } from './record-kind';

/** A row as it was sent: under its columns' true names, but otherwise unchecked. */
export interface DraftRow {
  place: Place;
  cells: AnyRow;
}

export interface Draft {
  rows: readonly DraftRow[];
  /** What was already found wrong with the file's layout. */
  faults: readonly Fault[];
}

/** Finds a heading's column. One that points at something may drop its "Id": `station`, `lines`. */
export function columnFinder(columns: readonly Column[]) {
  const byHeading = new Map<string, string>();
  for (const { name } of columns) {
    byHeading.set(foldHeading(name.replace(/(?:Id|Url)(s?)$/, '$1')), name);
  }
  for (const { name } of columns) byHeading.set(foldHeading(name), name);
  return (heading: string) => byHeading.get(foldHeading(heading));
}

/** An editor's own notes, which are not published. Any other unknown column may be a misspelt one. */
export const isForNotes = (heading: string): boolean =>
  /^(#.*|remarks?|notes?|memo|comments?|備考|メモ)$/.test(foldHeading(heading));

export function unknownColumn(
  heading: string,
  columns: readonly Column[],
): Fault {
  const names = columns.map(column => column.name);
  const meant = closestName(heading, names);
  return meant
    ? because(
        `There is no column ${quote(heading)}. Did you mean ${meant}?`,
        `${quote(heading)} という列はありません。${meant} の誤りではありませんか。`,
      )
    : because(
        `There is no column ${quote(heading)}. The columns are ${names.join(', ')}.`,
        `${quote(heading)} という列はありません。使える列は ${names.join('、')} です。`,
      );
}

export const repeatedColumn = (column: string): Fault => ({
  column,
  ...because('The column is given twice.', '同じ列が 2 つあります。'),
});

const NOT_AN_OBJECT = because(
  'Expected an object with a field for each column.',
  '列名をキーとするオブジェクトにしてください。',
);

const isObject = (value: unknown): value is AnyRow =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function draftOfObjects(
  objects: readonly unknown[],
  columns: readonly Column[],
): Draft {
  if (objects.length > LIMITS.rows)
    throw new FaultyFile([tooManyRows(LIMITS.rows)]);
  const findColumn = columnFinder(columns);
  const columnOf = new Map<string, string | undefined>();
  const rows: DraftRow[] = [];
  const faults: Fault[] = [];
  objects.forEach((object, index) => {
    const place = { row: index + 1 };
    if (!isObject(object)) {
      faults.push({ ...place, ...NOT_AN_OBJECT });
      return;
    }
    const cells: Record<string, unknown> = {};
    for (const [field, value] of Object.entries(object)) {
      const isNew = !columnOf.has(field);
      if (isNew) columnOf.set(field, findColumn(field));
      const name = columnOf.get(field);
      if (name === undefined) {
        if (isNew && !isForNotes(field))
          faults.push({ ...place, ...unknownColumn(field, columns) });
      } else if (name in cells) {
        faults.push({ ...place, ...repeatedColumn(name) });
      } else cells[name] = value;
    }
    rows.push({ place, cells });
  });
  return { rows, faults };
}
