import type { Day, Point } from '@ttr/contract';
import { groupByOwner } from './groups';
import type {
  LabelIndex,
  LineIndex,
  Position,
  Seconds,
  ServiceIndex,
  StationIndex,
  StopIndex,
  TripIndex,
} from './indexes';
import { weeklyRuleHolds, type WeeklyRule } from './runs';
import type { Schedule } from './schedule';

export interface ServiceInput extends WeeklyRule {
  added: readonly Day[];
  removed: readonly Day[];
}

export interface CourseInput {
  line: LineIndex;
  direction: number;
  calls: readonly { stop: StopIndex; rules: number; sequence: number }[];
}

export interface TripInput {
  /** Its place in `courses`. */
  course: number;
  service: ServiceIndex;
  serviceType: LabelIndex;
  headsign: LabelIndex;
  arr: ArrayLike<Seconds>;
  dep: ArrayLike<Seconds>;
}

export interface LinkInput {
  fromTrip: TripIndex;
  fromPosition: Position;
  toTrip: TripIndex;
  toPosition: Position;
  dayShift: number;
}

export interface ChangeInput {
  from: StopIndex;
  to: StopIndex;
  seconds: Seconds;
}

/** An item's place in its list becomes its index. */
export interface ScheduleInput {
  timeZone: string;
  stations: readonly Point[];
  stops: readonly { station: StationIndex }[];
  lines: readonly { traits: number }[];
  services: readonly ServiceInput[];
  courses: readonly CourseInput[];
  trips: readonly TripInput[];
  links: readonly LinkInput[];
  changes: readonly ChangeInput[];
}

const column = <Row>(rows: readonly Row[], read: (row: Row) => number) =>
  new Int32Array(rows.map(read));

/** Where each row's items start when all are laid end to end, and then their total. */
function offsets<Row>(rows: readonly Row[], count: (row: Row) => number) {
  const first = new Int32Array(rows.length + 1);
  rows.forEach((row, i) => (first[i + 1] = first[i] + count(row)));
  return first;
}

function exceptionDays(service: ServiceInput): Day[] {
  const days = [
    ...service.added.filter(day => !weeklyRuleHolds(service, day)),
    ...service.removed.filter(day => weeklyRuleHolds(service, day)),
  ];
  return [...new Set(days)].sort((a, b) => a - b);
}

function buildServices({ services }: ScheduleInput): Schedule['services'] {
  const exceptions = services.map(exceptionDays);
  return {
    weekdays: column(services, service => service.weekdays),
    firstDay: column(services, service => service.firstDay),
    lastDay: column(services, service => service.lastDay),
    exceptions: {
      first: offsets(exceptions, days => days.length),
      items: new Int32Array(exceptions.flat()),
    },
  };
}

function buildCourses({ courses, trips }: ScheduleInput): Schedule['courses'] {
  const inOrder = trips
    .map((_, trip) => trip)
    .sort(
      (a, b) =>
        trips[a].course - trips[b].course || trips[a].dep[0] - trips[b].dep[0],
    );
  const { first } = groupByOwner(
    column(trips, trip => trip.course),
    courses.length,
  );
  return {
    line: column(courses, course => course.line),
    direction: column(courses, course => course.direction),
    firstCall: offsets(courses, course => course.calls.length),
    trips: { first, items: new Int32Array(inOrder) },
  };
}

function buildCalls({ courses }: ScheduleInput): Schedule['calls'] {
  const calls = courses.flatMap(course => course.calls);
  return {
    course: new Int32Array(courses.flatMap((c, i) => c.calls.map(() => i))),
    stop: column(calls, call => call.stop),
    rules: column(calls, call => call.rules),
    sequence: column(calls, call => call.sequence),
  };
}

function buildTimes({ trips }: ScheduleInput, firstTime: Int32Array) {
  const total = firstTime[trips.length];
  const times = { arr: new Int32Array(total), dep: new Int32Array(total) };
  trips.forEach((trip, i) => {
    times.arr.set(trip.arr, firstTime[i]);
    times.dep.set(trip.dep, firstTime[i]);
  });
  return times;
}

function buildChanges({ changes, stops }: ScheduleInput): Schedule['changes'] {
  const from = column(changes, change => change.from);
  const to = column(changes, change => change.to);
  return {
    from,
    to,
    seconds: column(changes, change => change.seconds),
    leaving: groupByOwner(from, stops.length),
    reaching: groupByOwner(to, stops.length),
  };
}

export function buildSchedule(input: ScheduleInput): Schedule {
  const { stations, stops, lines, trips, links } = input;
  const courses = buildCourses(input);
  const calls = buildCalls(input);
  const stationOf = column(stops, stop => stop.station);
  const firstTime = offsets(trips, trip => trip.dep.length);
  const fromTrip = column(links, link => link.fromTrip);
  const toTrip = column(links, link => link.toTrip);
  return {
    timeZone: input.timeZone,
    stations: {
      lat: new Float64Array(stations.map(station => station.lat)),
      lon: new Float64Array(stations.map(station => station.lon)),
      stops: groupByOwner(stationOf, stations.length),
    },
    stops: {
      station: stationOf,
      calls: groupByOwner(calls.stop, stops.length),
    },
    lines: {
      traits: column(lines, line => line.traits),
      courses: groupByOwner(courses.line, lines.length),
    },
    services: buildServices(input),
    courses,
    calls,
    trips: {
      course: column(trips, trip => trip.course),
      service: column(trips, trip => trip.service),
      serviceType: column(trips, trip => trip.serviceType),
      headsign: column(trips, trip => trip.headsign),
      firstTime,
      linksOut: groupByOwner(fromTrip, trips.length),
      linksIn: groupByOwner(toTrip, trips.length),
    },
    times: buildTimes(input, firstTime),
    links: {
      fromTrip,
      fromPosition: column(links, link => link.fromPosition),
      toTrip,
      toPosition: column(links, link => link.toPosition),
      dayShift: column(links, link => link.dayShift),
    },
    changes: buildChanges(input),
  };
}
