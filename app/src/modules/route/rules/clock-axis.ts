import { HOUR, MINUTE, timeOfDay, type Instant } from '@ttr/contract';
import { lengthOf, spanOver, type Span } from './journey';

export interface Tick {
  at: Instant;
  x: number;
}

export interface Stretch {
  x: number;
  width: number;
}

/** The scale that all the bars of one search share. */
export interface ClockAxis {
  width: number;
  xOf: (instant: Instant) => number;
  ticks: Tick[];
  /** Where time runs faster than elsewhere on the axis. */
  squeezed: Stretch[];
}

interface Ruler {
  width: number;
  /** Room for one tick's label, with the gap to the next. */
  labelWidth: number;
  zone: string;
}

const TICK_STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720].map(
  minutes => minutes * MINUTE,
);
const SHORTEST_AXIS = 5 * MINUTE;
const SHORTEST_SQUEEZE = 10 * MINUTE;
/** A route this many times as long as the middling one does not set the scale. */
const OUTLIER_RATIO = 1.75;
/** A squeezed stretch is drawn at this share of the time that the usual routes fill. */
const SQUEEZED_SHARE = 0.3;

const totalLength = (spans: readonly Span[]) =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0);

function withoutOutliers(spans: readonly Span[]): Span[] {
  const lengths = spans.map(lengthOf).sort((a, b) => a - b);
  const middling = lengths[(lengths.length - 1) >> 1] ?? 0;
  return spans.filter(span => lengthOf(span) <= middling * OUTLIER_RATIO);
}

function gapsIn(whole: Span, spans: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let covered = whole.start;
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    if (span.start > covered) gaps.push({ start: covered, end: span.start });
    covered = Math.max(covered, span.end);
  }
  if (whole.end > covered) gaps.push({ start: covered, end: whole.end });
  return gaps;
}

/** Long stretches in which no usual route is under way, and the length that each is drawn at. */
function quietStretches(whole: Span, spans: readonly Span[]) {
  const gaps = gapsIn(whole, withoutOutliers(spans));
  const busy = lengthOf(whole) - totalLength(gaps);
  const drawnAs = Math.max(busy * SQUEEZED_SHARE, SHORTEST_SQUEEZE);
  return { quiet: gaps.filter(gap => lengthOf(gap) > 2 * drawnAs), drawnAs };
}

const floorTo = (instant: Instant, step: number, zone: string) =>
  instant - (timeOfDay(instant, zone) % step);

/**
 * Time is to scale wherever the usual routes run. What only a far slower route
 * reaches, or none at all, is squeezed, so that it cannot crush the other bars.
 */
export function clockAxis(
  spans: readonly Span[],
  { width, labelWidth, zone }: Ruler,
): ClockAxis {
  const routes = spanOver(spans);
  const start = floorTo(routes.start, SHORTEST_AXIS, zone);
  const end = Math.max(routes.end, start + SHORTEST_AXIS);
  const { quiet, drawnAs } = quietStretches({ start, end }, spans);

  const drawnUntil = (instant: Instant) =>
    quiet.reduce((drawn, gap) => {
      const inside = Math.max(0, Math.min(instant, gap.end) - gap.start);
      return drawn - inside * (1 - drawnAs / lengthOf(gap));
    }, instant - start);
  const scale = width / drawnUntil(end);
  const xOf = (instant: Instant) => drawnUntil(instant) * scale;

  const step = TICK_STEPS.find(each => each * scale >= labelWidth) ?? 24 * HOUR;
  const ticks: Tick[] = [];
  for (let at = floorTo(start, step, zone); at <= end; at += step) {
    const isSqueezed = quiet.some(gap => gap.start < at && at < gap.end);
    if (at < start || (isSqueezed && at > floorTo(at, HOUR, zone))) continue;
    const x = xOf(at);
    if (x - (ticks.at(-1)?.x ?? -Infinity) >= labelWidth) ticks.push({ at, x });
  }

  const squeezed = quiet.map(gap => ({
    x: xOf(gap.start),
    width: drawnAs * scale,
  }));
  return { width, xOf, ticks, squeezed };
}
