import {
  lineOf,
  type LineIndex,
  type LiveRun,
  type Run,
  type Schedule,
} from '@ttr/planner';
import { onwardRuns } from '../../diagram';
import type { Network } from '../../network';
import type { Report } from './report';
import { runKey } from './run-times';
import { carryThrough } from './through-delays';
import { readReport, type Train } from './train';
import { tripIndexOf } from './trip-index';

/** The reports as they read against one timetable. */
export interface Snapshot {
  readonly runs: readonly LiveRun[];
  /** With delays handed on by earlier trips. */
  find: (run: Run) => LiveRun | undefined;
  /** What was reported of this very run. */
  trainOf: (run: Run) => Train | undefined;
  trainsOn: (line: LineIndex) => readonly Train[];
  /** True for the trips that a held train has yet to run on as, too. */
  isHeld: (run: Run) => boolean;
}

function heldRuns(schedule: Schedule, trains: ReadonlyMap<number, Train>) {
  const held = new Set<number>();
  for (const [key, { live, heldSince }] of trains) {
    if (heldSince === undefined) continue;
    held.add(key);
    for (const onward of onwardRuns(schedule, live)) {
      if (!trains.get(runKey(onward))?.spot) held.add(runKey(onward));
    }
  }
  return held;
}

/** Gives a function that reads only the reports that it has not seen before. */
export function snapshotsOn(network: Network) {
  const { schedule } = network;
  const read = new WeakMap<Report, Train>();

  function trainFrom(report: Report): Train | undefined {
    let train = read.get(report);
    if (train) return train;
    const trip = tripIndexOf(network, report.tripId);
    if (trip === undefined) return undefined;
    train = readReport(schedule, { trip, day: report.day }, report);
    read.set(report, train);
    return train;
  }

  return (reports: Iterable<Report>): Snapshot => {
    const trains = new Map<number, Train>();
    const byLine = network.lines.map((): Train[] => []);
    for (const report of reports) {
      const train = trainFrom(report);
      if (!train) continue;
      trains.set(runKey(train.live), train);
      byLine[lineOf(schedule, train.live.trip)].push(train);
    }
    const runs = carryThrough(schedule, trains);
    const held = heldRuns(schedule, trains);
    return {
      isHeld: run => held.has(runKey(run)),
      runs: [...runs.values()],
      find: run => runs.get(runKey(run)),
      trainOf: run => trains.get(runKey(run)),
      trainsOn: line => byLine[line],
    };
  };
}
