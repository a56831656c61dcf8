import type { AppModule } from '../../shared/app-module';
import { AlertDelivery, startAlerts } from './alert-delivery.component';
import { NotificationSettingsScreen } from './screens/notification-settings/notification-settings.screen';
import { keptPushSettings } from './store/push-settings.slice';
import { keptSubscriptions } from './store/subscriptions.slice';

export { LineBell } from './components/line-bell/line-bell.component';
export { useSubscriptions, useWatchLines } from './hooks/watch-lines.hook';

export const alertModule: AppModule = {
  screens: { NotificationSettings: NotificationSettingsScreen },
  slices: [keptSubscriptions, keptPushSettings],
  Background: AlertDelivery,
  startUp: startAlerts,
};
