import { afterAll } from 'vitest';
import { addEndpoints, openBackend } from '../src/backend';
import { stoppedClock } from '../src/core/clock';
import { createApi } from '../src/http/create-api';
import { importFeed } from '../src/network';
import { createDataFolder } from '../src/storage/data-folder';
import { scratchFolder } from './scratch';

export const EDITOR_TOKEN = 'token-for-tests';

/** A Wednesday in Japan, unless `time` starts with its own date. */
export const at = time =>
  `${time.includes('T') ? time : `2027-01-13T${time}`}:00+09:00`;

const running = new Set();
afterAll(() => Promise.all([...running].map(close => close())));

/**
 * The real backend on a scratch folder, with a clock that moves only when told.
 * `feeds` maps a feed's name to its path. Pass an earlier `folder` to restart on it.
 */
export async function startBackend({
  feeds = {},
  now = at('08:00'),
  walkRadius = undefined,
  workers = 0,
  folder = createDataFolder(scratchFolder()),
} = {}) {
  for (const [name, path] of Object.entries(feeds)) {
    await importFeed(folder, { name, path, walkRadius });
  }
  const clock = stoppedClock(Date.parse(now));
  const backend = await openBackend({ folder, clock, workers });
  const api = await createApi({ clock, editorToken: EDITOR_TOKEN });
  addEndpoints(api, { ...backend, standIn: false });
  await api.ready();

  async function close() {
    running.delete(close);
    await api.close();
    await backend.close();
  }
  running.add(close);

  return {
    backend,
    api,
    folder,
    close,
    /** The JSON of a successful GET. */
    async get(url, query = {}) {
      const reply = await api.inject({ url, query });
      if (reply.statusCode !== 200) throw new Error(`${url}: ${reply.body}`);
      return reply.json();
    },
    asEditor: (method, url, body = undefined, headers = {}) =>
      api.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${EDITOR_TOKEN}`, ...headers },
      }),
    async moveClockTo(instant) {
      clock.moveTo(Date.parse(instant));
      await backend.tick();
    },
  };
}
