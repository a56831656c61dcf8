import {
  membersOf,
  runsOn,
  type Position,
  type Run,
  type Schedule,
} from '@ttr/planner';

/** A run that a train goes on as. */
export interface Onward extends Run {
  /** The call of the earlier run at which this one takes over, and its own call there. */
  leaves: Position;
  joins: Position;
}

/** What a rider on board at `position` may stay seated onto: two runs where the train splits. */
export function onwardRuns(
  schedule: Schedule,
  { trip, day }: Run,
  position: Position = 0,
): Onward[] {
  const { trips, links } = schedule;
  const { first, items } = trips.linksOut;
  const onward: Onward[] = [];
  for (let i = first[trip]; i < first[trip + 1]; i++) {
    const link = items[i];
    const next = {
      trip: links.toTrip[link],
      day: day + links.dayShift[link],
      leaves: links.fromPosition[link],
      joins: links.toPosition[link],
    };
    const runs = runsOn(schedule, trips.service[next.trip], next.day);
    if (runs && next.leaves >= position) onward.push(next);
  }
  return onward;
}

/** The runs that go on as this one. */
export function earlierRuns(schedule: Schedule, { trip, day }: Run): Run[] {
  const { trips, links } = schedule;
  return Array.from(membersOf(trips.linksIn, trip), link => ({
    trip: links.fromTrip[link],
    day: day - links.dayShift[link],
  })).filter(run => runsOn(schedule, trips.service[run.trip], run.day));
}
