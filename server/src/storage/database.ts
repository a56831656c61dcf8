import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect, type Migration } from 'kysely';
import { Refusal } from '../core/refusal';

/** Each repository adds its own tables with `withTables`. */
export type Database = Kysely<object>;

/** Named `0001-feature` and so on. A released migration is never edited. */
export type Migrations = Record<string, Migration>;

const BUSY_TIMEOUT_MS = 30_000;

async function migrate(db: Database, file: string, migrations: Migrations) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new Refusal(
      'newer-data-folder',
      `${file} was written by a newer version of ttr. Upgrade ttr to open it.`,
    );
  }
  throw error;
}

export async function openDatabase(
  file: string,
  migrations: Migrations,
): Promise<Database> {
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  const db = new Kysely<object>({
    dialect: new SqliteDialect({ database: sqlite }),
  });
  try {
    sqlite.pragma('journal_mode = WAL');
    // What was acknowledged must outlive a power cut.
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    await migrate(db, file, migrations);
    return db;
  } catch (error) {
    sqlite.close();
    throw error;
  }
}
