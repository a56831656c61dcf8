import { AppState } from 'react-native';

/** NetInfo misses changes that happen while the app is suspended. */
export function onLinkChange(listener: () => void): void {
  AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
}
