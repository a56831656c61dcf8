import {
  DAY_SECONDS,
  DAY_TURNS_AT,
  dayTypeSchema,
  formatHoursMinutes,
  MINUTE,
  SECOND,
  type Day,
  type DayType,
  type Timetable,
  type TimetableDeparture,
} from '@ttr/contract';
import { runsOn, type LabelIndex, type StationIndex } from '@ttr/planner';
import { getOrAdd, groupBy } from '../core/multimap';
import type { Diagrams } from '../diagram';
import type { Network } from '../network';
import { waysFrom, type Way } from './boardings';
import { daysByType, patternOf, type CalendarDay } from './day-types';

export interface TimetableSources {
  network: Network;
  diagrams: Diagrams;
  days: readonly CalendarDay[];
}

const DAY_TURNS_AT_SECONDS = DAY_TURNS_AT / SECOND;

const CLOCK_TEXTS = Array.from({ length: 27 * 60 }, (_, minute) =>
  formatHoursMinutes(minute * MINUTE),
);

/** How many days a trip's service day lies after the rider's day on which it leaves. */
const dayShiftOf = (seconds: number) =>
  Math.ceil((DAY_TURNS_AT_SECONDS - seconds) / DAY_SECONDS);

type Sheet = Pick<Timetable, 'serviceTypes' | 'headings' | 'departures'>;

/** One rider's day of one way, from 03:00 to 26:59, whichever service days its trips belong to. */
function sheetOf(
  { network, diagrams }: TimetableSources,
  { boardings }: Way,
  { day, running }: CalendarDay,
): Sheet {
  const { schedule, labels, stops } = network;
  const types = new Set<LabelIndex>();
  const headings: Sheet['headings'] = [];
  const departures: TimetableDeparture[] = [];
  for (const { trip, service, call, position, seconds } of boardings) {
    const shift = dayShiftOf(seconds);
    const serviceDay: Day = day + shift;
    if (!(shift ? runsOn(schedule, service, serviceDay) : running[service])) {
      continue;
    }
    const { destinationId, destination, loopDirection } = diagrams.headingOf(
      { trip, day: serviceDay },
      position,
    );
    const type = schedule.trips.serviceType[trip];
    types.add(type);
    let heading = headings.findIndex(
      known => known.destination.name === destination.name,
    );
    if (heading < 0)
      heading = headings.push({ destination, loopDirection }) - 1;
    departures.push({
      time: CLOCK_TEXTS[Math.floor((seconds + shift * DAY_SECONDS) / 60)],
      serviceType: labels[type].name,
      destinationId,
      heading,
      platform: stops[schedule.calls.stop[call]].platform,
      tripId: network.tripId(trip),
      dayShift: shift || undefined,
    });
  }
  if (departures.some(departure => departure.dayShift)) {
    departures.sort((a, b) => a.time.localeCompare(b.time));
  }
  return {
    serviceTypes: [...types].map(type => labels[type]),
    headings,
    departures,
  };
}

const sameTrains = ({ departures: a }: Sheet, { departures: b }: Sheet) =>
  a.length === b.length &&
  a.every(
    ({ time, serviceType, destinationId }, i) =>
      time === b[i].time &&
      serviceType === b[i].serviceType &&
      destinationId === b[i].destinationId,
  );

/** Counts Saturdays as holidays unless the line's trains differ on them. */
function mergeSaturdays(
  types: Map<DayType, CalendarDay[]>,
  sheetsOn: (day: CalendarDay) => Sheet[],
) {
  const [saturdays, holidays] = [types.get('saturday'), types.get('holiday')];
  if (!saturdays || !holidays) return;
  const onHoliday = sheetsOn(holidays[0]);
  const onSaturday = sheetsOn(saturdays[0]);
  if (!onSaturday.every((sheet, i) => sameTrains(sheet, onHoliday[i]))) return;
  types.delete('saturday');
  types.set(
    'holiday',
    [...saturdays, ...holidays].sort((a, b) => a.day - b.day),
  );
}

function lineTimetables(
  sources: TimetableSources,
  stationId: string,
  ways: Way[],
): Timetable[] {
  const [{ line }] = ways;
  const used = new Set<number>();
  for (const way of ways) for (const b of way.boardings) used.add(b.service);
  const services = [...used];

  // Days that run the same services share their sheets, unless trips reach in from other days.
  const reachesIn = ways.some(({ boardings }) =>
    boardings.some(({ seconds }) => dayShiftOf(seconds) !== 0),
  );
  const drawn = new Map<string, Sheet[]>();
  function sheetsOn(day: CalendarDay) {
    const key = reachesIn ? day.date : patternOf(day, services);
    return getOrAdd(drawn, key, () =>
      ways.map(way => sheetOf(sources, way, day)),
    );
  }

  const types = daysByType(sources.days, services);
  mergeSaturdays(types, sheetsOn);
  const directionNames = sources.diagrams.directionNames(line);
  return ways.flatMap(({ direction }, i) =>
    dayTypeSchema.options.flatMap(dayType => {
      const days = types.get(dayType);
      if (!days) return [];
      return {
        stationId,
        lineId: sources.network.lines[line].id,
        direction,
        directionName: directionNames[direction],
        dayType,
        dates: days.map(({ date }) => date),
        ...sheetsOn(days[0])[i],
      };
    }),
  );
}

/** A table for each line, direction and type of day, drawn from the next day of that type. */
export function timetablesAt(
  sources: TimetableSources,
  station: StationIndex,
): Timetable[] {
  const { schedule, stations } = sources.network;
  const byLine = groupBy(waysFrom(schedule, station), way => way.line);
  return [...byLine.values()].flatMap(ways =>
    lineTimetables(sources, stations[station].id, ways),
  );
}
