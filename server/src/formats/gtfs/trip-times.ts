import { DAY_SECONDS, metresBetween, type Point } from '@ttr/contract';
import { NONE, type Call } from './feed';

/** One row of stop_times.txt. Both times are `NONE`, or neither. */
export interface StopTime extends Call {
  arr: number;
  dep: number;
  line: number;
}

type Skip = (line: number, cause: string) => void;

const isTimed = (call: StopTime) => call.arr !== NONE;

/** Some feeds write 00:05 for 24:05. A step back of over half a day can be nothing else. */
const pastMidnight = (time: number, before: number) =>
  before - time > DAY_SECONDS / 2 ? time + DAY_SECONDS : time;

/** The first call whose time runs backwards, once midnight is allowed for. */
function putInOrder(calls: readonly StopTime[]): StopTime | undefined {
  let clock = 0;
  for (const call of calls) {
    if (!isTimed(call)) continue;
    call.arr = pastMidnight(call.arr, clock);
    call.dep = pastMidnight(call.dep, call.arr);
    if (call.arr < clock || call.dep < call.arr) return call;
    clock = call.dep;
  }
  return undefined;
}

/** Shares the time between two timed calls among those between, by distance. */
function interpolate(span: readonly StopTime[], stops: readonly Point[]) {
  const along = [0];
  for (let i = 1; i < span.length; i++) {
    const metres = metresBetween(stops[span[i - 1].stop], stops[span[i].stop]);
    along.push(along[i - 1] + Math.max(1, metres));
  }
  const last = span.length - 1;
  const pace = (span[last].arr - span[0].dep) / along[last];
  for (let i = 1; i < last; i++) {
    span[i].arr = span[i].dep = span[0].dep + Math.round(along[i] * pace);
  }
}

function usableCalls(calls: StopTime[], skip: Skip): StopTime[] {
  calls.sort((a, b) => a.sequence - b.sequence);
  const [first, last] = [
    calls.findIndex(isTimed),
    calls.findLastIndex(isTimed),
  ];
  return calls.filter((call, i) => {
    if (i < first || i > last) {
      skip(call.line, "a trip's first and last stops need a time");
    } else if (i > first && call.sequence === calls[i - 1].sequence) {
      skip(call.line, `the trip has stop_sequence ${call.sequence} twice`);
    } else return true;
    return false;
  });
}

/** One trip's rows in order and all timed, or none if its times contradict each other. */
export function settleTimes(
  rows: StopTime[],
  stops: readonly Point[],
  skip: Skip,
): StopTime[] | undefined {
  const calls = usableCalls(rows, skip);
  const backwards = putInOrder(calls);
  if (backwards) {
    skip(backwards.line, 'time runs backwards here, so the trip is left out');
    return undefined;
  }
  let timed = 0;
  calls.forEach((call, i) => {
    if (!isTimed(call)) return;
    if (i > timed + 1) interpolate(calls.slice(timed, i + 1), stops);
    timed = i;
  });
  return calls.slice(0, timed + 1);
}
