import { formatHoursMinutes, SECOND } from '@ttr/contract';
import type {
  CourseInput,
  StopIndex,
  TripIndex,
  TripInput,
} from '@ttr/planner';
import { getOrAdd, groupBy } from '../../core/multimap';
import { NONE, type Frequency, type Trip } from '../../formats/gtfs';
import { inferDirections, type Heading } from './directions';
import { idIn, type PlacedFeed } from './imported-feed';
import type { Place } from './places';
import type { Boarding } from './boarding';

export interface JoinedCourse extends CourseInput, Heading {
  index: number;
}

export interface JoinedTrip extends TripInput {
  id: string;
  index: TripIndex;
  path: JoinedCourse;
}

/** Collects the courses and trips of all feeds. */
export interface Running {
  courses: JoinedCourse[];
  trips: JoinedTrip[];
}

/** Such as 501, 1234M, E-12 or 第3便: it names one train, not a kind of train. */
const TRAIN_NUMBER =
  /^[第#]?[a-z]{0,3}[ .-]?\d[\w.:-]* ?(?:便|号|列車|便目)?$/i;

const clockText = (seconds: number) =>
  `${formatHoursMinutes(seconds * SECOND)}:${String(seconds % 60).padStart(2, '0')}`;

function startsOf(frequencies: readonly Frequency[]): Set<number> {
  const starts = new Set<number>();
  for (const { start, end, headway } of frequencies) {
    for (let time = start; time < end; time += headway) starts.add(time);
  }
  return starts;
}

function courseFinder(
  feed: PlacedFeed,
  places: readonly Place[],
  boarding: Boarding,
  { courses }: Running,
) {
  const known = new Map<string, JoinedCourse>();
  return ({ route, direction, pattern }: Trip, trip: number) => {
    const own = boarding.singlesOut(trip) ? trip : '';
    return getOrAdd(known, `${route} ${direction} ${pattern} ${own}`, () => {
      const calls = feed.patterns[pattern];
      const stopAt = (stop: number): StopIndex =>
        boarding.stopFor(places[stop], route, trip);
      const course = {
        index: courses.length,
        line: feed.firstLine + route,
        direction,
        calls: calls.map(call => ({ ...call, stop: stopAt(call.stop) })),
        stations: calls.map(call => places[call.stop].station),
      };
      courses.push(course);
      return course;
    });
  };
}

/** Adds a feed's trips, and gives what each became: none, one, or many by its frequencies. */
export function addTrips(
  feed: PlacedFeed,
  places: readonly Place[],
  boarding: Boarding,
  running: Running,
): JoinedTrip[][] {
  const firstCourse = running.courses.length;
  const courseOf = courseFinder(feed, places, boarding, running);
  const frequenciesOf = groupBy(feed.frequencies, ({ trip }) => trip);
  const labelOf = (label: number) => label && feed.firstLabel + label;
  const serviceTypes = feed.labels.map(({ name }, label) =>
    TRAIN_NUMBER.test(name.normalize('NFKC')) ? 0 : labelOf(label),
  );

  const joined = feed.trips.map((trip, i) => {
    if (trip.pattern === NONE) return [];
    const path = courseOf(trip, i);
    const end = trip.firstTime + path.calls.length;
    const arr = feed.times.arr.subarray(trip.firstTime, end);
    const dep = feed.times.dep.subarray(trip.firstTime, end);
    const add = (id: string, shift: number) => {
      const added: JoinedTrip = {
        id: idIn(feed, id),
        index: running.trips.length,
        path,
        course: path.index,
        service: feed.firstService + trip.service,
        serviceType: serviceTypes[trip.shortName],
        headsign: labelOf(trip.headsign),
        arr: shift ? arr.map(time => Math.max(0, time + shift)) : arr,
        dep: shift ? dep.map(time => time + shift) : dep,
      };
      running.trips.push(added);
      return added;
    };
    const frequencies = frequenciesOf.get(i);
    if (!frequencies) return [add(trip.id, 0)];
    return [...startsOf(frequencies)]
      .sort((a, b) => a - b)
      .map(start => add(`${trip.id}@${clockText(start)}`, start - dep[0]));
  });

  const added = running.courses.slice(firstCourse);
  for (const courses of groupBy(added, ({ line }) => line).values()) {
    inferDirections(courses);
  }
  return joined;
}
