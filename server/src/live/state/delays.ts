import {
  arrivalAt,
  callCount,
  departureAt,
  type LiveRun,
  type Run,
  type Schedule,
} from '@ttr/planner';
import type { DelayStep } from './report';
import { positionFrom } from './run-times';

/** Whatever the reports say, a train never reaches a stop before it has left the one before. */
function keepInOrder(schedule: Schedule, live: LiveRun): void {
  const { trip, arrDelay, depDelay, firstKnown } = live;
  if (firstKnown >= arrDelay.length) return;
  let earliest = -Infinity;
  for (let at = firstKnown; at < arrDelay.length; at++) {
    const arr = arrivalAt(schedule, trip, at);
    const dep = departureAt(schedule, trip, at);
    arrDelay[at] = Math.max(arrDelay[at], earliest - arr);
    depDelay[at] = Math.max(depDelay[at], arr + arrDelay[at] - dep);
    earliest = dep + depDelay[at];
  }
  const latest = arrivalAt(schedule, trip, firstKnown) + arrDelay[firstKnown];
  for (let at = 0; at < firstKnown; at++) {
    arrDelay[at] = Math.min(0, latest - arrivalAt(schedule, trip, at));
    depDelay[at] = Math.min(0, latest - departureAt(schedule, trip, at));
  }
}

/** Gives every call its delay: each step's lasts until the next step, and never works backwards. */
export function spreadDelays(
  schedule: Schedule,
  { trip, day }: Run,
  steps: readonly DelayStep[],
): LiveRun {
  const count = callCount(schedule, trip);
  const live: LiveRun = {
    trip,
    day,
    cancelled: false,
    arrDelay: new Int32Array(count),
    depDelay: new Int32Array(count),
    skipped: [],
    firstKnown: count,
    lastKnown: -1,
  };
  let from = 0;
  steps.forEach((step, i) => {
    from = positionFrom(schedule, live, step[0], from);
    const next = steps.at(i + 1);
    const until = next ? positionFrom(schedule, live, next[0], from) : count;
    if (step.length === 1 || from === until) return;
    for (let at = from; at < until; at++) {
      live.arrDelay[at] = at === from ? step[1] : step[2];
      live.depDelay[at] = step[2];
    }
    live.firstKnown = Math.min(live.firstKnown, from);
    live.lastKnown = until - 1;
  });
  keepInOrder(schedule, live);
  return live;
}

export const covers = (live: LiveRun | undefined, position: number): boolean =>
  !!live && position >= live.firstKnown && position <= live.lastKnown;
