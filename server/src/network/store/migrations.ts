import type { Migrations } from '../../storage/database';

export const timetableMigrations: Migrations = {
  '0001-timetable': {
    async up({ schema }) {
      await schema
        .createTable('feeds')
        .ifNotExists()
        .addColumn('name', 'text', column => column.primaryKey())
        .addColumn('walk_radius', 'integer', column => column.notNull())
        .addColumn('import_number', 'integer', column => column.notNull())
        .execute();
      await schema
        .createTable('bundles')
        .ifNotExists()
        .addColumn('name', 'text', column => column.primaryKey())
        .addColumn('format', 'text', column => column.notNull())
        .addColumn('version', 'text', column => column.notNull())
        .addColumn('array_bytes', 'bigint', column => column.notNull())
        .addColumn('total_bytes', 'bigint', column => column.notNull())
        .execute();
      await schema
        .createTable('bundle_pieces')
        .ifNotExists()
        .addColumn('bundle', 'text', column =>
          column.notNull().references('bundles.name').onDelete('cascade'),
        )
        .addColumn('start', 'bigint', column => column.notNull())
        .addColumn('bytes', 'blob', column => column.notNull())
        .addPrimaryKeyConstraint('bundle_pieces_key', ['bundle', 'start'])
        .execute();
    },
  },
};
