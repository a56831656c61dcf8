import { foldName, type Line, type Operator } from '@ttr/contract';

/** The lines that match every word typed: by code first, then by the start of a name; rail before bus. */
export function findLines(
  query: string,
  lines: Iterable<Line>,
  operators: ReadonlyMap<string, Operator>,
): Line[] {
  const words = query.split(/\s+/).map(foldName).filter(Boolean);
  if (words.length === 0) return [];
  const typed = words.join('');
  const matches = [...lines].flatMap(line => {
    const { name = '', nameEn = '' } = operators.get(line.operatorId) ?? {};
    const own = [line.name, line.nameEn ?? '', line.code ?? ''].map(foldName);
    const all = [...own, foldName(name + line.name), foldName(nameEn)];
    if (!words.every(word => all.some(text => text.includes(word)))) return [];
    const rank =
      (line.mode === 'rail' ? 4 : 0) +
      (own.includes(typed) ? 2 : 0) +
      (own.some(text => text.startsWith(typed)) ? 1 : 0);
    return [{ line, rank }];
  });
  return matches.sort((a, b) => b.rank - a.rank).map(({ line }) => line);
}
