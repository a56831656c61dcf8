import { toRomaji } from 'wanakana';
import { plainLetters } from './fold';

const SYLLABLE = /[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?/g;
const syllables = new Map<string, string>();

/** wanakana is too slow to run on every name, so it is asked once for each syllable. */
function romanise(syllable: string): string {
  const romaji = syllables.get(syllable) ?? toRomaji(syllable);
  syllables.set(syllable, romaji);
  return romaji;
}

/** Kunrei, Nihon-shiki and keyboard spellings, with the Hepburn that each stands for. */
const HEPBURN: Readonly<Record<string, string>> = {
  si: 'shi',
  sy: 'sh',
  ti: 'chi',
  ty: 'ch',
  cy: 'ch',
  tch: 'ch',
  tu: 'tsu',
  zi: 'ji',
  zy: 'j',
  jy: 'j',
  di: 'ji',
  dy: 'j',
  du: 'zu',
  dzu: 'zu',
  hu: 'fu',
  wo: 'o',
  v: 'b',
  // Listed so that their "hu" is left alone.
  shu: 'shu',
  chu: 'chu',
  tchu: 'chu',
};
const SPELLINGS = new RegExp(
  Object.keys(HEPBURN)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

const DOUBLED = /([a-z])\1+/g;

const soundOfPlain = (plain: string) =>
  plain
    .replace(/[っー]/g, '')
    .replace(SYLLABLE, romanise)
    .replace(/m(?=[bmp])/g, 'n')
    .replace(DOUBLED, '$1')
    .replace(SPELLINGS, spelling => HEPBURN[spelling] ?? spelling)
    .replace(/o(?:[ou]|h(?=[^aeiouy]))+/g, 'o');

/**
 * How kana or romaji sounds, as Hepburn with no long vowels or doubled consonants: Tokyo, Tōkyō,
 * toukyou, Tohkyo and とうきょう are all "tokyo". It is loose, so it only finds and never merges.
 */
export const soundOf = (text: string): string =>
  soundOfPlain(plainLetters(text));

/** Syllables of loanwords as people spell them; wanakana reads ふぁ as "fua". */
const LOANS: Readonly<Record<string, string>> = {
  ふ: 'f',
  て: 't',
  で: 'd',
  と: 't',
  ど: 'd',
  う: 'w',
  ゔ: 'v',
};
const LOAN_SYLLABLE = /[ふてでとどうゔ](?=[ぁぃぅぇぉ])/g;

/** The sound of a reading, and a second one where it holds a loanword. */
export function soundsOfReading(kana: string): string[] {
  const plain = plainLetters(kana);
  const loan = plain.replace(LOAN_SYLLABLE, first => LOANS[first] ?? first);
  return (loan === plain ? [plain] : [plain, loan]).map(soundOfPlain);
}

/** What a last letter may turn into once its syllable is finished: "t" may become "ti", or "chi". */
const UNFINISHED: readonly (readonly [RegExp, string])[] = [
  [/t$/, 'ch'],
  [/tc$/, 'ch'],
  [/[zd]$/, 'j'],
  [/dz?$/, 'z'],
  [/m$/, 'n'],
  [/w$/, ''],
  [/([^sc]|^)h$/, '$1f'],
  [/oh$/, 'o'],
];

/** The other sounds that a half-typed one may be the start of. */
export const continuationsOf = (sound: string): string[] =>
  UNFINISHED.filter(([ending]) => ending.test(sound))
    .map(([ending, finished]) => sound.replace(ending, finished))
    .filter(Boolean);
