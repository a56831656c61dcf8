import {
  DAY,
  HOUR,
  MINUTE,
  modeSchema,
  namedSchema,
  riderDay,
  riderDayStart,
  parseGeoPlace,
  type Instant,
  type Route,
  ticketSchema,
  walkPaceSchema,
  type TimeMode,
} from '@ttr/contract';
import { z } from 'zod';
import { routeSpan } from './journey';

export const placeSchema = namedSchema.extend({ id: z.string() });
export type Place = z.infer<typeof placeSchema>;

/** Wherever the rider is when the search is sent. Only then does it get coordinates. */
export const HERE: Place = { id: 'here', name: '' };

export const isHere = ({ id }: Place): boolean =>
  id === HERE.id || parseGeoPlace(id) !== undefined;

/** What is worth keeping of a station or a position. */
export const toPlace = (place: Place): Place =>
  isHere(place)
    ? HERE
    : { id: place.id, name: place.name, nameEn: place.nameEn };

/** A journey that a rider wants to make, at whatever time. */
export const tripSchema = z.object({
  from: placeSchema,
  to: placeSchema,
  via: placeSchema.optional(),
  modes: z.array(modeSchema),
});
export type Trip = z.infer<typeof tripSchema>;

/** What the phone keeps of a search: neither its time nor where the rider stood. */
export const toTrip = ({ from, to, via, modes }: Trip): Trip => ({
  from: toPlace(from),
  to: toPlace(to),
  via: via && toPlace(via),
  modes,
});

export interface Timing {
  timeMode: TimeMode;
  when: Instant;
  /** The rider asked for "now", so a refresh moves `when` along. */
  isNow?: boolean;
}

export type Search = Trip & Timing;

export const optionsSchema = z.object({
  walkPace: walkPaceSchema,
  avoidHighSpeed: z.boolean(),
  avoidPaidExpress: z.boolean(),
  ticket: ticketSchema,
});
export type SearchOptions = z.infer<typeof optionsSchema>;

export const USUAL_OPTIONS: SearchOptions = {
  walkPace: 'normal',
  avoidHighSpeed: false,
  avoidPaidExpress: false,
  ticket: 'ic',
};

export const leavingNow = (now: Instant): Timing => ({
  timeMode: 'depart',
  when: now,
  isNow: true,
});

/** For first and last trains, only the day of a search counts. */
export const isWholeDay = (timeMode: TimeMode): boolean =>
  timeMode === 'first' || timeMode === 'last';

/** A time whose calendar date is the rider's day, which 00:20's is not. */
export const middleOfRiderDay = (when: Instant, zone: string): Instant =>
  riderDayStart(riderDay(when, zone), zone) + DAY / 2;

/** By 07:00, a rider who asks for the first train means tomorrow's. */
const FIRST_TRAINS_GONE = 4 * HOUR;
const ROUND_TIME = 10 * MINUTE;

/** The time that a search is for until the rider picks one. */
export function usualTiming(
  timeMode: TimeMode,
  now: Instant,
  zone: string,
): Timing {
  if (timeMode === 'depart') return leavingNow(now);
  if (timeMode === 'arrive') {
    return { timeMode, when: now - (now % ROUND_TIME) + HOUR };
  }
  const intoDay = now - riderDayStart(riderDay(now, zone), zone);
  const isTomorrow = timeMode === 'first' && intoDay >= FIRST_TRAINS_GONE;
  return { timeMode, when: isTomorrow ? now + DAY : now };
}

const startOfMinute = (instant: Instant) => instant - (instant % MINUTE);

/** The searches that carry on from either end of a list. */
export function neighbouringTimes(
  routes: readonly Route[],
): Record<'earlier' | 'later', Timing> | undefined {
  const spans = routes.filter(route => route.rideable).map(routeSpan);
  if (spans.length === 0) return undefined;
  const firstArrival = Math.min(...spans.map(span => span.end));
  const lastDeparture = Math.max(...spans.map(span => span.start));
  return {
    earlier: {
      timeMode: 'arrive',
      when: startOfMinute(firstArrival) - MINUTE,
    },
    later: { timeMode: 'depart', when: startOfMinute(lastDeparture) + MINUTE },
  };
}
