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

export const departureSchema = z.object({
  tripId: idSchema,
  serviceDate: dateSchema,
  lineId: idSchema,
  direction: directionSchema,
  scheduledDep: instantSchema,
  /** The expected time. */
  dep: instantSchema,
  live: z.boolean(),
  /** Why `dep` can't be counted down to. */
  hindrance: z.enum(['cancelled', 'suspended', 'held']).optional(),
  serviceType: z.string(),
  serviceTypeEn: z.string().optional(),
  destinationId: idSchema,
  destination: namedSchema,
  /** On a loop, which way round; `destination` then names the next major stations. */
  loopDirection: namedSchema.optional(),
  platform: z.string().optional(),
});
export type Departure = z.infer<typeof departureSchema>;

export const timetableDepartureSchema = z.object({
  /** Runs on past midnight, as "24:25". */
  time: z.string(),
  serviceType: z.string(),
  destinationId: idSchema,
  /** Its place in the timetable's `headings`. */
  heading: z.number().int(),
  platform: z.string().optional(),
  tripId: idSchema,
  /** Days from the timetable's date to the trip's service date, where the two differ. */
  dayShift: z.number().int().optional(),
});
export type TimetableDeparture = z.infer<typeof timetableDepartureSchema>;

export const timetableSchema = z.object({
  stationId: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  directionName: namedSchema,
  dayType: dayTypeSchema,
  /** The coming days of this type. The departures are those of the first. */
  dates: z.array(dateSchema).min(1),
  /** The departures' service types, each given once with its English name. */
  serviceTypes: z.array(namedSchema),
  headings: z.array(
    departureSchema.pick({ destination: true, loopDirection: true }),
  ),
  departures: z.array(timetableDepartureSchema),
});
export type Timetable = z.infer<typeof timetableSchema>;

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

/** Something on the platform, and the car that stops nearest to it. */
export const platformHintSchema = z.object({
  car: z.number().int(),
  exit: z.string(),
  exitEn: z.string().optional(),
  kind: z.enum(['exit', 'transfer', 'lift', 'stairs']),
  /** For a transfer, the line that it leads to. */
  toLineId: idSchema.optional(),
  stepFree: z.enum(['yes', 'no', 'unknown']),
});
export type PlatformHint = z.infer<typeof platformHintSchema>;

export const platformExitSchema = z.object({
  stationId: idSchema,
  platform: z.string(),
  lineId: idSchema,
  /** Absent where trains use the platform both ways. */
  direction: directionSchema.optional(),
  directionName: namedSchema.optional(),
  cars: z.number().int().optional(),
  /** The number painted on the leading car. */
  frontCar: z.number().int().optional(),
  carHints: z.array(platformHintSchema),
});
export type PlatformExit = z.infer<typeof platformExitSchema>;

export const stationCrowdingSchema = z.object({
  stationId: idSchema,
  level: z.number().int().min(1).max(4),
  updatedAt: instantSchema,
});
export type StationCrowding = z.infer<typeof stationCrowdingSchema>;
