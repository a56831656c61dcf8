import type {
  Incident,
  IncidentInput,
  Instant,
  LineStatus,
} from '@ttr/contract';
import type { Disruptions } from '@ttr/planner';
import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '../core/clock';
import { takingTurns } from '../core/in-turn';
import { notFound } from '../core/refusal';
import { derive, type Source } from '../core/source';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { RealtimeMessage } from '../formats/gtfs-realtime';
import type { Database } from '../storage/database';
import { checkIncident } from './check-incident';
import { applyAlerts } from './feed/apply-alerts';
import type { Bulletin } from './headlines';
import { presentReport, type Scene } from './present-incident';
import { previewIncident, type Preview } from './preview';
import {
  isSpent,
  latest,
  phaseOf,
  resolved,
  revised,
  type Report,
} from './report';
import { statusViews } from './status-views';
import {
  deleteLastHeard,
  readLastHeard,
  readReports,
  writeLastHeard,
  writeReports,
} from './status.repository';

export interface StatusService {
  /** By line id. */
  readonly statuses: Source<ReadonlyMap<string, LineStatus>>;
  /** For route search. Replaced only when it differs. */
  readonly disruptions: Source<Disruptions>;
  /** Open and planned ones, newest first. */
  incidents(): Incident[];
  putIncident(id: string, incident: IncidentInput): Promise<Incident>;
  resolveIncident(id: string): Promise<void>;
  preview(id: string, incident: IncidentInput): Preview;
  /** Takes the alerts of a feed's realtime message. */
  takeAlerts(feed: string, message: RealtimeMessage): Promise<void>;
  /** Notes that the live feed of these operators is alive. */
  heardFrom(operatorIds: Iterable<string>): Promise<void>;
  /** For an operator that no longer has a live feed, and would otherwise stay silent for ever. */
  forgetSource(operatorId: string): Promise<void>;
  /** How things read at each turning point after `instant`, and lastly now. */
  bulletinsSince(instant: Instant): Bulletin[];
  /** The listener is awaited before and after the incidents change, so it misses no bulletin. */
  onChange(listener: () => Promise<void>): void;
  /** Lets go of incidents that no longer show anywhere. */
  tick(): Promise<void>;
}

interface Parts {
  db: Database;
  clock: Clock;
  directory: Source<Directory>;
  diagrams: Source<Diagrams>;
}

export async function openStatus({
  db,
  clock,
  ...parts
}: Parts): Promise<StatusService> {
  const reports = { current: await readReports(db) };
  const lastHeard = { current: await readLastHeard(db) };
  const atlas = derive(
    [parts.directory, parts.diagrams],
    (directory, diagrams) => ({
      directory,
      diagrams,
    }),
  );
  const scene = (): Scene => ({ ...atlas.current, now: clock.now() });
  const inTurn = takingTurns();
  const listeners: (() => Promise<void>)[] = [];
  const announce = () => Promise.all(listeners.map(listener => listener()));

  async function store(candidates: Report[], dropped: Report[] = []) {
    const changed = candidates.filter(
      report => !isDeepStrictEqual(report, reports.current.get(report.id)),
    );
    if (changed.length + dropped.length === 0) return;
    await announce();
    await writeReports(db, changed, dropped);
    const next = new Map(reports.current);
    for (const report of changed) next.set(report.id, report);
    for (const report of dropped) next.delete(report.id);
    reports.current = next;
    await announce();
  }

  return {
    ...statusViews({ clock, atlas, reports, lastHeard }),

    incidents: () =>
      [...reports.current.values()]
        .filter(report => phaseOf(report, clock.now()) !== 'over')
        .sort((a, b) => latest(b).at - latest(a).at)
        .map(report => presentReport(scene(), report)),

    putIncident: (id, incident) =>
      inTurn(async () => {
        const facts = checkIncident(atlas.current, incident);
        const report = revised(reports.current.get(id), id, facts, clock.now());
        await store([report]);
        return presentReport(scene(), report);
      }),

    resolveIncident: id =>
      inTurn(async () => {
        const report = reports.current.get(id);
        if (!report) throw notFound('incident', id);
        await store([resolved(report, clock.now())]);
      }),

    preview: (id, incident) =>
      previewIncident(scene(), reports.current, id, incident),

    takeAlerts: (feed, message) =>
      inTurn(() => store(applyAlerts(scene(), reports.current, feed, message))),

    heardFrom: operatorIds =>
      inTurn(async () => {
        const [ids, now] = [[...new Set(operatorIds)], clock.now()];
        if (ids.length === 0) return;
        await writeLastHeard(db, ids, now);
        lastHeard.current = new Map([
          ...lastHeard.current,
          ...ids.map(id => [id, now] as const),
        ]);
      }),

    forgetSource: operatorId =>
      inTurn(async () => {
        if (!lastHeard.current.has(operatorId))
          throw notFound('source', operatorId);
        await deleteLastHeard(db, operatorId);
        lastHeard.current = await readLastHeard(db);
      }),

    onChange: listener => void listeners.push(listener),

    tick: () =>
      inTurn(() =>
        store(
          [],
          [...reports.current.values()].filter(report =>
            isSpent(report, clock.now()),
          ),
        ),
      ),
  };
}
