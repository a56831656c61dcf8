import {
  callAt,
  callCount,
  groupByOwner,
  type Schedule,
  type StopIndex,
  type TripIndex,
} from '../schedule';
import type { Edges } from './bearing';
import { scheduledTimes, type RunTimes } from './run-times';

/** The least time that any trip takes between two stops, for lower bounds. */
export interface Hops extends Edges {
  readonly seconds: Int32Array;
  /** The hop that leaves from each call. */
  readonly ofCall: Int32Array;
}

const UNTIMED = 2 ** 29;

/** Lowers `seconds` wherever this run is quicker. */
export function admitHops(
  schedule: Schedule,
  { ofCall, seconds }: Pick<Hops, 'ofCall' | 'seconds'>,
  trip: TripIndex,
  { arr, dep, firstTime }: RunTimes,
): void {
  const firstCall = callAt(schedule, trip, 0);
  const count = callCount(schedule, trip) - 1;
  for (let position = 0; position < count; position++) {
    const hop = ofCall[firstCall + position];
    const taken = arr[firstTime + position + 1] - dep[firstTime + position];
    if (taken < seconds[hop]) seconds[hop] = Math.max(0, taken);
  }
}

export function buildHops(schedule: Schedule): Hops {
  const { calls, links, trips } = schedule;
  const stopCount = schedule.stops.station.length;
  const from: StopIndex[] = [];
  const to: StopIndex[] = [];
  const known = new Map<number, number>();

  function hopBetween(a: StopIndex, b: StopIndex) {
    const key = a * stopCount + b;
    if (!known.has(key)) {
      known.set(key, from.push(a) - 1);
      to.push(b);
    }
    return known.get(key) ?? 0;
  }

  const ofCall = Int32Array.from(calls.stop, (stop, call) =>
    calls.course[call + 1] === calls.course[call]
      ? hopBetween(stop, calls.stop[call + 1])
      : -1,
  );
  const seated = Array.from(links.fromTrip, (trip, link) =>
    hopBetween(
      calls.stop[callAt(schedule, trip, links.fromPosition[link])],
      calls.stop[callAt(schedule, links.toTrip[link], links.toPosition[link])],
    ),
  );
  const seconds = new Int32Array(from.length).fill(UNTIMED);
  for (const hop of seated) seconds[hop] = 0;
  for (let trip = 0; trip < trips.course.length; trip++) {
    const times = scheduledTimes(schedule, trip);
    admitHops(schedule, { ofCall, seconds }, trip, times);
  }

  const ends = { from: new Int32Array(from), to: new Int32Array(to) };
  return {
    ...ends,
    seconds,
    leaving: groupByOwner(ends.from, stopCount),
    reaching: groupByOwner(ends.to, stopCount),
    ofCall,
  };
}
