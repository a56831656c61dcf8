import {
  dateSchema,
  DAY,
  formatInstant,
  HOUR,
  instantAt,
  MINUTE,
  parseDay,
  SECOND,
} from '@ttr/contract';
import { because, quote, type Cause } from './faults';

/** A cell's value, or why it has none. */
export type Reading<Value> = { value: Value } | Cause;

const halfWidth = (text: string) => text.normalize('NFKC').replace('−', '-');

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA = /^[+-]?\d+,\d+$/;
/** A thousands mark in one country is the decimal mark in another. */
const DOUBTFUL = {
  whole: /^[+-]?[1-9]\d{0,2}\.\d{3}$/,
  fractional: /^[+-]?[1-9]\d{0,2},\d{3}$/,
};

export function readNumber(cell: string, whole: boolean): Reading<number> {
  const text = halfWidth(cell).replace(/^[¥\\] ?| ?円$/g, '');
  if (DOUBTFUL[whole ? 'whole' : 'fractional'].test(text)) {
    return because(
      `${quote(cell)} can be read in two ways. Write it with no thousands mark, and with a point before any decimals.`,
      `${quote(cell)} は二通りに読めます。桁区切りを付けず、小数点は「.」で書いてください。`,
    );
  }
  if (PLAIN_NUMBER.test(text)) return { value: Number(text) };
  if (GROUPED.test(text)) return { value: Number(text.replace(/[, ]/g, '')) };
  if (DECIMAL_COMMA.test(text)) {
    return { value: Number(text.replace(',', '.')) };
  }
  return because(
    `${quote(cell)} is not a number.`,
    `${quote(cell)} は数値ではありません。`,
  );
}

const YES = ['true', 'yes', 'y', '1', 'はい', 'あり', '○', '〇'];
const NO = ['false', 'no', 'n', '0', 'いいえ', 'なし', '×'];

export function readBoolean(cell: string): Reading<boolean> {
  const text = halfWidth(cell).toLowerCase();
  if (YES.includes(text) || NO.includes(text)) {
    return { value: YES.includes(text) };
  }
  return because(
    `${quote(cell)} is neither true nor false.`,
    `${quote(cell)} は true か false で書いてください。`,
  );
}

export function readChoice(
  cell: string,
  choices: readonly string[],
): Reading<string> {
  const text = halfWidth(cell).toLowerCase();
  const value = choices.find(choice => choice.toLowerCase() === text);
  if (value !== undefined) return { value };
  return because(
    `${quote(cell)} is not one of ${choices.join(', ')}.`,
    `${quote(cell)} は使えません。${choices.join('、')} のいずれかにしてください。`,
  );
}

/** The year comes first: 01/02/2027 is January to some and February to others. */
const DATE = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)日?(?: ?\(.\))?/;
const TIME = /^(\d\d?)[:時]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?|分)?$/;
/** Railways write the small hours as 24:30 or 25:10. */
const LAST_HOUR = 29;

const twoDigits = (digits: string) => digits.padStart(2, '0');

function leadingDate(text: string) {
  const match = DATE.exec(text);
  if (!match) return undefined;
  const [all, year, month, day] = match;
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!dateSchema.safeParse(date).success) return undefined;
  return { date, rest: text.slice(all.length).replace(/^[T ]+/, '') };
}

function sinceMidnight(text: string): number | undefined {
  const match = TIME.exec(text);
  if (!match || Number(match[1]) > LAST_HOUR) return undefined;
  const [, hours, minutes, seconds = '0'] = match;
  return (
    Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND
  );
}

export function readDate(cell: string): Reading<string> {
  const found = leadingDate(halfWidth(cell));
  if (found && (!found.rest || sinceMidnight(found.rest) === 0)) {
    return { value: found.date };
  }
  return because(
    `${quote(cell)} is not a date. Write it year first, as 2027/1/6.`,
    `${quote(cell)} は日付として読めません。2027/1/6 のように年から書いてください。`,
  );
}

export function readTime(cell: string): Reading<string> {
  const match = TIME.exec(halfWidth(cell));
  if (match) return { value: `${twoDigits(match[1])}:${match[2]}` };
  return because(
    `${quote(cell)} is not a time. Write it as 9:00.`,
    `${quote(cell)} は時刻として読めません。9:00 のように書いてください。`,
  );
}

const OFFSET = / ?(?:Z|([+-])([01]\d):?([0-5]\d))$/;

function instantIn(text: string, zone: string): number | undefined {
  const found = leadingDate(text);
  if (!found) return undefined;
  const offset = OFFSET.exec(found.rest);
  const time = found.rest
    ? sinceMidnight(found.rest.slice(0, offset?.index))
    : 0;
  if (time === undefined) return undefined;
  const day = parseDay(found.date);
  if (!offset) return instantAt(day, time, zone);
  const [, sign, hours = '0', minutes = '0'] = offset;
  const ahead = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return day * DAY + time - (sign === '-' ? -ahead : ahead);
}

/** A time with no offset of its own is read in `zone`. */
export function readInstant(cell: string, zone: string): Reading<string> {
  const instant = instantIn(halfWidth(cell), zone);
  if (instant !== undefined) return { value: formatInstant(instant, zone) };
  return because(
    `${quote(cell)} is not a date and time. Write it year first, as 2027/1/6 9:00.`,
    `${quote(cell)} は日時として読めません。2027/1/6 9:00 のように年から書いてください。`,
  );
}

const LIST_SEPARATOR = /[|｜;；,，、\n]/;

/** Items between separators, or a JSON array for items that hold a separator themselves. */
export function readList(cell: string): unknown[] {
  try {
    if (cell.startsWith('[')) return JSON.parse(cell) as unknown[];
  } catch {
    // Not JSON, but a first item that starts with a bracket.
  }
  return cell.split(LIST_SEPARATOR);
}

export function writeList(items: readonly unknown[]): string {
  const texts = items.map(String);
  const plain = texts.every(
    text => !LIST_SEPARATOR.test(text) && !text.startsWith('['),
  );
  return plain ? texts.join('|') : JSON.stringify(items);
}
