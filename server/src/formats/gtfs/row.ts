import { DAY, formatDay, type Day } from '@ttr/contract';
import { BadRow } from './faults';
import { NONE } from './feed';

const TIME = /^(\d{1,3}):([0-5]?\d)(?::([0-5]?\d))?$/;
const DATE = /^(\d{4})(?:(\d\d)(\d\d)|[-/.](\d\d?)[-/.](\d\d?))$/;
const INTEGER = /^(\d{1,9})(?:\.0*)?$/;
const DECIMAL = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d\d?)?$/i;

/** Tries again with full-width digits made plain. */
const match = (pattern: RegExp, text: string) =>
  pattern.exec(text) ?? pattern.exec(text.normalize('NFKC'));

/** The row that a table is at. Its readers throw `BadRow`, naming the column and the value. */
export class Row {
  cells: readonly string[] = [];
  line = 0;
  private readonly places: ReadonlyMap<string, number>;
  private readonly knownTimes = new Map([['', NONE]]);

  constructor(header: readonly string[]) {
    this.places = new Map(header.map(name => [name, header.indexOf(name)]));
  }

  text(column: string): string {
    const place = this.places.get(column) ?? this.cells.length;
    return place < this.cells.length ? this.cells[place].trim() : '';
  }

  optional(column: string): string | undefined {
    return this.text(column) || undefined;
  }

  required(column: string): string {
    return this.text(column) || this.reject(column, 'a value');
  }

  reject(column: string, expected: string): never {
    const text = this.text(column).slice(0, 80);
    throw new BadRow(
      text
        ? `${column} ${JSON.stringify(text)} is not ${expected}`
        : `${column} is empty`,
    );
  }

  /** Without a `fallback`, the cell must be filled. */
  integer(column: string, fallback?: number): number {
    const text = this.text(column);
    if (!text && fallback !== undefined) return fallback;
    const found = match(INTEGER, text) ?? this.reject(column, 'a whole number');
    return Number(found[1]);
  }

  /** One of the codes from 0 to `last`. */
  code(column: string, last: number, fallback?: number): number {
    const code = this.integer(column, fallback);
    return code <= last ? code : this.reject(column, `from 0 to ${last}`);
  }

  decimal(column: string): number {
    // A comma before exactly three digits may mark thousands, so it is not taken for the point.
    const text = this.text(column).replace(/,(?!\d{3}$)/, '.');
    return Number((match(DECIMAL, text) ?? this.reject(column, 'a number'))[0]);
  }

  /** Seconds into the service day, or `NONE` for an empty cell. */
  time(column: string): number {
    const text = this.text(column);
    let seconds = this.knownTimes.get(text);
    if (seconds === undefined) {
      const [, h, m, s = 0] =
        match(TIME, text) ?? this.reject(column, 'a time such as 08:05:00');
      seconds = Number(h) * 3600 + Number(m) * 60 + Number(s);
      this.knownTimes.set(text, seconds);
    }
    return seconds;
  }

  date(column: string): Day {
    const parts = match(DATE, this.text(column))?.slice(1).filter(Boolean);
    const iso = parts?.map(part => part.padStart(2, '0')).join('-') ?? '';
    const day = Date.parse(iso) / DAY;
    return Number.isInteger(day) && formatDay(day) === iso
      ? day
      : this.reject(column, 'a date such as 20270106');
  }
}
