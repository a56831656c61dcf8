import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moved, scaled, WHOLE, type Fit, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const GLIDE = { duration: 180 };

/** Pinch, drag and double tap, on the UI thread. `scale` is where the zoom last came to rest. */
export function useZoom(fit: Fit) {
  const [scale, setScale] = useState(1);
  const target = useSharedValue(WHOLE);
  const gliding = useSharedValue(false);

  const go = (zoom: Zoom, glide: boolean) => {
    'worklet';
    gliding.set(glide);
    target.set(zoom);
  };
  const fromMiddle = (x: number, y: number) => {
    'worklet';
    return { x: x - fit.frame.width / 2, y: y - fit.frame.height / 2 };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = fromMiddle(focalX, focalY);
      go(scaled(target.get(), scaleChange, focus, fit), false);
    })
    .onEnd(() => scheduleOnRN(setScale, target.get().scale));

  // While the whole picture shows, a drag scrolls the page instead.
  const drag = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      go(moved(target.get(), { x: changeX, y: changeY }, fit), false);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, succeeded) => {
      if (!succeeded) return;
      const zoom =
        target.get().scale > 1
          ? WHOLE
          : scaled(WHOLE, DOUBLE_TAP_SCALE, fromMiddle(x, y), fit);
      go(zoom, true);
      scheduleOnRN(setScale, zoom.scale);
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale: size } = target.get();
    const timing = gliding.get() ? GLIDE : { duration: 0 };
    return {
      transform: [
        { translateX: withTiming(x, timing) },
        { translateY: withTiming(y, timing) },
        { scale: withTiming(size, timing) },
      ],
    };
  });

  function zoomBy(factor: number) {
    const zoom = scaled(target.get(), factor, WHOLE, fit);
    go(zoom, true);
    setScale(zoom.scale);
  }

  const gesture = Gesture.Simultaneous(pinch, drag, doubleTap);
  return { gesture, style, scale, zoomBy };
}
