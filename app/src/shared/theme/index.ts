export { makeStyles, ThemeProvider, useTheme } from './theme.provider';
export { TONES, TOUCH_TARGET, TYPE_SCALE } from './theme';
export type { Colour, TextVariant, Theme, Tone } from './theme';
