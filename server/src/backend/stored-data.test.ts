import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { at, startBackend } from '../../test/test-backend';
import { packagePath } from '../core/package-path';
import { dataFolderAt } from '../storage/data-folder';
import { openDatabase } from '../storage/database';

/** One folder for each release, as that release wrote it. They are never edited. */
const RELEASES = packagePath('server/test/data-folders');
const DEVICE = { authorization: `Bearer ${'ab'.repeat(16)}` };

function copyOf(release) {
  const path = scratchFolder();
  cpSync(join(RELEASES, release), path, { recursive: true });
  return dataFolderAt(path);
}

it.each(readdirSync(RELEASES))(
  'opens a data folder of %s whole',
  async release => {
    const { get, api, asEditor } = await startBackend({
      folder: copyOf(release),
      now: at('08:01'),
    });

    const { routes } = await get('/routes', { from: 't:A', to: 't:C' });
    expect(routes[0].legs[0]).toMatchObject({
      tripId: 't:r1',
      scheduledArr: at('08:30'),
    });
    expect(await get('/status')).toMatchObject([
      { lineId: 't:Red', state: 'delay' },
    ]);
    expect(await get('/lockers', { stationId: 't:A' })).toMatchObject([
      { free: 3, total: 10 },
    ]);
    const inbox = await api.inject({
      url: '/device/messages',
      headers: DEVICE,
    });
    expect(inbox.json()).toMatchObject([{ lineId: 't:Red', state: 'delay' }]);
    expect((await asEditor('GET', '/admin/feedback')).body).toContain(
      'The bars are easy to read.',
    );
  },
);

it('refuses a database from a newer version', async () => {
  const { serviceFile } = dataFolderAt(scratchFolder());
  const newer = await openDatabase(serviceFile, {
    '9999-future': { up: async () => undefined },
  });
  await newer.destroy();
  await expect(openDatabase(serviceFile, {})).rejects.toThrow(/newer version/);
});
