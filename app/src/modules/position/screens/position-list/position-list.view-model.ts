import { useMemo, useState } from 'react';
import {
  useLines,
  useLineStatuses,
  useOperators,
} from '../../../../shared/directory';
import { groupLines } from '../../rules/line-groups';

export function usePositionListViewModel() {
  const [query, setQuery] = useState('');
  const lines = useLines();
  const operators = useOperators();
  const statuses = useLineStatuses();
  const groups = useMemo(
    () => groupLines(lines.data ?? [], operators.data ?? [], query),
    [lines.data, operators.data, query],
  );
  async function refresh() {
    await Promise.all([lines, operators, statuses].map(list => list.refetch()));
  }
  return {
    query,
    setQuery,
    /** Whichever of the two lists is still missing. */
    source: {
      ...(lines.data ? operators : lines),
      refetch: refresh,
    },
    groups,
    statuses,
    refresh,
  };
}
