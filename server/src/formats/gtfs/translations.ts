import type { Named } from '@ttr/contract';
import { toHiragana } from 'wanakana';
import type { TableReader } from './table-reader';

type Wording = Partial<Record<'ja' | 'en' | 'kana', string>>;

/** Where a text stands in the feed. */
export interface Field {
  table: string;
  field: string;
  id: string;
}

export type Translate = (text: string, at: Field) => Named & { kana?: string };

function languageOf(tag: string): keyof Wording | undefined {
  if (/^ja[-_](hrkt|hira|kana)/i.test(tag)) return 'kana';
  if (/^ja([-_]jp)?$/i.test(tag)) return 'ja';
  return /^en\b/i.test(tag) ? 'en' : undefined;
}

const byRecord = ({ table, field, id }: Field) => `${table}\n${field}\n#${id}`;

const byValue = (table: string, field: string, text: string) =>
  `${table}\n${field}\n=${text}`;

const reading = (kana: string) =>
  toHiragana(kana.normalize('NFKC'), {
    passRomaji: true,
    convertLongVowelMark: false,
  });

/** Reads today's format, by record or by value, and old GTFS-JP's, which is keyed by the text. */
export async function readTranslations(
  reader: TableReader,
): Promise<Translate> {
  const wordings = new Map<string, Wording>();
  const anywhere = new Map<string, Wording>();

  await reader.read('translations', { columns: ['translation'] }, row => {
    const language = languageOf(row.text('language') || row.text('lang'));
    const text = row.text('translation');
    if (!language || !text) return;
    const word = (words: typeof wordings, key: string) =>
      words.set(key, { ...words.get(key), [language]: text });

    const [table, field] = [row.text('table_name'), row.text('field_name')];
    const [id, value] = [row.text('record_id'), row.text('field_value')];
    if (!table) word(anywhere, row.required('trans_id'));
    else if (id) word(wordings, byRecord({ table, field, id }));
    else word(wordings, byValue(table, field, value));
  });

  return (text, at) => {
    if (!text) return { name: '' };
    const { ja, en, kana } = {
      ...anywhere.get(text),
      ...wordings.get(byValue(at.table, at.field, text)),
      ...wordings.get(byRecord(at)),
    };
    return {
      name: ja ?? text,
      ...(en && { nameEn: en }),
      ...(kana && { kana: reading(kana) }),
    };
  };
}
