export { feedbackEndpoints } from './feedback.endpoints';
export { feedbackMigrations } from './feedback.repository';
