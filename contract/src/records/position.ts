import { z } from 'zod';
import { MINUTE } from '../rules/time';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  namedSchema,
} from './common';
import { diagramSchema, lineLabelSchema } from './network';

export * from '../rules/diagram-section';

/** The reply of `GET /diagram`. */
export const lineDiagramSchema = diagramSchema.extend({
  directionNames: z.object({ up: namedSchema, down: namedSchema }),
});
export type LineDiagram = z.infer<typeof lineDiagramSchema>;

export const carCrowdingSchema = z.enum(['low', 'mid', 'high', 'unknown']);
export type CarCrowding = z.infer<typeof carCrowdingSchema>;

/** A position this old is drawn grey. */
export const POSITION_STALE_AFTER = 3 * MINUTE;
export const POSITION_GONE_AFTER = 15 * MINUTE;

/** One item of `POST /admin/positions`. */
export const positionReportSchema = z.object({
  tripId: idSchema,
  /** Without it, the day on which the trip runs nearest to `observedAt`. */
  serviceDate: dateSchema.optional(),
  lineId: idSchema,
  direction: directionSchema,
  serviceType: z.string().max(100),
  fromStationId: idSchema,
  /** Absent or null while the train stands at `fromStationId`. */
  toStationId: idSchema.nullish(),
  delayMin: z.number().int().min(-1440).max(1440),
  destinationId: idSchema,
  /** From the front of the train. */
  crowding: z.array(carCrowdingSchema).max(30),
  observedAt: instantSchema,
});
export type PositionReport = z.infer<typeof positionReportSchema>;

/** The reply to positions and realtime messages: what became of the trips in them. */
export const liveReceiptSchema = z.object({
  applied: z.number().int(),
  /** Older than what is known already, or dated hours from now. */
  outdated: z.number().int(),
  /** At no station or stop of their trip. */
  unplaced: z.number().int(),
  /** Not in the timetable, or not running on that day. */
  unknownTrips: z.number().int(),
  /** The first hundred of them. */
  unknownTripIds: z.array(z.string()),
});
export type LiveReceipt = z.infer<typeof liveReceiptSchema>;

/** What a train's front says. */
const trainSignSchema = z.object({
  serviceType: z.string(),
  serviceTypeEn: z.string().optional(),
  destination: namedSchema,
  /** Set on a loop, where `destination` names the next major stations. */
  loopDirection: namedSchema.optional(),
});
export type TrainSign = z.infer<typeof trainSignSchema>;

export const trainPositionSchema = positionReportSchema.extend({
  ...trainSignSchema.shape,
  serviceDate: dateSchema,
  toStationId: idSchema.optional(),
  /** The diagram's row that it stands at, or the neighbouring rows that it is between. */
  fromRow: z.number().int(),
  toRow: z.number().int().optional(),
  /** The call that it stands at or makes next. */
  nextSequence: z.number().int(),
  /** When it is expected to leave that call or, if under way, to reach it. */
  dueAt: instantSchema,
  /** Set while fresh reports show that the train is not moving. */
  heldSince: instantSchema.optional(),
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

/** What the timetable has on a line now, which tells "no trains" from "no live data". */
export const lineServiceSchema = z.object({
  scheduledTrains: z.number().int(),
  nextDeparture: instantSchema.optional(),
});
export type LineService = z.infer<typeof lineServiceSchema>;

export const tripCallSchema = namedSchema.extend({
  stationId: idSchema,
  sequence: z.number().int(),
  scheduledArr: instantSchema,
  scheduledDep: instantSchema,
  /** Expected times. */
  arr: instantSchema,
  dep: instantSchema,
  /** Whether live data covers this call. */
  live: z.boolean(),
  platform: z.string().optional(),
  skipped: z.boolean().optional(),
});
export type TripCall = z.infer<typeof tripCallSchema>;

const tripPartSchema = z.object({
  tripId: idSchema,
  serviceDate: dateSchema,
  lineId: idSchema,
  line: lineLabelSchema,
  /** The stations in a lap, on a loop line. */
  lapLength: z.number().int().optional(),
  cancelled: z.boolean(),
  calls: z.array(tripCallSchema),
});
export type TripPart = z.infer<typeof tripPartSchema>;

export const tripSchema = tripPartSchema.extend({
  ...trainSignSchema.shape,
  /** The trips that the train runs on as, each from the call where it takes over. */
  onward: z.array(
    tripPartSchema.extend({
      /** The trip that it follows. Two follow the same one where the train splits. */
      afterTripId: idSchema,
      /** That trip's call at which it takes over: its last, unless a portion splits off. */
      afterSequence: z.number().int(),
    }),
  ),
  /** Where the train is, even while it runs as an earlier or a later trip. */
  position: trainPositionSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;
