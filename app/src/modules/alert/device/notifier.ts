import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { SECOND } from '@ttr/contract';
import { t } from '../strings';
import type { Notifier } from './notifier.types';

/** One tap can be reported both as an event and as the notification that launched the app. */
const SAME_TAP_WITHIN = 3 * SECOND;

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED ||
  authorizationStatus === AuthorizationStatus.PROVISIONAL;

export const notifier: Notifier = {
  askPermission: () => notifee.requestPermission().then(allows),

  isAllowed: () => notifee.getNotificationSettings().then(allows),

  async show({ id, lineId, title, body }) {
    const channelId = await notifee.createChannel({
      id: 'service-status',
      name: t('channelName'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { lineId },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        // Without it, a tap opens nothing.
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    });
  },

  withdraw: id => notifee.cancelNotification(id),

  onTap(handler) {
    let last = { lineId: '', at: 0 };
    function tapped(notification: Notification | undefined) {
      const [lineId, at] = [notification?.data?.lineId, Date.now()];
      if (typeof lineId !== 'string') return;
      if (lineId === last.lineId && at - last.at < SAME_TAP_WITHIN) return;
      last = { lineId, at };
      handler(lineId);
    }
    function onEvent({ type, detail }: Event) {
      if (type === EventType.PRESS) tapped(detail.notification);
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
    notifee.getInitialNotification().then(
      launch => tapped(launch?.notification),
      () => undefined,
    );
  },
};
