import type { Feedback, Instant } from '@ttr/contract';
import type { Generated } from 'kysely';
import type { Database, Migrations } from '../storage/database';

type Tables = {
  feedback: {
    number: Generated<number>;
    id: string;
    category: Feedback['category'];
    text: string;
    app_version: string | null;
    received_at: Instant;
  };
};

export const feedbackMigrations: Migrations = {
  '0001-feedback': {
    async up({ schema }) {
      await schema
        .createTable('feedback')
        .addColumn('number', 'integer', column => column.primaryKey())
        .addColumn('id', 'text', column => column.notNull().unique())
        .addColumn('category', 'text', column => column.notNull())
        .addColumn('text', 'text', column => column.notNull())
        .addColumn('app_version', 'text')
        .addColumn('received_at', 'bigint', column => column.notNull())
        .execute();
    },
  },
};

export interface Page {
  /** Only feedback with a lower number. */
  before?: number;
  limit?: number;
}

export function feedbackRepository(database: Database) {
  const db = database.withTables<Tables>();
  return {
    /** A phone that missed the reply sends the same id again, and the first stays. */
    async add({ id, category, text, appVersion }: Feedback, at: Instant) {
      await db
        .insertInto('feedback')
        .values({
          id,
          category,
          text,
          app_version: appVersion,
          received_at: at,
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();
    },

    newestFirst({ before, limit }: Page) {
      let query = db
        .selectFrom('feedback')
        .select(['number', 'id', 'category', 'text'])
        .select(['app_version as appVersion', 'received_at as receivedAt'])
        .orderBy('number', 'desc');
      if (before !== undefined) query = query.where('number', '<', before);
      if (limit !== undefined) query = query.limit(limit);
      return query.execute();
    },
  };
}
