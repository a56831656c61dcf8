import { useEffect, useLayoutEffect, useRef } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { driftAt, type SchematicLayout } from '../../rules/schematic-layout';

/** The share of the window, below the header, that the train's sheet leaves in view. */
const ABOVE_SHEET = 0.25;

/** Keeps the same stations in view as slots grow and shrink, and brings a chosen train into it. */
export function useSteadyScroll(
  layout: SchematicLayout,
  chosenKey: string | undefined,
) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const drawn = useRef(layout.slots);
  const shownKey = useRef<string>(undefined);
  const inView = useWindowDimensions().height * ABOVE_SHEET;

  useLayoutEffect(() => {
    const drift = driftAt(drawn.current, layout.slots, offset.current);
    drawn.current = layout.slots;
    if (drift === 0) return;
    offset.current += drift;
    ref.current?.scrollTo({ y: offset.current, animated: false });
  }, [layout]);

  const top = layout.markers.get(chosenKey ?? '')?.top;
  useEffect(() => {
    if (top === undefined || shownKey.current === chosenKey) return;
    shownKey.current = chosenKey;
    if (top >= offset.current && top < offset.current + inView) return;
    ref.current?.scrollTo({ y: Math.max(0, top - inView * 0.6) });
  }, [chosenKey, top, inView]);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
