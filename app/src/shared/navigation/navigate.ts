import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { isTabRoot, tabOf, type ScreenName } from './screens';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** A notification can be tapped before there is anything to navigate. */
let queued: (() => void) | undefined;

export function flushQueuedNavigation(): void {
  queued?.();
  queued = undefined;
}

function open(screen: ScreenName, params: object | undefined) {
  if (isTabRoot(screen)) {
    navigationRef.navigate(tabOf(screen), { screen, params, pop: true });
    return;
  }
  // A double tap opens one screen.
  const top = navigationRef.getCurrentRoute();
  if (top?.name === screen && shallowEqual(top.params, params)) return;
  navigationRef.dispatch(StackActions.push(screen, params));
}

/** Opens a screen on top of the current tab, or switches to the tab whose root it is. */
export function navigate<Name extends ScreenName>(
  screen: Name,
  ...[params]: undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
): void {
  if (navigationRef.isReady()) open(screen, params);
  else queued = () => open(screen, params);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Changes some params of a screen, if it is the one on top. */
export function updateParams<Name extends ScreenName>(
  screen: Name,
  params: Partial<NonNullable<ScreenParams[Name]>>,
): void {
  if (navigationRef.getCurrentRoute()?.name !== screen) return;
  navigationRef.dispatch(CommonActions.setParams(params));
}
