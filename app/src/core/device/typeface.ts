import { useWindowDimensions } from 'react-native';

export const FONT_FAMILY = 'Noto Sans JP';

/** What the app itself must multiply font sizes by. A phone scales text on its own. */
export const TEXT_ZOOM: number = 1;

/** How much larger than usual the rider has set text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
