import { createStationFinder } from '@ttr/contract';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { toRomaji } from 'wanakana';
import { realData } from '../../test/real-data';
import { at, startBackend } from '../../test/test-backend';

const rowsOf = text => parse(text, { columns: true, bom: true });

function unfound(stations, queryOf) {
  const finder = createStationFinder(stations);
  return stations
    .filter(station => !finder.search(queryOf(station)).includes(station))
    .map(queryOf);
}

describe('the stations of Japan', () => {
  const stations = rowsOf(readFileSync(realData('data/stations.csv'))).map(
    row => ({
      ...row,
      lineIds: row.lines.split('|'),
    }),
  );

  it.each([
    ['name', station => station.name],
    ['kana', station => station.kana],
    ['romaji', station => toRomaji(station.kana)],
  ])('are each found by %s', (_, queryOf) => {
    expect(stations).toHaveLength(8988);
    expect(unfound(stations, queryOf)).toEqual([]);
  });

  it('come first when named exactly, all namesakes together', () => {
    const namesakes = stations.filter(({ name }) => name === '住吉');
    const found = createStationFinder(stations).search('住吉');
    expect(namesakes.length).toBeGreaterThan(3);
    expect(new Set(found.slice(0, namesakes.length))).toEqual(
      new Set(namesakes),
    );
  });
});

describe('the Tokyo timetable', () => {
  const feed = realData('data/gtfs/tokyo-rail.zip');
  const files = unzipSync(readFileSync(feed));
  const table = name => rowsOf(strFromU8(files[`${name}.txt`]));
  const serviceOf = new Map(
    table('trips').map(trip => [trip.trip_id, trip.service_id]),
  );
  const parentOf = new Map(
    table('stops').map(stop => [stop.stop_id, stop.parent_station]),
  );
  const sample = new Set([
    ...fc
      .sample(fc.constantFrom(...new Set(parentOf.values())), {
        seed: 6,
        numRuns: 120,
      })
      .filter(Boolean),
    parentOf.get('JR-East.Yamanote.Shinjuku'),
    parentOf.get('JR-East.Yamanote.Osaki'),
  ]);

  const calls = strFromU8(files['stop_times.txt'])
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map(line => line.split(','));
  const leaving = calls.filter(
    ([trip, , , stop], i) =>
      sample.has(parentOf.get(stop)) && calls[i + 1]?.[0] === trip,
  );

  let ttr;
  beforeAll(async () => {
    ttr = await startBackend({ feeds: { tokyo: feed } });
  });

  it('finds every station by its English name', async () => {
    const stations = await ttr.get('/stations');
    expect(stations.length).toBeGreaterThan(2000);
    expect(unfound(stations, station => station.nameEn)).toEqual([]);
  });

  it.each([
    ['weekday', '2027-01-13', ['Weekday']],
    ['holiday', '2027-02-11', ['SaturdayHoliday', 'Holiday']],
  ])(
    'agrees with stop_times.txt on a %s, %s',
    async (dayType, date, services) => {
      await ttr.moveClockTo(at(`${date}T08:00`));
      for (const station of sample) {
        const expected = leaving
          .filter(
            ([trip, , , stop]) =>
              parentOf.get(stop) === station &&
              services.includes(serviceOf.get(trip)),
          )
          .map(([trip, , dep]) => `${dep.slice(0, 5)} tokyo:${trip}`);
        const tables = await ttr.get('/timetable', {
          stationId: `tokyo:${station}`,
        });
        const todays = tables.filter(({ dates }) => dates[0] === date);
        const listed = todays.flatMap(({ departures }) =>
          departures.map(({ time, tripId }) => `${time} ${tripId}`),
        );
        expect(todays.filter(today => today.dayType !== dayType)).toEqual([]);
        expect(listed.sort(), station).toEqual(expected.sort());
      }
    },
  );
});
