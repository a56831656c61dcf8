import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutRectangle,
  type Role,
  type ViewStyle,
} from 'react-native';
import type { Option } from './choice';
import { useStyles } from './choices.style';

interface Props<Value> {
  role: Role;
  label: string;
  options: readonly Option<Value>[];
  /** The option to keep in view. */
  inView?: Value;
  /** Uses more lines instead of scrolling. */
  wrap?: boolean;
  style?: ViewStyle;
  children: (option: Option<Value>) => ReactNode;
}

/** A row of options that scrolls sideways. */
export function Strip<Value extends string | number>({
  role,
  label,
  options,
  inView,
  wrap,
  style,
  children,
}: Props<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [places, setPlaces] = useState(new Map<Value, LayoutRectangle>());
  const place = inView === undefined ? undefined : places.get(inView);

  useEffect(() => {
    if (!place || width === 0) return;
    const centred = place.x + (place.width - width) / 2;
    scroller.current?.scrollTo({ x: Math.max(0, centred) });
  }, [place, width]);

  const items = (
    <View
      role={role}
      aria-label={label}
      style={[styles.stripItems, wrap && styles.wrapped]}
    >
      {options.map(option => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setPlaces(known => new Map(known).set(option.value, layout))
          }
        >
          {children(option)}
        </View>
      ))}
    </View>
  );
  if (wrap) return items;

  return (
    <ScrollView
      horizontal
      ref={scroller}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.strip, style]}
      contentContainerStyle={styles.stripContent}
    >
      {items}
    </ScrollView>
  );
}
