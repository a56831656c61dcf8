import {
  MINUTE,
  minutesLate,
  type Instant,
  type Leg,
  type LineState,
  type Named,
  type Route,
} from '@ttr/contract';

export interface Span {
  start: Instant;
  end: Instant;
}

/** Anything but a walk. */
export type Ride = Leg & { mode: Exclude<Leg['mode'], 'walk'> };

/** The state of a ride's line, unless it is normal. */
export type TroubleOf = (
  ride: Ride,
) => Exclude<LineState, 'normal'> | undefined;

export const isRide = (leg: Leg): leg is Ride => leg.mode !== 'walk';

export const ridesOf = (route: Route): Ride[] => route.legs.filter(isRide);

export const legSpan = (leg: Leg): Span => ({
  start: Date.parse(leg.dep),
  end: Date.parse(leg.arr),
});

export const lengthOf = ({ start, end }: Span): number => end - start;

export const spanOver = (spans: readonly Span[]): Span => ({
  start: Math.min(...spans.map(span => span.start)),
  end: Math.max(...spans.map(span => span.end)),
});

export const routeSpan = (route: Route): Span =>
  spanOver(route.legs.map(legSpan));

/** Rounded up: a rider given too little time misses the train. */
export const minutesNeeded = (time: number): number => Math.ceil(time / MINUTE);

/** As a rider would count them from the two clock times shown. */
export const minutesBetween = ({ start, end }: Span): number =>
  Math.floor(end / MINUTE) - Math.floor(start / MINUTE);

const lateBy = (scheduled: string | undefined, expected: string) =>
  scheduled ? minutesLate(Date.parse(scheduled), Date.parse(expected)) : 0;

export const departureDelay = (leg: Leg): number =>
  lateBy(leg.scheduledDep, leg.dep);

export const arrivalDelay = (leg: Leg): number =>
  lateBy(leg.scheduledArr, leg.arr);

export type Punctuality =
  | { kind: 'scheduled' | 'on-time' }
  | { kind: 'late'; minutes: number; due: Instant };

/** Only live data earns "on time". A bike keeps no timetable, so it has no punctuality. */
export function punctuality(leg: Leg): Punctuality | undefined {
  if (!leg.scheduledDep || !leg.scheduledArr) return undefined;
  const [minutes, due] =
    departureDelay(leg) > 0
      ? [departureDelay(leg), leg.scheduledDep]
      : [arrivalDelay(leg), leg.scheduledArr];
  if (minutes > 0) return { kind: 'late', minutes, due: Date.parse(due) };
  return { kind: leg.live && !leg.blocked ? 'on-time' : 'scheduled' };
}

/** Where the rider gets off to take something else. */
export function changeStations(route: Route): Named[] {
  const rides = ridesOf(route);
  return rides.flatMap((ride, index) => {
    const next = rides[index + 1];
    return next && !next.staySeated && ride.to ? [ride.to] : [];
  });
}

/** The lines whose status a rider can follow: each railway line, once. */
export const railLineIds = (route: Route): string[] => [
  ...new Set(
    route.legs.flatMap(({ mode, lineId }) =>
      mode === 'rail' && lineId ? [lineId] : [],
    ),
  ),
];
