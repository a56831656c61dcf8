import { DAY_SECONDS, SECOND, type Instant } from '@ttr/contract';
import type { Schedule } from '@ttr/planner';
import type { StopEvent, TripUpdate } from '../../formats/gtfs-realtime';
import type { DelayStep, Prediction } from '../state/report';
import { sequenceAt, timesOf } from '../state/run-times';
import type { FeedReferences } from './feed-references';
import type { Reading } from './reading';

const credible = (delay: number | undefined) =>
  delay !== undefined && Math.abs(delay) < DAY_SECONDS ? delay : undefined;

/** A time beats a delay. */
const delayOf = (event: StopEvent | undefined, scheduled: Instant) =>
  credible(event?.time ? (event.time - scheduled) / SECOND : event?.delay);

/** Most feeds repeat one delay at every stop; only its changes are kept. */
function addStep(
  steps: DelayStep[],
  sequence: number,
  arrival: number,
  departure: number,
) {
  const carried = steps.at(-1)?.[2];
  if (arrival !== carried || departure !== carried)
    steps.push([sequence, arrival, departure]);
}

export function readTripUpdate(
  schedule: Schedule,
  references: FeedReferences,
  update: TripUpdate,
): Reading {
  const run = references.runOf(update);
  if (!run) return { outcome: 'unknown', tripId: update.tripId };

  const { observedAt, cancelled } = update;
  const prediction: Prediction = {
    observedAt,
    cancelled,
    steps: [],
    skipped: [],
  };
  const { steps, skipped } = prediction;
  const delay = credible(update.delay);
  if (delay !== undefined) steps.push([0, delay, delay]);

  const times = timesOf(schedule, run);
  const calls = update.calls();
  let next = 0;
  for (const call of calls) {
    const position = references.callOf(run, call, next);
    if (position === undefined) continue;
    next = position + 1;
    const sequence = sequenceAt(schedule, run, position);
    if (call.kind === 'skipped') skipped.push(sequence);
    if (call.kind === 'no-data') steps.push([sequence]);
    if (call.kind !== 'timed') continue;

    const arrival = delayOf(call.arrival, times.arr(position));
    const departure = delayOf(call.departure, times.dep(position)) ?? arrival;
    if (departure !== undefined) {
      addStep(steps, sequence, arrival ?? departure, departure);
    }
  }

  const misread = calls.length > 0 && next === 0;
  return misread && !cancelled && steps.length === 0
    ? { outcome: 'unplaced' }
    : { outcome: 'read', run, prediction };
}
