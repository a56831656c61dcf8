import { expect, test } from '@playwright/test';
import { zipSync } from 'fflate';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { writeSampleGtfs } from '../server/src/stand-in/sample/write-gtfs';

const commandsIn = page =>
  [...readFileSync(page, 'utf8').matchAll(/^```sh\n(.*?)^```/gms)].flatMap(
    ([, block]) => block.replaceAll('\\\n', '').trim().split('\n'),
  );

/** An operator's empty folder, with `ttr` on the path, the examples and a timetable. */
function prepareFolder(folder) {
  const [bin, feed] = ['bin', 'feed'].map(name => join(folder, name));
  for (const path of [bin, feed]) mkdirSync(path, { recursive: true });
  const launcher = `#!/bin/sh\nexec node "${resolve('dist/ttr.js')}" "$@"`;
  writeFileSync(join(bin, 'ttr'), launcher, { mode: 0o755 });
  symlinkSync(resolve('examples'), join(folder, 'examples'));
  writeSampleGtfs(feed);
  const files = readdirSync(feed).map(name => [
    name,
    readFileSync(join(feed, name)),
  ]);
  writeFileSync(
    join(folder, 'timetable.zip'),
    zipSync(Object.fromEntries(files), { level: 1 }),
  );
  const { TTR_EDITOR_TOKEN, ...env } = process.env;
  return { cwd: folder, env: { ...env, PATH: bin + delimiter + env.PATH } };
}

/** Runs commands as they are written, but on a free port. */
function terminalIn(folder) {
  const options = prepareFolder(folder);
  let server;
  let url;

  async function stopServer() {
    if (server?.kill()) await once(server, 'exit');
  }
  async function serve(command) {
    const onFreePort = command.replace('--port 8080', '--port 0 --workers 1');
    server = spawn('sh', ['-c', `exec ${onFreePort}`], {
      ...options,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [greeting] = await once(
      createInterface({ input: server.stdout }),
      'line',
    );
    url = /http:\/\/[^/]+/.exec(greeting)[0];
  }
  async function run(command) {
    if (command.startsWith('ttr serve')) return serve(command);
    // The restore says to stop the service first.
    if (command.startsWith('mv data')) await stopServer();
    const here = command.replace('http://127.0.0.1:8080', url);
    return execFileSync('sh', ['-c', here], {
      ...options,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }
  return {
    run,
    stopServer,
    get: async path => (await fetch(url + path)).json(),
  };
}

test('the manual’s commands lead from an empty folder to a live, restored service', async () => {
  const { run, get, stopServer } = terminalIn(test.info().outputPath());
  const lockers = () => get('/lockers?stationId=sample:nakano');
  try {
    for (const command of commandsIn('docs/operating.md')) {
      await test.step(command, () => run(command));
    }
    expect(await get('/lines')).toContainEqual(
      expect.objectContaining({
        id: 'sample:tohoku-shinkansen',
        area: 'highspeed',
      }),
    );
    expect(await lockers()).toMatchObject([{ free: 12 }, { free: 0 }]);
    await expect(run('ttr backup backups/monday --data data')).rejects.toThrow(
      'is not empty',
    );

    for (const command of commandsIn('docs/records.md')) {
      await test.step(command, () => run(command));
    }
    // The running service follows another process's changes.
    await expect.poll(lockers).toMatchObject([{ size: 'S' }]);
  } finally {
    await stopServer();
  }
});
