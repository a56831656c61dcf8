import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import type { Api } from '../http/api';
import type { StatusService } from '../status';
import type { Database, Migrations } from '../storage/database';

export interface AlertService {
  /** Sends what quiet hours or the ten-minute rule held back. */
  tick(): Promise<void>;
}

export const alertMigrations: Migrations = {};

export function openAlerts(_parts: {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  status: StatusService;
}): Promise<AlertService> {
  return Promise.resolve({ tick: () => Promise.resolve() });
}

export function alertEndpoints(
  _api: Api,
  _parts: { alerts: AlertService },
): void {}
