import { isOutdated, MINUTE, type LineStatus } from '@ttr/contract';
import { useMemo } from 'react';
import type { Fetched } from '../../../core/backend';
import { useNow } from '../../../core/clock';
import {
  useLines,
  useLineStatuses,
  useOperators,
} from '../../../shared/directory';
import { useFormat } from '../../../shared/format';
import type { LineEntry } from '../rules/line-entry';
import { useT } from '../strings';

/** What is left to say of a status that the phone has been unable to renew. */
const unconfirmed = (status: LineStatus, words: string): LineStatus => ({
  ...status,
  state: 'normal',
  silent: true,
  incidents: [],
  message: words,
  messageEn: words,
  summary: words,
  summaryEn: words,
});

/** Every status with its line and operator, by line id, as one query. */
export function useLineEntries(): Fetched<ReadonlyMap<string, LineEntry>> {
  const t = useT();
  const format = useFormat();
  const now = useNow(MINUTE);
  const statuses = useLineStatuses();
  const lines = useLines();
  const operators = useOperators();

  const data = useMemo(() => {
    if (!statuses.data || !lines.data || !operators.data) return undefined;
    const entries = new Map<string, LineEntry>();
    for (const fetched of statuses.data) {
      const line = lines.byId.get(fetched.lineId);
      const operator = line && operators.byId.get(line.operatorId);
      if (!line || !operator) continue;
      const status = isOutdated(fetched, now)
        ? unconfirmed(
            fetched,
            t('outdated', { time: format.moment(fetched.checkedAt) }),
          )
        : fetched;
      entries.set(line.id, { line, operator, status });
    }
    return entries;
  }, [statuses.data, lines, operators, now, t, format]);

  const lacking = [lines, operators].filter(query => !query.data);
  return {
    ...statuses,
    data,
    error: statuses.error ?? lacking.find(query => query.error)?.error,
    isLoading: [statuses, ...lacking].some(query => query.isLoading),
    refetch: async () => {
      await Promise.all(
        [statuses, lines, operators].map(query => query.refetch()),
      );
    },
  };
}
