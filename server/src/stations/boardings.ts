import type { Direction } from '@ttr/contract';
import {
  callCount,
  departureAt,
  membersOf,
  NO_PICKUP,
  stationAt,
  type CallIndex,
  type LineIndex,
  type Position,
  type Schedule,
  type Seconds,
  type ServiceIndex,
  type StationIndex,
  type TripIndex,
} from '@ttr/planner';
import { groupBy } from '../core/multimap';

/** A chance to get on a trip at a station, on whichever days the trip runs. */
export interface Boarding {
  trip: TripIndex;
  service: ServiceIndex;
  call: CallIndex;
  position: Position;
  seconds: Seconds;
}

/** All boardings of one line in one direction, in order of time. */
export interface Way {
  line: LineIndex;
  direction: Direction;
  boardings: Boarding[];
}

/**
 * A through train normally departs as its onward trip, which starts here. Where that trip starts
 * only at a later station, the last call of this one is the departure.
 */
function runsOnUnlisted(schedule: Schedule, trip: TripIndex, last: Position) {
  const { links, trips } = schedule;
  const here = stationAt(schedule, trip, last);
  const onward = [...membersOf(trips.linksOut, trip)]
    .filter(link => links.fromPosition[link] === last)
    .map(link =>
      stationAt(schedule, links.toTrip[link], links.toPosition[link]),
    );
  return onward.length > 0 && !onward.includes(here);
}

function addBoardings(schedule: Schedule, call: CallIndex, into: Boarding[]) {
  const { calls, courses, trips } = schedule;
  const course = calls.course[call];
  const position = call - courses.firstCall[course];
  for (const trip of membersOf(courses.trips, course)) {
    const ends = position === callCount(schedule, trip) - 1;
    if (ends && !runsOnUnlisted(schedule, trip, position)) continue;
    const seconds = departureAt(schedule, trip, position);
    into.push({ trip, service: trips.service[trip], call, position, seconds });
  }
}

/** The ways out of a station, by line and then `up` before `down`. */
export function waysFrom(schedule: Schedule, station: StationIndex): Way[] {
  const { stations, stops, calls, courses } = schedule;
  const open = [...membersOf(stations.stops, station)]
    .flatMap(stop => [...membersOf(stops.calls, stop)])
    .filter(call => !(calls.rules[call] & NO_PICKUP));
  const byWay = groupBy(open, call => {
    const course = calls.course[call];
    return courses.line[course] * 2 + courses.direction[course];
  });
  return [...byWay]
    .sort(([a], [b]) => a - b)
    .map(([way, wayCalls]): Way => {
      const boardings: Boarding[] = [];
      for (const call of wayCalls) addBoardings(schedule, call, boardings);
      boardings.sort((a, b) => a.seconds - b.seconds);
      return { line: way >> 1, direction: way % 2 ? 'down' : 'up', boardings };
    })
    .filter(({ boardings }) => boardings.length > 0);
}
