import { riderDay } from '@ttr/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { everyJourney } from '../../test/brute-force';
import {
  dice,
  randomSchedule,
  randomTrouble,
  TODAY,
} from '../../test/random-network';
import { instantOf, membersOf } from '../schedule';
import {
  BACKWARD,
  entryMargin,
  FORWARD,
  Obstacles,
  overlayLiveRuns,
  prepareTimetable,
  searchEarliest,
  searchRange,
  Terrain,
  Workspace,
} from '.';

const CALM = {
  liveRuns: [],
  disruptions: { closures: [], throughServiceStops: [] },
};
const RUNS = { seed: 20270113, numRuns: 250 };

/** Mornings, the hours around midnight, and the hours around 03:00. */
const AROUND = [8, 23, 25.5].map(hours => hours * 3600);

function randomCase(die, sign, troubled) {
  const around = die.pick(AROUND);
  const schedule = randomSchedule(die, around);
  const trouble = troubled ? randomTrouble(die, schedule, around) : CALM;
  const count = schedule.stations.lat.length;
  const from = die.below(count);
  const [to, third] = [1, 2].map(step => (from + step) % count);
  const via = die.oneIn(4) ? third : undefined;
  const lead = (sign === FORWARD ? -40 : 100) + die.below(90);
  const when = instantOf(schedule, TODAY, around + lead * 60);
  const day = riderDay(when, schedule.timeZone);

  const timetable = prepareTimetable(schedule);
  const gates = station =>
    Array.from(membersOf(schedule.stations.stops, station), stop => ({
      stop,
      seconds: 0,
    }));
  const [starts, goals] = (sign === FORWARD ? [from, to] : [to, from]).map(
    gates,
  );
  const terrain = new Terrain(
    new Workspace(timetable),
    overlayLiveRuns(timetable, trouble.liveRuns),
    { sign, day, starts, goals, via, pace: 'normal' },
  );
  const { axis } = terrain;
  const start = axis.tickAt(when);
  const asTicks = ({ dep, arr, rides }) => {
    const [first, second] = [dep, arr].map(instant => axis.tickAt(instant));
    return {
      start: Math.min(first, second),
      finish: Math.max(first, second),
      rides,
    };
  };
  const days = [-1, 0, 1, 2].map(offset => TODAY + offset);
  const possible = everyJourney(schedule, trouble, { from, to, via, days })
    .map(asTicks)
    .filter(
      j => j.start >= start && j.start < axis.turns[0] && j.finish < axis.end,
    );

  /** Read from the rides themselves, so that the trace is checked too. */
  function outcome({ rides }) {
    rides.slice(1).forEach((ride, i) => {
      expect(ride.dep - ride.changeSeconds * 1000).toBeGreaterThanOrEqual(
        rides[i].arr,
      );
    });
    expect(rides.filter(ride => ride.blocked)).toEqual([]);
    const [first, last] = [rides[0], rides.at(-1)];
    expect(schedule.stops.station[first.fromStop]).toBe(from);
    expect(schedule.stops.station[last.toStop]).toBe(to);
    return asTicks({
      dep: first.dep - entryMargin(schedule, first.line, FORWARD) * 1000,
      arr: last.arr + entryMargin(schedule, last.line, BACKWARD) * 1000,
      rides: rides.filter(ride => !ride.staySeated).length,
    });
  }
  const rules = {
    admits: () => true,
    obstacles: new Obstacles(trouble.disruptions),
  };
  return { terrain, rules, start, possible, outcome };
}

const text = ({ start, finish, rides }) => `${start} ${finish} ${rides}`;

const unbeaten = journeys =>
  journeys.filter(
    a =>
      !journeys.some(
        b =>
          text(a) !== text(b) &&
          b.start >= a.start &&
          b.finish <= a.finish &&
          b.rides <= a.rides,
      ),
  );

describe.each([
  ['forwards', FORWARD, false],
  ['backwards', BACKWARD, false],
  ['forwards under delays and closures', FORWARD, true],
  ['backwards under delays and closures', BACKWARD, true],
])('searching random networks %s', (_name, sign, troubled) => {
  function holds(check) {
    let solvable = 0;
    fc.assert(
      fc.property(dice, die => {
        const problem = randomCase(die, sign, troubled);
        if (problem.possible.length > 0) solvable++;
        check(problem);
      }),
      { ...RUNS, endOnFailure: true },
    );
    expect(solvable).toBeGreaterThan(RUNS.numRuns / 4);
  }

  it('finishes as early as brute force, with as few rides', () =>
    holds(({ terrain, rules, start, possible, outcome }) => {
      const [best] = possible.toSorted(
        (a, b) => a.finish - b.finish || a.rides - b.rides,
      );
      const path = searchEarliest(terrain, rules, start);
      const found = path && outcome(path);
      expect([found?.finish, found?.rides]).toEqual([
        best?.finish,
        best?.rides,
      ]);
    }));

  it('finds in a range exactly the journeys that no other beats', () =>
    holds(({ terrain, rules, start, possible, outcome }) => {
      const horizon = start + 2.5 * 3600;
      const expected = unbeaten(possible.filter(j => j.finish < horizon));
      const found = searchRange(terrain, rules, start, horizon).map(outcome);
      expect(found.map(text).sort()).toEqual(
        [...new Set(expected.map(text))].sort(),
      );
    }));
});
