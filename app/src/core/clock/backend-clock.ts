import { SECOND, type Instant } from '@ttr/contract';
import { ignoreStorageFailure, readRecord, writeRecord } from '../storage';

const STORED_AS = 'clock:offset';

/** A `Date` header has whole seconds and takes time to arrive, so smaller differences are noise. */
const TOLERANCE = 2 * SECOND;

/** How far the backend's clock is ahead of the phone's, once that is known. */
let offset: number | undefined;
const listeners = new Set<() => void>();

export const now = (): Instant => Date.now() + (offset ?? 0);

export function onClockJump(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function jumpTo(newOffset: number) {
  offset = newOffset;
  listeners.forEach(listener => listener());
}

/** Follows the `Date` header of a reply that has just arrived. */
export function setClock(dateHeader: string): void {
  const measured = Date.parse(dateHeader) + SECOND / 2 - Date.now();
  if (Number.isNaN(measured)) return;
  if (offset !== undefined && Math.abs(measured - offset) < TOLERANCE) return;
  jumpTo(measured);
  writeRecord(STORED_AS, measured).catch(ignoreStorageFailure);
}

/** Lets an app that starts offline keep the backend's time. */
export async function restoreClock(): Promise<void> {
  const stored = await readRecord(STORED_AS).catch(ignoreStorageFailure);
  if (offset === undefined && typeof stored === 'number') jumpTo(stored);
}
