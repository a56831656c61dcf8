import { JAPAN } from '@ttr/contract';
import { buildSchedule, prepareTimetable } from '@ttr/planner';
import type { Source } from '../core/source';
import type { DataFolder } from '../storage/data-folder';
import type { Network } from './network';

export type * from './network';

export interface NetworkStore extends Source<Network> {
  /** Picks up an import made since the last call, by this process or another. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

export interface ImportOptions {
  /** A GTFS zip or folder. */
  path: string;
  name: string;
  walkRadius?: number;
}

export function importFeed(
  _folder: DataFolder,
  _options: ImportOptions,
): Promise<void> {
  return Promise.reject(new Error('Importing is not built yet.'));
}

export function openNetwork(_folder: DataFolder): Promise<NetworkStore> {
  const none = { stations: [], stops: [], lines: [] };
  const schedule = buildSchedule({
    ...none,
    timeZone: JAPAN,
    services: [],
    courses: [],
    trips: [],
    links: [],
    changes: [],
  });
  const missing = () => undefined;
  return Promise.resolve({
    current: {
      ...none,
      version: '',
      timeZone: JAPAN,
      feeds: [],
      schedule,
      timetable: prepareTimetable(schedule),
      operators: [],
      labels: [],
      tripId: String,
      findStation: missing,
      findStop: missing,
      findLine: missing,
      findTrip: missing,
    },
    refresh: () => Promise.resolve(),
    close: () => Promise.resolve(),
  });
}
