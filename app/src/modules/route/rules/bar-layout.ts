import type { Leg, Route } from '@ttr/contract';
import type { ClockAxis, Stretch } from './clock-axis';
import { isRide, legSpan, spanOver, type Ride, type Span } from './journey';

type Part =
  { kind: 'ride'; ride: Ride; runsOn: boolean } | { kind: 'walk' | 'wait' };

export type Segment = Part & Stretch;

/** Points, at the usual text size: a line's code, a walker, a visible break. */
const LEAST_WIDTH = { ride: 26, walk: 14, wait: 5 };

/** How far those widths give way before a bar is drawn past its arrival. */
const TIGHTEST = 0.8;

function partOf(leg: Leg, next: Leg | undefined): Part {
  return isRide(leg)
    ? { kind: 'ride', ride: leg, runsOn: next?.staySeated === true }
    : { kind: 'walk' };
}

/** Each leg, and each wait, back to back. Time spent seated in a standing train belongs to the ride. */
function timedParts({ legs }: Route): (Part & Span)[] {
  return legs.flatMap((leg, index): (Part & Span)[] => {
    const next = legs[index + 1];
    const part = { ...partOf(leg, next), ...legSpan(leg) };
    if (!next) return [part];
    const nextStart = legSpan(next).start;
    const isChange = isRide(leg) && isRide(next);
    return next.staySeated || (nextStart <= part.end && !isChange)
      ? [{ ...part, end: nextStart }]
      : [part, { kind: 'wait', start: part.end, end: nextStart }];
  });
}

/**
 * Places a route's parts on the axis. A part too short to be seen borrows room
 * from its neighbours; the bar's ends move only when the whole of it is too short.
 */
export function layOutBar(route: Route, axis: ClockAxis): Segment[] {
  const parts = timedParts(route);
  const wanted = parts.reduce((sum, part) => sum + LEAST_WIDTH[part.kind], 0);
  const whole = spanOver(parts);
  const [departs, arrives] = [axis.xOf(whole.start), axis.xOf(whole.end)];
  const fit = Math.max((arrives - departs) / wanted, TIGHTEST);
  const shrink = Math.min(1, fit, axis.width / wanted);

  let roomNeeded = wanted * shrink;
  let x = Math.min(departs, axis.width - roomNeeded);
  const barEnd = Math.max(arrives, x + roomNeeded);

  return parts.map(({ start: _start, end, ...part }) => {
    const least = LEAST_WIDTH[part.kind] * shrink;
    roomNeeded -= least;
    const left = x;
    x = Math.min(Math.max(axis.xOf(end), left + least), barEnd - roomNeeded);
    return { ...part, x: left, width: x - left };
  });
}
