import { inBatches } from '../../storage/batches';
import type { Database, Migrations } from '../../storage/database';
import { reportKey, type Report } from './report';

type Tables = Record<'live_reports', { run: string; report: string }>;

export const liveMigrations: Migrations = {
  '0001-live': {
    up: db =>
      db.schema
        .createTable('live_reports')
        .addColumn('run', 'text', column => column.primaryKey())
        .addColumn('report', 'text', column => column.notNull())
        .execute(),
  },
};

export function reportRepository(database: Database) {
  const db = database.withTables<Tables>();
  return {
    async all(): Promise<Report[]> {
      const rows = await db
        .selectFrom('live_reports')
        .select('report')
        .execute();
      return rows.map(row => JSON.parse(row.report) as Report);
    },

    save: (reports: readonly Report[]) =>
      db.transaction().execute(async transaction => {
        for (const batch of inBatches(reports)) {
          await transaction
            .insertInto('live_reports')
            .values(
              batch.map(report => ({
                run: reportKey(report),
                report: JSON.stringify(report),
              })),
            )
            .onConflict(conflict =>
              conflict
                .column('run')
                .doUpdateSet(row => ({ report: row.ref('excluded.report') })),
            )
            .execute();
        }
      }),

    remove: (keys: readonly string[]) =>
      db.transaction().execute(async transaction => {
        for (const batch of inBatches(keys)) {
          await transaction
            .deleteFrom('live_reports')
            .where('run', 'in', batch)
            .execute();
        }
      }),
  };
}
