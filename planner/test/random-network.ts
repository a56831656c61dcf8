import { parseDay } from '@ttr/contract';
import fc from 'fast-check';
import { AIR, buildSchedule, callAt, instantOf, lineOf, RAIL } from '../src';

export const TODAY = parseDay('2027-01-13');
const HOUR = 3600;
const WEEKDAY_RULES = [0b1111111, 0b1111111, 0b0000100, 0b0000010, 0b0001000];

/** A seeded stream of choices. One number is far quicker to generate than a tree of arbitraries. */
export const dice = fc.integer({ min: 1, max: 2 ** 31 - 2 }).map(seed => {
  let state = seed;
  const below = n => (state = (state * 48_271) % (2 ** 31 - 1)) % n;
  return {
    below,
    oneIn: n => below(n) === 0,
    pick: items => items[below(items.length)],
    some: (count, make) => Array.from({ length: count }, (_, i) => make(i)),
    toString: () => `dice(${seed})`,
  };
});

function randomTrips({ below, oneIn, pick, some }, stopCount, around) {
  const [courses, trips, links] = [[], [], []];
  function addTrip(course, start, service) {
    let clock = start;
    const [arr, dep] = [[], []];
    courses[course].calls.forEach(() => {
      arr.push(clock);
      dep.push((clock += pick([0, 0, 30, 95])));
      clock += pick([0, 60, 60, 240, 600, 1501]);
    });
    return (
      trips.push({ course, service, serviceType: 0, headsign: 0, arr, dep }) - 1
    );
  }
  const addCourse = firstStop =>
    courses.push({
      line: oneIn(12) ? 4 : below(4),
      direction: 0,
      calls: some(2 + below(4), i => ({
        stop: i === 0 ? firstStop : below(stopCount),
        rules: oneIn(8) ? 1 + below(3) : 0,
        sequence: i,
      })),
    }) - 1;

  some(4 + below(6), () => addCourse(below(stopCount))).forEach(course =>
    some(1 + below(3), () => {
      const start = around + below(120) * 60 + pick([0, 0, 17]);
      const asTomorrow = start >= 24 * HOUR && oneIn(2);
      addTrip(course, start - (asTomorrow ? 24 * HOUR : 0), below(5));
    }),
  );
  some(below(8), () => {
    const fromTrip = below(trips.length);
    const { course, arr, service } = trips[fromTrip];
    const fromPosition = oneIn(3) ? below(arr.length) : arr.length - 1;
    const { stop } = courses[course].calls[fromPosition];
    const start = arr[fromPosition] + pick([0, 60]);
    const dayShift = Number(start >= 24 * HOUR && oneIn(2));
    const onward = addCourse(oneIn(4) ? below(stopCount) : stop);
    const toTrip = addTrip(onward, start - dayShift * 24 * HOUR, service);
    links.push({ fromTrip, fromPosition, toTrip, toPosition: 0, dayShift });
    // A second train joins it.
    if (oneIn(3)) {
      links.push({
        ...links.at(-1),
        fromTrip: below(trips.length),
        fromPosition: 1,
      });
    }
  });
  // The same trains again a little later, with most of their through running, so that some follow others.
  const [count, later] = [trips.length, pick([60, 420])];
  for (const trip of trips.slice()) {
    const [arr, dep] = [trip.arr, trip.dep].map(times =>
      times.map(time => time + later),
    );
    trips.push({ ...trip, arr, dep });
  }
  for (const link of links.splice(0)) {
    const repeat = {
      ...link,
      fromTrip: link.fromTrip + count,
      toTrip: link.toTrip + count,
    };
    links.push(...[link, repeat].filter(() => !oneIn(6)));
  }
  return { courses, trips, links };
}

/** A few stations with loops, splits, overtaking, flights and odd changes, running around one time. */
export function randomSchedule(die, around) {
  const { below, oneIn, pick, some } = die;
  const stationCount = 3 + below(5);
  const stops = some(stationCount + below(4), i => ({
    station: i < stationCount ? i : below(stationCount),
  }));
  const changes = stops.flatMap((a, from) =>
    stops.flatMap((b, to) =>
      (a.station === b.station ? !oneIn(8) : oneIn(10))
        ? { from, to, seconds: pick([0, 120, 120, 301]) }
        : [],
    ),
  );
  return buildSchedule({
    timeZone: 'Asia/Tokyo',
    stations: some(stationCount, i => ({ lat: 35 + i / 50, lon: 139 })),
    stops,
    lines: some(5, i => ({ traits: i === 4 ? AIR : RAIL })),
    services: WEEKDAY_RULES.map(weekdays => ({
      weekdays,
      firstDay: TODAY - 9,
      lastDay: TODAY + 9,
      added: [],
      removed: [],
    })),
    ...randomTrips(die, stops.length, around),
    changes,
  });
}

/** Delays that reorder trains, cancellations, skipped stops, closures and stopped through service. */
export function randomTrouble({ below, oneIn, pick, some }, schedule, around) {
  const { firstTime, course } = schedule.trips;
  const liveRuns = some(course.length, trip => trip)
    .filter(() => oneIn(3))
    .map(trip => {
      const count = firstTime[trip + 1] - firstTime[trip];
      const usual = pick([-60, 0, 180, 1800]);
      const delays = Int32Array.from(some(count, i => usual - i * below(90)));
      return {
        trip,
        day: TODAY + pick([0, 0, 0, 1]),
        cancelled: oneIn(6),
        arrDelay: delays,
        depDelay: delays,
        skipped: oneIn(4) ? [below(count)] : [],
        firstKnown: 0,
        lastKnown: count - 1,
      };
    });
  const period = () => {
    const from = instantOf(schedule, TODAY, around + below(60) * 60);
    return { from, until: from + (1 + below(120)) * 60_000 };
  };
  const closures = some(below(4), () => {
    const trip = below(course.length);
    const hop = callAt(
      schedule,
      trip,
      below(firstTime[trip + 1] - firstTime[trip] - 1),
    );
    return { ...period(), line: lineOf(schedule, trip), hops: [hop] };
  });
  const throughServiceStops = some(below(2), () => ({
    ...period(),
    line: below(4),
  }));
  return { liveRuns, disruptions: { closures, throughServiceStops } };
}
