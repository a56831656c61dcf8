import type { OperatorKind } from '@ttr/contract';
import { useState } from 'react';
import { useSubscriptions } from '../../../alert';
import { useLineEntries } from '../../hooks/line-entries.hook';
import { useDisruptionBoard } from '../../repositories/status.repository';
import {
  byOperator,
  inScope,
  kindsOf,
  matching,
  ofKind,
  scopesOf,
  worstLinesFirst,
  type Scope,
} from '../../rules/line-filter';

/** A choice that has lost its last line, as "Disrupted" does, gives way to the default. */
export function useStatusList() {
  const entries = useLineEntries();
  const board = useDisruptionBoard();
  const subscriptions = useSubscriptions();
  const [chosen, choose] = useState<{
    scope?: Scope;
    kind?: OperatorKind | 'all';
  }>({});
  const [query, setQuery] = useState('');

  const all = [...(entries.data?.values() ?? [])];
  const searching = query.trim() !== '';
  const scopes = scopesOf(all);
  const scope = (
    scopes.find(one => one.scope === chosen.scope) ??
    scopes.find(one => one.scope !== 'disrupted')
  )?.scope;
  const scoped = searching ? matching(all, query) : inScope(all, scope);
  const kinds = scope === 'disrupted' ? [] : kindsOf(inScope(all, scope));
  const kind = kinds.find(one => one.kind === chosen.kind)?.kind;
  const mine = subscriptions.flatMap(
    ({ lineId }) => entries.data?.get(lineId) ?? [],
  );

  return {
    entries,
    boardPublishedAt: board.data?.publishedAt,
    mine: searching || scope === 'disrupted' ? [] : worstLinesFirst(mine),
    groups: byOperator(kind && !searching ? ofKind(scoped, kind) : scoped),
    everyLine: all,
    search: { query, setQuery, searching },
    scopes: {
      options: scopes,
      chosen: scope,
      value: searching ? undefined : scope,
      choose: (value: Scope) => {
        setQuery('');
        choose({ scope: value });
      },
    },
    kinds: {
      options: kinds.length > 1 && !searching ? kinds : [],
      value: kind ?? ('all' as const),
      choose: (value: OperatorKind | 'all') => choose({ scope, kind: value }),
    },
    refresh: () => Promise.all([entries.refetch(), board.refetch()]),
  };
}

export type StatusListModel = ReturnType<typeof useStatusList>;
