import { createStationFinder, foldName, type Station } from '@ttr/contract';
import { notFound, Refusal } from '../core/refusal';
import type { Directory } from '../directory';

const SUGGESTIONS = 8;

const isCalled = ({ name, nameEn = '', kana }: Station, text: string) =>
  [name, nameEn, kana].map(foldName).includes(foldName(text));

/** The id of the place that someone typed. A name that could mean several stations is refused. */
export function placeNamed(
  { network, stations }: Directory,
  text: string,
): string {
  if (text.startsWith('geo:') || network.findStation(text) !== undefined) {
    return text;
  }
  const found = createStationFinder(stations).search(text, SUGGESTIONS);
  const asTyped = found.filter(station => station.name === text);
  const exact = found.filter(station => isCalled(station, text));
  const meant = [asTyped, exact, found].find(list => list.length > 0);
  if (!meant) throw notFound('station', text);
  if (meant.length === 1) return meant[0].id;
  const choices = meant.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
  throw new Refusal(
    'ambiguous-station',
    `"${text}" could be several stations. Give one of these ids:${choices}`,
  );
}
