export {
  DEFAULT_WALK_RADIUS,
  importFeed,
  removeFeed,
  type ImportSummary,
} from './change-feeds';
export type * from './network';
export { openNetwork, type NetworkStore } from './open-network';
