import {
  formatDay,
  weekday,
  type Day,
  type DayType,
  type Direction,
  type Timetable,
} from '@ttr/contract';

export interface Wish {
  lineId?: string;
  direction?: Direction;
  dayType?: DayType;
}

const SATURDAY = 5;

/** Among one line's tables in one direction. Past their dates, the day of the week has to do. */
export function tableOn(
  tables: readonly Timetable[],
  day: Day,
): Timetable | undefined {
  const date = formatDay(day);
  const listed = tables.find(table => table.dates.includes(date));
  if (listed) return listed;
  const ofType = (type: DayType) =>
    tables.find(table => table.dayType === type);
  if (weekday(day) < SATURDAY) return ofType('weekday');
  return (weekday(day) === SATURDAY && ofType('saturday')) || ofType('holiday');
}

function narrowed(tables: readonly Timetable[], key: keyof Wish, wish: Wish) {
  const wished = tables.filter(table => table[key] === wish[key]);
  return wished.length > 0
    ? wished
    : tables.filter(table => table[key] === tables[0]?.[key]);
}

/** The table nearest to the rider's wish, today's by default, and what else there is to pick. */
export function chooseTable(
  tables: readonly Timetable[],
  wish: Wish,
  today: Day,
) {
  const ofLine = narrowed(tables, 'lineId', wish);
  const ofWay = narrowed(ofLine, 'direction', wish);
  const todays = tableOn(ofWay, today);
  const table =
    ofWay.find(({ dayType }) => dayType === wish.dayType) ?? todays ?? ofWay[0];
  return (
    table && {
      table,
      isToday: table === todays,
      lineIds: [...new Set(tables.map(({ lineId }) => lineId))],
      directions: ofLine.filter(({ dayType }) => dayType === table.dayType),
      dayTypes: ofWay.map(({ dayType }) => dayType),
    }
  );
}

export type TableChoice = NonNullable<ReturnType<typeof chooseTable>>;
