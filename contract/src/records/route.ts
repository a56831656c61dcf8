import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, namedSchema } from './common';
import { lineLabelSchema, modeSchema } from './network';
import { lineStateSchema } from './status';

export const MAX_ROUTES = 10;

export const timeModeSchema = z.enum(['depart', 'arrive', 'first', 'last']);
export type TimeMode = z.infer<typeof timeModeSchema>;

export const walkPaceSchema = z.enum(['slow', 'normal', 'fast']);
export type WalkPace = z.infer<typeof walkPaceSchema>;

export const ticketSchema = z.enum(['ic', 'paper']);
export type Ticket = z.infer<typeof ticketSchema>;

const modeListSchema = z
  .string()
  .transform(list => list.split(',').filter(Boolean))
  .pipe(z.array(modeSchema));

/** The query string of `GET /routes`. Its rules are in `searchFault`. */
export const routeQuerySchema = z.object({
  /** A station, any of its stops, or `geo:LAT,LON`. */
  from: idSchema,
  to: idSchema,
  via: idSchema.optional(),
  /** Now, if left out. */
  when: instantSchema.optional(),
  modes: modeListSchema.prefault(modeSchema.options.join()),
  timeMode: timeModeSchema.default('depart'),
  walkPace: walkPaceSchema.default('normal'),
  avoidHighSpeed: z.stringbool().default(false),
  avoidPaidExpress: z.stringbool().default(false),
  ticket: ticketSchema.default('ic'),
});
export type RouteQuery = z.output<typeof routeQuerySchema>;

export const carHintSchema = z.object({
  car: z.number().int(),
  cars: z.number().int().optional(),
  purpose: z.enum(['transfer', 'exit']),
  exit: z.string(),
  exitEn: z.string().optional(),
});
export type CarHint = z.infer<typeof carHintSchema>;

export const legSchema = z.object({
  mode: z.enum([...modeSchema.options, 'walk']),
  fromPlaceId: idSchema,
  toPlaceId: idSchema,
  /** Absent for a `geo:` place. */
  from: namedSchema.optional(),
  to: namedSchema.optional(),
  /** Expected times. */
  dep: instantSchema,
  arr: instantSchema,
  /** Minor units, surcharge included; null when unknown. */
  fare: z.number().int().nullable(),
  surcharge: z.number().int().optional(),
  /** Priced together with the leg before it, so `fare` is a share of one ticket. */
  fareContinues: z.boolean().optional(),

  lineId: idSchema.optional(),
  line: lineLabelSchema.optional(),
  /** The line's state at the time of the search, unless it was normal. */
  lineState: lineStateSchema.optional(),
  tripId: idSchema.optional(),
  serviceDate: dateSchema.optional(),
  scheduledDep: instantSchema.optional(),
  scheduledArr: instantSchema.optional(),
  /** The times rest on live data; without it a train is "Scheduled", never "On time". */
  live: z.boolean().optional(),
  /** The leg crosses a suspended section. */
  blocked: z.boolean().optional(),
  /** The rider is already on board: the previous leg's train runs on as this one. */
  staySeated: z.boolean().optional(),
  serviceType: z.string().optional(),
  serviceTypeEn: z.string().optional(),
  destinationId: idSchema.optional(),
  /** The train's last station; on a loop, its next major stations. */
  destination: namedSchema.optional(),
  /** On a loop, which way round. */
  loopDirection: namedSchema.optional(),
  platform: z.string().optional(),
  arrivalPlatform: z.string().optional(),
  /** Stops on the way, without the two ends. */
  stops: z
    .array(namedSchema.extend({ stationId: idSchema, arr: instantSchema }))
    .optional(),
  /** Seconds needed before this ride beyond any walk leg: changing platforms, checking in. */
  changeSeconds: z.number().int().optional(),
  carHint: carHintSchema.optional(),

  metres: z.number().int().optional(),
  bikesAvailable: z.number().int().optional(),
});
export type Leg = z.infer<typeof legSchema>;

export const routeSchema = z.object({
  id: z.string(),
  legs: z.array(legSchema).min(1),
  /** The sum of the legs' fares; null when any is unknown. */
  fare: z.number().int().nullable(),
  currency: z.string(),
  /** Worked from map distance instead of published kilometre posts. */
  fareEstimated: z.boolean(),
  /** Minutes from the first departure to the last arrival. */
  duration: z.number(),
  transfers: z.number().int(),
  rideable: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

const firstTrainSchema = z.object({ dep: instantSchema, arr: instantSchema });

export const routeNoticeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('no-route') }),
  z.object({
    kind: z.literal('outside-timetable'),
    from: dateSchema,
    to: dateSchema,
  }),
  z.object({
    kind: z.literal('last-train'),
    dep: instantSchema,
    tightChange: namedSchema.extend({ spareMin: z.number() }).optional(),
  }),
  /** No more trains get there today; `routes` holds at most a bicycle ride. */
  z.object({
    kind: z.literal('no-more-today'),
    firstTrain: firstTrainSchema.optional(),
    nearestTonight: namedSchema
      .extend({
        stationId: idSchema,
        arr: instantSchema,
        metresAway: z.number(),
      })
      .optional(),
  }),
  /** Even the day's first train arrives after the time asked for. */
  z.object({
    kind: z.literal('before-first-train'),
    firstTrain: firstTrainSchema,
  }),
  z.object({
    kind: z.literal('wait-or-go-round'),
    lineId: idSchema,
    line: lineLabelSchema,
    expectedResumeAt: instantSchema.optional(),
    goRoundArr: instantSchema.optional(),
    waitArr: instantSchema.optional(),
    /** Waiting wins only if the line is back by this time. */
    waitWinsBy: instantSchema.optional(),
  }),
]);
export type RouteNotice = z.infer<typeof routeNoticeSchema>;

export const routeResultsSchema = z.object({
  routes: z.array(routeSchema),
  notice: routeNoticeSchema.optional(),
});
export type RouteResults = z.infer<typeof routeResultsSchema>;
