export { openAlerts, type AlertService } from './alert-service';
export { alertEndpoints } from './alert.endpoints';
export { alertMigrations } from './alert.migrations';
