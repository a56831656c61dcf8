import { contentItemSchema, instantSchema, webUrlSchema } from '@ttr/contract';
import { z } from 'zod';
import { defineKind, reference, type RecordKind } from '../records';

const titleSchema = z.string().max(200);

export const contentKind = defineKind({
  name: 'content',
  title: { name: 'お知らせ・リンク', nameEn: 'Content and links' },
  key: ['id'],
  stamp: 'publishedAt',
  schema: z.object({
    id: z.string().max(100),
    kind: contentItemSchema.shape.kind,
    title: titleSchema,
    titleEn: titleSchema.optional(),
    url: webUrlSchema,
    imageUrl: reference.image.optional(),
    publishedAt: instantSchema,
    expiresAt: instantSchema.optional(),
    order: z.number().int().optional(),
  }),
});

export const contentKinds: RecordKind[] = [contentKind];
