import {
  firstOutsideHours,
  MINUTE,
  type DeviceSettings,
  type Instant,
} from '@ttr/contract';
import type { Change, ChangeLog } from './change-log';
import type { Device, Heard } from './device';

const REPEAT_AFTER = 10 * MINUTE;

const NOTHING_HEARD: Heard = { state: 'normal', incidentId: '', sentAt: {} };

/** One message: the lines on which one incident led to the same state. */
export interface Alert {
  at: Instant;
  incidentId: string;
  changes: Change[];
}

export interface Replay {
  device: Device;
  alerts: Alert[];
  /** When something that is held back may go out; `Infinity` if nothing is. */
  dueAt: Instant;
}

function afterQuietHours(
  instant: Instant,
  settings: DeviceSettings,
  zone: string,
) {
  const { quietStart: from, quietEnd: to, timeZone = zone } = settings;
  return from && to
    ? firstOutsideHours(instant, { from, to }, timeZone)
    : instant;
}

/** Follows one rider through the changes, deciding at each instant what they are told. */
class Listener {
  readonly alerts: Alert[] = [];
  readonly heard: Device['heard'];
  /** The latest change of each line whose state is not the one last heard. */
  private readonly untold = new Map<string, Change>();
  private time: Instant;

  constructor(
    private readonly device: Device,
    private readonly zone: string,
    now: Instant,
  ) {
    this.heard = { ...device.heard };
    this.time = Math.min(device.settledAt, now);
  }

  get dueAt(): Instant {
    return Math.min(
      ...[...this.untold.values()].map(change => this.dueAtOf(change)),
    );
  }

  learn(change: Change): void {
    const { lineId, state } = change;
    const heard = this.heardOf(lineId);
    const fades = heard.state === 'resumed' && state === 'normal';
    if (fades) this.heard[lineId] = { ...heard, state };
    if (fades || state === heard.state) this.untold.delete(lineId);
    else this.untold.set(lineId, change);
  }

  /** Lets time pass, sending whatever falls due. */
  waitUntil(limit: Instant): void {
    const until = Math.max(limit, this.time);
    for (let due = this.dueAt; due <= until; due = this.dueAt) {
      this.time = due;
      this.tell(
        [...this.untold.values()].filter(
          change => this.dueAtOf(change) === due,
        ),
      );
    }
    this.time = until;
  }

  private heardOf(lineId: string): Heard {
    return this.heard[lineId] ?? NOTHING_HEARD;
  }

  private dueAtOf({ lineId, state }: Change): Instant {
    const sentAt = this.heardOf(lineId).sentAt[state] ?? -Infinity;
    const earliest = Math.max(this.time, sentAt + REPEAT_AFTER);
    return afterQuietHours(earliest, this.device.settings, this.zone);
  }

  private tell(changes: Change[]): void {
    const alerts = new Map<string, Alert>();
    for (const change of changes) {
      const { lineId, state } = change;
      const heard = this.heardOf(lineId);
      // "Back to normal" takes the place of the trouble that the rider last heard of.
      const incidentId = change.incidentId || heard.incidentId;
      const key = `${state} ${incidentId}`;
      const alert = alerts.get(key) ?? {
        at: this.time,
        incidentId,
        changes: [],
      };
      alert.changes.push(change);
      alerts.set(key, alert);
      const sentAt = { ...heard.sentAt, [state]: this.time };
      this.heard[lineId] = { state, incidentId, sentAt };
      this.untold.delete(lineId);
    }
    this.alerts.push(...alerts.values());
  }
}

/** The messages that a device has earned since it was last settled, had it been listening all along. */
export function replay(
  device: Device,
  log: ChangeLog,
  now: Instant,
  zone: string,
): Replay {
  const listener = new Listener(device, zone, now);
  const unseen: Change[] = [];
  for (const lineId of device.settings.lineIds) {
    const changes = log.of(lineId);
    const seen = changes.findLastIndex(change => change.id <= device.cursor);
    if (seen >= 0) listener.learn(changes[seen]);
    unseen.push(...changes.slice(seen + 1));
  }
  unseen.sort((a, b) => a.batch - b.batch);
  unseen.forEach((change, i) => {
    if (change.batch !== unseen[i - 1]?.batch) {
      listener.waitUntil(Math.min(change.at, now));
    }
    listener.learn(change);
  });
  listener.waitUntil(now);
  const { heard, alerts, dueAt } = listener;
  return {
    device: { ...device, heard, cursor: log.lastId, settledAt: now },
    alerts,
    dueAt,
  };
}
