import { z } from 'zod';
import { clockTimeSchema, idSchema, languageSchema } from './common';
import { lineStateSchema } from './status';

/** The body of `PUT /device`. */
export const deviceSettingsSchema = z.object({
  lineIds: z.array(idSchema).max(500),
  quietStart: clockTimeSchema.optional(),
  quietEnd: clockTimeSchema.optional(),
  timeZone: z.string().max(64).optional(),
  language: languageSchema.optional(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const deviceMessageSchema = z.object({
  id: z.number().int(),
  incidentId: z.string(),
  lineId: idSchema,
  state: lineStateSchema,
  message: z.string(),
});
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;
