import type { Instant } from '@ttr/contract';
import type {
  Closure,
  LineIndex,
  Position,
  Ride,
  Seconds,
  StopIndex,
} from '../schedule';
import { FORWARD } from './bearing';
import type { Label, Stretch } from './labels';
import type { Obstacles } from './obstacles';
import type { RunView } from './run-view';
import type { Terrain } from './terrain';

/** A ride at its expected times. */
export interface TimedRide extends Ride {
  line: LineIndex;
  fromStop: StopIndex;
  toStop: StopIndex;
  dep: Instant;
  arr: Instant;
  /** The calls between its ends at which the train does stop. */
  stops: { position: Position; arr: Instant }[];
  live: boolean;
  /** The time needed to get here from the ride before. */
  changeSeconds: Seconds;
  /** The first closed track that it runs over, and when. */
  blocked?: { closure: Closure; at: Instant };
}

/** Part of a run, from `entry` to `exit` in the search's order. */
interface Piece {
  run: RunView;
  entry: Position;
  exit: Position;
}

interface Boarding {
  /** From the last to the first. */
  pieces: Piece[];
  from: Label;
}

/**
 * A train can often be caught at several stops, and the scan took whichever it met first. This picks
 * the one with the least effort: no doubling back, and the change across the platform.
 */
function bestBoarding(
  terrain: Terrain,
  obstacles: Obstacles,
  alighting: Label,
): Boarding {
  const { sign, axis, workspace } = terrain;
  const { ready } = workspace;
  const passed: Piece[] = [];
  let best: Boarding | undefined;
  let leastEffort = Infinity;
  let { exit } = alighting;
  let stretch: Stretch | undefined = alighting.stretch;
  for (; stretch; exit = stretch.previousExit, stretch = stretch.previous) {
    const { run, previous, nodeShift } = stretch;
    const mayBeClosed = obstacles.hasClosureOn(run.line);
    const furthest = previous ? stretch.entry : run.first;
    for (
      let entry = exit - sign;
      sign * entry >= sign * furthest;
      entry -= sign
    ) {
      if (mayBeClosed && run.closureBetween(entry, entry + sign, obstacles))
        break;
      if (!run.mayEnter(entry)) continue;
      const time = run.leaves(entry) - run.entryMargin;
      const node = terrain.nodeAt(run.stopAt(entry), nodeShift);
      const bag = ready.bagOf(node, axis.nightsBy(time));
      const from = ready.find(bag, time, alighting.rides - 1);
      if (!from || from.effort - time >= leastEffort) continue;
      leastEffort = from.effort - time;
      best = { pieces: [...passed, { run, entry, exit }], from };
    }
    passed.push({ run, entry: stretch.entry, exit });
  }
  if (!best) throw new Error('A ride has no boarding.');
  return best;
}

/** Passing the via station splits a run in two. */
function joinSameRun(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces) {
    const later = joined.at(-1);
    if (later?.run === piece.run) later.entry = piece.entry;
    else if (piece.entry !== piece.exit) joined.push({ ...piece });
  }
  return joined;
}

function timeRide(
  { run, entry, exit }: Piece,
  obstacles: Obstacles,
): TimedRide {
  const [board, alight] = entry < exit ? [entry, exit] : [exit, entry];
  const report = run.day.live?.find(run.trip)?.report;
  const stops = [];
  let blocked;
  for (let at = board; at < alight; at++) {
    if (at > board && (run.mayEnter(at) || run.mayExit(at))) {
      stops.push({ position: at, arr: run.arrival(at) });
    }
    if (blocked || !obstacles.hasClosureOn(run.line)) continue;
    const closure = run.closureBetween(at, at + 1, obstacles);
    blocked = closure && { closure, at: run.departure(at) };
  }
  return {
    trip: run.trip,
    day: run.day.day,
    board,
    alight,
    staySeated: true,
    line: run.line,
    fromStop: run.stopAt(board),
    toStop: run.stopAt(alight),
    dep: run.departure(board),
    arr: run.arrival(alight),
    stops,
    live: !!report && report.firstKnown <= alight && report.lastKnown >= board,
    changeSeconds: 0,
    blocked,
  };
}

/**
 * The rides that lead to a label, in the order they are ridden. It reads the scan's labels, so it
 * must be called before the scan goes on. `obeyed` is what the scan kept to; `actual` is all there is.
 */
export function traceRides(
  terrain: Terrain,
  finisher: Label,
  obeyed: Obstacles,
  actual: Obstacles,
): TimedRide[] {
  const forward = terrain.sign === FORWARD;
  const trains: TimedRide[][] = [];
  for (let label = finisher; label.stretch;) {
    const { pieces, from } = bestBoarding(terrain, obeyed, label);
    const rides = joinSameRun(pieces).map(piece => timeRide(piece, actual));
    if (forward) rides.reverse();
    rides[0].staySeated = false;
    rides[0].changeSeconds = (forward ? from : label).changeSeconds;
    trains.push(rides);
    label = from;
  }
  return (forward ? trains.reverse() : trains).flat();
}
