import { z } from 'zod';
import { instantSchema, namedSchema } from './common';
import { feedbackSchema } from './feedback';

/** One column of a kind's sheet. */
export const columnSchema = z.object({
  name: z.string(),
  type: z.enum([
    'text',
    'choice',
    'integer',
    'number',
    'boolean',
    'instant',
    'date',
    'time',
    'station',
    'line',
    'operator',
    'image',
  ]),
  list: z.boolean(),
  required: z.boolean(),
  choices: z.array(z.string()).optional(),
});
export type Column = z.infer<typeof columnSchema>;

export const kindSummarySchema = z.object({
  name: z.string(),
  title: namedSchema,
  key: z.array(z.string()),
  columns: z.array(columnSchema),
  count: z.number().int(),
});
export type KindSummary = z.infer<typeof kindSummarySchema>;

/** What a publication or a withdrawal changed, or in a dry run would change. */
export const publicationSchema = z.object({
  kind: z.string(),
  dryRun: z.boolean(),
  /** Each row is named by its key, with `/` between the columns. */
  added: z.array(z.string()),
  changed: z.array(z.string()),
  withdrawn: z.array(z.string()),
  unchanged: z.number().int(),
});
export type Publication = z.infer<typeof publicationSchema>;

/** Why a file was refused. A sheet's faults have a `line`; a JSON array's have a `row`, from 1. */
export const faultSchema = z.object({
  line: z.number().int().optional(),
  row: z.number().int().optional(),
  column: z.string().optional(),
  cause: z.string(),
  causeEn: z.string(),
});
export type Fault = z.infer<typeof faultSchema>;

export const uploadedImageSchema = z.object({ imageUrl: z.string() });

export const receivedFeedbackSchema = feedbackSchema.extend({
  /** Counts up in the order of arrival. */
  number: z.number().int(),
  receivedAt: instantSchema,
});
export type ReceivedFeedback = z.infer<typeof receivedFeedbackSchema>;
