import { formatInstant, instantAt, JAPAN, parseDay } from '@ttr/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import {
  stationAt,
  instantOf,
  departureAt,
  callCount,
  runsOn,
} from '@ttr/planner';
import { beforeAll, describe, expect, it } from 'vitest';
import { realData } from '../../test/real-data';
import { scratchFolder } from '../../test/scratch';
import { at, startBackend } from '../../test/test-backend';

const reference = (...path) => realData('tools/reference', ...path);
const casesIn = name => JSON.parse(readFileSync(reference(name), 'utf8'));
const TOKYO = realData('data/gtfs/tokyo-rail.zip');
const HOUR = 3600;

const clock = (date, seconds) =>
  formatInstant(instantAt(parseDay(date), seconds * 1000, JAPAN), JAPAN);

const search = (app, date, { from, to, depart }, timeMode = 'depart') =>
  app.get('/routes', {
    from: `f:${from}`,
    to: `f:${to}`,
    when: clock(date, depart),
    timeMode,
  });

const outcome = route => route && [route.legs.at(-1).arr, route.transfers];

const startOn = path => startBackend({ feeds: { f: path }, walkRadius: 0 });

describe('the rules feed', () => {
  const { date, queries } = casesIn('rules-feed.json');
  let app;
  beforeAll(
    async () => (app = await startOn(reference('rules-feed'))) && undefined,
  );

  it.each(queries)('$rule', async query => {
    const { routes } = await search(app, date, query);
    const expected = query.expect.map(([arr, transfers]) => [
      clock(date, arr),
      transfers,
    ]);
    expect(routes.slice(0, expected.length).map(outcome)).toEqual(
      expected.toReversed(),
    );
  });
});

describe('tokyo-rail', () => {
  const { date, queries } = casesIn('tokyo-queries.json');
  let app, solver, unzipped;
  beforeAll(async () => {
    app = await startOn(TOKYO);
    solver = await import(reference('oracle.mjs'));
    unzipped = scratchFolder();
    execFileSync('unzip', ['-q', TOKYO, '-d', unzipped]);
  });

  async function expectSolversAnswer(day, query, best) {
    const { routes, notice } = await search(app, day, query);
    const label = JSON.stringify(query);
    if (!best) {
      expect(routes, label).toEqual([]);
      expect(['no-more-today', 'no-route'], label).toContain(notice.kind);
      return;
    }
    expect(outcome(routes[0]), label).toEqual([clock(day, best[0]), best[1]]);
    expect(routes.length).toBeLessThanOrEqual(10);
  }

  it("gives the solver's earliest arrival and transfers on all 300 queries", async () => {
    expect(queries).toHaveLength(300);
    for (const query of queries)
      await expectSolversAnswer(date, query, query.expect.at(-1));
  });

  it('agrees with the solver on a public holiday, from dawn until after midnight', async () => {
    const holiday = '2027-02-11';
    const timetable = solver.loadTimetable(unzipped, { date: holiday });
    const hours = [4, 11, 18, 21, 22, 23, 23.5, 24.25];
    for (let i = 0; i < 40; i++) {
      const query = {
        from: queries[i].to,
        to: queries[i + 99].from,
        depart: hours[i % 8] * HOUR,
      };
      const best = solver.plan(timetable, query).at(-1);
      await expectSolversAnswer(
        holiday,
        query,
        best && [best.arrival, best.transfers],
      );
    }
  });

  it("arrives by a time with the solver's latest departure", async () => {
    const timetable = solver.loadTimetable(unzipped, { date });
    for (const { from, to, depart, expect: front } of queries.slice(0, 12)) {
      const arrive = (front.at(-1)?.[0] ?? depart) + HOUR / 2;
      const { routes } = await search(
        app,
        date,
        { from, to, depart: arrive },
        'arrive',
      );
      const latest =
        (Date.parse(routes[0].legs[0].dep) - Date.parse(clock(date, 0))) / 1000;
      // The two steps on which the solver's own bisection ends, which take an eighth of its time.
      const makesIt = time =>
        solver.plan(timetable, { from, to, depart: time }).at(-1)?.arrival <=
        arrive;
      expect([makesIt(latest), makesIt(latest + 1)]).toEqual([true, false]);
    }
  });
});

const COMPLETE_FEEDS = readdirSync(realData('data/gtfs')).filter(
  name => !['jreast-partial.zip', 'tokyo-rail.zip'].includes(name),
);

it.each(COMPLETE_FEEDS)('%s answers a search', async name => {
  const app = await startBackend({
    feeds: { f: realData('data/gtfs', name) },
    now: at('08:00'),
  });
  const { schedule, stations, feeds } = app.backend.network.current;
  const ends = trip =>
    [0, 1].map(position => stationAt(schedule, trip, position));
  const trip = schedule.trips.course.findIndex(
    (_, i) => callCount(schedule, i) > 2 && new Set(ends(i)).size === 2,
  );
  const chosen = Math.max(trip, 0);
  let day = feeds[0].firstDay;
  while (
    day < feeds[0].lastDay &&
    !runsOn(schedule, schedule.trips.service[chosen], day)
  )
    day++;
  const when = formatInstant(
    instantOf(schedule, day, departureAt(schedule, chosen, 0)),
    schedule.timeZone,
  );
  await app.moveClockTo(when);

  const [from, to] = ends(chosen).map(station => stations[station].id);
  const { routes } = await app.get('/routes', { from, to, when });
  expect(routes.some(route => route.legs.some(leg => leg.tripId))).toBe(true);
  await app.close();
});

it('takes both versions of GBFS', async () => {
  const app = await startBackend({
    feeds: { f: realData('data/gtfs/jp-chiibus.zip') },
    now: at('2026-06-03T12:00'),
  });
  for (const system of ['v3-fixture', 'docomo-tokyo']) {
    for (const file of ['station_information', 'station_status']) {
      const json = JSON.parse(
        readFileSync(realData('data/bikes', system, `${file}.json`), 'utf8'),
      );
      const reply = await app.asEditor(
        'PUT',
        '/admin/records/bike-docks',
        json,
      );
      expect(reply.statusCode, reply.body).toBe(200);
    }
  }
  const { routes } = await app.get('/routes', {
    from: 'geo:35.6990,139.7609',
    to: 'geo:35.6664,139.7583',
    modes: 'bike',
  });
  expect(routes[0].legs.map(leg => leg.mode)).toEqual(['walk', 'bike', 'walk']);
  expect(routes[0].legs[1].bikesAvailable).toBe(4);
});
