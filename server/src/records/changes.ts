import type { Column, Publication } from '@ttr/contract';
import type { Network } from '../network';
import type { AnyRow, RecordKind } from './record-kind';
import type { StoredRow } from './record.repository';

export interface Changes {
  added: StoredRow[];
  changed: StoredRow[];
  withdrawn: StoredRow[];
  unchanged: number;
}

/** A row's values in some columns, as one text that equal rows share. */
export type Identify = (row: AnyRow, names: readonly string[]) => string;

/** A later import may give a station another of its stops' ids, and it is the same station still. */
export function identifier(
  columns: readonly Column[],
  network: Network,
): Identify {
  const stationColumns = new Set(
    columns.filter(({ type }) => type === 'station').map(({ name }) => name),
  );
  const stationOrValue = (value: unknown) =>
    (typeof value === 'string' ? network.findStation(value) : undefined) ??
    value;
  return (row, names) =>
    JSON.stringify(
      names.map(name =>
        stationColumns.has(name) ? stationOrValue(row[name]) : row[name],
      ),
    );
}

/** What it takes to publish `rows` over `stored`. With `replace`, no other row stays. */
export function changesToPublish(
  stored: readonly StoredRow[],
  rows: readonly AnyRow[],
  { key, set }: Pick<RecordKind, 'key' | 'set'>,
  identify: Identify,
  { replace = false },
): Changes {
  const byKey = new Map(stored.map(old => [identify(old.row, key), old]));
  const kept = new Set<StoredRow>();
  const added: StoredRow[] = [];
  const changed: StoredRow[] = [];
  let last = stored.at(-1)?.position ?? 0;
  for (const row of rows) {
    const old = byKey.get(identify(row, key));
    if (!old) {
      added.push({ position: ++last, row });
      continue;
    }
    kept.add(old);
    if (JSON.stringify(old.row) !== JSON.stringify(row)) {
      changed.push({ position: old.position, row });
    }
  }
  const replaced = set ?? key;
  const given = new Set(rows.map(row => identify(row, replaced)));
  const withdrawn = stored.filter(
    old =>
      !kept.has(old) && (replace || given.has(identify(old.row, replaced))),
  );
  return { added, changed, withdrawn, unchanged: kept.size - changed.length };
}

export function applyChanges(
  stored: readonly StoredRow[],
  { added, changed, withdrawn }: Changes,
): StoredRow[] {
  const byPosition = new Map(
    [...stored, ...changed, ...added].map(entry => [entry.position, entry]),
  );
  for (const { position } of withdrawn) byPosition.delete(position);
  return [...byPosition.values()];
}

export const keyLabel = ({ key }: RecordKind, row: AnyRow): string =>
  key
    .flatMap(name => row[name] ?? [])
    .map(String)
    .join('/');

export function reportOf(
  kind: RecordKind,
  changes: Changes,
  dryRun: boolean,
): Publication {
  const label = ({ row }: StoredRow) => keyLabel(kind, row);
  return {
    kind: kind.name,
    dryRun,
    added: changes.added.map(label),
    changed: changes.changed.map(label),
    withdrawn: changes.withdrawn.map(label),
    unchanged: changes.unchanged,
  };
}
