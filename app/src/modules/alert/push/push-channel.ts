import type { DeviceMessage, DeviceSettings } from '@ttr/contract';

export type PushPayload = Pick<DeviceMessage, 'lineId' | 'state' | 'message'> &
  Partial<Pick<DeviceMessage, 'incidentId' | 'title'>>;

export class PushRefused extends Error {}

/** How alerts reach this phone. A vendor's push service could stand behind it just as well. */
export interface PushChannel {
  /** Asks for permission and gives the device's token. Rejects with `PushRefused`. */
  register(): Promise<string>;
  onMessage(handler: (payload: PushPayload) => Promise<void>): void;
  /** The rider tapped an alert. */
  onOpen(handler: (lineId: string) => void): void;
  /** Tells the sender what to send. Rejects if it can't be reached. */
  subscribe(token: string, settings: DeviceSettings): Promise<void>;
  unsubscribe(token: string): Promise<void>;
  /** Passes whatever is waiting to the message handler. */
  collect(token: string): Promise<void>;
  /** Stays connected until the returned function is called. */
  listen(token: string, on: { connected(): void; more(): void }): () => void;
}
