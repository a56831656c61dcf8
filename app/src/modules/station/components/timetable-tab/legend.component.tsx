import { HOUR, instantAt, parseDay, type Timetable } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import type { Colour } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import type { Grid } from '../../rules/timetable-grid';
import { useT } from '../../strings';
import { useStyles } from './timetable-tab.style';

function Entry({
  mark,
  name,
  colour = 'text',
}: {
  mark: string;
  name: string;
  colour?: Colour;
}) {
  return (
    <Text variant="secondary" colour="muted">
      <Text bold colour={colour}>
        {mark}
      </Text>
      {` ${name}`}
    </Text>
  );
}

export function Legend({ grid, table }: { grid: Grid; table: Timetable }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { types, destinations, typeColours } = grid;
  const noon = instantAt(
    parseDay(table.dates[0] ?? ''),
    12 * HOUR,
    format.zone,
  );
  return (
    <View style={styles.legend}>
      <Text variant="secondary" colour="muted">
        {t('unmarked', {
          names: joinParts(types.unmarked, destinations.unmarked),
        })}
      </Text>
      <View style={styles.legendItems}>
        {[...types.marks].map(([name, mark]) => (
          <Entry
            key={name}
            mark={mark}
            name={name}
            colour={typeColours.get(name)}
          />
        ))}
      </View>
      <View style={styles.legendItems}>
        {[...destinations.marks].map(([name, mark]) => (
          <Entry key={name} mark={mark} name={name} />
        ))}
        <Entry mark={t('lastMark')} name={t('lastTrain')} colour="danger" />
      </View>
      <Text variant="caption" colour="muted">
        {joinParts(t('asOf', { date: format.day(noon) }), format.zoneLabel)}
      </Text>
    </View>
  );
}
