import type { Line, LineStatus, Operator } from '@ttr/contract';

export interface LineEntry {
  line: Line;
  operator: Operator;
  status: LineStatus;
}

export const isAffected = ({ status }: LineEntry): boolean =>
  status.state !== 'normal';

/** Nothing is reported, but nobody is reporting. */
export const isUnconfirmed = ({ status }: LineEntry): boolean =>
  status.state === 'normal' && (status.silent || status.offHours === true);
