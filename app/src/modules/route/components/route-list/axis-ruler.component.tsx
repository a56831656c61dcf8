import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { Text } from '../../../../shared/ui';
import type { ClockAxis } from '../../rules/clock-axis';
import { MAX_LABEL_SCALE, useStyles } from './route-list.style';

export function AxisRuler({ axis }: { axis: ClockAxis }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden testID="clock-axis" style={styles.ruler}>
      {axis.ticks.map(({ at, x }) => (
        <View key={at} style={[styles.tick, { left: x }]}>
          <Text
            centred
            variant="caption"
            colour="muted"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.tickLabel}
          >
            {format.clock(at)}
          </Text>
        </View>
      ))}
    </View>
  );
}
