import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { MarkerBox } from '../../rules/schematic-layout';
import { MarkerCard, type MarkerCardProps } from './marker-card.component';
import { useStyles } from './train-marker.style';

type Props = MarkerCardProps & Omit<MarkerBox, 'key'>;

const GLIDE = { duration: 600 };

/** Glides to its place. Its card is drawn again only when its words change. */
export const TrainMarker = memo(function TrainMarker({
  top,
  left,
  width,
  height,
  ...card
}: Props) {
  const styles = useStyles();
  const y = useSharedValue(top);
  useEffect(() => y.set(withTiming(top, GLIDE)), [y, top]);
  const glide = useAnimatedStyle(() => ({
    transform: [{ translateY: y.get() }],
  }));

  return (
    <Animated.View style={[styles.place, { left, width, height }, glide]}>
      <MarkerCard {...card} />
    </Animated.View>
  );
});
