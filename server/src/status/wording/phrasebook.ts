import type { DailyHours, IncidentInput } from '@ttr/contract';

/** An incident's fields as text in one language. */
export interface Particulars {
  state: IncidentInput['state'];
  planned: boolean;
  cause?: string;
  section?: { from: string; to: string };
  direction?: string;
  delayMin?: number;
  startsAt?: string;
  endsAt?: string;
  resumesAt?: string;
  throughServiceStopped: boolean;
  altTransfer: boolean;
}

export interface Wording {
  message: string;
  /** A few words, for lists. */
  summary: string;
}

/** Everything that the backend says about a line, in one language. */
export interface Phrasebook {
  dated(month: number, day: number, clock: string): string;
  message(incident: Particulars): string;
  /** Empty where the fields add nothing to the state. */
  summary(incident: Particulars): string;
  resumed(since: string, cause?: string): Wording;
  backToNormal(since: string): Wording;
  normal(thresholdMin?: number): Wording;
  offHours(hours: DailyHours): Wording;
  silent(lastHeard: string): Wording;
}

export const joined = (
  parts: readonly (string | false | 0 | undefined)[],
  separator = '',
): string => parts.filter(Boolean).join(separator);
