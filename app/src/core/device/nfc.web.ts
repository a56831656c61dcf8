import type { CardReader } from './nfc.types';

/** No browser can talk to a FeliCa card. */
export const cardReader: CardReader = {
  isAvailable: () => Promise.resolve(false),
  withCard: () => Promise.resolve(undefined),
  cancel: () => undefined,
};
