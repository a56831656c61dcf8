import type { Instant } from '@ttr/contract';
import type { Database, Migrations } from '../storage/database';
import type { Report } from './report';

export const statusMigrations: Migrations = {
  '0001-status': {
    async up(db) {
      await db.schema
        .createTable('incidents')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('report', 'text', column => column.notNull())
        .execute();
      await db.schema
        .createTable('live_sources')
        .addColumn('operator_id', 'text', column => column.primaryKey())
        .addColumn('heard_at', 'bigint', column => column.notNull())
        .execute();
    },
  },
};

const tables = (db: Database) =>
  db.withTables<{
    incidents: { id: string; report: string };
    live_sources: { operator_id: string; heard_at: Instant };
  }>();

export async function readReports(db: Database): Promise<Map<string, Report>> {
  const rows = await tables(db).selectFrom('incidents').selectAll().execute();
  return new Map(rows.map(row => [row.id, JSON.parse(row.report) as Report]));
}

export const writeReports = (
  db: Database,
  changed: readonly Report[],
  dropped: readonly Report[],
): Promise<void> =>
  tables(db)
    .transaction()
    .execute(async trx => {
      for (const { id } of [...changed, ...dropped]) {
        await trx.deleteFrom('incidents').where('id', '=', id).execute();
      }
      for (const report of changed) {
        await trx
          .insertInto('incidents')
          .values({ id: report.id, report: JSON.stringify(report) })
          .execute();
      }
    });

/** When each operator that has a live feed was last heard from, by operator id. */
export async function readLastHeard(
  db: Database,
): Promise<Map<string, Instant>> {
  const rows = await tables(db)
    .selectFrom('live_sources')
    .selectAll()
    .execute();
  return new Map(rows.map(row => [row.operator_id, row.heard_at]));
}

export async function writeLastHeard(
  db: Database,
  operatorIds: readonly string[],
  at: Instant,
): Promise<void> {
  await tables(db)
    .insertInto('live_sources')
    .values(operatorIds.map(id => ({ operator_id: id, heard_at: at })))
    .onConflict(row => row.column('operator_id').doUpdateSet({ heard_at: at }))
    .execute();
}

export async function deleteLastHeard(
  db: Database,
  operatorId: string,
): Promise<void> {
  await tables(db)
    .deleteFrom('live_sources')
    .where('operator_id', '=', operatorId)
    .execute();
}
