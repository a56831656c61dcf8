export { openAppSettings } from './location';
export { useLocation } from './location.hook';
export { isWebAddress, openPartnerApp, openWebPage } from './links';
export { cardReader } from './nfc';
export type { CardLink } from './nfc.types';
export { randomId } from './random-id';
export { shareText } from './share';
export { FONT_FAMILY, TEXT_ZOOM, useFontScale } from './typeface';
export { useAppActive, useIsFocused, useIsVisible } from './visibility.hook';
