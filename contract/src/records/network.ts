import { z } from 'zod';
import {
  clockTimeSchema,
  colourSchema,
  dateSchema,
  idSchema,
  namedSchema,
} from './common';

export const modeSchema = z.enum(['rail', 'bus', 'air', 'bike']);
export type Mode = z.infer<typeof modeSchema>;

export const areaSchema = z.enum([
  'tohoku',
  'kanto',
  'shinetsu',
  'highspeed',
  'partner',
  'other',
]);
export type Area = z.infer<typeof areaSchema>;

export const operatorKindSchema = z.enum([
  'jr',
  'private',
  'subway',
  'monorail',
  'municipal',
  'other',
]);
export type OperatorKind = z.infer<typeof operatorKindSchema>;

export const metaSchema = z.object({
  timeZone: z.string(),
  /** Null until a timetable is imported. */
  timetable: z
    .object({ version: z.string(), from: dateSchema, to: dateSchema })
    .nullable(),
  modes: z.array(modeSchema),
  standIn: z.boolean(),
});
export type Meta = z.infer<typeof metaSchema>;

export const stationSchema = namedSchema.extend({
  id: idSchema,
  /** Empty where the feed gives no reading. */
  kana: z.string(),
  lat: z.number(),
  lon: z.number(),
  lineIds: z.array(idSchema),
  /** Station numbers, such as JY17. */
  codes: z.array(z.string()).optional(),
  /** Tells namesakes apart. */
  region: namedSchema.optional(),
  /** Departures on a busy day; bigger stations rank first. */
  size: z.number().optional(),
});
export type Station = z.infer<typeof stationSchema>;

export const lineSchema = namedSchema.extend({
  id: idSchema,
  operatorId: idSchema,
  area: areaSchema,
  mode: modeSchema.exclude(['bike']),
  /** The operator's kind, unless the line has its own: a city runs both subways and trams. */
  kind: operatorKindSchema,
  code: z.string().optional(),
  colour: colourSchema,
  directionNames: z.object({ up: namedSchema, down: namedSchema }).optional(),
  positionsSupported: z.boolean(),
  partnerAppUrl: z.string().optional(),
  appStoreUrl: z.string().optional(),
  playStoreUrl: z.string().optional(),
});
export type Line = z.infer<typeof lineSchema>;

/** What it takes to name and draw a line. */
export const lineLabelSchema = lineSchema.pick({
  name: true,
  nameEn: true,
  code: true,
  colour: true,
});
export type LineLabel = z.infer<typeof lineLabelSchema>;

export const operatorSchema = namedSchema.extend({
  id: idSchema,
  kind: operatorKindSchema,
  area: areaSchema,
  /** The shortest delay that the operator reports. */
  reportingThresholdMin: z.number().int().positive().optional(),
  reportingHours: z
    .object({ from: clockTimeSchema, to: clockTimeSchema })
    .optional(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const diagramSchema = z.object({
  lineId: idSchema,
  /** The last row joins the first. */
  loop: z.boolean(),
  /** Top to bottom in the `up` direction. A station may have two rows. */
  rows: z.array(
    namedSchema.extend({
      stationId: idSchema,
      /** 0 on the main line; branches count from 1. */
      branch: z.number().int(),
    }),
  ),
  /** Track between two neighbouring stations, as row numbers in the `up` direction. */
  tracks: z.array(z.tuple([z.number().int(), z.number().int()])),
});
export type Diagram = z.infer<typeof diagramSchema>;
