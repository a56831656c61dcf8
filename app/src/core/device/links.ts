import { Linking } from 'react-native';
import { LAUNCHES_APPS, storePageOf, type PartnerApp } from './app-store';

const WEB_ADDRESS = /^https?:\/\/\S+$/i;
const APP_LINK = /^[a-z][a-z\d+.-]*:\/\/\S*$/i;

/** Schemes that run script, read the phone's own data or launch arbitrary components. */
const UNSAFE =
  /^(javascript|vbscript|data|blob|file|filesystem|content|intent|about|view-source):/i;

const open = (url: string) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const isWebAddress = (url: string): boolean => WEB_ADDRESS.test(url);

/** Whether it opened. Nothing but a web address does. */
export const openWebPage = async (url: string): Promise<boolean> =>
  isWebAddress(url) && open(url);

/** Opens the app, or else its store page. Asking first would need every scheme listed in the build. */
export async function openPartnerApp(app: PartnerApp): Promise<boolean> {
  const { appUrl = '' } = app;
  const isAppLink = APP_LINK.test(appUrl) && !UNSAFE.test(appUrl);
  const worthTrying = isAppLink && (LAUNCHES_APPS || isWebAddress(appUrl));
  if (worthTrying && (await open(appUrl))) return true;
  return openWebPage(storePageOf(app) ?? '');
}
