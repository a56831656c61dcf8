import { useLines, useOperators } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { useLineEntries } from '../../hooks/line-entries.hook';
import { useT } from '../../strings';

export function useLineStatus(lineId: string) {
  const t = useT();
  const format = useFormat();
  const entries = useLineEntries();
  // A bus line has a name, but a status only while it has an incident.
  const line = useLines().byId.get(lineId);
  const operator = useOperators().byId.get(line?.operatorId ?? '');

  return {
    title: line ? format.name(line) : t('line'),
    subtitle: operator && format.name(operator),
    isKnown: line !== undefined,
    entry: {
      ...entries,
      data: entries.data && (entries.data.get(lineId) ?? null),
    },
  };
}
