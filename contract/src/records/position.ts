import { z } from 'zod';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  namedSchema,
} from './common';
import { diagramSchema } from './network';

export * from '../rules/diagram-section';

/** The reply of `GET /diagram`. */
export const lineDiagramSchema = diagramSchema.extend({
  directionNames: z.object({ up: namedSchema, down: namedSchema }),
});
export type LineDiagram = z.infer<typeof lineDiagramSchema>;

export const carCrowdingSchema = z.enum(['low', 'mid', 'high', 'unknown']);
export type CarCrowding = z.infer<typeof carCrowdingSchema>;

/** One item of `POST /admin/positions`. */
export const positionReportSchema = z.object({
  tripId: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  serviceType: z.string().max(100),
  fromStationId: idSchema,
  /** Absent while the train stands at `fromStationId`. */
  toStationId: idSchema.optional(),
  delayMin: z.number().int(),
  destinationId: idSchema,
  crowding: z.array(carCrowdingSchema).max(30),
  observedAt: instantSchema,
});
export type PositionReport = z.infer<typeof positionReportSchema>;

export const trainPositionSchema = positionReportSchema.extend({
  serviceDate: dateSchema.optional(),
  serviceTypeEn: z.string().optional(),
  destination: namedSchema.optional(),
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

export const tripCallSchema = namedSchema.extend({
  stationId: idSchema,
  sequence: z.number().int(),
  scheduledArr: instantSchema,
  scheduledDep: instantSchema,
  /** Expected times. */
  arr: instantSchema,
  dep: instantSchema,
  platform: z.string().optional(),
  skipped: z.boolean().optional(),
});
export type TripCall = z.infer<typeof tripCallSchema>;

export const tripSchema = z.object({
  tripId: idSchema,
  serviceDate: dateSchema,
  lineId: idSchema,
  calls: z.array(tripCallSchema),
});
export type Trip = z.infer<typeof tripSchema>;
