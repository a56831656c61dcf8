import { BEARER_PROTOCOL_PREFIX, INBOX_PROTOCOL, SECOND } from '@ttr/contract';
import { backendUrl } from '../../../core/backend';
import type { PushChannel } from './push-channel';

const LONGEST_WAIT = 30 * SECOND;

/** The random part spreads out the phones that a restarted backend dropped all at once. */
const waitAfter = (failures: number) =>
  Math.min(LONGEST_WAIT, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

export const listenToInbox: PushChannel['listen'] = (token, on) => {
  const url = backendUrl('/device/stream').replace(/^http/, 'ws');
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    socket = new WebSocket(url, [
      INBOX_PROTOCOL,
      BEARER_PROTOCOL_PREFIX + token,
    ]);
    socket.onopen = () => {
      failures = 0;
      on.connected();
    };
    socket.onmessage = () => on.more();
    socket.onclose = () => {
      retry = setTimeout(connect, waitAfter(failures++));
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = null;
    socket.close();
  };
};
