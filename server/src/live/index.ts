import type { LiveRun, Run } from '@ttr/planner';
import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { Api } from '../http/api';
import type { StatusService } from '../status';
import type { Database, Migrations } from '../storage/database';

/** The one live state that positions, trips, departures and route search all read. */
export interface LiveService {
  /** Every run that has live data, onward trips included, by the current network's indexes. */
  readonly runs: Source<readonly LiveRun[]>;
  find(run: Run): LiveRun | undefined;
  /** Lets old reports go. */
  tick(): Promise<void>;
}

export const liveMigrations: Migrations = {};

export function openLive(_parts: {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
  status: StatusService;
}): Promise<LiveService> {
  return Promise.resolve({
    runs: { current: [] },
    find: () => undefined,
    tick: () => Promise.resolve(),
  });
}

export function liveEndpoints(_api: Api, _parts: { live: LiveService }): void {}
