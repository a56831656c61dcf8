import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { queryClient } from '../src/config/query-client';
import { storedQuery } from '../src/core/backend/resource';
import { createStore } from '../src/core/store';
import { modules } from '../src/modules';
import { stationsResource } from '../src/shared/directory';

const FOLDER = join(__dirname, 'stored-records');
const slices = modules.flatMap(module => module.slices ?? []);
const releases = readdirSync(FOLDER);
const recordsOf = release => require(join(FOLDER, release));

/** Every string and number, wherever a migration may have moved it. */
const valuesIn = stored =>
  stored !== null && typeof stored === 'object'
    ? Object.values(stored).flatMap(valuesIn)
    : [stored];

afterEach(() => queryClient.clear());

// Never edit these files: add one for each release that changes what it stores.
test.each(releases)('the records in %s open whole', async release => {
  const records = recordsOf(release);
  const storage = createAsyncStorage('ttr');
  await storage.clear();
  for (const [key, value] of Object.entries(records)) {
    await storage.setItem(key, JSON.stringify(value));
  }

  const { store, access } = createStore(slices);
  await access.restored;
  for (const key of Object.keys(records).filter(k => k.startsWith('kept:'))) {
    const { _persist, ...stored } = records[key];
    const opened = store.getState()[key.slice('kept:'.length)];
    if (opened._persist.version === _persist.version) {
      expect(opened).toMatchObject(stored);
    } else {
      expect(valuesIn(opened)).toEqual(
        expect.arrayContaining(valuesIn(stored)),
      );
    }
  }
  expect(await queryClient.query(storedQuery(stationsResource))).toEqual(
    records['reply:/stations'],
  );
});

test('every slice has stored records to be held to', () => {
  expect(releases.flatMap(release => Object.keys(recordsOf(release)))).toEqual(
    expect.arrayContaining(slices.map(({ name }) => `kept:${name}`)),
  );
});
