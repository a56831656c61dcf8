import type { DayType } from '@ttr/contract';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { Segmented } from '../../../../shared/ui';
import type { TableChoice, Wish } from '../../rules/timetable-choice';
import { useT } from '../../strings';
import { LinePills } from '../line-pills/line-pills.component';
import { useStyles } from './timetable-tab.style';

interface Props {
  choice: TableChoice;
  onWish: (wish: Wish) => void;
}

export function Selectors({ choice, onWish }: Props) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { table, lineIds, directions, dayTypes } = choice;
  const dayName = (type: DayType) =>
    t(
      type === 'holiday' && !dayTypes.includes('saturday')
        ? 'day.weekend'
        : `day.${type}`,
    );

  return (
    <>
      <LinePills
        lineIds={lineIds}
        value={table.lineId}
        onChange={lineId => onWish({ lineId })}
      />
      <View style={styles.selectors}>
        <View style={styles.selector}>
          <Segmented
            label={t('direction')}
            options={directions.map(({ direction, directionName }) => ({
              value: direction,
              label: format.name(directionName),
            }))}
            value={table.direction}
            onChange={direction => onWish({ direction })}
          />
        </View>
        <View style={styles.selector}>
          <Segmented
            label={t('dayType')}
            options={dayTypes.map(value => ({ value, label: dayName(value) }))}
            value={table.dayType}
            onChange={dayType => onWish({ dayType })}
          />
        </View>
      </View>
    </>
  );
}
