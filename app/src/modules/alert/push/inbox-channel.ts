import {
  deviceMessageSchema,
  deviceReceiptSchema,
  withinHours,
} from '@ttr/contract';
import { fetchResource, request } from '../../../core/backend';
import { now } from '../../../core/clock';
import { randomId } from '../../../core/device';
import type { StoreAccess } from '../../../core/store';
import { metaResource, statusResource } from '../../../shared/directory';
import type { Notifier } from '../device/notifier.types';
import {
  cursorMoved,
  quietHoursOf,
  selectPushSettings,
} from '../store/push-settings.slice';
import {
  enabledLineIds,
  selectSubscriptions,
} from '../store/subscriptions.slice';
import { listenToInbox } from './inbox-socket';
import {
  PushRefused,
  type PushChannel,
  type PushPayload,
} from './push-channel';
import { worthShowing } from './worth-showing';

const messagesSchema = deviceMessageSchema.array();

/** Also brings every screen, and the copy on the phone, up to date. */
export const renewStatuses = () =>
  fetchResource({ ...statusResource, freshMs: 0 }).catch(() => undefined);

/** Push without a vendor: the backend keeps an inbox for this phone, which is read by cursor. */
export function inboxChannel(
  store: StoreAccess,
  notifier: Notifier,
): PushChannel {
  let deliver: ((payload: PushPayload) => Promise<void>) | undefined;
  const settings = () => store.select(selectPushSettings);

  async function isQuiet() {
    const hours = quietHoursOf(settings());
    if (!hours) return false;
    const { timeZone } = await fetchResource(metaResource);
    return withinHours(now(), hours, timeZone);
  }

  return {
    async register() {
      if (!(await notifier.askPermission())) throw new PushRefused();
      return randomId();
    },

    onMessage(handler) {
      deliver = handler;
    },

    onOpen: handler => notifier.onTap(handler),

    async subscribe(token, body) {
      const { lastMessageId } = await request({
        method: 'PUT',
        path: '/device',
        token,
        body,
        schema: deviceReceiptSchema,
      });
      if (lastMessageId < settings().cursor)
        store.dispatch(cursorMoved(lastMessageId));
    },

    async unsubscribe(token) {
      await request({ method: 'DELETE', path: '/device', token });
    },

    async collect(token) {
      const messages = await request({
        path: '/device/messages',
        params: { after: settings().cursor },
        token,
        schema: messagesSchema,
      });
      const last = messages.at(-1);
      // Messages from before the quiet hours wait in the inbox until they are over.
      if (!last || (await isQuiet())) return;

      const watched = enabledLineIds(store.select(selectSubscriptions));
      const shown = worthShowing(messages, watched, await renewStatuses());
      const overtaken = messages.filter(
        ({ incidentId }) =>
          !shown.some(other => other.incidentId === incidentId),
      );
      for (const { incidentId } of overtaken)
        await notifier.withdraw(incidentId);
      for (const message of shown) await deliver?.(message);
      store.dispatch(cursorMoved(last.id));
    },

    listen: listenToInbox,
  };
}
