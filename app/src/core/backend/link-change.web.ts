/** NetInfo ignores these events in browsers that have `navigator.connection`. */
export function onLinkChange(listener: () => void): void {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
}
