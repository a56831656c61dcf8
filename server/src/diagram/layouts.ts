import type { Point } from '@ttr/contract';
import {
  membersOf,
  stationOfCall,
  type CourseIndex,
  type LineIndex,
  type Schedule,
  type StationIndex,
} from '@ttr/planner';
import { memoise } from '../core/memoise';
import {
  layOutLine,
  rowsBetween,
  type CourseStations,
  type Layout,
  type Way,
} from './layout';

export interface CourseWay extends Way {
  /** For each hop, the rows from the call that it leaves to the next, passed stations included. */
  hops: readonly (readonly number[])[];
}

/** Every line's layout, each worked out when it is first needed. */
export interface Layouts {
  ofLine: (line: LineIndex) => Layout;
  wayOf: (course: CourseIndex) => CourseWay;
  pointOf: (station: StationIndex) => Point;
}

function stationsOf(schedule: Schedule, course: CourseIndex): CourseStations {
  const { firstCall, direction } = schedule.courses;
  const length = firstCall[course + 1] - firstCall[course];
  return {
    direction: direction[course] === 0 ? 'up' : 'down',
    stations: Array.from({ length }, (_, position) =>
      stationOfCall(schedule, firstCall[course] + position),
    ),
  };
}

/** Trips that run on as another of the line show its shape where neither does alone. */
function joinedCourses(schedule: Schedule, ofLine: CourseIndex[]) {
  const { courses, trips, links } = schedule;
  return ofLine.flatMap(course => {
    const onward = new Set<CourseIndex>();
    for (const trip of membersOf(courses.trips, course)) {
      for (const link of membersOf(trips.linksOut, trip)) {
        onward.add(trips.course[links.toTrip[link]]);
      }
    }
    const { direction, stations } = stationsOf(schedule, course);
    return [...onward]
      .filter(next => courses.line[next] === courses.line[course])
      .map(next => stationsOf(schedule, next))
      .filter(
        next =>
          next.direction === direction &&
          next.stations[0] === stations.at(-1) &&
          next.stations[1] !== stations.at(-2),
      )
      .map(next => ({ direction, stations: [...stations, ...next.stations] }));
  });
}

export function layoutsOf(schedule: Schedule): Layouts {
  const { courses, lines, stations } = schedule;
  const coursesOf = (line: LineIndex) => [...membersOf(lines.courses, line)];
  const pointOf = (station: StationIndex) => ({
    lat: stations.lat[station],
    lon: stations.lon[station],
  });

  const ofLine = memoise((line: LineIndex) =>
    layOutLine(
      [
        ...coursesOf(line).map(course => stationsOf(schedule, course)),
        ...joinedCourses(schedule, coursesOf(line)),
      ],
      pointOf,
    ),
  );

  const wayOf = memoise((course: CourseIndex) => {
    const line = courses.line[course];
    const layout = ofLine(line);
    const { rows, direction } = layout.ways[coursesOf(line).indexOf(course)];
    const hops = rows
      .slice(1)
      .map((row, i) => rowsBetween(layout, rows[i], row, direction));
    return { rows, direction, hops };
  });

  return { ofLine, wayOf, pointOf };
}
