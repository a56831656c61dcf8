import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS is "inactive" under a system dialog, with the app still in view.
const isAppActive = () => AppState.currentState !== 'background';

export const useAppActive = (): boolean =>
  useSyncExternalStore(onAppStateChange, isAppActive);

/** Unlike React Navigation's hook of this name, it also works outside a screen, where it is true. */
export function useIsFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const offFocus = navigation?.addListener('focus', listener);
      const offBlur = navigation?.addListener('blur', listener);
      return () => {
        offFocus?.();
        offBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** This screen is on top, and the app is in front. */
export function useIsVisible(): boolean {
  const focused = useIsFocused();
  return useAppActive() && focused;
}
