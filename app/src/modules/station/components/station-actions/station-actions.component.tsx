import { worstFirst, type Line, type LineStatus } from '@ttr/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useLineStatuses, useOperators } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import {
  Button,
  Group,
  Icon,
  LineBadge,
  LineStatePill,
  Row,
  Sheet,
  Tag,
  Touchable,
} from '../../../../shared/ui';
import { useT } from '../../strings';
import { useStyles } from './station-actions.style';

const worstOf = (statuses: LineStatus[]) =>
  statuses.sort(
    (a, b) =>
      worstFirst(a.state, b.state) || Number(b.silent) - Number(a.silent),
  )[0];

function LineRow({ line, onLeave }: { line: Line; onLeave: () => void }) {
  const format = useFormat();
  const operator = useOperators().byId.get(line.operatorId);
  const status = useLineStatuses().byId.get(line.id);
  const open = () => {
    onLeave();
    navigate('LineStatus', { lineId: line.id });
  };
  return (
    <Row
      leading={<LineBadge line={line} />}
      title={format.name(line)}
      subtitle={operator && format.name(operator)}
      trailing={status && <LineStatePill status={status} />}
      onPress={status && open}
    />
  );
}

/** Starts a route search, and opens the station's lines with the state of each. */
export function StationActions({
  stationId,
  lines,
}: {
  stationId: string;
  lines: Line[];
}) {
  const t = useT();
  const styles = useStyles();
  const [linesOpen, setLinesOpen] = useState(false);
  const closeLines = () => setLinesOpen(false);
  const statuses = useLineStatuses().byId;
  const worst = worstOf(lines.flatMap(({ id }) => statuses.get(id) ?? []));

  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        icon="navigate-outline"
        label={t('fromHere')}
        onPress={() => navigate('RouteSearch', { fromId: stationId })}
      />
      <Button
        variant="plain"
        icon="flag-outline"
        label={t('toHere')}
        onPress={() => navigate('RouteSearch', { toId: stationId })}
      />
      <Touchable
        accessibilityHint={t('linesAndStatus')}
        style={styles.lines}
        onPress={() => setLinesOpen(true)}
      >
        {worst ? <LineStatePill status={worst} /> : <Tag label={t('lines')} />}
        <Icon name="chevron-forward" size={16} colour="muted" />
      </Touchable>
      <Sheet open={linesOpen} onClose={closeLines} title={t('linesAndStatus')}>
        <Group>
          {lines.map(line => (
            <LineRow key={line.id} line={line} onLeave={closeLines} />
          ))}
        </Group>
      </Sheet>
    </View>
  );
}
