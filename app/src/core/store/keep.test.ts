import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { readRecord, writeRecord } from '../storage';
import { createStore, keep, listOf, onFailedWrite } from '.';

const storage = createAsyncStorage('ttr');

const slice = createSlice({
  name: 'notes',
  initialState: { titles: [], pinned: false, open: false },
  reducers: {
    added: (state, { payload }) => void state.titles.push(payload),
    opened: state => void (state.open = true),
  },
});

async function launch(keeping = {}) {
  const fields = { titles: listOf(z.string()), pinned: z.boolean() };
  const { access } = createStore([
    keep(slice, { version: 1, fields, ...keeping }),
  ]);
  await access.restored;
  await access.flush();
  return { ...access, state: () => access.select(state => state.notes) };
}

const stored = fields =>
  writeRecord('kept:notes', { ...fields, _persist: { version: 1 } });

beforeEach(() => storage.clear());

test('the named fields outlive a restart, and no others', async () => {
  const app = await launch();
  app.dispatch(slice.actions.added('Tokyo'));
  app.dispatch(slice.actions.opened());
  await app.flush();
  expect((await launch()).state()).toMatchObject({
    titles: ['Tokyo'],
    open: false,
  });
});

test('a damaged item or field costs only itself', async () => {
  await stored({ titles: ['Tokyo', 7, 'Ueno'], pinned: 'perhaps' });
  expect((await launch()).state()).toMatchObject({
    titles: ['Tokyo', 'Ueno'],
    pinned: false,
  });
});

test.each(['{"titles":', '7', 'null'])(
  'the app starts on the record %s',
  async text => {
    await storage.setItem('kept:notes', text);
    expect((await launch()).state().titles).toEqual([]);
  },
);

test('an older record is migrated before it is checked', async () => {
  await stored({ title: 'Tokyo' });
  const migrations = { 2: old => ({ ...old, titles: [old.title] }) };
  const app = await launch({ version: 2, migrations });
  expect(app.state().titles).toEqual(['Tokyo']);
});

test('a record that could not be read is not written over, and the rider is told', async () => {
  await stored({ titles: ['Tokyo'] });
  const told = jest.fn();
  onFailedWrite(told);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('busy'))
    .mockRejectedValueOnce(new Error('busy'));

  const app = await launch();
  app.dispatch(slice.actions.added('Ueno'));
  await app.flush();

  expect(await readRecord('kept:notes')).toMatchObject({ titles: ['Tokyo'] });
  expect(told).toHaveBeenCalled();
});
