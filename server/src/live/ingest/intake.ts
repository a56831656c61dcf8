import { HOUR, type Instant, type LiveReceipt } from '@ttr/contract';
import { lineOf } from '@ttr/planner';
import type { Network } from '../../network';
import {
  DELAY_CARRIES_FOR,
  lastHeard,
  reportKey,
  updateReport,
  type Report,
} from '../state/report';
import { timesOf } from '../state/run-times';
import { tripIndexOf } from '../state/trip-index';
import type { Reading } from './reading';

/** What a message changes. */
export interface Intake {
  changed: Map<string, Report>;
  /** The runs that it has a trip update for, outdated ones too. */
  predicted: Set<string>;
  receipt: LiveReceipt;
  operatorIds: Set<string>;
}

const UNKNOWN_IDS_LISTED = 100;
const FURTHEST_AHEAD = HOUR;

function reportFrom(
  network: Network,
  { run, prediction, sighting }: Reading & { outcome: 'read' },
): Report {
  const tripId = network.tripId(run.trip);
  const report = { tripId, day: run.day, keepUntil: 0, prediction, sighting };
  // A delay is soon out of date; a cancellation or a skipped stop stands until the run is over.
  const lasting = prediction?.cancelled || prediction?.skipped.length;
  const times = timesOf(network.schedule, run);
  const from = Math.max(lastHeard(report), lasting ? times.arr(times.last) : 0);
  report.keepUntil = from + DELAY_CARRIES_FOR;
  return report;
}

export function takeIn(
  network: Network,
  known: ReadonlyMap<string, Report>,
  readings: readonly Reading[],
  now: Instant,
): Intake {
  const changed = new Map<string, Report>();
  const predicted = new Set<string>();
  const operatorIds = new Set<string>();
  const counts = { applied: 0, outdated: 0, unplaced: 0 };
  const unknown = new Set<string>();

  for (const reading of readings) {
    if (reading.outcome === 'unknown') unknown.add(reading.tripId);
    if (reading.outcome === 'unplaced') counts.unplaced++;
    if (reading.outcome !== 'read') continue;

    const news = reportFrom(network, reading);
    const key = reportKey(news);
    if (news.prediction) predicted.add(key);
    const timely =
      news.keepUntil > now && lastHeard(news) < now + FURTHEST_AHEAD;
    const report =
      timely && updateReport(changed.get(key) ?? known.get(key), news, now);
    counts[report ? 'applied' : 'outdated']++;
    if (!report) continue;
    changed.set(key, report);
    const line = lineOf(network.schedule, reading.run.trip);
    operatorIds.add(network.lines[line].operatorId);
  }

  const receipt = {
    ...counts,
    unknownTrips: unknown.size,
    unknownTripIds: [...unknown].slice(0, UNKNOWN_IDS_LISTED),
  };
  return { changed, predicted, receipt, operatorIds };
}

/**
 * A complete message takes back the predictions that it no longer makes. Feeds also drop a trip
 * when it ends, and that one's delay is still needed by the trip that it runs on as.
 */
export function withdrawOmitted(
  network: Network,
  known: ReadonlyMap<string, Report>,
  { changed, predicted }: Intake,
  { feed, sentAt }: { feed: string; sentAt: Instant },
): void {
  for (const [key, before] of known) {
    const report = changed.get(key) ?? before;
    const { prediction, tripId, day } = report;
    if (!prediction || prediction.observedAt >= sentAt) continue;
    if (!tripId.startsWith(`${feed}:`) || predicted.has(key)) continue;
    const { cancelled, steps, skipped } = prediction;
    const trip = tripIndexOf(network, tripId);
    if (trip === undefined || !(cancelled || steps.length || skipped.length))
      continue;
    const times = timesOf(network.schedule, { trip, day });
    if (times.dep(Math.max(0, times.last - 1)) <= sentAt) continue;
    changed.set(key, {
      ...report,
      prediction: {
        observedAt: sentAt,
        cancelled: false,
        steps: [],
        skipped: [],
      },
    });
  }
}
