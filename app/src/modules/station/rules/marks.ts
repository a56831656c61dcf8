import type { Named } from '@ttr/contract';

/** The English type is in the first words: "Limited Express Azusa 5" and "… Kaiji 7" share two. */
function sharedWords(names: readonly string[]): string {
  const [first = [], ...others] = names.map(name =>
    name.replace(/\s\d+$/, '').split(' '),
  );
  const differsAt = first.findIndex((word, i) =>
    others.some(words => words[i] !== word),
  );
  return (differsAt > 0 ? first.slice(0, differsAt) : first).join(' ');
}

/** 特急 あずさ 5号 and 特急 かいじ 7号 are both of the family 特急. */
export function familyOf(type: string, all: readonly Named[]): Named {
  const head = (name: string) => /^[^ -~]\S*/.exec(name)?.[0] ?? name;
  const members = all.filter(({ name }) => head(name) === head(type));
  const english = sharedWords(members.flatMap(({ nameEn }) => nameEn ?? []));
  return { name: head(type), nameEn: english || undefined };
}

const JAPANESE = /[ぁ-ヿ一-鿿]/;

/** Short forms of a name, shortest first: 中, 中快 … or SR, Sp, Spe … */
function shortForms(name: string): string[] {
  const letters = Array.from(name.replace(/[\s.&・-]/g, ''));
  const starts = letters.map((_, i) => letters.slice(0, i + 1).join(''));
  if (JAPANESE.test(name)) return starts;
  const initials = (name.match(/\b[A-Z]/g) ?? []).join('').slice(0, 3);
  return [...(initials.length > 1 ? [initials] : []), ...starts.slice(1)];
}

/** How a timetable's cells abbreviate one thing, such as the destination. */
export interface Marks {
  /** The commonest name, which needs no mark. */
  unmarked: string | undefined;
  /** By name, commonest first. */
  marks: Map<string, string>;
}

/** Takes the name of every train in a timetable. No mark is one that is already `taken`. */
export function marksFor(
  names: readonly string[],
  taken: Iterable<string> = [],
): Marks {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  const [unmarked, ...others] = [...counts]
    .sort(
      ([a, ofA], [b, ofB]) => Number(b === '') - Number(a === '') || ofB - ofA,
    )
    .map(([name]) => name);
  const used = new Set(taken);
  const marks = new Map<string, string>();
  for (const name of others) {
    const mark = shortForms(name).find(form => !used.has(form)) ?? name;
    used.add(mark);
    marks.set(name, mark);
  }
  return { unmarked, marks };
}
