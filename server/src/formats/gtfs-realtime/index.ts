import type { transit_realtime } from 'gtfs-realtime-bindings';

export type RealtimeMessage = transit_realtime.IFeedMessage;
