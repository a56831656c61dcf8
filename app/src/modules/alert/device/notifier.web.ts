import type { Alert, Notifier } from './notifier.types';
import { pageAlerts } from './page-alerts';

/** Browsers offer system notifications only on a secure page, and some never. */
const hasSystemNotifications = () =>
  isSecureContext && 'Notification' in window;

function showOutsidePage(alert: Alert) {
  try {
    const shown = new Notification(alert.title, {
      body: alert.body,
      tag: alert.id,
    });
    shown.onclick = () => {
      window.focus();
      shown.close();
      pageAlerts.tap(alert);
    };
  } catch {
    // Phones' browsers refuse this. The alert still waits in the page.
  }
}

export const notifier: Notifier = {
  askPermission: async () =>
    !hasSystemNotifications() ||
    (await Notification.requestPermission()) !== 'denied',

  // The page can always show its own.
  isAllowed: () => Promise.resolve(true),

  show(alert) {
    pageAlerts.add(alert);
    if (document.hidden && hasSystemNotifications()) showOutsidePage(alert);
    return Promise.resolve();
  },

  withdraw: id => Promise.resolve(pageAlerts.remove(id)),

  onTap: handler => pageAlerts.onTap(handler),
};
