import type { Instant } from '@ttr/contract';
import type { WebSocket } from '@fastify/websocket';

export const SOCKET_LIMITS = {
  perDevice: 4,
  /** High, because a mobile carrier puts many phones behind one address. */
  perAddress: 2_000,
  inAll: 20_000,
};

const REPLACED = 4000;
const MORE = JSON.stringify({ type: 'more' });

interface Listener {
  sockets: WebSocket[];
  dueAt: Instant;
}

/** The open sockets. They carry no message, only word that the inbox has more. */
export class Sockets {
  private readonly byDevice = new Map<string, Listener>();
  private readonly countByAddress = new Map<string, number>();
  private readonly unanswered = new WeakSet<WebSocket>();
  private count = 0;

  hasRoomFor(address: string): boolean {
    return (
      this.count < SOCKET_LIMITS.inAll &&
      (this.countByAddress.get(address) ?? 0) < SOCKET_LIMITS.perAddress
    );
  }

  add(deviceId: string, address: string, socket: WebSocket): void {
    const listener = this.byDevice.get(deviceId) ?? { sockets: [], dueAt: 0 };
    this.byDevice.set(deviceId, listener);
    // The oldest goes: a phone that changed networks can't close the socket that it left behind.
    if (listener.sockets.push(socket) > SOCKET_LIMITS.perDevice) {
      listener.sockets.shift()?.close(REPLACED);
    }
    this.tally(address, 1);
    socket.on('pong', () => this.unanswered.delete(socket));
    socket.once('close', () => {
      this.tally(address, -1);
      listener.sockets = listener.sockets.filter(other => other !== socket);
      if (
        listener.sockets.length === 0 &&
        this.byDevice.get(deviceId) === listener
      ) {
        this.byDevice.delete(deviceId);
      }
    });
  }

  /** The connected devices that may have something held back until `instant` or earlier. */
  devicesDueBy(instant: Instant): string[] {
    return [...this.byDevice]
      .filter(([, { dueAt }]) => dueAt <= instant)
      .map(([id]) => id);
  }

  setDue(deviceId: string, dueAt: Instant): void {
    const listener = this.byDevice.get(deviceId);
    if (listener) listener.dueAt = dueAt;
  }

  nudge(deviceId: string): void {
    for (const socket of this.byDevice.get(deviceId)?.sockets ?? [])
      socket.send(MORE);
  }

  /** Drops the sockets that didn't answer the last ping, and pings the rest. */
  sweep(): void {
    for (const socket of [...this.byDevice.values()].flatMap(
      ({ sockets }) => sockets,
    )) {
      if (this.unanswered.has(socket)) {
        socket.terminate();
      } else {
        this.unanswered.add(socket);
        socket.ping();
      }
    }
  }

  private tally(address: string, change: number): void {
    const count = (this.countByAddress.get(address) ?? 0) + change;
    if (count > 0) this.countByAddress.set(address, count);
    else this.countByAddress.delete(address);
    this.count += change;
  }
}
