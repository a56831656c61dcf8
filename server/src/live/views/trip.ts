import {
  formatDay,
  formatInstant,
  type TrainPosition,
  type Trip,
  type TripCall,
  type TripPart,
} from '@ttr/contract';
import {
  callAt,
  lineOf,
  stationAt,
  type LineIndex,
  type Position,
  type Run,
} from '@ttr/planner';
import { earlierRuns, onwardRuns } from '../../diagram';
import type { Directory } from '../../directory';
import { covers } from '../state/delays';
import { positionFrom, sequenceAt, timesOf } from '../state/run-times';
import type { LiveView } from './positions';
import { signOf } from './train-sign';

export interface TripView extends LiveView {
  directory: Directory;
  positionsOn: (line: LineIndex) => readonly TrainPosition[];
}

/** Enough for any real through train, and an end to links that run in a circle. */
const MAX_LINKED_TRIPS = 8;

function partOf(view: TripView, run: Run, from: Position): TripPart {
  const { network, directory, diagrams, snapshot } = view;
  const { schedule, timeZone } = network;
  const live = snapshot.find(run);
  const [scheduled, expected] = [
    timesOf(schedule, run),
    timesOf(schedule, run, live),
  ];

  function callOf(position: Position): TripCall {
    const station = directory.stations[stationAt(schedule, run.trip, position)];
    const stop = schedule.calls.stop[callAt(schedule, run.trip, position)];
    return {
      stationId: station.id,
      name: station.name,
      nameEn: station.nameEn,
      sequence: sequenceAt(schedule, run, position),
      scheduledArr: formatInstant(scheduled.arr(position), timeZone),
      scheduledDep: formatInstant(scheduled.dep(position), timeZone),
      arr: formatInstant(expected.arr(position), timeZone),
      dep: formatInstant(expected.dep(position), timeZone),
      live: covers(live, position),
      platform: network.stops[stop].platform,
      skipped: live?.skipped.includes(position) || undefined,
    };
  }

  const line = lineOf(schedule, run.trip);
  const { id, name, nameEn, code, colour } = directory.lines[line];
  const { loop, rows } = diagrams.of(line);
  return {
    tripId: network.tripId(run.trip),
    serviceDate: formatDay(run.day),
    lineId: id,
    line: { name, nameEn, code, colour },
    lapLength: loop ? rows.length : undefined,
    cancelled: live?.cancelled ?? false,
    calls: Array.from({ length: scheduled.last + 1 - from }, (_, i) =>
      callOf(from + i),
    ),
  };
}

/** Each portion to its end, and a loop for one more lap. */
function onwardOf(view: TripView, first: Run) {
  const { network } = view;
  const parts: Trip['onward'] = [];
  const runs: Run[] = [];
  function follow(run: Run, from: Position, stopsRound: number) {
    for (const next of onwardRuns(network.schedule, run, from)) {
      if (parts.length === MAX_LINKED_TRIPS) return;
      const part = partOf(view, next, next.joins);
      parts.push({
        ...part,
        afterTripId: network.tripId(run.trip),
        afterSequence: sequenceAt(network.schedule, run, next.leaves),
      });
      runs.push(next);
      const stops = part.lapLength ? stopsRound + part.calls.length - 1 : 0;
      if (stops < (part.lapLength ?? 1)) follow(next, next.joins, stops);
    }
  }
  follow(first, 0, 0);
  return { parts, runs };
}

function earlierOf({ network }: TripView, run: Run): Run[] {
  const runs = earlierRuns(network.schedule, run);
  for (let i = 0; i < runs.length && runs.length < MAX_LINKED_TRIPS; i++) {
    runs.push(...earlierRuns(network.schedule, runs[i]));
  }
  return runs;
}

export function describeTrip(view: TripView, run: Run): Trip {
  const { network, snapshot } = view;
  const positionOf = (other: Run) =>
    snapshot.trainOf(other) &&
    view
      .positionsOn(lineOf(network.schedule, other.trip))
      .find(
        ({ tripId, serviceDate }) =>
          tripId === network.tripId(other.trip) &&
          serviceDate === formatDay(other.day),
      );

  const onward = onwardOf(view, run);
  const own = positionOf(run);
  const from = own ? positionFrom(network.schedule, run, own.nextSequence) : 0;
  const { destinationId, ...sign } = signOf(
    view,
    run,
    from,
    snapshot.trainOf(run)?.report.sighting,
  );
  return {
    ...partOf(view, run, 0),
    ...sign,
    onward: onward.parts,
    position:
      own ??
      [...onward.runs, ...earlierOf(view, run)].map(positionOf).find(Boolean),
  };
}
