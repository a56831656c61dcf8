export type { PublishOptions, WithdrawOptions } from './collection';
export { localFile } from './local-file';
export * from './record-kind';
export { openRecords, type RecordStore } from './record-store';
export { recordEndpoints } from './record.endpoints';
export { recordMigrations } from './record.repository';
