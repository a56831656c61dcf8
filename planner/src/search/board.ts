import type { Position, Seconds, StopIndex, TripIndex } from '../schedule';

/**
 * Every chance to get on a trip, stop by stop and in order of time, like a departure board.
 * A backward search reads one made of arrivals, with their times negated.
 */
export interface Board {
  /** A stop's entries start here. Has one more entry than there are stops. */
  readonly first: Int32Array;
  readonly time: Int32Array;
  readonly trip: Int32Array;
  readonly position: Uint16Array;
  readonly earliest: Seconds;
  readonly latest: Seconds;
}

export type EntryVisitor = (
  stop: StopIndex,
  time: Seconds,
  trip: TripIndex,
  position: Position,
) => void;

/** Packs each time with its place into one number, so that the native sort needs no comparator. */
function sortEntries(board: Board, start: number, end: number): void {
  const count = end - start;
  const keys = new Float64Array(count);
  for (let i = 0; i < count; i++) keys[i] = board.time[start + i] * count + i;
  keys.sort();
  const trips = board.trip.slice(start, end);
  const positions = board.position.slice(start, end);
  for (let i = 0; i < count; i++) {
    const time = Math.floor(keys[i] / count);
    const source = keys[i] - time * count;
    board.time[start + i] = time;
    board.trip[start + i] = trips[source];
    board.position[start + i] = positions[source];
  }
}

/** `visitEntries` is called twice: to count the entries, and to place them. */
export function buildBoard(
  stopCount: number,
  visitEntries: (visit: EntryVisitor) => void,
): Board {
  const first = new Int32Array(stopCount + 1);
  let earliest = 0;
  let latest = 0;
  let total = 0;
  visitEntries((stop, time) => {
    first[stop + 1]++;
    if (total === 0 || time < earliest) earliest = time;
    if (total === 0 || time > latest) latest = time;
    total++;
  });
  for (let stop = 0; stop < stopCount; stop++) first[stop + 1] += first[stop];

  const board = {
    first,
    time: new Int32Array(total),
    trip: new Int32Array(total),
    position: new Uint16Array(total),
    earliest: earliest | 0,
    latest: latest | 0,
  };
  const next = first.slice();
  visitEntries((stop, time, trip, position) => {
    const entry = next[stop]++;
    board.time[entry] = time;
    board.trip[entry] = trip;
    board.position[entry] = position;
  });
  for (let stop = 0; stop < stopCount; stop++) {
    if (first[stop + 1] - first[stop] > 1) {
      sortEntries(board, first[stop], first[stop + 1]);
    }
  }
  return board;
}

/** The stop's first entry at or after `time`. */
export function firstEntryFrom(
  board: Board,
  stop: StopIndex,
  time: Seconds,
): number {
  let low = board.first[stop];
  let high = board.first[stop + 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (board.time[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}
