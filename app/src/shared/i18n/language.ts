import { languageSchema, type Language } from '@ttr/contract';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { findBestLanguageTag } from 'react-native-localize';

const phoneLanguage = (): Language =>
  findBestLanguageTag(languageSchema.options)?.languageTag === 'ja'
    ? 'ja'
    : 'en';

export const i18n = createInstance();

void i18n.init({
  lng: phoneLanguage(),
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

/** Null follows the phone. */
export function chooseLanguage(choice: Language | null): void {
  const language = choice ?? phoneLanguage();
  if (language !== currentLanguage()) void i18n.changeLanguage(language);
}

export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export const useLanguage = (): Language =>
  useSyncExternalStore(onLanguageChange, currentLanguage);
