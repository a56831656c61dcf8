import { z } from 'zod';
import {
  clockTimeSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from './common';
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

/** The reply of `PUT /device`. */
export const deviceReceiptSchema = z.object({
  /** 0 for an empty inbox. A phone whose cursor is beyond it has met a restored or new backend. */
  lastMessageId: z.number().int(),
});
export type DeviceReceipt = z.infer<typeof deviceReceiptSchema>;

export const deviceMessageSchema = z.object({
  id: z.number().int(),
  incidentId: z.string(),
  lineId: idSchema,
  /** Every watched line that the message is about, `lineId` first. */
  lineIds: z.array(idSchema),
  state: lineStateSchema,
  title: z.string(),
  message: z.string(),
  sentAt: instantSchema,
});
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;

/** Browsers can't set headers on a socket, so they offer this protocol and `bearer.<token>`. */
export const INBOX_PROTOCOL = 'ttr-inbox';
export const BEARER_PROTOCOL_PREFIX = 'bearer.';
