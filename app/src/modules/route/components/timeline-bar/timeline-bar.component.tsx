import type { Route } from '@ttr/contract';
import { View } from 'react-native';
import { Icon } from '../../../../shared/ui';
import { layOutBar } from '../../rules/bar-layout';
import type { ClockAxis } from '../../rules/clock-axis';
import type { TroubleOf } from '../../rules/journey';
import { RideBlock, TroubleBadge } from './ride-block.component';
import { useStyles } from './timeline-bar.style';

interface Props {
  route: Route;
  axis: ClockAxis;
  troubleOf: TroubleOf;
}

/** Only a drawing: the card that holds it says the same in words. */
export function TimelineBar({ route, axis, troubleOf }: Props) {
  const styles = useStyles();
  const segments = layOutBar(route, axis);
  return (
    <View aria-hidden style={styles.track}>
      {axis.squeezed.map(({ x, width }) => (
        <View key={x} style={[styles.squeezed, { left: x, width }]} />
      ))}
      {axis.ticks.map(({ at, x }) => (
        <View key={at} style={[styles.gridLine, { left: x }]} />
      ))}
      {segments.map(segment => {
        const { x: left, width } = segment;
        if (segment.kind === 'ride')
          return <RideBlock key={left} {...segment} />;
        return (
          <View key={left} style={[styles[segment.kind], { left, width }]}>
            {segment.kind === 'walk' && <Icon name="walk" size={15} />}
          </View>
        );
      })}
      {segments.map(
        segment =>
          segment.kind === 'ride' && (
            <TroubleBadge
              key={segment.x}
              state={troubleOf(segment.ride)}
              hasNoBikes={segment.ride.bikesAvailable === 0}
              x={segment.x + segment.width}
            />
          ),
      )}
    </View>
  );
}
