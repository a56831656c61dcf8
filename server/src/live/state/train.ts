import {
  MINUTE,
  POSITION_GONE_AFTER,
  SECOND,
  type Instant,
} from '@ttr/contract';
import type { LiveRun, Run, Schedule } from '@ttr/planner';
import { spreadDelays } from './delays';
import type { DelayStep, Report, Sighting } from './report';
import {
  positionFrom,
  sequenceAt,
  stayAt,
  timesOf,
  type Spot,
} from './run-times';

/** A report, read against the timetable. */
export interface Train {
  report: Report;
  live: LiveRun;
  /** When its delays were reported. */
  delaysAt: Instant;
  /** Where its sighting is, unless an import has taken that call away. */
  spot?: Spot;
  heldSince?: Instant;
}

/** How much longer than it should a train stays in one place before it counts as held. */
const HELD_AFTER = 5 * MINUTE;

function spotOf(schedule: Schedule, run: Run, sighting: Sighting) {
  const { sequence, underWay } = sighting;
  const position = positionFrom(schedule, run, sequence);
  const fits =
    position + Number(underWay) <= timesOf(schedule, run).last &&
    sequenceAt(schedule, run, position) === sequence;
  return fits ? { position, underWay } : undefined;
}

function heldSince(
  schedule: Schedule,
  live: LiveRun,
  { observedAt, since, point }: Sighting,
  spot: Spot,
): Instant | undefined {
  const times = timesOf(schedule, live);
  if (spot.position === times.last) return undefined;
  const planned = stayAt(times, spot);
  // A train may wait at its first station for as long as it likes, until it is due out.
  const from = spot.position === 0 ? Math.max(since, planned.from) : since;
  const stayed = observedAt - from;
  const expected = stayAt(timesOf(schedule, live, live), spot);
  const tooLong =
    (point !== undefined && spot.underWay) ||
    stayed - (planned.until - planned.from) >= HELD_AFTER ||
    observedAt - expected.until >= HELD_AFTER;
  return stayed >= HELD_AFTER && tooLong ? from : undefined;
}

const lateFrom = ({ sequence, observedAt }: Sighting, delay: number) => ({
  steps: [[sequence, delay, delay] satisfies DelayStep],
  observedAt,
});

function withDelays(
  schedule: Schedule,
  run: Run,
  report: Report,
  { steps, observedAt }: { steps: readonly DelayStep[]; observedAt: Instant },
): Train {
  const { prediction, sighting } = report;
  const live = spreadDelays(schedule, run, steps);
  live.cancelled = prediction?.cancelled ?? false;
  if (prediction?.skipped.length) {
    live.skipped = prediction.skipped
      .map(sequence => positionFrom(schedule, run, sequence))
      .filter(position => position < live.arrDelay.length);
  }
  const spot = sighting && spotOf(schedule, run, sighting);
  return { report, live, delaysAt: observedAt, spot };
}

const NO_DELAYS = { steps: [], observedAt: 0 };

export function readReport(
  schedule: Schedule,
  run: Run,
  report: Report,
): Train {
  const { prediction, sighting } = report;
  const spot = sighting && spotOf(schedule, run, sighting);
  if (!sighting || !spot) {
    return withDelays(schedule, run, report, prediction ?? NO_DELAYS);
  }

  // A train that is still where it should have left is at least that late.
  const { observedAt } = sighting;
  const dueAway = stayAt(timesOf(schedule, run), spot).until;
  const overdue = Math.max(0, Math.floor((observedAt - dueAway) / SECOND));
  const predictionHolds =
    sighting.delay === undefined &&
    prediction?.steps.length &&
    observedAt - prediction.observedAt < POSITION_GONE_AFTER;
  const delays = predictionHolds
    ? prediction
    : lateFrom(sighting, sighting.delay ?? overdue);
  const train = withDelays(schedule, run, report, delays);

  const held = heldSince(schedule, train.live, sighting, spot);
  if (held === undefined) return train;
  const atLeastOverdue =
    delayAt(train.live, spot) < overdue
      ? withDelays(schedule, run, report, lateFrom(sighting, overdue))
      : train;
  return { ...atLeastOverdue, heldSince: held };
}

/** Seconds late for whatever the train does next, or at the first call that is known. */
export function delayAt(live: LiveRun, { position, underWay }: Spot): number {
  if (!underWay && position >= live.firstKnown) return live.depDelay[position];
  const next = Math.max(position + Number(underWay), live.firstKnown);
  return live.arrDelay.at(next) ?? 0;
}
