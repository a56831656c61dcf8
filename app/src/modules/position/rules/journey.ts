import type { Instant, Trip, TripCall, TripPart } from '@ttr/contract';
import { isGone, runKey } from './train-words';

export interface Stop {
  key: string;
  call: TripCall;
  part: TripPart;
  /** Set on the first stop after the train changes line or splits. */
  turn?: 'continues' | 'splits';
  /** The train starts here, so the time that counts is its departure. */
  origin: boolean;
}

/** Every stop of a train, through its onward trips, with each junction listed once. */
export function stopsOf(trip: Trip): Stop[] {
  const stopsIn = (part: TripPart): Stop[] =>
    part.calls.map(call => ({
      key: `${runKey(part)} ${call.sequence}`,
      call,
      part,
      origin: part === trip && call === trip.calls[0],
    }));
  const parts = [trip, ...trip.onward];
  const onward = trip.onward.flatMap(part => {
    const before = parts.find(({ tripId }) => tripId === part.afterTripId);
    const junction = part.calls[0]?.stationId;
    const stops = stopsIn(part).slice(
      before?.calls.some(call => call.stationId === junction) ? 1 : 0,
    );
    const splits =
      before?.calls.at(-1)?.sequence !== part.afterSequence ||
      trip.onward.some(
        other => other !== part && other.afterTripId === part.afterTripId,
      );
    if (stops[0] && (splits || part.lineId !== before.lineId)) {
      stops[0].turn = splits ? 'splits' : 'continues';
    }
    return stops;
  });
  return [...stopsIn(trip), ...onward];
}

/** From `first` to the end, or once round a loop. */
export function stopsFrom(stops: readonly Stop[], first: number): Stop[] {
  const ahead = stops.slice(first);
  const lap = ahead.at(0)?.part.lapLength;
  const staysOnLoop = ahead.every(({ part }) => part.lapLength === lap);
  return staysOnLoop ? ahead.slice(0, lap) : ahead;
}

export type Stage =
  | 'cancelled'
  | 'waiting'
  /** Running as the trip before this one. */
  | 'approaching'
  | 'running'
  /** Should be running, but has no position. */
  | 'unreported'
  | 'finished';

/** How far a train has got: `next` is the stop that it stands at or makes next. */
export function progressOf(
  trip: Trip,
  stops: readonly Stop[],
  now: Instant,
): { stage: Stage; next: number } {
  const { position } = trip;
  if (trip.cancelled) return { stage: 'cancelled', next: 0 };
  if (position && !isGone(position, now)) {
    const next = stops.findIndex(
      ({ part, call }) =>
        runKey(part) === runKey(position) &&
        call.sequence >= position.nextSequence,
    );
    return next < 0
      ? { stage: 'approaching', next: 0 }
      : { stage: 'running', next };
  }

  const next = stops.findIndex(({ call }) => Date.parse(call.dep) >= now);
  if (next === 0) return { stage: 'waiting', next };
  return next < 0
    ? { stage: 'finished', next: stops.length }
    : { stage: 'unreported', next };
}
