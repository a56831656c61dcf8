import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import type { Api } from '../http/api';
import type { Network } from '../network';
import type { Database, Migrations } from '../storage/database';
import type { RecordKind } from './record-kind';

export * from './record-kind';

export interface RecordStore {
  /** The published rows of a kind, held in memory. */
  rows<Row>(kind: RecordKind<Row>): Source<readonly Row[]>;
  /** Checks and stores rows, all or none. */
  publish(kindName: string, rows: readonly unknown[]): Promise<unknown>;
  /** Checks and stores a picture, and gives its address. */
  storeImage(bytes: Uint8Array): Promise<string>;
  /** Picks up what another process published. */
  refresh(): Promise<void>;
}

export const recordMigrations: Migrations = {};

export function openRecords(_parts: {
  db: Database;
  clock: Clock;
  network: Source<Network>;
  kinds: readonly RecordKind[];
}): Promise<RecordStore> {
  const none = { current: [] };
  const unbuilt = () =>
    Promise.reject(new Error('Publishing is not built yet.'));
  return Promise.resolve({
    rows: () => none,
    publish: unbuilt,
    storeImage: unbuilt,
    refresh: () => Promise.resolve(),
  });
}

export function recordEndpoints(
  _api: Api,
  _parts: { records: RecordStore },
): void {}
