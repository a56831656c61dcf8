import type { Seconds, StopIndex } from '../schedule';
import { firstEntryFrom } from './board';
import type { Label } from './labels';
import type { Obstacles } from './obstacles';
import type { Rules } from './run-filter';
import { Scan } from './scan';
import type { Gate, Terrain } from './terrain';
import type { Tick } from './time-axis';
import { traceRides, type TimedRide } from './trace';

export interface SearchRules extends Rules {
  /** Closures to note on the rides, where the search itself is told to ignore some. */
  readonly noted?: Obstacles;
}

/** The riding part of a journey. */
export interface Path {
  /** Includes the way from the last gate. */
  finish: Tick;
  rides: TimedRide[];
}

/** Most journeys take no longer than their lower bound and this much waiting. */
const usualSlack = (least: Seconds): Seconds => 15 * 60 + (least >> 2);

function pathTo(
  terrain: Terrain,
  { obstacles, noted = obstacles }: SearchRules,
  finisher: Label,
): Path {
  return {
    finish: finisher.time + terrain.toFinish[finisher.node],
    rides: traceRides(terrain, finisher, obstacles, noted),
  };
}

/**
 * The earliest finish from `start`, by the fewest rides that achieve it. A near horizon prunes best,
 * so it begins with one and moves it out until a journey fits.
 */
export function searchEarliest(
  terrain: Terrain,
  rules: SearchRules,
  start: Tick,
): Path | undefined {
  const { turns, end } = terrain.axis;
  const least = terrain.leastDuration;
  if (start + least >= end) return undefined;
  let tried = start + least;
  for (let slack = usualSlack(least); ; slack += slack >> 1) {
    const near = start + least + slack;
    const isLast = near >= turns[0];
    const horizon = terrain.tighten(isLast ? end : near);
    if (horizon > tried) {
      const scan = new Scan(terrain, rules, horizon);
      const finisher = scan.from(start, terrain.starts).at(-1);
      if (finisher) return pathTo(terrain, rules, finisher);
      tried = horizon;
    }
    if (isLast) return undefined;
  }
}

/** Each moment at which setting off just catches something, latest first, with the gates to take. */
function startsBetween(terrain: Terrain, from: Tick, horizon: Tick) {
  const { service } = terrain.schedule.trips;
  const gatesAt = new Map<Tick, Gate[]>();
  for (const gate of terrain.starts) {
    const until = horizon - terrain.bounds[terrain.startNode(gate)];
    for (const { day, board } of terrain.boards) {
      const end = firstEntryFrom(board, gate.stop, until - day.offset);
      const lead = gate.seconds - day.offset;
      for (
        let i = firstEntryFrom(board, gate.stop, from + lead);
        i < end;
        i++
      ) {
        const start = board.time[i] - lead;
        if (start >= terrain.axis.turns[0]) break;
        if (day.running[service[board.trip[i]]] === 0) continue;
        const gates = gatesAt.get(start);
        if (gates) gates.push(gate);
        else gatesAt.set(start, [gate]);
      }
    }
  }
  return [...gatesAt].sort(([a], [b]) => b - a);
}

/**
 * Every journey that starts at `from` or later and finishes before `horizon`, unless another starts
 * no earlier, finishes no later and takes no more rides. So none leaves earlier than it needs to.
 */
export function searchRange(
  terrain: Terrain,
  rules: SearchRules,
  from: Tick,
  horizon: Tick,
): Path[] {
  const limit = terrain.tighten(Math.min(horizon, terrain.axis.end));
  const scan = new Scan(terrain, rules, limit);
  const paths: Path[] = [];
  for (const [start, gates] of startsBetween(terrain, from, limit)) {
    for (const finisher of scan.from(start, gates)) {
      paths.push(pathTo(terrain, rules, finisher));
    }
  }
  return paths.reverse();
}

/** The earliest that each stop can be ridden to before the rider's day turns. Takes no goals. */
export function searchReach(
  terrain: Terrain,
  rules: Rules,
  start: Tick,
): Map<StopIndex, Tick> {
  new Scan(terrain, rules, terrain.axis.turns[0]).from(start, terrain.starts);
  const reached = new Map<StopIndex, Tick>();
  for (const { node, time } of terrain.workspace.arrived.all()) {
    reached.set(node, Math.min(time, reached.get(node) ?? time));
  }
  return reached;
}
