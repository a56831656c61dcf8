import { openAlerts } from '../alerts';
import type { Clock } from '../core/clock';
import { openDiagrams } from '../diagram';
import { openDirectory } from '../directory';
import { openTariff } from '../fares';
import { openLive } from '../live';
import { openRoutes } from '../routes';
import { openCarHints } from '../stations';
import { openStatus } from '../status';
import type { DataFolder } from '../storage/data-folder';
import { openStores } from './open-stores';

export interface BackendOptions {
  folder: DataFolder;
  clock: Clock;
  /** Search threads; 0 searches in the calling thread. By default it follows the machine's cores. */
  workers?: number;
}

/** Builds each service on those before it. A service names, in its parameter, the parts it reads. */
export async function openBackend({ folder, clock, workers }: BackendOptions) {
  const stores = await openStores(folder, clock);
  const directory = openDirectory(stores);
  const diagrams = openDiagrams({ directory });
  const timetable = { ...stores, directory, diagrams };

  const status = await openStatus(timetable);
  const current = { ...timetable, status };
  const alerts = await openAlerts(current);
  const live = await openLive(current);

  const search = {
    ...current,
    live,
    tariff: openTariff(timetable),
    carHints: openCarHints(timetable),
    workers,
  };
  const routes = openRoutes(search);

  return {
    ...search,
    alerts,
    routes,
    /** Catches up with other processes and with the clock. */
    tick: async () => {
      await stores.network.refresh();
      await stores.records.refresh();
      await live.tick();
      await status.tick();
      await alerts.tick();
    },
    close: async () => {
      await routes.close();
      await stores.close();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof openBackend>>;
