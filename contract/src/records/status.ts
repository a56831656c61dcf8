import { z } from 'zod';
import { directionSchema, idSchema, instantSchema } from './common';

export * from '../rules/causes';
export * from '../rules/status-rules';

export const lineStateSchema = z.enum([
  'normal',
  'delay',
  'suspended',
  'resumed',
  'info',
]);
export type LineState = z.infer<typeof lineStateSchema>;

export const MAX_WORDING_LENGTH = 1000;

const wordingSchema = z.string().trim().max(MAX_WORDING_LENGTH);

/** The body of `PUT /admin/incidents/:id`. */
export const incidentInputSchema = z.object({
  lineIds: z.array(idSchema).min(1).max(500),
  state: lineStateSchema.extract(['delay', 'suspended', 'info']),
  message: wordingSchema.optional(),
  messageEn: wordingSchema.optional(),
  cause: wordingSchema.optional(),
  causeEn: wordingSchema.optional(),
  fromStationId: idSchema.optional(),
  toStationId: idSchema.optional(),
  direction: directionSchema.optional(),
  delayMin: z.number().int().min(0).max(1440).optional(),
  startsAt: instantSchema.optional(),
  endsAt: instantSchema.optional(),
  expectedResumeAt: instantSchema.optional(),
  altTransferLineIds: z.array(idSchema).max(500).optional(),
  throughServiceStopped: z.boolean().optional(),
});
export type IncidentInput = z.infer<typeof incidentInputSchema>;

export const incidentSchema = incidentInputSchema.extend({
  id: z.string(),
  source: z.enum(['editor', 'feed']),
  message: z.string(),
  messageEn: z.string(),
  /** The texts as they were published, before any was generated or translated. */
  typed: incidentInputSchema
    .pick({ message: true, messageEn: true, cause: true, causeEn: true })
    .optional(),
  updatedAt: instantSchema,
  resolvedAt: instantSchema.optional(),
  /** What was said so far, oldest first. */
  updates: z.array(
    z.object({
      at: instantSchema,
      state: lineStateSchema,
      message: z.string(),
      messageEn: z.string(),
    }),
  ),
});
export type Incident = z.infer<typeof incidentSchema>;

/** The reply of `POST /admin/incidents/preview`, which takes an incident's body and changes nothing. */
export const incidentPreviewSchema = z.object({
  message: z.string(),
  messageEn: z.string(),
  ridersToTell: z.number().int(),
  /** Other lines that run over the same section. */
  sharingLineIds: z.array(idSchema),
});
export type IncidentPreview = z.infer<typeof incidentPreviewSchema>;

export const lineStatusSchema = z.object({
  lineId: idSchema,
  state: lineStateSchema,
  message: z.string(),
  messageEn: z.string(),
  /** The message in a few words, for lists. */
  summary: z.string(),
  summaryEn: z.string(),
  cause: z.string().optional(),
  causeEn: z.string().optional(),
  altTransferLineIds: z.array(idSchema),
  updatedAt: instantSchema,
  expectedResumeAt: instantSchema.optional(),
  /** The one that decides the state comes first. While `resumed`, that is the one that ended. */
  incidents: z.array(incidentSchema),
  /** Incidents that have yet to start, soonest first. */
  planned: z.array(incidentSchema).optional(),
  /** Delayed or suspended lines whose trains run through onto this one. */
  upstreamLineIds: z.array(idSchema).optional(),
  /** When the line's source was last heard from. */
  checkedAt: instantSchema,
  /** The operator's live feed has gone quiet, so "normal" is not known. */
  silent: z.boolean(),
  /** The operator doesn't report at this hour, so "normal" is not known either. */
  offHours: z.boolean().optional(),
});
export type LineStatus = z.infer<typeof lineStatusSchema>;

export const disruptionBoardSchema = z.object({
  id: z.string(),
  imageUrl: z.string(),
  description: z.string().optional(),
  descriptionEn: z.string().optional(),
  altTransferLineIds: z.array(idSchema),
  publishedAt: instantSchema,
});
export type DisruptionBoard = z.infer<typeof disruptionBoardSchema>;
