import { MINUTE, SECOND } from '@ttr/contract';

export type LocationAccess = 'granted' | 'unasked' | 'denied';

export const FIX_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15 * SECOND,
  maximumAge: MINUTE,
};
