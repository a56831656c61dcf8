export * from './build-schedule';
export type * from './conditions';
export * from './groups';
export type * from './indexes';
export * from './runs';
export * from './schedule';
