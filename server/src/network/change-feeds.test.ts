import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';
import { Refusal } from '../core/refusal';
import { readFeed } from '../formats/gtfs';
import { createDataFolder } from '../storage/data-folder';
import { importFeed, removeFeed } from './change-feeds';
import { joinFeeds } from './join/join-feeds';
import { openNetwork } from './open-network';

const feedOf = (line, tables = {}) =>
  tinyFeed([`${line} t1: A 08:00, B 08:10`], tables);

async function folderWith(line) {
  const folder = createDataFolder(scratchFolder());
  await importFeed(folder, { name: 'f', path: feedOf(line) });
  return folder;
}

async function networkIn(folder) {
  const store = await openNetwork(folder);
  await store.close();
  return store.current;
}

const linesIn = async folder =>
  (await networkIn(folder)).lines.map(line => line.id);

function execute(folder, sql) {
  new Sqlite(folder.timetableFile).exec(sql).close();
}

it('replaces the feed of the same name, keeps the others, and removes one', async () => {
  const folder = await folderWith('Red');
  await importFeed(folder, { name: 'g', path: feedOf('Green') });
  const summary = await importFeed(folder, { name: 'f', path: feedOf('Blue') });
  expect(summary).toMatchObject({
    replaced: true,
    lines: 1,
    stations: 2,
    trips: 1,
    stopTimes: 2,
  });
  expect(await linesIn(folder)).toEqual(['f:Blue', 'g:Green']);
  await removeFeed(folder, 'f');
  expect(await linesIn(folder)).toEqual(['g:Green']);
  await expect(removeFeed(folder, 'f')).rejects.toThrow('There is no feed "f"');
});

it('reaches a running backend, which answers throughout', async () => {
  const { backend, folder, get } = await startBackend({
    feeds: { f: feedOf('Red') },
  });
  const before = await get('/meta');
  await importFeed(folder, { name: 'f', path: feedOf('Blue') });
  const [during] = await Promise.all([get('/lines'), backend.tick()]);
  expect(during).toHaveLength(1);
  expect(await get('/lines')).toMatchObject([{ id: 'f:Blue' }]);
  expect((await get('/meta')).timetable.version).not.toBe(
    before.timetable.version,
  );
});

it('loses none of several imports made at once', async () => {
  const folder = await folderWith('Red');
  await Promise.all(
    ['g', 'h', 'i'].map(name =>
      importFeed(folder, { name, path: feedOf('Red') }),
    ),
  );
  expect(await linesIn(folder)).toEqual(['f:Red', 'g:Red', 'h:Red', 'i:Red']);
});

it.each([
  [
    'is broken',
    { name: 'f', tables: { stops: 'stop_id\nA' } },
    'stops.txt line 1',
  ],
  [
    'never runs',
    {
      name: 'f',
      tables: {
        calendar: '',
        calendar_dates: 'service_id,date,exception_type\ndaily,20270101,2',
      },
    },
    'No trip runs',
  ],
  [
    'keeps another time',
    {
      name: 'g',
      tables: { agency: 'agency_name,agency_timezone\nOp,Europe/Paris' },
    },
    'one time zone',
  ],
  ['has a colon in its name', { name: 'a:b' }, 'cannot name a feed'],
])(
  'keeps the old timetable when the new feed %s',
  async (_, { name, tables }, message) => {
    const folder = await folderWith('Red');
    await expect(
      importFeed(folder, { name, path: feedOf('Blue', tables) }),
    ).rejects.toThrow(message);
    expect(await linesIn(folder)).toEqual(['f:Red']);
  },
);

it('keeps the old feed and timetable when the last write fails', async () => {
  const folder = await folderWith('Red');
  execute(
    folder,
    `CREATE TRIGGER fail BEFORE INSERT ON bundle_pieces WHEN new.bundle = 'network' BEGIN SELECT raise(ABORT, 'cut off'); END`,
  );
  await expect(
    importFeed(folder, { name: 'f', path: feedOf('Blue') }),
  ).rejects.toThrow('cut off');
  execute(folder, 'DROP TRIGGER fail');
  expect(await linesIn(folder)).toEqual(['f:Red']);
  await importFeed(folder, { name: 'g', path: feedOf('Green') });
  expect(await linesIn(folder)).toEqual(['f:Red', 'g:Green']);
});

it('prepares a network of another format again from the stored feeds', async () => {
  const folder = await folderWith('Red');
  const { timetable } = await networkIn(folder);
  execute(
    folder,
    `UPDATE bundles SET format = '0.0' WHERE name = 'network'; DELETE FROM bundle_pieces WHERE bundle = 'network'`,
  );
  const again = await networkIn(folder);
  expect(again.timetable).toEqual(timetable);
  expect(again.schedule.times.dep.buffer).toBeInstanceOf(SharedArrayBuffer);
  expect(again.schedule.calls.stop.buffer).toBe(
    again.schedule.times.dep.buffer,
  );
});

it('meets damaged rows with a refusal or a sound timetable, never a crash', async () => {
  const extras = {
    transfers:
      'from_stop_id,to_stop_id,from_trip_id,to_trip_id,from_route_id,transfer_type,min_transfer_time\nC,C,r1,b1,,4,\nB,B,,,Red,2,60\n',
    frequencies:
      'trip_id,start_time,end_time,headway_secs\nr2,06:00:00,07:00:00,900\n',
    calendar_dates: 'service_id,date,exception_type\ndaily,20270111,2\n',
    translations: 'trans_id,lang,translation\nA,en,Alpha\n',
    fare_attributes: 'fare_id,price,currency_type,transfers\np,200,JPY,0\n',
    fare_rules: 'fare_id,route_id\np,Red\n',
  };
  const path = tinyFeed(
    [
      'Red r1: A 08:00, B 08:05, C 08:10',
      'Red r2 down: C 09:00, A 09:10',
      'Blue b1: C 08:12, D 08:30',
    ],
    extras,
  );
  const tables = [
    'agency',
    'calendar',
    'stops',
    'routes',
    'trips',
    'stop_times',
    ...Object.keys(extras),
  ];
  const clean = tables.map(table => [
    join(path, `${table}.txt`),
    readFileSync(join(path, `${table}.txt`), 'utf8'),
  ]);
  const junk = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      '\n',
      ',',
      '-1',
      '0',
      '4',
      'NaN',
      '1e9',
      '999999999',
      '99991231',
      '999:59:59',
      'A',
      'r1',
      'r2',
      '__proto__',
      '\0',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const damage = fc.tuple(fc.nat(tables.length - 1), fc.nat(), junk);

  await fc.assert(
    fc.asyncProperty(
      fc.array(damage, { minLength: 1, maxLength: 4 }),
      async damages => {
        const cells = clean.map(([, text]) => text.split(/([,\n])/));
        for (const [table, at, text] of damages)
          cells[table][at % cells[table].length] = text;
        clean.forEach(([file], i) => writeFileSync(file, cells[i].join('')));
        let schedule;
        try {
          const { feed } = await readFeed(path);
          ({ schedule } = joinFeeds([
            { ...feed, name: 'f', walkRadius: 400, importNumber: 1 },
          ]).timetable);
        } catch (error) {
          if (error instanceof Refusal) return;
          throw error;
        }
        const { times, trips, calls, stations } = schedule;
        const starts = new Set(trips.firstTime);
        expect([...calls.stop].every(stop => stop >= 0)).toBe(true);
        expect([...stations.lat, ...stations.lon].every(Number.isFinite)).toBe(
          true,
        );
        expect(
          [...times.arr].every(
            (arr, i) =>
              arr <= times.dep[i] &&
              arr >= (starts.has(i) ? 0 : times.dep[i - 1]),
          ),
        ).toBe(true);
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
}, 60_000);
