import { useLines } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import {
  Group,
  LineBadge,
  Row,
  SectionHeader,
  Text,
} from '../../../../shared/ui';
import { useLineEntries } from '../../hooks/line-entries.hook';
import { useT } from '../../strings';
import { LineRow } from './line-row.component';

interface Props {
  title: string;
  hint: string;
  lineIds: readonly string[] | undefined;
}

/** Other lines, each with its own status: a way round is no use if it is stopped too. */
export function LineGroup({ title, hint, lineIds = [] }: Props) {
  const format = useFormat();
  const entries = useLineEntries().data;
  const { byId } = useLines();
  const lines = lineIds.flatMap(id => byId.get(id) ?? []);
  if (lines.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <Group>
        {lines.map(line => {
          const entry = entries?.get(line.id);
          return entry ? (
            <LineRow key={line.id} withOperator {...entry} />
          ) : (
            <Row
              key={line.id}
              leading={<LineBadge line={line} />}
              title={format.name(line)}
            />
          );
        })}
      </Group>
      <Text variant="caption" colour="muted">
        {hint}
      </Text>
    </>
  );
}

export function AltTransferLines({ lineIds }: Pick<Props, 'lineIds'>) {
  const t = useT();
  return (
    <LineGroup
      title={t('altTransfer')}
      hint={t('altTransfer.hint')}
      lineIds={lineIds}
    />
  );
}
