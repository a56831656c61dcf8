import { Platform } from 'react-native';

export interface PartnerApp {
  appUrl?: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export const LAUNCHES_APPS: boolean = true;

export const storePageOf = (app: PartnerApp): string | undefined =>
  Platform.OS === 'ios' ? app.appStoreUrl : app.playStoreUrl;
