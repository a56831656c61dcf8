import { z } from 'zod';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  namedSchema,
} from './common';

export const dayTypeSchema = z.enum(['weekday', 'saturday', 'holiday']);
export type DayType = z.infer<typeof dayTypeSchema>;

export const timetableSchema = z.object({
  stationId: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  dayType: dayTypeSchema,
  departures: z.array(
    z.object({
      /** Runs on past midnight, as "24:25". */
      time: z.string(),
      serviceType: z.string(),
      destinationId: idSchema,
      platform: z.string().optional(),
      tripId: idSchema,
    }),
  ),
});
export type Timetable = z.infer<typeof timetableSchema>;

export const departureSchema = z.object({
  tripId: idSchema,
  serviceDate: dateSchema,
  lineId: idSchema,
  direction: directionSchema,
  scheduledDep: instantSchema,
  /** The expected time. */
  dep: instantSchema,
  live: z.boolean(),
  serviceType: z.string(),
  serviceTypeEn: z.string().optional(),
  destinationId: idSchema,
  destination: namedSchema,
  platform: z.string().optional(),
});
export type Departure = z.infer<typeof departureSchema>;

export const floorPlanSchema = z.object({
  stationId: idSchema,
  imageUrl: z.string(),
  /** The floors that the image shows. */
  floors: z.array(z.string()),
  description: z.string().optional(),
  descriptionEn: z.string().optional(),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;

export const lockerStatusSchema = z.object({
  stationId: idSchema,
  lockerId: z.string(),
  location: z.string(),
  locationEn: z.string().optional(),
  insideGates: z.boolean().optional(),
  size: z.enum(['S', 'M', 'L', 'XL']),
  free: z.number().int().min(0),
  total: z.number().int().min(1),
  updatedAt: instantSchema,
});
export type LockerStatus = z.infer<typeof lockerStatusSchema>;

export const platformExitSchema = z.object({
  stationId: idSchema,
  platform: z.string(),
  lineId: idSchema,
  direction: directionSchema.optional(),
  cars: z.number().int().optional(),
  carHints: z.array(
    z.object({
      car: z.number().int(),
      exit: z.string(),
      exitEn: z.string().optional(),
      kind: z.enum(['exit', 'transfer', 'lift', 'stairs']),
      /** For a transfer, the line that it leads to. */
      toLineId: idSchema.optional(),
      stepFree: z.enum(['yes', 'no', 'unknown']),
    }),
  ),
});
export type PlatformExit = z.infer<typeof platformExitSchema>;

export const stationCrowdingSchema = z.object({
  stationId: idSchema,
  level: z.number().int().min(1).max(4),
  updatedAt: instantSchema,
});
export type StationCrowding = z.infer<typeof stationCrowdingSchema>;
