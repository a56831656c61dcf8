import { memo } from 'react';
import { View } from 'react-native';
import { navigate } from '../../../../shared/navigation';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import { MAX_TEXT_SCALE } from '../../rules/schematic-layout';
import { useStyles } from './schematic.style';

interface Band {
  top: number;
  height: number;
}

/** The length of track from the middle of one station to the middle of the next. */
export const Track = memo(function Track(
  props: Band & { colour: string; closure?: string },
) {
  const { top, height, colour, closure } = props;
  const styles = useStyles();
  return (
    <View style={[styles.slot, { top, height }]}>
      <View
        style={[
          styles.track,
          closure ? styles.closedTrack : { backgroundColor: colour },
        ]}
      />
      {closure && (
        <View
          accessible
          role="img"
          aria-label={closure}
          style={styles.closedSign}
        >
          <Icon name="close-circle" size={22} colour="danger" />
        </View>
      )}
    </View>
  );
});

interface StationProps extends Band {
  stationId: string;
  name: string;
  colour: string;
  width: number;
  echo: boolean;
}

/** About what a name takes at the usual size; wide characters are twice the others. */
const widthOf = (name: string) =>
  (name.length + (name.match(/[^ -ſ]/g)?.length ?? 0)) * 8.6;
const PILL_EDGES = 18;

export const StationPill = memo(function StationPill(props: StationProps) {
  const { top, height, stationId, name, colour, width, echo } = props;
  const styles = useStyles();
  return (
    <View style={[styles.slot, { top, height }]}>
      <Touchable
        role="link"
        onPress={() => navigate('StationDetail', { stationId })}
        style={[styles.stationTarget, { width }]}
      >
        <View
          style={[styles.station, echo && styles.echo, { borderColor: colour }]}
        >
          <Text
            centred
            bold={!echo}
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.15}
            style={widthOf(name) > width - PILL_EDGES && styles.longName}
          >
            {name}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

export function Caption({ top, height, text }: Band & { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.slot, styles.caption, { top, height }]}>
      <Text
        centred
        variant="caption"
        colour="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}
