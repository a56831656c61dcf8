import { foldName, type Named } from '@ttr/contract';
import { getOrAdd } from '../core/multimap';
import { because, quote, type Reading } from '../formats/sheet';
import type { Network } from '../network';
import type { Referent } from './record-kind';

/** Finds the id that a cell means: an id, or a name that only one thing has. */
export type IdFinder = (text: string) => Reading<string>;

export type IdFinders = Record<Exclude<Referent, 'image'>, IdFinder>;

type Thing = Named & { id: string };

const MAX_CANDIDATES_SHOWN = 8;

const idInFeed = (id: string) => id.slice(id.indexOf(':') + 1);

function indexByName(things: readonly Thing[]): Map<string, Set<string>> {
  const index = new Map<string, Set<string>>();
  for (const { id, name, nameEn = name } of things) {
    for (const folded of [name, nameEn, idInFeed(id)].map(foldName)) {
      getOrAdd(index, folded, () => new Set<string>()).add(id);
    }
  }
  return index;
}

function idFinder(
  noun: Required<Named>,
  things: readonly Thing[],
  indexOfId: (id: string) => number | undefined,
): IdFinder {
  let byName: Map<string, Set<string>> | undefined;
  return text => {
    const index = indexOfId(text) ?? indexOfId(text.normalize('NFKC')) ?? -1;
    if (index >= 0) return { value: things[index].id };
    byName ??= indexByName(things);
    const ids = [...(byName.get(foldName(text)) ?? [])];
    if (ids.length === 1) return { value: ids[0] };
    if (ids.length === 0) {
      return because(
        `The timetable has no ${noun.nameEn} ${quote(text)}.`,
        `${quote(text)} という${noun.name}は時刻表にありません。`,
      );
    }
    const some = ids.slice(0, MAX_CANDIDATES_SHOWN).join(', ');
    return because(
      `${ids.length} ${noun.nameEn}s are called ${quote(text)}. Write the id of one: ${some}.`,
      `${quote(text)} という${noun.name}は${ids.length}件あります。ID で指定してください: ${some}`,
    );
  };
}

export const idFindersOf = (network: Network): IdFinders => ({
  station: idFinder({ name: '駅', nameEn: 'station' }, network.stations, id =>
    network.findStation(id),
  ),
  line: idFinder({ name: '路線', nameEn: 'line' }, network.lines, id =>
    network.findLine(id),
  ),
  operator: idFinder(
    { name: '事業者', nameEn: 'operator' },
    network.operators,
    id => network.operators.findIndex(operator => operator.id === id),
  ),
});
