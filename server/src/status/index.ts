import type { IncidentInput, LineStatus } from '@ttr/contract';
import type { Disruptions } from '@ttr/planner';
import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { RealtimeMessage } from '../formats/gtfs-realtime';
import type { Api } from '../http/api';
import type { RecordKind, RecordStore } from '../records';
import type { Database, Migrations } from '../storage/database';

export interface StatusService {
  /** By line id. */
  readonly statuses: Source<ReadonlyMap<string, LineStatus>>;
  /** For route search. Replaced only when it differs. */
  readonly disruptions: Source<Disruptions>;
  putIncident(id: string, incident: IncidentInput): Promise<void>;
  resolveIncident(id: string): Promise<void>;
  /** Takes the alerts of a feed's realtime message. */
  takeAlerts(feed: string, message: RealtimeMessage): Promise<void>;
  /** Notes that the live feed of these operators is alive. */
  heardFrom(operatorIds: Iterable<string>): Promise<void>;
  /** Follows the clock: planned windows, the end of "resumed", silence. */
  tick(): Promise<void>;
}

export const statusMigrations: Migrations = {};
export const statusKinds: RecordKind[] = [];

export function openStatus(_parts: {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
}): Promise<StatusService> {
  const done = () => Promise.resolve();
  return Promise.resolve({
    statuses: { current: new Map() },
    disruptions: { current: { closures: [], throughServiceStops: [] } },
    putIncident: done,
    resolveIncident: done,
    takeAlerts: done,
    heardFrom: done,
    tick: done,
  });
}

export function statusEndpoints(
  _api: Api,
  _parts: { clock: Clock; status: StatusService; records: RecordStore },
): void {}
