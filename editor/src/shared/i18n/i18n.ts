import type { Language } from '@ttr/contract';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const KEY = 'ttr-editor-language';

const languageOf = (tag: string): Language =>
  tag.startsWith('ja') ? 'ja' : 'en';

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
  document.title = `${i18next.t('title')} · Train Timetable Route`;
});

void i18next.use(initReactI18next).init({
  lng: languageOf(localStorage.getItem(KEY) ?? navigator.language),
  resources: { en: { translation: en }, ja: { translation: ja } },
  // React escapes all text itself.
  interpolation: { escapeValue: false },
});

export function switchLanguage(): void {
  const other = i18next.language === 'ja' ? 'en' : 'ja';
  localStorage.setItem(KEY, other);
  void i18next.changeLanguage(other);
}

export const useLanguage = (): Language =>
  languageOf(useTranslation().i18n.language);
