import {
  JAPAN,
  formatClock,
  formatInstant,
  parseHoursMinutes,
} from '@ttr/contract';

const MIDNIGHT = Date.parse('2027-01-13T00:00:00+09:00');

/** "08:05", or "24:20", on a Wednesday in Japan. */
export const at = clock => MIDNIGHT + parseHoursMinutes(clock);
export const iso = clock => formatInstant(at(clock), JAPAN);
export const clockOf = instant => formatClock(instant, JAPAN);

/** From a timetable line such as "Nakano 08:02 Tokyo 08:20". */
function leg(timetable) {
  const [from, dep, to, arr] = timetable.split(' ');
  return {
    fromPlaceId: from,
    toPlaceId: to,
    from: { name: from },
    to: { name: to },
    dep: iso(dep),
    arr: iso(arr),
  };
}

export const walk = (timetable, more = {}) => ({
  ...leg(timetable),
  mode: 'walk',
  fare: 0,
  ...more,
});

export function ride(line, timetable, more = {}) {
  const times = leg(timetable);
  return {
    ...times,
    mode: 'rail',
    lineId: line,
    line: { name: `${line} Line`, colour: '#336699' },
    scheduledDep: times.dep,
    scheduledArr: times.arr,
    fare: 200,
    ...more,
  };
}

export function route(id, legs, more = {}) {
  const boardings = legs.filter(leg => leg.mode !== 'walk' && !leg.staySeated);
  return {
    id,
    legs,
    fare: legs.some(leg => leg.fare === null)
      ? null
      : legs.reduce((sum, leg) => sum + leg.fare, 0),
    currency: 'JPY',
    fareEstimated: false,
    duration: (Date.parse(legs.at(-1).arr) - Date.parse(legs[0].dep)) / 60_000,
    transfers: Math.max(0, boardings.length - 1),
    rideable: true,
    ...more,
  };
}
