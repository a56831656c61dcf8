export { brokenFeed, type SkippedRows } from './faults';
export * from './feed';
export { readFeed } from './read-feed';
export { centreOf } from './stops';
export type { ReadOptions } from './table-reader';
