import { z } from 'zod';

/** `<feed name>:<id in the feed>`, opaque to the app. */
export const idSchema = z.string().min(1).max(300);

export const instantSchema = z.iso.datetime({ offset: true });

export const dateSchema = z.iso.date();

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

export const colourSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'Expected a colour as #RRGGBB');

export const languageSchema = z.enum(['ja', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** A text field holds Japanese (or the feed's own language); its `En` twin holds English. */
export const namedSchema = z.object({
  name: z.string(),
  nameEn: z.string().optional(),
});
export type Named = z.infer<typeof namedSchema>;

/** `up` is GTFS direction 0 and runs from the top of the line's diagram; `down` is direction 1. */
export const directionSchema = z.enum(['up', 'down']);
export type Direction = z.infer<typeof directionSchema>;

export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
