import { SECOND, type DeviceSettings } from '@ttr/contract';
import type { StoreAccess } from '../../../core/store';
import {
  commonT,
  currentLanguage,
  onLanguageChange,
} from '../../../shared/i18n';
import type { Notifier } from '../device/notifier.types';
import {
  pushRefused,
  selectPushSettings,
  settingsSent,
  tokenChanged,
} from '../store/push-settings.slice';
import {
  enabledLineIds,
  selectSubscriptions,
} from '../store/subscriptions.slice';
import { PushRefused, type PushChannel } from './push-channel';

const RETRY_AFTER = 20 * SECOND;

interface Parts {
  store: StoreAccess;
  channel: PushChannel;
  notifier: Pick<Notifier, 'isAllowed' | 'show'>;
  onOpen: (lineId: string) => void;
  onRefused: () => void;
}

export interface AlertKeeper {
  /** Sends the settings again and shows what is waiting. It never rejects. */
  catchUp(): Promise<void>;
  /** Has alerts arrive at once, until the returned function is called. */
  listen(token: string): () => void;
}

/** What the sender should hold for this phone; nothing while push is off. */
function wantedBy(store: StoreAccess): DeviceSettings | undefined {
  const { pushEnabled, quietStart, quietEnd } =
    store.select(selectPushSettings);
  if (!pushEnabled) return undefined;
  return {
    lineIds: enabledLineIds(store.select(selectSubscriptions)),
    quietStart: quietStart ?? undefined,
    quietEnd: quietEnd ?? undefined,
    language: currentLanguage(),
  };
}

/** Keeps the sender in step with what the rider has chosen. Screens only change the store. */
export function startAlertKeeper({
  store,
  channel,
  notifier,
  onOpen,
  onRefused,
}: Parts): AlertKeeper {
  const keptToken = () => store.select(selectPushSettings).deviceToken;
  let last = store.restored;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function ensurePermission() {
    try {
      if (!keptToken()) store.dispatch(tokenChanged(await channel.register()));
      else if (!(await notifier.isAllowed())) throw new PushRefused();
    } catch (error) {
      if (!(error instanceof PushRefused)) throw error;
      store.dispatch(pushRefused());
      onRefused();
    }
  }

  async function sendSettings() {
    if (wantedBy(store)) await ensurePermission();
    const [token, wanted] = [keptToken(), wantedBy(store)];
    if (token && wanted) {
      await channel.subscribe(token, wanted);
    } else if (token) {
      await channel.unsubscribe(token);
      store.dispatch(tokenChanged(null));
    }
  }

  async function collect() {
    const token = keptToken();
    if (token && wantedBy(store)) await channel.collect(token);
  }

  /** One at a time, so that nothing is shown twice and old settings never overtake new ones. */
  function inTurn(task: () => Promise<void>): Promise<void> {
    last = last.then(task).catch(() => {
      clearTimeout(retry);
      retry = setTimeout(() => void catchUp(), RETRY_AFTER);
    });
    return last;
  }

  function catchUp() {
    return inTurn(async () => {
      clearTimeout(retry);
      await sendSettings().catch((error: unknown) => {
        store.dispatch(settingsSent(false));
        throw error;
      });
      store.dispatch(settingsSent(true));
      await collect();
    });
  }

  let chosen: string | undefined;
  function followChoices() {
    const before = chosen;
    chosen = JSON.stringify(wantedBy(store) ?? null);
    if (chosen !== before) void catchUp();
  }

  channel.onOpen(onOpen);
  channel.onMessage(({ lineId, state, message, incidentId, title }) =>
    notifier.show({
      id: incidentId ?? lineId,
      lineId,
      state,
      title: title ?? commonT(`state.${state}`),
      body: message,
    }),
  );
  void store.restored.then(() => {
    followChoices();
    store.subscribe(followChoices);
    onLanguageChange(followChoices);
  });

  return {
    catchUp,
    listen: token =>
      channel.listen(token, {
        connected: () => void catchUp(),
        more: () => void inTurn(collect),
      }),
  };
}
