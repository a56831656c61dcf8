import { at, startBackend } from './test-backend';
import { tinyFeed } from './tiny-feed';

/** Red runs through onto Blue, and on to Green. Short shares B–C with Red. Ring is a loop. */
const TRIPS = [
  'Red r1: A 08:00, B 08:05, C 08:10, D 08:15',
  'Red r2 down: D 08:20, C 08:25, B 08:30, A 08:35',
  'Blue b1: D 08:16, E 08:20',
  'Green g1: E 08:21, F 08:30',
  'Short s1: B 09:00, C 09:05, G 09:10',
  'Ring o1: P 08:00, Q 08:05, R 08:10, S 08:15, P 08:20',
  'Bus u1: A 08:00, G 08:30',
];

const through = (from_trip_id, to_trip_id, stop) => ({
  from_stop_id: stop,
  to_stop_id: stop,
  from_trip_id,
  to_trip_id,
  transfer_type: 4,
});

export const statusFeed = () =>
  tinyFeed(TRIPS, {
    transfers: [through('r1', 'b1', 'D'), through('b1', 'g1', 'E')],
    routes: ['Red', 'Blue', 'Green', 'Short', 'Ring', 'Bus'].map(id => ({
      route_id: id,
      agency_id: 'op',
      route_long_name: id,
      route_type: id === 'Bus' ? 3 : 2,
    })),
  });

export const RED = 't:Red';
export const BLUE = 't:Blue';
export const GREEN = 't:Green';

export const tokenOf = (rider: number) => rider.toString(16).padStart(32, 'a');

/** The backend on that network, with the calls that an editor and a phone make. */
export async function startStatusBackend({
  now = '08:00',
  folder = undefined,
} = {}) {
  const feeds = folder ? {} : { t: statusFeed() };
  const server = await startBackend({ feeds, folder, now: at(now) });

  async function succeeded(call) {
    const reply = await call;
    if (reply.statusCode >= 300) throw new Error(reply.body);
    return reply.body ? reply.json() : undefined;
  }
  const path = id => `/admin/incidents/${encodeURIComponent(id)}`;

  return {
    ...server,
    clockTo: time => server.moveClockTo(at(time)),
    publish: (id, state, more = {}) =>
      succeeded(
        server.asEditor('PUT', path(id), { lineIds: [RED], state, ...more }),
      ),
    resolve: id => succeeded(server.asEditor('DELETE', path(id))),
    statusOf: async (lineId = RED) =>
      (await server.get('/status')).find(status => status.lineId === lineId),
    phone(rider = 1) {
      const headers = { authorization: `Bearer ${tokenOf(rider)}` };
      const call = (method, url, body = undefined) =>
        succeeded(server.api.inject({ method, url, headers, body }));
      const messages = (after = 0) =>
        call('GET', `/device/messages?after=${after}`);
      return {
        watch: (lineIds = [RED], more = {}) =>
          call('PUT', '/device', { lineIds, ...more }),
        leave: () => call('DELETE', '/device'),
        messages,
        /** As "08:10 delay". */
        told: async () =>
          (await messages()).map(
            ({ sentAt, state }) => `${sentAt.slice(11, 16)} ${state}`,
          ),
      };
    },
  };
}
