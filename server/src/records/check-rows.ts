import type { Column, Fault } from '@ttr/contract';
import { z } from 'zod';
import { because, FaultyFile, type Place } from '../formats/sheet';
import { LIMITS } from '../http/limits';
import { readCell, type CellContext } from './cells';
import type { Draft } from './draft';
import type { AnyRow, RecordKind } from './record-kind';

export interface RowRules extends CellContext {
  kind: RecordKind;
  columns: readonly Column[];
  /** The time of publishing. */
  stamp: string;
  keyOf(row: AnyRow): string;
}

const IS_EMPTY = because('A value is needed.', '値を入力してください。');

const MORE_FAULTS = because(
  `Checking stopped after ${LIMITS.faults} faults.`,
  `誤りが ${LIMITS.faults} 件に達したため、確認を打ち切りました。`,
);

const IN_JAPANESE = { error: z.locales.ja().localeError };

function schemaFaults(schema: z.ZodType, values: AnyRow): Fault[] {
  const japanese = schema.safeParse(values, IN_JAPANESE).error?.issues ?? [];
  const english = schema.safeParse(values).error?.issues ?? [];
  return english.map(({ path, message }, i) => ({
    column: path.at(0)?.toString(),
    ...because(message, japanese[i].message),
  }));
}

function valueOfEmpty({ name, list }: Column, { kind, stamp }: RowRules) {
  if (name === kind.stamp) return stamp;
  const schema = kind.schema.shape[name] as z.ZodType;
  return list && !schema.safeParse(undefined).success ? [] : undefined;
}

/** Reads the given columns of a row, leaving out those at fault. */
export function readCells(
  cells: AnyRow,
  columns: readonly Column[],
  rules: RowRules,
): { values: AnyRow; faults: Fault[] } {
  const values: Record<string, unknown> = {};
  const faults: Fault[] = [];
  for (const column of columns) {
    const reading = readCell(cells[column.name], column, rules);
    if (!('value' in reading)) {
      faults.push({ column: column.name, ...reading });
    } else if (reading.value === undefined && column.required) {
      faults.push({ column: column.name, ...IS_EMPTY });
    } else {
      const value = reading.value ?? valueOfEmpty(column, rules);
      if (value !== undefined) values[column.name] = value;
    }
  }
  return { values, faults };
}

function checkRow(
  cells: AnyRow,
  rules: RowRules,
): { row?: AnyRow; faults: Fault[] } {
  const { values, faults } = readCells(cells, rules.columns, rules);
  const parsed = rules.kind.schema.safeParse(values);
  if (parsed.success) return { row: parsed.data, faults };
  const named = new Set(faults.map(fault => fault.column));
  const further = schemaFaults(rules.kind.schema, values).filter(
    fault => !named.has(fault.column),
  );
  return { faults: [...faults, ...further] };
}

function repeatedKey({ key }: RecordKind, { line, row }: Place): Fault {
  const [english, japanese] = line
    ? [`Line ${line}`, `${line} 行目`]
    : [`Row ${row ?? ''}`, `${row ?? ''} 件目`];
  return {
    column: key.at(-1),
    ...because(
      `${english} has the same ${key.join(', ')}.`,
      `${japanese}と ${key.join('、')} が重複しています。`,
    ),
  };
}

const position = ({ line, row }: Place) => line ?? row ?? 0;

/** The draft's rows as its kind's schema gives them, or else a refusal that names every fault. */
export function checkRows(draft: Draft, rules: RowRules): AnyRow[] {
  const faults = [...draft.faults];
  const rows: AnyRow[] = [];
  const placeOfKey = new Map<string, Place>();
  for (const { place, cells } of draft.rows) {
    if (faults.length > LIMITS.faults) break;
    const { row, faults: found } = checkRow(cells, rules);
    faults.push(...found.map(fault => ({ ...place, ...fault })));
    if (!row || found.length) continue;
    const key = rules.keyOf(row);
    const earlier = placeOfKey.get(key);
    if (earlier) faults.push({ ...place, ...repeatedKey(rules.kind, earlier) });
    else placeOfKey.set(key, place);
    rows.push(row);
  }
  if (faults.length === 0) return rows;
  faults.sort((a, b) => position(a) - position(b));
  if (faults.length > LIMITS.faults) {
    faults.splice(LIMITS.faults, Infinity, MORE_FAULTS);
  }
  throw new FaultyFile(faults);
}
