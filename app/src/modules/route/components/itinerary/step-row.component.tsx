import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFontScale } from '../../../../core/device';
import { STACKED_FROM, TIME_WIDTH, useStyles } from './itinerary.style';

export type Track = 'on-foot' | { colour: string };

function HalfTrack({ track }: { track: Track | undefined }) {
  const styles = useStyles();
  if (typeof track === 'object') {
    return <View style={[styles.rail, { backgroundColor: track.colour }]} />;
  }
  return <View style={track ? styles.footpath : styles.rail} />;
}

interface Props extends PropsWithChildren {
  time?: ReactNode;
  above: Track | undefined;
  /** Left out, the track runs through the row unchanged. */
  below?: Track | null;
  marker?: StyleProp<ViewStyle>;
}

/** One row of the itinerary: a time, its piece of the track, and the words. */
export function StepRow({ time, above, below, marker, children }: Props) {
  const styles = useStyles();
  const scale = useFontScale();
  const isStacked = scale >= STACKED_FROM;
  return (
    <View style={styles.row}>
      {!isStacked && (
        <View style={[styles.time, { width: TIME_WIDTH * scale }]}>{time}</View>
      )}
      <View style={styles.track}>
        <HalfTrack track={above} />
        {below !== undefined && <HalfTrack track={below ?? undefined} />}
        {marker ? <View style={marker} /> : null}
      </View>
      <View style={styles.words}>
        {isStacked && time}
        {children}
      </View>
    </View>
  );
}
