import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import { z, type ZodType } from 'zod';
import { readRecord, removeRecord, writeRecord } from '../storage';

export interface KeptSlice {
  name: string;
  reducer: Reducer;
}

interface Keeping<State> {
  /** Raise it, and add a migration, whenever a stored field changes its shape. */
  version: number;
  /** The fields to store, each with the schema that it is read back by. */
  fields: { [Field in keyof State]?: ZodType<State[Field]> };
  /** By the version that each leads to. */
  migrations?: MigrationManifest;
}

/** A stored list in which a damaged item costs only itself. */
export const listOf = <T>(schema: ZodType<T>): ZodType<T[]> =>
  z.array(z.unknown()).transform(items =>
    items.flatMap(item => {
      const checked = schema.safeParse(item);
      return checked.success ? [checked.data] : [];
    }),
  );

function soundFields(stored: Record<string, unknown>, fields: object) {
  const schemas = Object.entries(fields) as [string, ZodType][];
  return Object.fromEntries(
    schemas.flatMap(([field, schema]) => {
      const checked = schema.safeParse(stored[field]);
      return checked.success ? [[field, checked.data]] : [];
    }),
  );
}

/** Storage that never writes over a record that it failed to read. */
function cautiousStorage() {
  let unread = false;
  return {
    getItem: (key: string) =>
      readRecord(key)
        .catch(() => readRecord(key))
        .catch(() => void (unread = true)),
    setItem: (key: string, value: unknown) =>
      unread
        ? Promise.reject(new Error(`${key} could not be read.`))
        : writeRecord(key, value),
    removeItem: removeRecord,
  };
}

let reportFailedWrite: () => void = () => undefined;

export function onFailedWrite(listener: () => void): void {
  reportFailedWrite = listener;
}

/** Keeps a slice across restarts, under a key of its own. */
export function keep<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { version, fields, migrations = {} }: Keeping<State>,
): KeptSlice {
  const upgrade = createMigrate(migrations);
  const config = {
    key: slice.name,
    keyPrefix: 'kept:',
    version,
    whitelist: Object.keys(fields),
    storage: cautiousStorage(),
    // The storage writes JSON itself.
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist would write empty state over the rider's.
    timeout: 0,
    writeFailHandler: () => reportFailedWrite(),
    async migrate(stored: PersistedState) {
      const upgraded = await upgrade(stored, version);
      return upgraded && (soundFields(upgraded, fields) as PersistedState);
    },
  };
  return { name: slice.name, reducer: persistReducer(config, slice.reducer) };
}
