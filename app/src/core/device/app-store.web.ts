import type { PartnerApp } from './app-store';

/** A page is never told whether an app link opened, so it goes straight to the store. */
export const LAUNCHES_APPS = false;

export const storePageOf = (app: PartnerApp): string | undefined =>
  /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? (app.appStoreUrl ?? app.playStoreUrl)
    : (app.playStoreUrl ?? app.appStoreUrl);
