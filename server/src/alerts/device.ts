import type { DeviceSettings, Instant } from '@ttr/contract';
import { createHash } from 'node:crypto';
import type { AlertState, ChangeLog } from './change-log';

/** What a rider has been told about one line. */
export interface Heard {
  state: AlertState;
  incidentId: string;
  /** When each state was last sent. */
  sentAt: Partial<Record<AlertState, Instant>>;
}

export interface Device {
  /** A hash of the device's token, which is itself never stored. */
  id: string;
  settings: DeviceSettings;
  /** By line id. A line that is absent was last known to be normal. */
  heard: Partial<Record<string, Heard>>;
  /** The last change that `heard` takes into account. */
  cursor: number;
  /** When it was last brought up to date. Nothing is sent as of an earlier time. */
  settledAt: Instant;
}

/** The token is random and long, so a plain hash is enough to keep it out of the database. */
export const deviceIdOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** A rider who starts watching a line has just seen its state, and needn't be told it. */
export function withSettings(
  id: string,
  before: Device | undefined,
  settings: DeviceSettings,
  log: ChangeLog,
  now: Instant,
): Device {
  const lineIds = [...new Set(settings.lineIds)];
  const watched = new Set(before?.settings.lineIds);
  const heard = lineIds.flatMap((lineId): [string, Heard][] => {
    const last = log.of(lineId).at(-1);
    if (!last) return [];
    const known = watched.has(lineId)
      ? before?.heard[lineId]
      : { state: last.state, incidentId: last.incidentId, sentAt: {} };
    return known ? [[lineId, known]] : [];
  });
  return {
    id,
    settings: { ...settings, lineIds },
    heard: Object.fromEntries(heard),
    cursor: log.lastId,
    settledAt: now,
  };
}
