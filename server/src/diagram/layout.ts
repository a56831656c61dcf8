import type { Direction, Point } from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { splitIntoBranches } from './branches';
import { orderByMap } from './map-order';
import { StationOrder, type Place } from './station-order';

export interface CourseStations {
  /** The feed's word, which the order of the stations overrules. */
  direction: Direction;
  stations: readonly StationIndex[];
}

/** How a course lies on its line's diagram. */
export interface Way {
  direction: Direction;
  /** The row of each call. */
  rows: readonly number[];
}

export interface Layout {
  loop: boolean;
  rows: { station: StationIndex; branch: number }[];
  tracks: [number, number][];
  /** In the order of the courses given. */
  ways: Way[];
}

const opposite = (direction: Direction): Direction =>
  direction === 'up' ? 'down' : 'up';

const goingUp = <Item>(items: readonly Item[], direction: Direction) =>
  direction === 'up' ? items : items.toReversed();

/** Two calls running at one station share a row. */
const startsVisit = (
  station: StationIndex,
  position: number,
  stations: readonly StationIndex[],
) => station !== stations[position - 1];

function placeCourse(order: StationOrder, course: CourseStations) {
  const visits = course.stations.filter(startsVisit);
  const [stated, reversed] = [course.direction, opposite(course.direction)].map(
    direction => ({ direction, fit: order.fit(goingUp(visits, direction)) }),
  );
  const { direction, fit } =
    reversed.fit.cost < stated.fit.cost ? reversed : stated;
  const visited = goingUp(
    order.add(goingUp(visits, direction), fit),
    direction,
  );
  let visit = -1;
  const places = course.stations.map((station, position, stations) => {
    if (startsVisit(station, position, stations)) visit++;
    return visited[visit];
  });
  return { direction, places };
}

/** Longest first; but one that shares two stations with those placed can't be laid backwards. */
function placeCourses(order: StationOrder, courses: readonly CourseStations[]) {
  const placed = new Array<{ direction: Direction; places: Place[] }>();
  const waiting = [...courses.keys()].sort(
    (a, b) => courses[b].stations.length - courses[a].stations.length,
  );
  while (waiting.length > 0) {
    const anchored = waiting.findIndex(
      i => courses[i].stations.filter(station => order.has(station)).length > 1,
    );
    const [i] = waiting.splice(Math.max(anchored, 0), 1);
    placed[i] = placeCourse(order, courses[i]);
  }
  return placed;
}

/** The stations of one lap, if the main line goes round all of them and on in the same order. */
function lapOf({ rows }: Layout): StationIndex[] | undefined {
  const size = new Set(rows.map(row => row.station)).size;
  const main = rows.filter(row => row.branch === 0).map(row => row.station);
  const lap = main.slice(0, size);
  const goesRound =
    size > 2 &&
    main.length > size &&
    new Set(lap).size === size &&
    main.every((station, i) => station === lap[i % size]);
  return goesRound ? lap : undefined;
}

function loopLayout(
  lap: readonly StationIndex[],
  courses: readonly CourseStations[],
): Layout {
  const size = lap.length;
  const rowOf = new Map(lap.map((station, row) => [station, row]));
  const wayOf = ({ stations, direction }: CourseStations): Way => {
    const rows = stations.map(station => rowOf.get(station) ?? 0);
    const length = (going: Direction) =>
      goingUp(rows, going).reduce(
        (sum, row, i, all) => sum + (i && (row - all[i - 1] + size) % size),
        0,
      );
    // One hop may well go the long way round; more than one shows the direction.
    const backwards =
      rows.length > 2 && length(opposite(direction)) < length(direction);
    return { rows, direction: backwards ? opposite(direction) : direction };
  };
  return {
    loop: true,
    rows: lap.map(station => ({ station, branch: 0 })),
    tracks: lap.map((_, row) => [row, (row + 1) % size]),
    ways: courses.map(wayOf),
  };
}

/** Works out a line's stations and tracks from the stops that its trains make. */
export function layOutLine(
  courses: readonly CourseStations[],
  pointOf: (station: StationIndex) => Point,
): Layout {
  const order = new StationOrder();
  const placed = placeCourses(order, courses);
  orderByMap(order, pointOf);
  const { places, branchOf, nextOf } = splitIntoBranches(order.places);
  const rowOf = (place: Place) => places.indexOf(place);
  const layout: Layout = {
    loop: false,
    rows: places.map(place => ({
      station: place.station,
      branch: branchOf.get(place) ?? 0,
    })),
    tracks: places.flatMap((place, row) =>
      nextOf(place).map((next): [number, number] => [row, rowOf(next)]),
    ),
    ways: placed.map(way => ({
      direction: way.direction,
      rows: way.places.map(rowOf),
    })),
  };
  const lap = lapOf(layout);
  return lap ? loopLayout(lap, courses) : layout;
}

/** The rows that a train runs through from one row to another, both included, in its order. */
export function rowsBetween(
  { tracks, loop }: Layout,
  from: number,
  to: number,
  direction: Direction,
): readonly number[] {
  const [top, bottom] = goingUp([from, to], direction);
  const ways = new Map([[top, [top]]]);
  for (const [row, way] of ways) {
    if (row === bottom) return goingUp(way, direction);
    for (const [upper, lower] of tracks) {
      if (upper !== row || ways.has(lower)) continue;
      if (loop || lower <= bottom) ways.set(lower, [...way, lower]);
    }
  }
  return [from, to];
}
