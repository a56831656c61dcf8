import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { Refusal } from '../../core/refusal';

export type RealtimeMessage = transit_realtime.IFeedMessage;

export function decodeRealtime(bytes: Uint8Array): RealtimeMessage {
  try {
    return bindings.transit_realtime.FeedMessage.decode(bytes);
  } catch (error) {
    throw new Refusal(
      'invalid-realtime',
      `The body is not a whole GTFS-Realtime message (${(error as Error).message}).`,
    );
  }
}
