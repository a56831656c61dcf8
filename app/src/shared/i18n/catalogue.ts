import type { Language } from '@ttr/contract';
import { currentLanguage, i18n, useLanguage } from './language';

/**
 * English adds `key_one` where a count of one reads differently. That is all the plurals
 * that i18next knows on Hermes, which has no `Intl.PluralRules`, and all that English needs.
 */
type KeyOf<English> = Exclude<keyof English & string, `${string}_one`>;

export type Translation<English> = Record<KeyOf<English>, string>;

export type Translate<English> = (
  key: KeyOf<English>,
  values?: Record<string, string | number | undefined>,
) => string;

/** Registers a module's catalogues, and gives the means to read them with checked keys. */
export function defineStrings<English extends Record<string, string>>(
  namespace: string,
  catalogues: { en: English; ja: Translation<English> },
) {
  const open = (lng: Language): Translate<English> => {
    i18n.addResourceBundle(lng, namespace, catalogues[lng]);
    return (key: string, values) =>
      i18n.t(key, {
        lng,
        ns: namespace,
        replace: values,
        ...(typeof values?.count === 'number' && { count: values.count }),
      });
  };
  const tIn = { en: open('en'), ja: open('ja') };
  const t: Translate<English> = (key, values) =>
    tIn[currentLanguage()](key, values);

  return { tIn, t, useT: () => tIn[useLanguage()] };
}
