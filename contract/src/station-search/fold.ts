import { USUAL_KANJI } from './variant-kanji';

const KATAKANA_ABOVE_HIRAGANA = 0x60;
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const FULL_KANA = 'あいうえおつやゆよわかけ';

const PLAIN_JAPANESE = /^[ぁ-ゖァ-ヺー々一-鿿]*$/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~·‐-‧−、。〈-】〜・]+/g;

/** Width, case, accents and punctuation made uniform, and katakana turned into hiragana. */
export function plainLetters(text: string): string {
  // Hermes asks the platform to normalise, which is slow, and most names have no need of it.
  const plain = PLAIN_JAPANESE.test(text)
    ? text
    : text
        .normalize('NFKD')
        .replace(LATIN_ACCENTS, '')
        .normalize('NFC')
        .toLowerCase()
        .replace(PUNCTUATION, keptBetweenDigits);
  return plain.replace(/[ァ-ヶ]/g, katakana =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_ABOVE_HIRAGANA),
  );
}

/** Gate 1-2 is not gate 12. */
function keptBetweenDigits(gap: string, at: number, text: string): string {
  const neighbours = text.charAt(at - 1) + text.charAt(at + gap.length);
  return /\d\d/.test(neighbours) ? '-' : '';
}

const USUAL_LETTER = new Map(USUAL_KANJI);
for (let i = 0; i < SMALL_KANA.length; i++) {
  USUAL_LETTER.set(SMALL_KANA.charAt(i), FULL_KANA.charAt(i));
}
const UNUSUAL_LETTERS = new RegExp([...USUAL_LETTER.keys()].join('|'), 'g');

/** Between kanji, ヶ, ケ, ヵ and が are one particle, and so are の, ノ and 之. */
const PARTICLE_GA = /([一-鿿々])[かが](?=[一-鿿])/g;
const PARTICLE_NO = /([一-鿿々])之(?=[一-鿿])/g;

/**
 * One spelling for every way of writing a name, so that 市ｹ谷 and 市ヶ谷駅 compare equal.
 * Names that merely sound alike, such as おおの and おの, stay apart.
 */
export function foldName(name: string): string {
  return plainLetters(name)
    .replace(UNUSUAL_LETTERS, letter => USUAL_LETTER.get(letter) ?? letter)
    .replace(PARTICLE_GA, '$1け')
    .replace(PARTICLE_NO, '$1の')
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/(.)駅$/, '$1');
}

/** JY 07, jy-7 and ＪＹ０７ are one station number. */
export const foldCode = (code: string): string =>
  plainLetters(code).replace(/([a-z])0+(?=\d)/, '$1');
