import type { Source } from '../core/source';
import type { DataFolder } from '../storage/data-folder';
import { rebuild } from './change-feeds';
import { joinFeeds } from './join/join-feeds';
import type { Network } from './network';
import { networkOf } from './prepared-network';
import {
  openTimetableRepository,
  type TimetableRepository,
} from './store/timetable-repository';

export interface NetworkStore extends Source<Network> {
  /** Picks up an import made since the last call, by this process or another. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

async function load(repository: TimetableRepository): Promise<Network> {
  for (;;) {
    const { version, network } = await repository.readNetwork();
    if (network) return networkOf(version, network);
    if (!version) return networkOf(version, joinFeeds([]));
    // Another release prepared it. The feeds are stored, so nothing need be imported again.
    await rebuild(repository);
  }
}

export async function openNetwork(folder: DataFolder): Promise<NetworkStore> {
  const repository = await openTimetableRepository(folder.timetableFile);
  let current = await load(repository).catch(async (error: unknown) => {
    await repository.close();
    throw error;
  });
  let refreshing = Promise.resolve();

  async function catchUp() {
    if ((await repository.version()) === current.version) return;
    current = await load(repository);
  }

  return {
    get current() {
      return current;
    },
    refresh: () => (refreshing = refreshing.then(catchUp, catchUp)),
    async close() {
      await Promise.allSettled([refreshing]);
      await repository.close();
    },
  };
}
