import {
  formatDay,
  formatHoursMinutes,
  formatInstant,
  instantAt,
  MINUTE,
  minutesLate,
  parseDay,
  parseHoursMinutes,
  riderDay,
  timeOfDay,
  calendarDay,
  DAY,
  type Day,
  type Departure,
  type Instant,
  type Timetable,
  type TimetableDeparture,
} from '@ttr/contract';
import type { Format } from '../../../shared/format';
import type { StationT } from '../strings';
import { tableOn } from './timetable-choice';

const PER_WAY = 3;

type Way = Pick<Departure, 'lineId' | 'direction'>;

export const sameWay = (a: Way, b: Way): boolean =>
  a.lineId === b.lineId && a.direction === b.direction;

export const firstOfEachWay = <T extends Way>(items: readonly T[]): T[] =>
  items.filter(
    (item, i) => items.findIndex(other => sameWay(item, other)) === i,
  );

/** The rider's clock as a timetable writes it: "24:20" at twenty past midnight. */
export function timetableClock(now: Instant, zone: string): string {
  const pastMidnight = calendarDay(now, zone) - riderDay(now, zone);
  return formatHoursMinutes(timeOfDay(now, zone) + pastMidnight * DAY);
}

/** A row of a timetable, as the train that it is on `day`. */
export function departureOf(
  table: Timetable,
  row: TimetableDeparture,
  zone: string,
  day: Day = parseDay(table.dates[0] ?? ''),
): Departure {
  const dep = formatInstant(
    instantAt(day, parseHoursMinutes(row.time), zone),
    zone,
  );
  const { tripId, serviceType, destinationId, platform } = row;
  return {
    tripId,
    serviceDate: formatDay(day + (row.dayShift ?? 0)),
    lineId: table.lineId,
    direction: table.direction,
    scheduledDep: dep,
    dep,
    live: false,
    serviceType,
    serviceTypeEn: table.serviceTypes.find(({ name }) => name === serviceType)
      ?.nameEn,
    destinationId,
    destination: { name: '' },
    ...table.headings[row.heading],
    platform,
  };
}

/** The next trains by the timetable alone, for when the backend can't be asked. */
export function scheduledDepartures(
  tables: readonly Timetable[],
  now: Instant,
  zone: string,
): Departure[] {
  const today = riderDay(now, zone);
  const from = (way: Way, day: Day, earliest: string) => {
    const table = tableOn(
      tables.filter(other => sameWay(way, other)),
      day,
    );
    if (!table) return [];
    return table.departures
      .filter(({ time }) => time >= earliest)
      .slice(0, PER_WAY)
      .map(row => departureOf(table, row, zone, day));
  };
  return firstOfEachWay(tables)
    .flatMap(way =>
      [
        ...from(way, today, timetableClock(now, zone)),
        ...from(way, today + 1, ''),
      ].slice(0, PER_WAY),
    )
    .sort((a, b) => Date.parse(a.dep) - Date.parse(b.dep));
}

/** Between the minutes that the clocks show, so that 08:05 is "3 min" for all of 08:02. */
export const minutesUntil = ({ dep }: Departure, now: Instant): number =>
  Math.floor(Date.parse(dep) / MINUTE) - Math.floor(now / MINUTE);

export const delayOf = ({ scheduledDep, dep }: Departure): number =>
  minutesLate(Date.parse(scheduledDep), Date.parse(dep));

export function headingText(
  {
    destination,
    loopDirection,
  }: Pick<Departure, 'destination' | 'loopDirection'>,
  { format, t }: { format: Format; t: StationT },
): string {
  return t(loopDirection ? 'towards' : 'boundFor', {
    place: format.name(destination),
  });
}
