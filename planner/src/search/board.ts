import type { Position, Seconds, StopIndex, TripIndex } from '../schedule';

/**
 * Every chance to get on a trip, stop by stop and in order of time, like a departure board.
 * A backward search reads one made of arrivals, with their times negated.
 */
export interface Board {
  /** Where each stop's entries start in each slice of the day, and then their total. */
  readonly first: Int32Array;
  readonly sliceSeconds: Seconds;
  readonly time: Int32Array;
  readonly trip: Int32Array;
  readonly position: Uint16Array;
  readonly earliest: Seconds;
  readonly latest: Seconds;
}

/** Going straight to a slice of the day spares a search most of its cache misses. */
const SLICES = 32;

type Scale = Pick<Board, 'earliest' | 'sliceSeconds'>;

const sliceOf = (scale: Scale, stop: StopIndex, time: Seconds) =>
  stop * SLICES + (((time - scale.earliest) / scale.sliceSeconds) | 0);

export type EntryVisitor = (
  stop: StopIndex,
  time: Seconds,
  trip: TripIndex,
  position: Position,
) => void;

type Entries = (visit: EntryVisitor) => void;

function spanOf(visitEntries: Entries) {
  let [earliest, latest, total] = [0, 0, 0];
  visitEntries((_stop, time) => {
    if (total === 0 || time < earliest) earliest = time | 0;
    if (total === 0 || time > latest) latest = time | 0;
    total++;
  });
  return { earliest, latest, total };
}

/** `visitEntries` is called three times: to measure the entries, to count them and to place them. */
export function buildBoard(stopCount: number, visitEntries: Entries): Board {
  const { earliest, latest, total } = spanOf(visitEntries);
  const first = new Int32Array(stopCount * SLICES + 1);
  const board = {
    first,
    sliceSeconds: Math.floor((latest - earliest) / SLICES) + 1,
    time: new Int32Array(total),
    trip: new Int32Array(total),
    position: new Uint16Array(total),
    earliest,
    latest,
  };
  visitEntries((stop, time) => first[sliceOf(board, stop, time) + 1]++);
  for (let i = 1; i < first.length; i++) first[i] += first[i - 1];

  const next = first.slice();
  visitEntries((stop, time, trip, position) => {
    // An insertion sort: a slice holds only a handful of entries.
    const slice = sliceOf(board, stop, time);
    let entry = next[slice]++;
    for (; entry > first[slice] && board.time[entry - 1] > time; entry--) {
      board.time[entry] = board.time[entry - 1];
      board.trip[entry] = board.trip[entry - 1];
      board.position[entry] = board.position[entry - 1];
    }
    board.time[entry] = time;
    board.trip[entry] = trip;
    board.position[entry] = position;
  });
  return board;
}

/** One past the stop's last entry. */
export const endOfEntries = (board: Board, stop: StopIndex): number =>
  board.first[(stop + 1) * SLICES];

/** The stop's first entry at or after `time`. */
export function firstEntryFrom(
  board: Board,
  stop: StopIndex,
  time: Seconds,
): number {
  if (time > board.latest) return endOfEntries(board, stop);
  const slice = sliceOf(board, stop, Math.max(time, board.earliest));
  const end = board.first[slice + 1];
  let entry = board.first[slice];
  while (entry < end && board.time[entry] < time) entry++;
  return entry;
}
