import type { Run } from '@ttr/planner';
import type { Report } from '../state/report';

/** What one item of a message comes to. */
export type Reading =
  | { outcome: 'unknown'; tripId: string }
  | { outcome: 'unplaced' }
  | ({ outcome: 'read'; run: Run } & Pick<Report, 'prediction' | 'sighting'>);
