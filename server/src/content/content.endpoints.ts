import {
  contentItemSchema,
  type ContentItem,
  type Instant,
} from '@ttr/contract';
import { z } from 'zod';
import type { Clock } from '../core/clock';
import { derive } from '../core/source';
import type { Api } from '../http/api';
import type { RecordStore, RowOf } from '../records';
import { contentKind } from './content-kind';

type Row = RowOf<typeof contentKind>;

const LAST = Number.MAX_SAFE_INTEGER;

/** Links are a menu, and keep their places; everything else is news, and the newest leads. */
const recency = ({ kind, publishedAt }: Row) =>
  kind === 'link' ? LAST : Date.parse(publishedAt);

const inReadingOrder = (rows: readonly Row[]): ContentItem[] =>
  rows
    .toSorted(
      (a, b) =>
        (a.order ?? LAST) - (b.order ?? LAST) || recency(b) - recency(a),
    )
    .map(({ order, ...item }) => item);

const isShown = ({ publishedAt, expiresAt }: ContentItem, now: Instant) =>
  Date.parse(publishedAt) <= now &&
  !(expiresAt && Date.parse(expiresAt) <= now);

export function contentEndpoints(
  api: Api,
  { clock, records }: { clock: Clock; records: RecordStore },
): void {
  const items = derive([records.rows(contentKind)], inReadingOrder);
  api.get(
    '/content',
    { schema: { response: { 200: z.array(contentItemSchema) } } },
    () => {
      const now = clock.now();
      return items.current.filter(item => isShown(item, now));
    },
  );
}
