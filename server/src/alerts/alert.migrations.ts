import type { ColumnDefinitionBuilder } from 'kysely';
import type { Migrations } from '../storage/database';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

const ofDevice = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('devices.id').onDelete('cascade');

export const alertMigrations: Migrations = {
  '0001-alerts': {
    async up({ schema }) {
      await schema
        .createTable('line_changes')
        .addColumn('id', 'integer', column => column.primaryKey())
        .addColumn('line_id', 'text', required)
        .addColumn('at', 'bigint', required)
        .addColumn('change', 'text', required)
        .execute();
      await schema
        .createTable('devices')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('settings', 'text', required)
        .addColumn('heard', 'text', required)
        .addColumn('cursor', 'integer', required)
        .addColumn('settled_at', 'bigint', required)
        .execute();
      await schema
        .createTable('device_lines')
        .addColumn('device_id', 'text', ofDevice)
        .addColumn('line_id', 'text', required)
        .addPrimaryKeyConstraint('device_lines_key', ['device_id', 'line_id'])
        .execute();
      await schema
        .createTable('device_messages')
        // Never reused, since phones keep the last id that they have seen.
        .addColumn('id', 'integer', column =>
          column.primaryKey().autoIncrement(),
        )
        .addColumn('device_id', 'text', ofDevice)
        .addColumn('sent_at', 'bigint', required)
        .addColumn('message', 'text', required)
        .execute();
      for (const [table, ...columns] of [
        ['devices', 'settled_at'],
        ['device_lines', 'line_id', 'device_id'],
        ['device_messages', 'device_id', 'id'],
        ['device_messages', 'sent_at'],
      ]) {
        await schema
          .createIndex(`${table}_by_${columns[0]}`)
          .on(table)
          .columns(columns)
          .execute();
      }
    },
  },
};
