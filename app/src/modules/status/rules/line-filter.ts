import {
  foldName,
  operatorKindSchema,
  worstFirst,
  type Area,
  type OperatorKind,
} from '@ttr/contract';
import { isAffected, type LineEntry } from './line-entry';

/** An area, or the affected lines of every area. */
export type Scope = Area | 'disrupted';

const SCOPES: readonly Scope[] = [
  'disrupted',
  'kanto',
  'partner',
  'tohoku',
  'shinetsu',
  'highspeed',
  'other',
];

export const inScope = (
  entries: readonly LineEntry[],
  scope: Scope | undefined,
): LineEntry[] =>
  entries.filter(entry =>
    scope === 'disrupted' ? isAffected(entry) : entry.line.area === scope,
  );

/** The scopes that have any line, each with the number of its affected lines. */
export const scopesOf = (entries: readonly LineEntry[]) =>
  SCOPES.flatMap(scope => {
    const its = inScope(entries, scope);
    return its.length > 0
      ? [{ scope, count: its.filter(isAffected).length }]
      : [];
  });

/** A city's subway is both a subway and municipal. */
export const ofKind = (
  entries: readonly LineEntry[],
  kind: OperatorKind,
): LineEntry[] =>
  entries.filter(
    ({ line, operator }) => line.kind === kind || operator.kind === kind,
  );

export const kindsOf = (entries: readonly LineEntry[]) =>
  operatorKindSchema.options.flatMap(kind => {
    const its = ofKind(entries, kind);
    return its.length > 0
      ? [{ kind, count: its.filter(isAffected).length }]
      : [];
  });

/** Every word must occur in a name of the line or its operator, or be the line's code. */
export function matching(
  entries: readonly LineEntry[],
  query: string,
): LineEntry[] {
  const words = query.split(/\s+/).map(foldName).filter(Boolean);
  return entries.filter(({ line, operator }) => {
    const names = [
      line.name,
      line.nameEn,
      operator.name,
      operator.nameEn,
      line.code,
    ];
    const text = names.map(name => foldName(name ?? '')).join(' ');
    return words.every(word => text.includes(word));
  });
}

/** Worst first, and otherwise in the order given. Hermes does not promise a stable sort. */
export const worstLinesFirst = (entries: readonly LineEntry[]): LineEntry[] =>
  entries
    .map((entry, place) => ({ entry, place }))
    .sort(
      (a, b) =>
        worstFirst(a.entry.status.state, b.entry.status.state) ||
        a.place - b.place,
    )
    .map(({ entry }) => entry);

/** The operator with the worst line comes first. */
export function byOperator(
  entries: readonly LineEntry[],
): [LineEntry, ...LineEntry[]][] {
  const groups = new Map<string, [LineEntry, ...LineEntry[]]>();
  for (const entry of worstLinesFirst(entries)) {
    const group = groups.get(entry.operator.id);
    if (group) group.push(entry);
    else groups.set(entry.operator.id, [entry]);
  }
  return [...groups.values()];
}
