import { foldCode, foldName } from './fold';
import type { Field, Fit, Sought } from './shelf';
import { continuationsOf, soundOf } from './sound';

/** How well a station matches, best first. */
export const Rank = {
  exact: 0,
  soundsTheSame: 1,
  begins: 2,
  soundsLikeItBegins: 3,
  contains: 4,
  none: 5,
} as const;

/** One text to look for, and the rank that each way of finding it earns. */
export interface Probe extends Sought {
  ranks: Record<Fit, number>;
}

const probe = (
  field: Field,
  needle: string,
  whole: number,
  start: number = Rank.none,
  inside: number = Rank.none,
): Probe => ({
  field,
  needle,
  anchored: inside === Rank.none,
  ranks: { whole, start, inside },
});

const LATIN = /^[a-z]+$/;
const CODE = /^[a-z]{1,4}\d+(-\d+)?$/;
const WORD_FOR_STATION =
  /(えき|eki|station|\s(ek?|s|st|sta|stat|stati|statio)\.?)\s*$/i;

/** One or two letters lie inside too many names to mean anything; one kanji does not. */
const rankInside = (needle: string) =>
  needle.length >= (LATIN.test(needle) ? 3 : 1) ? Rank.contains : Rank.none;

function soundProbes(sound: string, typedInLatin: boolean): Probe[] {
  // しん sounds like the start of しながわ, but whoever types kana means しんじゅく first.
  const begins = typedInLatin ? Rank.begins : Rank.soundsLikeItBegins;
  const inside = typedInLatin ? rankInside(sound) : Rank.none;
  return [
    probe('sound', sound, Rank.soundsTheSame, begins, inside),
    ...continuationsOf(sound).map(longer =>
      probe('sound', longer, Rank.soundsLikeItBegins, Rank.soundsLikeItBegins),
    ),
  ];
}

export function probesFor(query: string): Probe[] {
  const spelling = foldName(query);
  const probes = [
    probe('spelling', spelling, Rank.exact, Rank.begins, rankInside(spelling)),
    ...soundProbes(soundOf(query), LATIN.test(spelling)),
  ];
  const code = foldCode(query);
  if (CODE.test(code))
    probes.push(probe('code', code, Rank.exact, Rank.begins));
  const bare = query.replace(WORD_FOR_STATION, '');
  if (bare !== query) {
    probes.push(
      probe('spelling', foldName(bare), Rank.begins),
      probe('sound', soundOf(bare), Rank.begins),
    );
  }
  return probes.filter(({ needle }) => needle !== '');
}
