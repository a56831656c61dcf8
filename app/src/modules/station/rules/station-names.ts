import type { Language, Line, Operator, Station } from '@ttr/contract';
import { joinParts, type Format } from '../../../shared/format';
import type { StationT } from '../strings';

const OPERATORS_NAMED = 3;

export const linesOf = (
  station: Station,
  lines: ReadonlyMap<string, Line>,
): Line[] => station.lineIds.flatMap(id => lines.get(id) ?? []);

/** In English, with the kanji that the rider will have to find on the signs. */
export const signName = (
  { name, nameEn }: Station,
  language: Language,
): string =>
  language === 'en' && nameEn && nameEn !== name ? `${nameEn} ${name}` : name;

/** Tells a station from its namesakes: its region and operators, and its line if it has only one. */
export function whereabouts(
  station: Station,
  lines: readonly Line[],
  operators: ReadonlyMap<string, Operator>,
  { format, t }: { format: Format; t: StationT },
): string {
  const names = [...new Set(lines.map(line => line.operatorId))]
    .flatMap(id => operators.get(id) ?? [])
    .map(format.name);
  const count = names.length - OPERATORS_NAMED;
  const listed = names
    .slice(0, OPERATORS_NAMED)
    .join(format.language === 'ja' ? '、' : ', ');
  return joinParts(
    station.region && format.name(station.region),
    count > 0 ? `${listed} ${t('moreOperators', { count })}` : listed,
    lines.length === 1 && lines[0] && format.name(lines[0]),
  );
}
