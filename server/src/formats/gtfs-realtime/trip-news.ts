import {
  SECOND,
  type CarCrowding,
  type Instant,
  type Point,
} from '@ttr/contract';
import type { transit_realtime as wire } from 'gtfs-realtime-bindings';
import type { RealtimeMessage } from './decode';

/** What every entity says of its trip. Ids are the feed's own. */
export interface TripMention {
  tripId: string;
  /** YYYYMMDD. */
  startDate?: string;
  startTime?: string;
  observedAt: Instant;
}

export interface CallReference {
  sequence?: number;
  stopId?: string;
}

export interface StopEvent {
  time?: Instant;
  /** Seconds. */
  delay?: number;
}

export interface CallUpdate extends CallReference {
  kind: 'timed' | 'skipped' | 'no-data';
  arrival?: StopEvent;
  departure?: StopEvent;
}

export interface TripUpdate extends TripMention {
  cancelled: boolean;
  /** Seconds, for the calls before the first update. */
  delay?: number;
  /** Made on demand: a large message has too many to hold twice over. */
  calls(): CallUpdate[];
}

export interface VehicleUpdate extends TripMention, CallReference {
  /** At the call named, and not on the way to it. */
  stopped: boolean;
  point?: Point;
  /** From the front of the train. */
  crowding: CarCrowding[];
}

export interface TripNews {
  sentAt: Instant;
  /** The message replaces all that its feed said before. */
  complete: boolean;
  trips: TripUpdate[];
  vehicles: VehicleUpdate[];
}

const CANCELED = 3;
const DELETED = 7;
const STOPPED_AT = 1;
const CALL_KINDS: Partial<Record<number, CallUpdate['kind']>> = {
  1: 'skipped',
  2: 'no-data',
};
/** By OccupancyStatus, from "empty" to "not accepting passengers". */
const CROWDING = ['low', 'low', 'mid', 'mid', 'high', 'high', 'high'] as const;

/** A field that the sender left out reads as 0, from the prototype. */
const stated = <Message extends object, Field extends keyof Message>(
  message: Message,
  field: Field,
) =>
  Object.hasOwn(message, field) ? (message[field] ?? undefined) : undefined;

function instantFrom(seconds: wire.IFeedHeader['timestamp']) {
  const value = typeof seconds === 'object' ? seconds?.toNumber() : seconds;
  return value ? value * SECOND : undefined;
}

const mention = (
  { trip, timestamp }: wire.ITripUpdate | wire.IVehiclePosition,
  sentAt: Instant,
): TripMention => ({
  tripId: trip?.tripId ?? '',
  startDate: trip?.startDate || undefined,
  startTime: trip?.startTime || undefined,
  observedAt: instantFrom(timestamp) ?? sentAt,
});

const stopEvent = (event?: wire.TripUpdate.IStopTimeEvent | null) =>
  event
    ? { time: instantFrom(event.time), delay: stated(event, 'delay') }
    : undefined;

const callUpdate = (update: wire.TripUpdate.IStopTimeUpdate): CallUpdate => ({
  sequence: stated(update, 'stopSequence'),
  stopId: update.stopId || undefined,
  kind: CALL_KINDS[update.scheduleRelationship ?? 0] ?? 'timed',
  arrival: stopEvent(update.arrival),
  departure: stopEvent(update.departure),
});

function tripUpdate(update: wire.ITripUpdate, sentAt: Instant): TripUpdate {
  const relationship: number = update.trip.scheduleRelationship ?? 0;
  const { tripId, startDate, startTime, observedAt } = mention(update, sentAt);
  return {
    tripId,
    startDate,
    startTime,
    observedAt,
    cancelled: relationship === CANCELED || relationship === DELETED,
    delay: stated(update, 'delay'),
    calls: () => update.stopTimeUpdate?.map(callUpdate) ?? [],
  };
}

type Carriage = wire.VehiclePosition.ICarriageDetails;

function crowdingOf(car: Carriage): CarCrowding {
  const byStatus = CROWDING.at(stated(car, 'occupancyStatus') ?? Infinity);
  const percentage = stated(car, 'occupancyPercentage') ?? -1;
  if (byStatus || percentage < 0) return byStatus ?? 'unknown';
  if (percentage >= 100) return 'high';
  return percentage >= 50 ? 'mid' : 'low';
}

/** Cars count from 1, and a gap voids the list. */
function carCrowding(cars: readonly Carriage[]): CarCrowding[] {
  const inOrder = cars.toSorted(
    (a, b) => (a.carriageSequence ?? 0) - (b.carriageSequence ?? 0),
  );
  return inOrder.every((car, i) => car.carriageSequence === i + 1)
    ? inOrder.map(crowdingOf)
    : [];
}

function vehicleUpdate(
  vehicle: wire.IVehiclePosition,
  sentAt: Instant,
): VehicleUpdate {
  const { position } = vehicle;
  const status: number | undefined = stated(vehicle, 'currentStatus');
  return {
    ...mention(vehicle, sentAt),
    sequence: stated(vehicle, 'currentStopSequence'),
    stopId: vehicle.stopId || undefined,
    stopped: status === STOPPED_AT,
    point: position
      ? { lat: position.latitude, lon: position.longitude }
      : undefined,
    crowding: carCrowding(vehicle.multiCarriageDetails ?? []),
  };
}

/** A message's trip updates and vehicles, with protobuf's defaults and numbers undone. */
export function tripNewsOf(
  { header, entity }: RealtimeMessage,
  receivedAt: Instant,
): TripNews {
  const sentAt = instantFrom(header.timestamp) ?? receivedAt;
  const news: TripNews = {
    sentAt,
    complete: !header.incrementality,
    trips: [],
    vehicles: [],
  };
  for (const { tripUpdate: update, vehicle, isDeleted } of entity ?? []) {
    if (update && isDeleted) {
      news.trips.push({
        ...mention(update, sentAt),
        cancelled: false,
        calls: () => [],
      });
    } else if (update) {
      news.trips.push(tripUpdate(update, sentAt));
    }
    // A vehicle that names no trip is out of service.
    if (vehicle?.trip && !isDeleted) {
      news.vehicles.push(vehicleUpdate(vehicle, sentAt));
    }
  }
  return news;
}
