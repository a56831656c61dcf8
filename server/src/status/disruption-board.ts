import {
  instantSchema,
  type DisruptionBoard,
  type Instant,
} from '@ttr/contract';
import { z } from 'zod';
import { defineKind, reference, type RecordKind, type RowOf } from '../records';
import { timeOf } from './report';

const descriptionSchema = z.string().max(1000).optional();

export const disruptionBoards = defineKind({
  name: 'disruption-boards',
  title: { name: '運行情報ディスプレイ', nameEn: 'Disruption display' },
  key: ['id'],
  stamp: 'publishedAt',
  schema: z.object({
    id: z.string().min(1).max(100),
    imageUrl: reference.image,
    description: descriptionSchema,
    descriptionEn: descriptionSchema,
    altTransferLineIds: z.array(reference.line).optional(),
    publishedAt: instantSchema,
    expiresAt: instantSchema.optional(),
  }),
});

export const statusKinds: RecordKind[] = [disruptionBoards];

/** The newest board replaces all before it, so its expiry leaves the display blank. */
export function boardOnShow(
  boards: readonly RowOf<typeof disruptionBoards>[],
  now: Instant,
): DisruptionBoard | null {
  const newest = boards
    .filter(board => Date.parse(board.publishedAt) <= now)
    .sort((a, b) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt))
    .at(-1);
  if (!newest || now >= timeOf(newest.expiresAt, Infinity)) return null;
  return { ...newest, altTransferLineIds: newest.altTransferLineIds ?? [] };
}
