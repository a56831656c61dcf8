import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './basics.style';
import { Touchable } from './touchable.component';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  /** What a screen reader says for a card that can be pressed. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, label, style, children }: Props) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}
