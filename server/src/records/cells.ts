import type { Column } from '@ttr/contract';
import {
  because,
  readBoolean,
  readChoice,
  readDate,
  readInstant,
  readList,
  readNumber,
  readTime,
  type Reading,
} from '../formats/sheet';
import type { Referent } from './record-kind';

export interface CellContext {
  zone: string;
  resolve(to: Referent, text: string): Reading<string>;
}

const NOT_ONE_VALUE = because(
  'Expected one plain value.',
  '値を 1 つだけ指定してください。',
);

function readText(
  text: string,
  { type, choices = [] }: Column,
  context: CellContext,
): Reading<unknown> {
  switch (type) {
    case 'text':
      return { value: text };
    case 'choice':
      return readChoice(text, choices);
    case 'integer':
    case 'number':
      return readNumber(text, type === 'integer');
    case 'boolean':
      return readBoolean(text);
    case 'instant':
      return readInstant(text, context.zone);
    case 'date':
      return readDate(text);
    case 'time':
      return readTime(text);
    default:
      return context.resolve(type, text);
  }
}

const isEmpty = (cell: unknown) =>
  cell === undefined ||
  cell === null ||
  (typeof cell === 'string' && !cell.trim());

function readOne(
  cell: unknown,
  column: Column,
  context: CellContext,
): Reading<unknown> {
  if (typeof cell === 'object') return NOT_ONE_VALUE;
  const numeric = column.type === 'integer' || column.type === 'number';
  if (numeric && typeof cell === 'number') return { value: cell };
  const text = (typeof cell === 'string' ? cell : JSON.stringify(cell))
    .trim()
    .replace(/\r\n?/g, '\n');
  return readText(text, column, context);
}

/** The value of a cell, whether it came typed from JSON or as text from a sheet. Empty is undefined. */
export function readCell(
  cell: unknown,
  column: Column,
  context: CellContext,
): Reading<unknown> {
  if (isEmpty(cell)) return { value: undefined };
  if (!column.list) return readOne(cell, column, context);
  const items =
    typeof cell === 'string' ? readList(cell.trim()) : [cell].flat();
  const values = [];
  for (const item of items.filter(candidate => !isEmpty(candidate))) {
    const reading = readOne(item, column, context);
    if (!('value' in reading)) return reading;
    values.push(reading.value);
  }
  return { value: values.length ? values : undefined };
}
