import type { Mode } from '../records/network';
import { calendarDay, type Instant } from './time';

export const SEARCH_DAYS = { before: 1, after: 60 };

export type SearchFault =
  'same-place' | 'via-is-an-end' | 'date-out-of-range' | 'no-mode';

interface Search {
  from: string;
  to: string;
  via?: string;
  when: Instant;
  modes: readonly Mode[];
}

/** The first rule that a search breaks. The form and the backend both ask here. */
export function searchFault(
  { from, to, via, when, modes }: Search,
  now: Instant,
  zone: string,
): SearchFault | undefined {
  if (from === to) return 'same-place';
  if (via === from || via === to) return 'via-is-an-end';
  const daysAhead = calendarDay(when, zone) - calendarDay(now, zone);
  if (daysAhead < -SEARCH_DAYS.before || daysAhead > SEARCH_DAYS.after) {
    return 'date-out-of-range';
  }
  return modes.length === 0 ? 'no-mode' : undefined;
}
