export { liveEndpoints } from './endpoints';
export { openLive, type LiveService } from './live-service';
export { placeOf } from './state/places';
export { lastHeard, type Report } from './state/report';
export { liveMigrations } from './state/report.repository';
export { spotAt, timesOf, type Spot } from './state/run-times';
export { scheduledRuns } from './views/scheduled-runs';
