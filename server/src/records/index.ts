export * from './record-kind';
export { openRecords, type RecordStore } from './record-store';
export { recordEndpoints } from './record.endpoints';
export { recordMigrations } from './record.repository';
