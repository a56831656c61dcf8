import type { DeviceMessage, DeviceSettings, Instant } from '@ttr/contract';
import type { Generated } from 'kysely';
import { inBatches } from '../storage/batches';
import type { Database } from '../storage/database';
import type { Change } from './change-log';
import type { Draft } from './compose';
import type { Device } from './device';

/** A device, with the messages that bringing it up to date has produced. */
export interface Settlement {
  device: Device;
  drafts: Draft[];
}

const tablesOf = (db: Database) =>
  db.withTables<{
    line_changes: { id: number; line_id: string; at: Instant; change: string };
    devices: {
      id: string;
      settings: string;
      heard: string;
      cursor: number;
      settled_at: Instant;
    };
    device_lines: { device_id: string; line_id: string };
    device_messages: {
      id: Generated<number>;
      device_id: string;
      sent_at: Instant;
      message: string;
    };
  }>();

type Tables = ReturnType<typeof tablesOf>;

async function writeSettlements(
  trx: Tables,
  settlements: readonly Settlement[],
) {
  await trx
    .insertInto('devices')
    .values(
      settlements.map(({ device }) => ({
        id: device.id,
        settings: JSON.stringify(device.settings),
        heard: JSON.stringify(device.heard),
        cursor: device.cursor,
        settled_at: device.settledAt,
      })),
    )
    .onConflict(row =>
      row.column('id').doUpdateSet(update => ({
        settings: update.ref('excluded.settings'),
        heard: update.ref('excluded.heard'),
        cursor: update.ref('excluded.cursor'),
        settled_at: update.ref('excluded.settled_at'),
      })),
    )
    .execute();
  const messages = settlements.flatMap(({ device, drafts }) =>
    drafts.map(draft => ({
      device_id: device.id,
      sent_at: Date.parse(draft.sentAt),
      message: JSON.stringify(draft),
    })),
  );
  for (const some of inBatches(messages)) {
    await trx.insertInto('device_messages').values(some).execute();
  }
}

async function writeWatchedLines(trx: Tables, devices: readonly Device[]) {
  const ids = devices.map(device => device.id);
  await trx.deleteFrom('device_lines').where('device_id', 'in', ids).execute();
  const rows = devices.flatMap(({ id, settings }) =>
    settings.lineIds.map(line_id => ({ device_id: id, line_id })),
  );
  for (const some of inBatches(rows)) {
    await trx.insertInto('device_lines').values(some).execute();
  }
}

export function alertRepository(database: Database) {
  const db = tablesOf(database);
  return {
    async changes(): Promise<Change[]> {
      const rows = await db
        .selectFrom('line_changes')
        .select('change')
        .orderBy('id')
        .execute();
      return rows.map(row => JSON.parse(row.change) as Change);
    },

    addChanges: (changes: readonly Change[]) =>
      db.transaction().execute(async trx => {
        const rows = changes.map(change => ({
          id: change.id,
          line_id: change.lineId,
          at: change.at,
          change: JSON.stringify(change),
        }));
        for (const some of inBatches(rows)) {
          await trx.insertInto('line_changes').values(some).execute();
        }
      }),

    async devices(ids: readonly string[]): Promise<Device[]> {
      const rows = await db
        .selectFrom('devices')
        .selectAll()
        .where('id', 'in', ids)
        .execute();
      return rows.map(row => ({
        id: row.id,
        settings: JSON.parse(row.settings) as DeviceSettings,
        heard: JSON.parse(row.heard) as Device['heard'],
        cursor: row.cursor,
        settledAt: row.settled_at,
      }));
    },

    /** Messages and the cursor that accounts for them are stored together, or not at all. */
    settle: (settlements: readonly Settlement[]) =>
      db.transaction().execute(trx => writeSettlements(trx, settlements)),

    /** As `settle`, for devices whose lines may have changed. */
    register: (settlements: readonly Settlement[]) =>
      db.transaction().execute(async trx => {
        await writeSettlements(trx, settlements);
        await writeWatchedLines(
          trx,
          settlements.map(({ device }) => device),
        );
      }),

    async remove(id: string): Promise<void> {
      await db.deleteFrom('devices').where('id', '=', id).execute();
    },

    async messages(deviceId: string, after: number): Promise<DeviceMessage[]> {
      const rows = await db
        .selectFrom('device_messages')
        .select(['id', 'message'])
        .where('device_id', '=', deviceId)
        .where('id', '>', after)
        .orderBy('id')
        .execute();
      return rows.map(({ id, message }) => ({
        id,
        ...(JSON.parse(message) as Draft),
      }));
    },

    async countWatchers(lineIds: readonly string[]): Promise<number> {
      if (lineIds.length === 0) return 0;
      const { watchers } = await db
        .selectFrom('device_lines')
        .select(({ fn }) =>
          fn.count<number>('device_id').distinct().as('watchers'),
        )
        .where('line_id', 'in', lineIds)
        .executeTakeFirstOrThrow();
      return watchers;
    },

    /** Each line keeps its newest change, however old, as that is its state. */
    async prune(before: {
      messages: Instant;
      devices: Instant;
    }): Promise<void> {
      const newest = db
        .selectFrom('line_changes')
        .select(({ fn }) => fn.max('id').as('id'))
        .groupBy('line_id');
      await db
        .deleteFrom('line_changes')
        .where('at', '<', before.messages)
        .where('id', 'not in', newest)
        .execute();
      await db
        .deleteFrom('device_messages')
        .where('sent_at', '<', before.messages)
        .execute();
      await db
        .deleteFrom('devices')
        .where('settled_at', '<', before.devices)
        .execute();
    },
  };
}
