import bindings from 'gtfs-realtime-bindings';
import { at } from './test-backend';

const { FeedMessage } = bindings.transit_realtime;

export const seconds = time => Date.parse(at(time)) / 1000;

/** A position record for a `tinyFeed` imported as `t`; `place` is `B` or `B-C`. */
export function position(trip, place, time, rest = {}) {
  const [from, to] = place.split('-');
  return {
    tripId: `t:${trip}`,
    lineId: 't:Red',
    direction: 'up',
    serviceType: '',
    fromStationId: `t:${from}`,
    toStationId: to && `t:${to}`,
    delayMin: 0,
    destinationId: 'unstated',
    crowding: [],
    observedAt: at(time),
    ...rest,
  };
}

export const encodeRealtime = (timestamp, entities, header = {}) =>
  Buffer.from(
    FeedMessage.encode(
      FeedMessage.fromObject({
        header: { gtfsRealtimeVersion: '2.0', timestamp, ...header },
        entity: entities.map((entity, i) => ({ id: String(i), ...entity })),
      }),
    ).finish(),
  );

/** Ways to feed and read the live state of a backend from `startBackend`. */
export function liveOf({ asEditor, get }, feed = 't') {
  const postBytes = bytes =>
    asEditor('POST', `/admin/realtime?feed=${feed}`, bytes, {
      'content-type': 'application/x-protobuf',
    });
  const trip = id => get('/trip', { tripId: `${feed}:${id}` });
  return {
    postBytes,
    trip,
    post: async (...records) =>
      (await asEditor('POST', '/admin/positions', records)).json(),
    send: async (time, entities, header) =>
      (await postBytes(encodeRealtime(seconds(time), entities, header))).json(),
    trains: (line = 'Red') => get('/positions', { lineId: `${feed}:${line}` }),
    /** Expected arrivals, as `A 08:00, B 08:15`. */
    arrivals: async id =>
      (await trip(id)).calls
        .map(call => `${call.name} ${call.arr.slice(11, 16)}`)
        .join(', '),
  };
}

/** Rows of transfers.txt for trains that run on as others: `[fromTrip, toTrip, station]`. */
export const staySeated = (...links) => ({
  transfers: links.map(([from, to, stop]) => ({
    from_stop_id: stop,
    to_stop_id: stop,
    from_trip_id: from,
    to_trip_id: to,
    transfer_type: 4,
  })),
});
