import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync, watch } from 'node:fs';
import { expect, it } from 'vitest';
import { realData } from '../../test/real-data';
import { scratchFolder } from '../../test/scratch';
import { tinyFeed } from '../../test/tiny-feed';
import { packagePath } from '../core/package-path';
import { createDataFolder } from '../storage/data-folder';
import { importFeed } from './change-feeds';
import { openNetwork } from './open-network';

const TIMEOUT = 120_000;
const feedPath = file => realData('data/gtfs', file);

const importInto = (folder, file) =>
  importFeed(folder, { name: 'f', path: feedPath(file) });

const OTHERS = readdirSync(realData('data/gtfs')).filter(
  file => !/^(jreast-partial|tokyo-rail)/.test(file),
);

it.each(OTHERS)(
  'imports %s with next to nothing skipped',
  async file => {
    const { trips, skipped } = await importInto(
      createDataFolder(scratchFolder()),
      file,
    );
    expect(trips).toBeGreaterThan(30);
    expect(skipped.map(({ file, count }) => [file, count])).toEqual(
      file === 'jp-ryobi-bus.zip'
        ? [
            ['trips.txt', 3],
            ['fare_rules.txt', 35],
          ]
        : [],
    );
  },
  TIMEOUT,
);

it('says that jreast-partial lacks its stop times', async () => {
  await expect(
    importInto(createDataFolder(scratchFolder()), 'jreast-partial.zip'),
  ).rejects.toThrow('lacks stop_times.txt');
});

it(
  'imports all of Tokyo, and joins a bus feed to its stations',
  async () => {
    const folder = createDataFolder(scratchFolder());
    expect(await importInto(folder, 'tokyo-rail.zip')).toMatchObject({
      operators: 46,
      lines: 179,
      stations: 2012,
      stopTimes: 1_208_522,
      links: 28_368,
      skipped: [],
    });
    await importFeed(folder, { name: 'bus', path: feedPath('jp-chiibus.zip') });
    const store = await openNetwork(folder);
    await store.close();
    const {
      schedule: { changes },
      stops,
    } = store.current;
    const feedOf = stop => stops[stop].id.split(':')[0];
    const across = [...changes.from].filter(
      (from, i) => feedOf(from) !== feedOf(changes.to[i]),
    );
    expect(across.length).toBeGreaterThan(100);
  },
  TIMEOUT,
);

it(
  'leaves the old timetable whole when killed in the middle of writing',
  async () => {
    const folder = createDataFolder(scratchFolder());
    await importFeed(folder, {
      name: 'f',
      path: tinyFeed(['Red r1: A 08:00, B 08:10']),
    });
    const store = await openNetwork(folder);
    const command = [
      'import',
      feedPath('tokyo-rail.zip'),
      '--name',
      'f',
      '--data',
      folder.path,
    ];
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', packagePath('server/src/main.ts'), ...command],
      { stdio: 'ignore' },
    );
    const watcher = watch(folder.path, () => {
      if (statSync(`${folder.timetableFile}-wal`).size > 1e6)
        child.kill('SIGKILL');
    });
    const [, signal] = await once(child, 'exit');
    watcher.close();
    await store.refresh();
    expect(signal).toBe('SIGKILL');
    expect(store.current.lines).toMatchObject([{ id: 'f:Red' }]);

    await importInto(folder, 'jp-kobe-subway.zip');
    await store.refresh();
    await store.close();
    expect(store.current.lines).toHaveLength(2);
  },
  TIMEOUT,
);
