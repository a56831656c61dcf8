import type { Timetable } from '@ttr/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../../../core/device';
import { joinParts, useFormat } from '../../../../shared/format';
import { Text, Touchable } from '../../../../shared/ui';
import { openTrain } from '../../links';
import { departureOf, headingText } from '../../rules/next-trains';
import type { Cell, Hour } from '../../rules/timetable-grid';
import { useT } from '../../strings';
import { useStyles } from './timetable-tab.style';

const CELL_WIDTH = 51;

function Minute({ cell, table }: { cell: Cell; table: Timetable }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { row, minute, typeMark, destinationMark, colour, isLast } = cell;
  const departure = departureOf(table, row, format.zone);
  return (
    <Touchable
      aria-label={joinParts(
        row.time,
        format.text(departure, 'serviceType'),
        headingText(departure, { format, t }),
        isLast && t('lastTrain'),
      )}
      style={[styles.cell, { width: CELL_WIDTH * useFontScale() }]}
      onPress={() => openTrain(departure, table.stationId)}
    >
      {isLast && (
        <Text bold colour="danger" style={styles.marks}>
          {t('lastMark')}
        </Text>
      )}
      <Text centred colour={colour} style={styles.marks}>
        {[typeMark, destinationMark].filter(Boolean).join(' ')}
      </Text>
      <Text colour={colour} bold={isLast} style={styles.minute}>
        {minute}
      </Text>
    </Touchable>
  );
}

interface Props {
  hour: Hour;
  table: Timetable;
  current: boolean;
}

export const HourRow = memo(function HourRow({ hour, table, current }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.hour, current && styles.currentHour]}>
      <Text
        bold
        centred
        colour={current ? 'primary' : 'muted'}
        style={styles.hourLabel}
      >
        {hour.hour}
      </Text>
      <View style={styles.cells}>
        {hour.cells.map(cell => (
          <Minute
            key={cell.row.tripId + cell.minute}
            cell={cell}
            table={table}
          />
        ))}
      </View>
    </View>
  );
});
