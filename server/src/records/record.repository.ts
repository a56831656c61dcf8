import { inBatches } from '../storage/batches';
import type { Database, Migrations } from '../storage/database';
import type { Image } from './images';
import type { AnyRow } from './record-kind';

type Tables = {
  records: { kind: string; position: number; json: string };
  record_revisions: { kind: string; revision: number };
  images: { name: string; media_type: string; bytes: Buffer };
};

export const recordMigrations: Migrations = {
  '0001-records': {
    async up({ schema }) {
      await schema
        .createTable('records')
        .addColumn('kind', 'text', column => column.notNull())
        .addColumn('position', 'integer', column => column.notNull())
        .addColumn('json', 'text', column => column.notNull())
        .addPrimaryKeyConstraint('records_key', ['kind', 'position'])
        .execute();
      await schema
        .createTable('record_revisions')
        .addColumn('kind', 'text', column => column.primaryKey())
        .addColumn('revision', 'integer', column => column.notNull())
        .execute();
      await schema
        .createTable('images')
        .addColumn('name', 'text', column => column.primaryKey())
        .addColumn('media_type', 'text', column => column.notNull())
        .addColumn('bytes', 'blob', column => column.notNull())
        .execute();
    },
  },
};

/** Rows keep their position when they are replaced, and new ones go last. */
export interface StoredRow {
  position: number;
  row: AnyRow;
}

export function recordRepository(database: Database) {
  const db = database.withTables<Tables>();
  return {
    revisions: () => db.selectFrom('record_revisions').selectAll().execute(),

    /** Comes first in a transaction, as it takes the write lock. */
    async nextRevision(kind: string): Promise<number> {
      const { revision } = await db
        .insertInto('record_revisions')
        .values({ kind, revision: 1 })
        .onConflict(conflict =>
          conflict.column('kind').doUpdateSet(eb => ({
            revision: eb('record_revisions.revision', '+', 1),
          })),
        )
        .returning('revision')
        .executeTakeFirstOrThrow();
      return revision;
    },

    async rowsOf(kind: string): Promise<StoredRow[]> {
      const found = await db
        .selectFrom('records')
        .select(['position', 'json'])
        .where('kind', '=', kind)
        .orderBy('position')
        .execute();
      return found.map(({ position, json }) => ({
        position,
        row: JSON.parse(json) as AnyRow,
      }));
    },

    async putRows(kind: string, rows: readonly StoredRow[]): Promise<void> {
      for (const batch of inBatches(rows)) {
        await db
          .insertInto('records')
          .values(
            batch.map(({ position, row }) => ({
              kind,
              position,
              json: JSON.stringify(row),
            })),
          )
          .onConflict(conflict =>
            conflict
              .columns(['kind', 'position'])
              .doUpdateSet(eb => ({ json: eb.ref('excluded.json') })),
          )
          .execute();
      }
    },

    async deleteRows(kind: string, rows: readonly StoredRow[]): Promise<void> {
      for (const batch of inBatches(rows.map(row => row.position))) {
        await db
          .deleteFrom('records')
          .where('kind', '=', kind)
          .where('position', 'in', batch)
          .execute();
      }
    },

    async imageNames(): Promise<Set<string>> {
      const found = await db.selectFrom('images').select('name').execute();
      return new Set(found.map(image => image.name));
    },

    findImage: (name: string): Promise<Image | undefined> =>
      db
        .selectFrom('images')
        .select(['name', 'media_type as mediaType', 'bytes'])
        .where('name', '=', name)
        .executeTakeFirst(),

    async putImage({ name, mediaType, bytes }: Image): Promise<void> {
      await db
        .insertInto('images')
        .values({ name, media_type: mediaType, bytes })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  };
}
