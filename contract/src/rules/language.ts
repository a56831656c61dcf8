import type { Language } from '../records/common';

type Bilingual<Field extends string> = Record<Field, string> &
  Partial<Record<`${Field}En`, string>>;

/** A record's text in the rider's language, or in Japanese where it has no English. */
export function textIn<Field extends string>(
  language: Language,
  record: Bilingual<NoInfer<Field>>,
  field: Field,
): string {
  const english = (record as Partial<Record<string, string>>)[`${field}En`];
  return language === 'en' && english ? english : record[field];
}
