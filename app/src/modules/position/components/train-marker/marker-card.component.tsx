import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import type { RunId } from '../../repositories/position.repository';
import type { MarkerFace } from '../../rules/markers';
import { MAX_TEXT_SCALE } from '../../rules/schematic-layout';
import { useStyles } from './train-marker.style';

export interface MarkerCardProps extends MarkerFace {
  lineColour: string;
  cramped: boolean;
  selected: boolean;
  onSelect: (run: RunId) => void;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

function MarkerIcon({
  held,
  direction,
  lastUpdated,
  lineColour,
}: MarkerCardProps) {
  if (held) return <Icon name="pause" size={13} colour="danger" />;
  return (
    <Icon
      name={direction === 'up' ? 'caret-down' : 'caret-up'}
      size={13}
      colour="muted"
      tint={lastUpdated ? undefined : lineColour}
    />
  );
}

export const MarkerCard = memo(function MarkerCard(props: MarkerCardProps) {
  const { tripId, serviceDate, lastUpdated, cramped, selected } = props;
  const styles = useStyles();
  const ink = lastUpdated ? 'muted' : 'text';
  const delay = props.delay && (
    <Text
      bold
      {...ONE_LINE}
      variant="caption"
      colour={lastUpdated ? 'muted' : 'warning'}
      style={[styles.delay, !lastUpdated && styles.freshDelay]}
    >
      {props.delay}
    </Text>
  );

  return (
    <Touchable
      testID={`train ${tripId}`}
      aria-label={props.label}
      aria-expanded={selected}
      onPress={() => props.onSelect({ tripId, serviceDate })}
      style={[
        styles.card,
        selected && styles.selected,
        !!lastUpdated && styles.stale,
        selected && styles.outlined,
      ]}
    >
      <MarkerIcon {...props} />
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text
            bold
            {...ONE_LINE}
            colour={props.held ? 'danger' : ink}
            style={styles.kind}
          >
            {props.kind}
          </Text>
          {!cramped && delay}
        </View>
        <Text {...ONE_LINE} colour={ink} style={styles.destination}>
          {props.destination}
        </Text>
        {cramped && delay}
        {lastUpdated && (
          <Text
            {...ONE_LINE}
            numberOfLines={cramped ? 2 : 1}
            colour="muted"
            style={styles.lastUpdated}
          >
            {lastUpdated}
          </Text>
        )}
      </View>
    </Touchable>
  );
});
