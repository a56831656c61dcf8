import { isTrouble } from '@ttr/contract';
import {
  lineOf,
  membersOf,
  type LineIndex,
  type Schedule,
  type TripIndex,
} from '@ttr/planner';
import { memoise } from '../core/memoise';
import { append } from '../core/multimap';
import type { Directory } from '../directory';
import type { LineReading } from './line-reading';

const known = new WeakMap<Schedule, (line: LineIndex) => LineIndex[]>();

/** Follows each train to its end, since one may cross three railways. */
function followTrains(schedule: Schedule, line: LineIndex): LineIndex[] {
  const { lines, courses, trips, links } = schedule;
  const reached = new Set<TripIndex>();
  for (const course of membersOf(lines.courses, line)) {
    for (const trip of membersOf(courses.trips, course)) reached.add(trip);
  }
  for (const trip of reached) {
    for (const link of membersOf(trips.linksOut, trip)) {
      reached.add(links.toTrip[link]);
    }
  }
  const onward = new Set([...reached].map(trip => lineOf(schedule, trip)));
  return [...onward].filter(other => other !== line);
}

function linesFedBy(schedule: Schedule, line: LineIndex): LineIndex[] {
  const follow =
    known.get(schedule) ??
    memoise((from: LineIndex) => followTrains(schedule, from));
  known.set(schedule, follow);
  return follow(line);
}

/** For each line, the troubled lines whose trains run onto it, unless it shares their incident. */
export function upstreamTrouble(
  { network, lines }: Directory,
  readings: ReadonlyMap<string, LineReading>,
): Map<string, string[]> {
  const upstream = new Map<string, string[]>();
  for (const [lineId, { state, open }] of readings) {
    const line = network.findLine(lineId);
    if (line === undefined || !isTrouble(state)) continue;
    for (const fed of linesFedBy(network.schedule, line)) {
      const { id } = lines[fed];
      if (readings.get(id)?.open.includes(open[0])) continue;
      append(upstream, id, lineId);
    }
  }
  return upstream;
}
