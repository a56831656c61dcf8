import type { Instant, LineState } from '@ttr/contract';
import { append } from '../core/multimap';
import type { Bulletin, Headline } from '../status';

/** Notices are not pushed, so a line that has only a notice counts as normal. */
export type AlertState = Exclude<LineState, 'info'>;

/** What a line reads from some instant on. The text may change while the state stays. */
export interface Change {
  id: number;
  /** Changes made together share the id of the first of them. */
  batch: number;
  at: Instant;
  lineId: string;
  state: AlertState;
  /** These three are empty for a line that is normal. */
  incidentId: string;
  message: string;
  messageEn: string;
}

const NORMAL = {
  state: 'normal',
  incidentId: '',
  message: '',
  messageEn: '',
} as const;

function readingOf(headline: Headline | undefined) {
  if (!headline || headline.state === 'info') return NORMAL;
  const { state, incidentId, message, messageEn } = headline;
  return { state, incidentId, message, messageEn };
}

/**
 * Every line's recent changes. Publishing appends here and touches no device, so it costs the same
 * for any number of riders; each device works out its own messages from the log when it next calls.
 */
export class ChangeLog {
  private readonly byLine = new Map<string, Change[]>();
  private newest?: Change;

  constructor(changes: readonly Change[]) {
    this.append(changes);
  }

  get lastId(): number {
    return this.newest?.id ?? 0;
  }

  get lastAt(): Instant {
    return this.newest?.at ?? 0;
  }

  /** Oldest first. */
  of(lineId: string): readonly Change[] {
    return this.byLine.get(lineId) ?? [];
  }

  /** The changes that would bring the log up to a bulletin. */
  changesIn({ at, headlines }: Bulletin): Change[] {
    const batch = this.lastId + 1;
    const changes: Change[] = [];
    for (const lineId of new Set([
      ...headlines.keys(),
      ...this.byLine.keys(),
    ])) {
      const reading = readingOf(headlines.get(lineId));
      const last = this.of(lineId).at(-1) ?? NORMAL;
      const fields = Object.keys(reading) as (keyof typeof reading)[];
      if (fields.some(field => reading[field] !== last[field])) {
        changes.push({
          id: batch + changes.length,
          batch,
          at,
          lineId,
          ...reading,
        });
      }
    }
    return changes;
  }

  append(changes: readonly Change[]): void {
    for (const change of changes) {
      append(this.byLine, change.lineId, change);
      this.newest = change;
    }
  }
}
