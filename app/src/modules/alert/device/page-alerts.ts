import type { Alert } from './notifier.types';

let alerts: readonly Alert[] = [];
let onTap: ((lineId: string) => void) | undefined;
const listeners = new Set<() => void>();

function replace(next: readonly Alert[]) {
  alerts = next;
  listeners.forEach(listener => listener());
}

/** The alerts that the page itself shows, newest first. On a phone the system shows them, and this stays empty. */
export const pageAlerts = {
  current: () => alerts,

  subscribe: (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  add: (alert: Alert) =>
    replace([alert, ...alerts.filter(({ id }) => id !== alert.id)]),

  remove: (id: string) => replace(alerts.filter(alert => alert.id !== id)),

  tap({ id, lineId }: Alert) {
    pageAlerts.remove(id);
    onTap?.(lineId);
  },

  onTap(handler: (lineId: string) => void) {
    onTap = handler;
  },
};
