import {
  callAt,
  callCount,
  lineOf,
  membersOf,
  priceRides,
  stationAt,
} from '@ttr/planner';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { realData } from '../../test/real-data';
import { startBackend } from '../../test/test-backend';
import { findTables } from '../formats/gtfs/feed-files';

/** The feed's own answer, looked up in its files as text. */
async function plainFares(path) {
  const files = await findTables(path);
  const table = async name =>
    parse(await buffer(files.get(name).read()), { columns: true, bom: true });
  const zones = new Map(
    (await table('stops')).map(row => [`f:${row.stop_id}`, row.zone_id]),
  );
  const prices = new Map(
    (await table('fare_attributes')).map(row => [
      row.fare_id,
      Math.round(row.price * (row.currency_type === 'USD' ? 100 : 1)),
    ]),
  );
  const cheapest = new Map();
  for (const row of await table('fare_rules')) {
    const key = `f:${row.route_id} ${row.origin_id} ${row.destination_id}`;
    cheapest.set(
      key,
      Math.min(cheapest.get(key) ?? Infinity, prices.get(row.fare_id)),
    );
  }
  return (line, from, to) => {
    const pair = `${zones.get(from)} ${zones.get(to)}`;
    return (
      cheapest.get(`${line} ${pair}`) ?? cheapest.get(`f: ${pair}`) ?? null
    );
  };
}

/** From every call to every later one, on one trip of each course. */
function* everyRide(schedule) {
  for (let course = 0; course < schedule.courses.line.length; course++) {
    const [trip] = membersOf(schedule.courses.trips, course);
    for (let alight = 1; alight < callCount(schedule, trip); alight++) {
      for (let board = 0; board < alight; board++)
        yield { trip, day: 0, board, alight, staySeated: false };
    }
  }
}

it.each(['jp-uno-bus', 'jp-saga-bus', 'us-bart'])(
  "agrees with %s's own rules on every ride",
  async name => {
    const f = realData(`data/gtfs/${name}.zip`);
    const expected = await plainFares(f);
    const { network, tariff } = (await startBackend({ feeds: { f } })).backend;
    const { schedule, stops, lines } = network.current;
    const stopAt = (trip, position) =>
      stops[schedule.calls.stop[callAt(schedule, trip, position)]].id;
    const wrong = [];
    let known = 0;
    for (const ride of everyRide(schedule)) {
      const { trip, board, alight } = ride;
      const asked = [
        lines[lineOf(schedule, trip)].id,
        stopAt(trip, board),
        stopAt(trip, alight),
      ];
      const [{ fare }] = priceRides(
        schedule,
        tariff.current,
        [ride],
        'paper',
      ).rides;
      if (fare !== expected(...asked)) wrong.push([...asked, fare]);
      if (fare !== null) known++;
    }
    expect(wrong.slice(0, 5)).toEqual([]);
    expect(known).toBeGreaterThan(1000);
  },
  120_000,
);

it('prices well-known Tokyo trips by distance bands', async () => {
  const published = JSON.parse(
    readFileSync(realData('data/fare-bands.json'), 'utf8'),
  );
  const groups = {
    TokyoMetro: 'tokyo-metro',
    Toei: 'toei-subway',
    'JR-East': 'jr-east-trunk-from-2026-03-14',
  };
  const { network, tariff, records } = (
    await startBackend({ feeds: { f: realData('data/gtfs/tokyo-rail.zip') } })
  ).backend;
  await records.publish(
    'fare-groups',
    Object.entries(groups).map(([id, fareGroup]) => ({
      fareGroup,
      operatorIds: [`f:${id}`],
    })),
  );
  await records.publish(
    'fare-bands',
    Object.values(groups).flatMap(fareGroup =>
      published[fareGroup].map(([upToKm, ic]) => ({ fareGroup, upToKm, ic })),
    ),
  );
  const { schedule, stations, lines } = network.current;

  function rideOf(text) {
    const [line, from, to] = text.split(' ');
    const nameAt = (trip, position) =>
      stations[stationAt(schedule, trip, position)].name;
    for (const ride of everyRide(schedule)) {
      const { trip, board, alight } = ride;
      if (
        lines[lineOf(schedule, trip)].id === `f:${line}` &&
        nameAt(trip, board) === from &&
        nameAt(trip, alight) === to
      )
        return ride;
    }
    throw new Error(`No train runs ${text}.`);
  }
  const fare = (...rides) =>
    priceRides(schedule, tariff.current, rides.map(rideOf), 'ic').rides.reduce(
      (sum, ride) => sum + ride.fare,
      0,
    );

  expect(fare('TokyoMetro.Ginza 渋谷 浅草')).toBe(252);
  expect(
    fare(
      'TokyoMetro.Ginza 渋谷 赤坂見附',
      'TokyoMetro.Marunouchi 赤坂見附 東京',
    ),
  ).toBe(209);
  expect(fare('Toei.Shinjuku 新宿 本八幡')).toBe(377);
  expect(fare('JR-East.Tokaido 東京 横浜')).toBe(528);
  expect(fare('TokyoMetro.Ginza 渋谷 新橋', 'JR-East.Tokaido 新橋 品川')).toBe(
    209 + 199,
  );
}, 120_000);
