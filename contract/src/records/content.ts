import { z } from 'zod';
import { instantSchema } from './common';

/** Only web addresses: a published link must never run script or open a file. */
export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const contentItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['recommendation', 'ebook', 'news', 'link']),
  title: z.string(),
  titleEn: z.string().optional(),
  imageUrl: z.string().optional(),
  url: z.string(),
  publishedAt: instantSchema,
  expiresAt: instantSchema.optional(),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

export * from './editor';
