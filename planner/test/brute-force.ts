import { MINUTE, riderDay, SECOND } from '@ttr/contract';
import {
  AIR,
  arrivalAt,
  callAt,
  callCount,
  departureAt,
  instantOf,
  lineOf,
  NO_DROP_OFF,
  NO_PICKUP,
  runsOn,
} from '../src';

const upTo = count => Array.from({ length: count }, (_, i) => i);

function callsOf(schedule, trip, day, live) {
  const line = lineOf(schedule, trip);
  const flies = schedule.lines.traits[line] & AIR;
  let clock = -Infinity;
  const at = seconds =>
    (clock = Math.max(clock, instantOf(schedule, day, seconds)));
  const calls = upTo(callCount(schedule, trip)).map(i => {
    const hop = callAt(schedule, trip, i);
    const stop = schedule.calls.stop[hop];
    const rules = live?.skipped.includes(i) ? ~0 : schedule.calls.rules[hop];
    const arr = at(arrivalAt(schedule, trip, i) + (live?.arrDelay[i] ?? 0));
    const dep = at(departureAt(schedule, trip, i) + (live?.depDelay[i] ?? 0));
    return {
      ...{ line, hop, stop, arr, dep, runsOnAs: [] },
      station: schedule.stops.station[stop],
      boardBy: rules & NO_PICKUP ? undefined : dep - (flies ? 40 * MINUTE : 0),
      outBy: rules & NO_DROP_OFF ? undefined : arr + (flies ? 15 * MINUTE : 0),
    };
  });
  calls.forEach((call, i) => (call.next = calls[i + 1]));
  return calls;
}

function allCalls(schedule, { liveRuns, disruptions }, days) {
  const runs = new Map();
  for (const day of days) {
    schedule.trips.service.forEach((service, trip) => {
      const live = liveRuns.find(run => run.trip === trip && run.day === day);
      if (!runsOn(schedule, service, day) || live?.cancelled) return;
      runs.set(`${trip} ${day}`, callsOf(schedule, trip, day, live));
    });
  }
  const { fromTrip, fromPosition, toTrip, toPosition, dayShift } =
    schedule.links;
  for (const day of days) {
    fromTrip.forEach((trip, i) => {
      const end = runs.get(`${trip} ${day}`)?.[fromPosition[i]];
      const onward = runs.get(`${toTrip[i]} ${day + dayShift[i]}`)?.[
        toPosition[i]
      ];
      if (!end || !onward || onward.dep < end.arr) return;
      const stopped = disruptions.throughServiceStops.some(
        ({ line, from, until }) =>
          (line === end.line) !== (line === onward.line) &&
          from <= onward.dep &&
          onward.dep < until,
      );
      if (!stopped) end.runsOnAs.push(onward);
    });
  }
  return [...runs.values()].flat();
}

/**
 * Every journey between two stations, as `{ dep, arr, rides }`, found by trying each departure and
 * each change in turn. It shares no code with the search.
 */
export function everyJourney(schedule, trouble, { from, to, via, days }) {
  const calls = allCalls(schedule, trouble, days);
  const sameDay = (a, b) =>
    riderDay(a, schedule.timeZone) === riderDay(b, schedule.timeZone);
  const isClosed = ({ hop, dep, next }) =>
    trouble.disruptions.closures.some(
      ({ hops, from, until }) =>
        hops.includes(hop) && dep < until && (next.arr > from || dep >= from),
    );
  const { changes } = schedule;
  const findConnections = call =>
    upTo(changes.from.length)
      .filter(i => changes.from[i] === call.stop)
      .flatMap(i =>
        calls.filter(
          ({ stop, boardBy }) =>
            stop === changes.to[i] &&
            boardBy >= call.outBy + changes.seconds[i] * SECOND &&
            sameDay(call.outBy, boardBy),
        ),
      );
  const connections = call => (call.connections ??= findConnections(call));

  const journeys = [];
  for (const first of calls) {
    if (first.station !== from || first.boardBy === undefined) continue;
    const seen = [new Set(), new Set()];
    let boardings = [[first, via === undefined]];
    for (let rides = 1; boardings.length > 0; rides++) {
      const onward = [];
      const ride = (call, passedBefore) => {
        const passed = passedBefore || call.station === via;
        if (!call.next || seen[+passed].has(call) || isClosed(call)) return;
        seen[+passed].add(call);
        const { next } = call;
        const hasPassed = passed || next.station === via;
        if (next.outBy !== undefined) {
          if (next.station === to && hasPassed) {
            journeys.push({ dep: first.boardBy, arr: next.outBy, rides });
          }
          onward.push(...connections(next).map(other => [other, hasPassed]));
        }
        for (const seated of [next, ...next.runsOnAs]) ride(seated, hasPassed);
      };
      for (const [call, passed] of boardings) ride(call, passed);
      boardings = onward;
    }
  }
  return journeys;
}
