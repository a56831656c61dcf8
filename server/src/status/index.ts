export { statusKinds } from './disruption-board';
export type { Bulletin, Headline } from './headlines';
export { openStatus, type StatusService } from './status-service';
export { statusEndpoints } from './status.endpoints';
export { readLastHeard, statusMigrations } from './status.repository';
