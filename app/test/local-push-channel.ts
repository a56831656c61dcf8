import {
  PushRefused,
  type PushChannel,
} from '../src/modules/alert/push/push-channel';

/** A push channel with no backend. Set `refuses` or `unreachable` to have it fail. */
export function localPushChannel() {
  let onMessage, onOpen;
  let issued = 0;

  function reach() {
    if (local.unreachable) throw new Error('The backend is unreachable.');
  }

  const local = {
    refuses: false,
    unreachable: false,
    /** What the sender holds, by token. */
    devices: new Map(),

    emit: ({ lineId, state, ...more }) =>
      onMessage({ lineId, state, message: `${lineId} is ${state}`, ...more }),
    tap: lineId => onOpen(lineId),

    async register() {
      if (local.refuses) throw new PushRefused();
      return `token-${++issued}`;
    },
    onMessage: handler => void (onMessage = handler),
    onOpen: handler => void (onOpen = handler),
    async subscribe(token, settings) {
      reach();
      local.devices.set(token, settings);
    },
    async unsubscribe(token) {
      reach();
      local.devices.delete(token);
    },
    collect: async () => reach(),
    listen: () => () => undefined,
  };
  return local satisfies PushChannel;
}
