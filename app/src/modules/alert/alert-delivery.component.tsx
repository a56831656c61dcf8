import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useOnline } from '../../core/backend';
import { useAppActive } from '../../core/device';
import type { StoreAccess } from '../../core/store';
import { navigate } from '../../shared/navigation';
import { showToast } from '../../shared/ui';
import { AlertBanners } from './components/alert-banners/alert-banners.component';
import { runInBackground } from './device/background-fetch';
import { notifier } from './device/notifier';
import { startAlertKeeper, type AlertKeeper } from './push/alert-keeper';
import { inboxChannel, renewStatuses } from './push/inbox-channel';
import { selectPushSettings } from './store/push-settings.slice';
import { t } from './strings';

let keeper: AlertKeeper | undefined;

export function startAlerts(store: StoreAccess): void {
  keeper = startAlertKeeper({
    store,
    notifier,
    channel: inboxChannel(store, notifier),
    onOpen: lineId => navigate('LineStatus', { lineId }),
    onRefused: () => showToast(t('refused.toast'), 'warning'),
  });
  runInBackground(async () => {
    await Promise.all([renewStatuses(), keeper?.catchUp()]);
    await store.flush();
  });
}

/** Holds the socket open while the app runs. */
export function AlertDelivery() {
  const { deviceToken } = useSelector(selectPushSettings);
  const online = useOnline();
  // A socket may die unnoticed while the app sleeps, so each return to the front opens a new one.
  const active = useAppActive();

  useEffect(() => {
    if (!deviceToken || !online) return;
    // Some networks let requests through and no sockets.
    void keeper?.catchUp();
    return keeper?.listen(deviceToken);
  }, [deviceToken, online, active]);

  return <AlertBanners />;
}
