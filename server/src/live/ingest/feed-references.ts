import { parseDay } from '@ttr/contract';
import {
  callAt,
  callCount,
  stationAt,
  type Position,
  type Run,
} from '@ttr/planner';
import { memoise } from '../../core/memoise';
import type { CallReference, TripMention } from '../../formats/gtfs-realtime';
import type { Network } from '../../network';
import { positionFrom, sequenceAt } from '../state/run-times';
import { tripIndexOf } from '../state/trip-index';
import { findRun } from './find-run';

export type FeedReferences = ReturnType<typeof feedReferences>;

/** Finds what a feed's realtime message points at in its timetable. */
export function feedReferences(network: Network, feed: string) {
  const { schedule } = network;
  const stationOf = memoise((id: string) =>
    network.findStation(`${feed}:${id}`),
  );
  const dayOf = memoise((date: string) =>
    parseDay(date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  );

  const runOf = ({
    tripId,
    startDate,
    startTime = '',
    observedAt,
  }: TripMention) =>
    findRun(
      schedule,
      tripIndexOf(network, `${feed}:${tripId}`) ??
        // Each start of a trip that runs by frequency is imported as a trip of its own.
        tripIndexOf(network, `${feed}:${tripId}@${startTime.padStart(8, '0')}`),
      startDate ? dayOf(startDate) : undefined,
      observedAt,
    );

  /** Whether a stop id names another station than the call's. Nearly always it is its very stop. */
  function contradicts(run: Run, position: Position, stopId?: string) {
    if (stopId === undefined) return false;
    const { id } =
      network.stops[schedule.calls.stop[callAt(schedule, run.trip, position)]];
    if (id.length === feed.length + 1 + stopId.length && id.endsWith(stopId))
      return false;
    const station = stationOf(stopId);
    return (
      station !== undefined &&
      station !== stationAt(schedule, run.trip, position)
    );
  }

  /** By its sequence, unless the stop that comes with it shows that to be miscounted. */
  function callOf(
    run: Run,
    { sequence, stopId }: CallReference,
    from: Position = 0,
  ): Position | undefined {
    const count = callCount(schedule, run.trip);
    if (sequence !== undefined) {
      const position = positionFrom(schedule, run, sequence, from);
      const exists =
        position < count && sequenceAt(schedule, run, position) === sequence;
      if (exists && !contradicts(run, position, stopId)) return position;
    }
    const station = stopId === undefined ? undefined : stationOf(stopId);
    for (let position = from; position < count; position++) {
      if (stationAt(schedule, run.trip, position) === station) return position;
    }
    return undefined;
  }

  return { runOf, callOf };
}
