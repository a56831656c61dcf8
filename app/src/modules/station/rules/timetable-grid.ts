import {
  textIn,
  type Language,
  type Named,
  type Timetable,
  type TimetableDeparture,
} from '@ttr/contract';
import type { Colour } from '../../../shared/theme';
import { familyOf, marksFor, type Marks } from './marks';

export interface Cell {
  row: TimetableDeparture;
  minute: string;
  typeMark: string | undefined;
  destinationMark: string | undefined;
  colour: Colour;
  isLast: boolean;
}

export interface Hour {
  /** "05" to "26". */
  hour: string;
  cells: Cell[];
}

export interface Grid {
  hours: Hour[];
  types: Marks;
  destinations: Marks;
  typeColours: Map<string, Colour>;
}

const STOPPING = /普通|各駅|各停|local/i;
const FASTEST = /特急|ライナー|ロマンスカー|limited|ltd|liner/i;

/** Black, blue and red, as station timetables print stopping, rapid and limited express trains. */
function colourOf({ name, nameEn = '' }: Named): Colour {
  const names = `${name} ${nameEn}`;
  if (STOPPING.test(names)) return 'text';
  return FASTEST.test(names) ? 'danger' : 'primary';
}

/** Lays a timetable out by hour and minute, with short marks in place of names. */
export function gridOf(table: Timetable, language: Language): Grid {
  const nameOf = (named: Named = { name: '' }) =>
    textIn(language, named, 'name');
  const families = new Map(
    table.serviceTypes.map(({ name }) => [
      name,
      familyOf(name, table.serviceTypes),
    ]),
  );
  const trains = table.departures.map(row => ({
    row,
    type: nameOf(families.get(row.serviceType)),
    destination: nameOf(table.headings[row.heading]?.destination),
  }));
  const types = marksFor(trains.map(({ type }) => type));
  const destinations = marksFor(
    trains.map(({ destination }) => destination),
    types.marks.values(),
  );
  const typeColours = new Map(
    [...families.values()]
      .filter(family => types.marks.has(nameOf(family)))
      .map(family => [nameOf(family), colourOf(family)]),
  );

  const hours: Hour[] = [];
  trains.forEach(({ row, type, destination }, i) => {
    const [hour = '', minute = ''] = row.time.split(':');
    if (hours.at(-1)?.hour !== hour) hours.push({ hour, cells: [] });
    hours.at(-1)?.cells.push({
      row,
      minute,
      typeMark: types.marks.get(type),
      destinationMark: destinations.marks.get(destination),
      colour: typeColours.get(type) ?? 'text',
      isLast: i === trains.length - 1,
    });
  });
  return { hours, types, destinations, typeColours };
}

/** From the current hour on, or the whole day once the last train has gone. */
export function hoursFrom(hours: Hour[], currentHour: string): Hour[] {
  const coming = hours.filter(({ hour }) => hour >= currentHour);
  return coming.length > 0 ? coming : hours;
}
