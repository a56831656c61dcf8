import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { SECOND } from '@ttr/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { BACKEND_ADDRESS } from '../../config/backend-address';
import { onLinkChange } from './link-change';

// Left alone, NetInfo would probe a third party. It must be configured before its first use.
NetInfo.configure({
  reachabilityUrl: `${BACKEND_ADDRESS}/health`,
  reachabilityMethod: 'HEAD',
  // A backend that fails is reachable; the 200 of a Wi-Fi sign-in page is not the backend.
  reachabilityTest: ({ status }) =>
    Promise.resolve(status === 204 || status >= 400),
  reachabilityShortTimeout: 3 * SECOND,
  useNativeReachability: false,
});

export function probeBackend(): void {
  void NetInfo.refresh();
}

/** Tells the query cache when the backend is in reach, and when the app is in front. */
export function watchConnectivity(): void {
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that a probe is under way, which changes nothing yet.
      if (isConnected === false) setOnline(false);
      else if (isInternetReachable !== null) setOnline(isInternetReachable);
    }),
  );
  onLinkChange(probeBackend);
  AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
}

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, isOnline);
