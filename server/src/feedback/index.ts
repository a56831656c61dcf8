import type { Clock } from '../core/clock';
import type { Api } from '../http/api';
import type { Database, Migrations } from '../storage/database';

export const feedbackMigrations: Migrations = {};

export function feedbackEndpoints(
  _api: Api,
  _parts: { db: Database; clock: Clock },
): void {}
