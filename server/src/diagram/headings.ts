import type { Direction, Named, Station } from '@ttr/contract';
import {
  callCount,
  lineOf,
  stationAt,
  type LineIndex,
  type Position,
  type Run,
  type StationIndex,
} from '@ttr/planner';
import { memoise } from '../core/memoise';
import type { Directory } from '../directory';
import type { Layouts } from './layouts';
import { onwardRuns } from './onward';

/** What a train's front would say to a rider boarding at some call. */
export interface Heading {
  /** The last station, followed through onward trips; on a loop, the next major station. */
  destinationId: string;
  /** Names two stations on a loop, and where the train splits. */
  destination: Named;
  /** Absent once a loop train is within half a lap of its last stop, which it then names. */
  loopDirection?: Named;
}

/** A feed's links may run in a circle. No real train goes on as more trips than this. */
const MAX_ONWARD_TRIPS = 12;
const STATIONS_PER_MAJOR = 5;
const MAJORS_NAMED = 2;
const NEIGHBOURING_STOPS = 2;

/** The busiest interchanges of a loop, leaving out those just beside a busier one. */
function majorsOf(lap: readonly StationIndex[], stations: readonly Station[]) {
  const wanted = Math.max(MAJORS_NAMED, lap.length / STATIONS_PER_MAJOR);
  const tooNear = wanted > MAJORS_NAMED ? NEIGHBOURING_STOPS : 0;
  const apart = (a: StationIndex, b: StationIndex) => {
    const stops = Math.abs(lap.indexOf(a) - lap.indexOf(b));
    return Math.min(stops, lap.length - stops);
  };
  const busiestFirst = lap.toSorted(
    (a, b) =>
      stations[b].lineIds.length - stations[a].lineIds.length ||
      (stations[b].size ?? 0) - (stations[a].size ?? 0),
  );
  const majors: StationIndex[] = [];
  for (const station of busiestFirst) {
    const clear = majors.every(major => apart(major, station) > tooNear);
    if (clear && majors.length < wanted) majors.push(station);
  }
  return majors;
}

export function headingsOf(
  { network: { schedule }, stations }: Directory,
  layouts: Layouts,
  directionNames: (line: LineIndex) => Record<Direction, Named>,
): (run: Run, position: Position) => Heading {
  function headingFor(ends: StationIndex[]): Heading {
    const named = ends.map(station => stations[station]);
    return {
      destinationId: named[0].id,
      destination: {
        name: named.map(end => end.name).join('・'),
        nameEn: named.map(end => end.nameEn ?? end.name).join(' & '),
      },
    };
  }
  const headingTo = memoise((end: StationIndex) => headingFor([end]));

  /** The heading from each row of a loop: its busiest interchanges, as they come. */
  const loopHeadings = memoise((line: LineIndex) => {
    const lap = layouts.ofLine(line).rows.map(row => row.station);
    const majors = majorsOf(lap, stations);
    const going = (direction: Direction) =>
      lap.map((_, row): Heading => {
        const ahead = [...lap.slice(row + 1), ...lap.slice(0, row)];
        if (direction === 'down') ahead.reverse();
        const next = ahead.filter(station => majors.includes(station));
        return {
          ...headingFor(next.slice(0, MAJORS_NAMED)),
          loopDirection: directionNames(line)[direction],
        };
      });
    return { up: going('up'), down: going('down') };
  });

  function staysOnLine(run: Run, position: Position, stops: number): boolean {
    const ahead = callCount(schedule, run.trip) - 1 - position;
    if (ahead > stops) return true;
    return onwardRuns(schedule, run, position).some(
      next =>
        lineOf(schedule, next.trip) === lineOf(schedule, run.trip) &&
        staysOnLine(next, next.joins, stops - Math.max(ahead, 1)),
    );
  }

  function loopHeading(run: Run, position: Position): Heading | undefined {
    const line = lineOf(schedule, run.trip);
    const layout = layouts.ofLine(line);
    if (!layout.loop || !staysOnLine(run, position, layout.rows.length / 2)) {
      return undefined;
    }
    const { direction, rows } = layouts.wayOf(schedule.trips.course[run.trip]);
    return loopHeadings(line)[direction][rows[position]];
  }

  function lastStations(run: Run, position: Position, depth = 0) {
    const last = callCount(schedule, run.trip) - 1;
    const onward =
      depth < MAX_ONWARD_TRIPS ? onwardRuns(schedule, run, position) : [];
    const ends: StationIndex[] = onward.some(next => next.leaves === last)
      ? []
      : [stationAt(schedule, run.trip, last)];
    for (const next of onward) {
      for (const end of lastStations(next, next.joins, depth + 1)) {
        if (!ends.includes(end)) ends.push(end);
      }
    }
    return ends;
  }

  return (run, position) => {
    const round = loopHeading(run, position);
    if (round) return round;
    const ends = lastStations(run, position);
    return ends.length === 1 ? headingTo(ends[0]) : headingFor(ends);
  };
}
