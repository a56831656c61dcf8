import type { ContentItem, Instant } from '@ttr/contract';
import { isWebAddress } from '../../../core/device';

export interface ContentGroup {
  kind: ContentItem['kind'];
  items: ContentItem[];
}

const KINDS = ['link', 'recommendation', 'ebook', 'news'] as const;

const isCurrent = ({ publishedAt, expiresAt }: ContentItem, now: Instant) =>
  Date.parse(publishedAt) <= now &&
  (expiresAt === undefined || now < Date.parse(expiresAt));

/** What to show now, by kind. A stored feed goes on expiring while the phone is offline. */
export function contentSections(
  feed: ContentItem[],
  now: Instant,
): ContentGroup[] {
  const shown = feed.filter(
    item => isCurrent(item, now) && isWebAddress(item.url),
  );
  return KINDS.map(kind => ({
    kind,
    items: shown.filter(item => item.kind === kind),
  })).filter(({ items }) => items.length > 0);
}
