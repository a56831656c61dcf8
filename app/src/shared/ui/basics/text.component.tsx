import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { FONT_FAMILY, TEXT_ZOOM } from '../../../core/device';
import {
  TYPE_SCALE,
  useTheme,
  type Colour,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: Colour;
  bold?: boolean;
  centred?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  base: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});

/** Applies the rider's text size where the platform does not. */
export function zoomed(
  style: StyleProp<TextStyle>,
  limit?: number | null,
): StyleProp<TextStyle> {
  if (TEXT_ZOOM === 1) return style;
  const zoom = Math.min(TEXT_ZOOM, limit ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * zoom },
    lineHeight !== undefined && { lineHeight: lineHeight * zoom },
  ];
}

const InsideText = createContext(false);

/** Nested in another Text, it inherits whatever it does not set. */
export function Text({
  variant,
  colour,
  bold,
  centred,
  style,
  children,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const nested = useContext(InsideText);
  const size = variant ?? (nested ? undefined : 'body');
  const ink = colour ?? (nested ? undefined : 'text');
  const look = [
    styles.base,
    size && styles[size],
    ink && { color: colours[ink] },
    bold && styles.bold,
    centred && styles.centred,
    style,
  ];

  return (
    <NativeText {...rest} style={zoomed(look, rest.maxFontSizeMultiplier)}>
      {typeof children === 'string' ? (
        children
      ) : (
        <InsideText value>{children}</InsideText>
      )}
    </NativeText>
  );
}
