import {
  DAY,
  HOUR,
  type DeviceMessage,
  type DeviceReceipt,
  type DeviceSettings,
  type Instant,
} from '@ttr/contract';
import type { Clock } from '../core/clock';
import { takingTurns } from '../core/in-turn';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import type { StatusService } from '../status';
import { inBatches } from '../storage/batches';
import type { Database } from '../storage/database';
import { alertRepository, type Settlement } from './alert.repository';
import { ChangeLog } from './change-log';
import { compose } from './compose';
import { withSettings, type Device } from './device';
import { replay } from './replay';
import { Sockets } from './sockets';

const KEEP_MESSAGES = 7 * DAY;
const KEEP_DEVICES = 180 * DAY;

export interface AlertService {
  readonly sockets: Sockets;
  register(deviceId: string, settings: DeviceSettings): Promise<DeviceReceipt>;
  remove(deviceId: string): Promise<void>;
  messages(deviceId: string, after: number): Promise<DeviceMessage[]>;
  countWatchers(lineIds: readonly string[]): Promise<number>;
  /** Sends what the clock has brought about, or quiet hours or the ten-minute rule held back. */
  tick(): Promise<void>;
}

interface Parts {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  status: StatusService;
}

export async function openAlerts({
  db,
  clock,
  directory,
  status,
}: Parts): Promise<AlertService> {
  const repository = alertRepository(db);
  const sockets = new Sockets();
  const inTurn = takingTurns();
  let log = new ChangeLog(await repository.changes());
  let loggedUpTo = log.lastAt;
  let prunedAt = -Infinity;

  function settlementOf(before: Device, now: Instant): Settlement {
    const { device, alerts, dueAt } = replay(
      before,
      log,
      now,
      directory.current.network.timeZone,
    );
    sockets.setDue(device.id, dueAt);
    const drafts = alerts
      .filter(alert => alert.at >= now - KEEP_MESSAGES)
      .map(alert =>
        compose(alert, device.settings.language ?? 'ja', directory.current),
      );
    return { device, drafts };
  }

  /** Replaying again gives the same result, so a device with nothing new is written once a day. */
  async function settle(deviceIds: readonly string[]) {
    for (const ids of inBatches(deviceIds)) {
      const now = clock.now();
      for (const id of ids) sockets.setDue(id, Infinity);
      const settlements = (await repository.devices(ids)).flatMap(device => {
        const settlement = settlementOf(device, now);
        return settlement.drafts.length > 0 || now - device.settledAt > DAY
          ? [settlement]
          : [];
      });
      if (settlements.length > 0) await repository.settle(settlements);
      for (const { device, drafts } of settlements) {
        if (drafts.length > 0) sockets.nudge(device.id);
      }
    }
  }

  /** Compares the statuses with the log, so it also mends a crash between the two writes. */
  async function catchUp() {
    const { lastId } = log;
    for (const bulletin of status.bulletinsSince(loggedUpTo)) {
      const changes = log.changesIn(bulletin);
      if (changes.length > 0) await repository.addChanges(changes);
      log.append(changes);
      loggedUpTo = bulletin.at;
    }
    if (log.lastId > lastId) await settle(sockets.devicesDueBy(Infinity));
  }

  async function prune(now: Instant) {
    await repository.prune({
      messages: now - KEEP_MESSAGES,
      devices: now - KEEP_DEVICES,
    });
    log = new ChangeLog(await repository.changes());
    prunedAt = now;
  }

  const whenCurrent = <Result>(task: () => Promise<Result>) =>
    inTurn(async () => {
      await catchUp();
      return task();
    });

  status.onChange(() => inTurn(catchUp));

  return {
    sockets,

    register: (id, settings) =>
      whenCurrent(async () => {
        const now = clock.now();
        const known = (await repository.devices([id])).at(0);
        // The old settings decide what was due until now, and the new ones from here on.
        const past = known && settlementOf(known, now);
        const present = settlementOf(
          withSettings(id, past?.device, settings, log, now),
          now,
        );
        const drafts = [...(past?.drafts ?? []), ...present.drafts];
        await repository.register([{ device: present.device, drafts }]);
        if (drafts.length > 0) sockets.nudge(id);
        return {
          lastMessageId: (await repository.messages(id, 0)).at(-1)?.id ?? 0,
        };
      }),

    remove: id => inTurn(() => repository.remove(id)),

    messages: (id, after) =>
      whenCurrent(async () => {
        await settle([id]);
        return repository.messages(id, after);
      }),

    countWatchers: lineIds => repository.countWatchers(lineIds),

    tick: () =>
      whenCurrent(async () => {
        const now = clock.now();
        await settle(sockets.devicesDueBy(now));
        if (now - prunedAt >= HOUR) await prune(now);
      }),
  };
}
