export {
  flushQueuedNavigation,
  goBack,
  navigate,
  navigationRef,
  updateParams,
} from './navigate';
export { isTabRoot, TAB_ROOTS, tabOf, useScreenParams } from './screens';
export type { ScreenName, TabRoot } from './screens';
