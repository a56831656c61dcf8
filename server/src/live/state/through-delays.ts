import { POSITION_STALE_AFTER, type Instant } from '@ttr/contract';
import type { LiveRun, Schedule } from '@ttr/planner';
import { onwardRuns, type Onward } from '../../diagram';
import { covers, spreadDelays } from './delays';
import { DELAY_CARRIES_FOR, type DelayStep } from './report';
import { runKey, sequenceAt, timesOf } from './run-times';
import type { Train } from './train';

function carriedSteps(
  schedule: Schedule,
  onward: Onward,
  delay: number,
  until: Instant,
): DelayStep[] {
  const times = timesOf(schedule, onward);
  let end = onward.joins;
  while (end <= times.last && times.arr(end) <= until) end++;
  if (end === onward.joins) return [];
  const steps: DelayStep[] = [
    [sequenceAt(schedule, onward, onward.joins), delay, delay],
  ];
  if (end <= times.last) steps.push([sequenceAt(schedule, onward, end)]);
  return steps;
}

/** An onward trip's own word stands if it is later, or if the train was seen on that trip. */
const knowsBetter = (own: Train, reportedAt: Instant) =>
  (own.delaysAt > reportedAt && own.live.lastKnown >= 0) ||
  (own.report.sighting?.observedAt ?? 0) >= reportedAt;

/** Every train's own delays, and those that it hands on to the trips that it runs on as. */
export function carryThrough(
  schedule: Schedule,
  trains: ReadonlyMap<number, Train>,
): Map<number, LiveRun> {
  const runs = new Map<number, LiveRun>();
  /** The time of the report that a run's handed-on delay came from. */
  const handedAt = new Map<number, Instant>();

  function handOn(live: LiveRun, reportedAt: Instant) {
    if (live.cancelled) return;
    for (const onward of onwardRuns(schedule, live)) {
      if (!covers(live, onward.leaves)) continue;
      const key = runKey(onward);
      const own = trains.get(key);
      if (own && knowsBetter(own, reportedAt)) continue;
      const delay = Math.max(0, live.arrDelay[onward.leaves]);
      // Portions that join wait for the later; so does a trip that was promised on time.
      const known = runs.get(key);
      const knownAt = handedAt.get(key) ?? own?.delaysAt ?? 0;
      const asLate =
        known &&
        covers(known, onward.joins) &&
        known.depDelay[onward.joins] >= delay;
      if (asLate && reportedAt - knownAt <= POSITION_STALE_AFTER) continue;

      const until = reportedAt + DELAY_CARRIES_FOR;
      const steps = carriedSteps(schedule, onward, delay, until);
      if (steps.length === 0) continue;
      const carried = spreadDelays(schedule, onward, steps);
      carried.cancelled = own?.live.cancelled ?? false;
      carried.skipped = own?.live.skipped ?? [];
      runs.set(key, carried);
      handedAt.set(key, reportedAt);
      handOn(carried, reportedAt);
    }
  }

  for (const [key, { live }] of trains) {
    if (live.cancelled || live.skipped.length > 0 || live.lastKnown >= 0) {
      runs.set(key, live);
    }
  }
  // Earliest first, so that each trip has its own delay settled before it hands one on.
  const inOrder = [...trains]
    .filter(([, { live }]) => runsOnAsAnother(schedule, live))
    .map(([key, train]) => ({
      key,
      train,
      at: timesOf(schedule, train.live).dep(0),
    }))
    .sort((a, b) => a.at - b.at);
  for (const { key, train } of inOrder) {
    if (!handedAt.has(key)) handOn(train.live, train.delaysAt);
  }
  return runs;
}

const runsOnAsAnother = ({ trips }: Schedule, { trip }: LiveRun) =>
  trips.linksOut.first[trip + 1] > trips.linksOut.first[trip];
