import type { Station } from '../records/network';
import { foldCode, foldName } from './fold';
import { soundOf, soundsOfReading } from './sound';

export type Field = 'spelling' | 'sound' | 'code';

/** Where a text lies in a key. */
export type Fit = 'whole' | 'start' | 'inside';

/** Every key of some stations in one string, because engines scan a string faster than a list. */
interface Keys {
  text: string;
  /** Where each station's keys end in `text`. */
  ends: number[];
}

/** A slice of the index, small enough to build between two frames. */
export interface Shelf {
  stations: readonly Station[];
  keys: Record<Field, Keys>;
}

const EDGE = '\n';

/** 押上〈スカイツリー前〉 is also plain 押上. */
function withoutBrackets(name = ''): string[] {
  const bracket = name.search(/[(（<〈[]/);
  if (bracket > 0) return [name, name.slice(0, bracket)];
  return name ? [name] : [];
}

const KEYS_OF: Record<Field, (station: Station) => string[]> = {
  spelling: ({ name, kana, nameEn }) =>
    [name, kana, nameEn].flatMap(withoutBrackets).map(foldName),
  sound: ({ name, kana, nameEn }) => [
    ...withoutBrackets(kana || name).flatMap(soundsOfReading),
    ...withoutBrackets(nameEn).map(soundOf),
  ],
  code: ({ codes = [] }) => codes.map(foldCode),
};

function keysOf(stations: readonly Station[], field: Field): Keys {
  const rows = stations.map(station => KEYS_OF[field](station).join(EDGE));
  let end = 0;
  return {
    text: ['', ...rows, ''].join(EDGE),
    ends: rows.map(row => (end += row.length + EDGE.length)),
  };
}

export const buildShelf = (stations: readonly Station[]): Shelf => ({
  stations,
  keys: {
    spelling: keysOf(stations, 'spelling'),
    sound: keysOf(stations, 'sound'),
    code: keysOf(stations, 'code'),
  },
});

export interface Sought {
  field: Field;
  needle: string;
  /** Only at the start of a key, which spares a short needle its many hits inside keys. */
  anchored: boolean;
}

/** Reports each occurrence of `needle`, with the place of its station on the shelf. */
export function scanShelf(
  shelf: Shelf,
  { field, needle, anchored }: Sought,
  found: (place: number, fit: Fit) => void,
): void {
  const { text, ends } = shelf.keys[field];
  let place = 0;
  const sought = anchored ? EDGE + needle : needle;
  let hit = text.indexOf(sought);
  while (hit >= 0) {
    const at = hit + sought.length - needle.length;
    while (at >= (ends[place] ?? Infinity)) place++;
    if (text[at - 1] !== EDGE) found(place, 'inside');
    else found(place, text[at + needle.length] === EDGE ? 'whole' : 'start');
    hit = text.indexOf(sought, at + needle.length);
  }
}
