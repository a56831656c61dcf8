import { alertMigrations } from '../alerts';
import type { Clock } from '../core/clock';
import { feedbackMigrations } from '../feedback';
import { liveMigrations } from '../live';
import { openNetwork } from '../network';
import { openRecords, recordMigrations } from '../records';
import { statusMigrations } from '../status';
import type { DataFolder } from '../storage/data-folder';
import { openDatabase } from '../storage/database';
import { RECORD_KINDS } from './record-kinds';

const SERVICE_MIGRATIONS = {
  ...recordMigrations,
  ...statusMigrations,
  ...alertMigrations,
  ...liveMigrations,
  ...feedbackMigrations,
};

/** A data folder's contents with no service running, which is all that most commands need. */
export async function openStores(folder: DataFolder, clock: Clock) {
  const db = await openDatabase(folder.serviceFile, SERVICE_MIGRATIONS);
  const network = await openNetwork(folder);
  const records = await openRecords({
    db,
    clock,
    network,
    kinds: RECORD_KINDS,
  });
  return {
    folder,
    clock,
    db,
    network,
    records,
    close: async () => {
      await network.close();
      await db.destroy();
    },
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
