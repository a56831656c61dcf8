import {
  sectionTracks,
  tracksAlong,
  type Diagram,
  type Direction,
} from '@ttr/contract';
import {
  membersOf,
  type CallIndex,
  type LineIndex,
  type StationIndex,
} from '@ttr/planner';
import type { Network } from '../network';
import type { Layouts } from './layouts';

/** Part of a line; the whole line without `ends`. On a loop it runs from → to in direction `up`. */
export interface Section {
  line: LineIndex;
  ends?: { from: StationIndex; to: StationIndex };
  direction?: Direction;
}

/** A local line beside an express line calls at up to this many stations between two of its. */
const LOCAL_STOPS_BETWEEN = 3;

const pairKey = (a: number, b: number) => (a < b ? `${a} ${b}` : `${b} ${a}`);

export function sectionsOf(
  { schedule, stations, lines }: Network,
  layouts: Layouts,
  diagramOf: (line: LineIndex) => Diagram,
) {
  const tracksOf = ({ line, ends }: Section) =>
    sectionTracks(diagramOf(line), {
      fromStationId: ends && stations[ends.from].id,
      toStationId: ends && stations[ends.to].id,
    });

  function hopsOver(section: Section): CallIndex[] {
    const closed = new Set(tracksOf(section).map(([a, b]) => pairKey(a, b)));
    const overlaps = (rows: readonly number[]) =>
      tracksAlong(rows).some(track => closed.has(pairKey(...track)));
    return [...membersOf(schedule.lines.courses, section.line)].flatMap(
      course => {
        const { direction, hops } = layouts.wayOf(course);
        if (direction !== (section.direction ?? direction)) return [];
        const first = schedule.courses.firstCall[course];
        return hops.flatMap((rows, i) => (overlaps(rows) ? [first + i] : []));
      },
    );
  }

  const linesAt = (station: StationIndex): LineIndex[] =>
    [...membersOf(schedule.stations.stops, station)].flatMap(stop =>
      Array.from(
        membersOf(schedule.stops.calls, stop),
        call => schedule.courses.line[schedule.calls.course[call]],
      ),
    );

  /** Those with two neighbouring stations in the section; for the same operator, two nearby. */
  function linesSharing(section: Section): LineIndex[] {
    const { rows } = layouts.ofLine(section.line);
    const inSection = new Set(
      tracksOf(section).flatMap(track => track.map(row => rows[row].station)),
    );
    const { traits } = schedule.lines;
    return [...new Set([...inSection].flatMap(linesAt))].filter(line => {
      if (line === section.line || traits[line] !== traits[section.line]) {
        return false;
      }
      const other = layouts.ofLine(line);
      const shared = other.rows.flatMap((row, i) =>
        inSection.has(row.station) ? [i] : [],
      );
      const alongside =
        lines[line].operatorId === lines[section.line].operatorId &&
        tracksAlong(shared).some(([a, b]) => b - a - 1 <= LOCAL_STOPS_BETWEEN);
      return (
        alongside ||
        other.tracks.some(track => track.every(row => shared.includes(row)))
      );
    });
  }

  return { hopsOver, linesSharing };
}
