export const FONT_FAMILY = '"Noto Sans JP", system-ui, sans-serif';

const USUAL_FONT_SIZE = 16;

/** react-native-web sets sizes in pixels, which ignore the browser's font size. */
export const TEXT_ZOOM =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;

export const useFontScale = (): number => TEXT_ZOOM;
