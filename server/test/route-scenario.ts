import { routeResultsSchema } from '@ttr/contract';
import { at, startBackend } from './test-backend';
import { tinyFeed } from './tiny-feed';

export const hm = instant => instant.slice(11, 16);
const bare = id => (id.startsWith('geo:') ? 'here' : id.slice(2));

/** A route as one line, such as `A 08:00 Red B 08:10 + B 08:15 Blue C 08:30`; `=` stays seated. */
const brief = ({ legs }) =>
  legs
    .map((leg, i) => {
      const joint = i === 0 ? '' : leg.staySeated ? '= ' : '+ ';
      const by = leg.line?.name ?? leg.mode;
      return `${joint}${bare(leg.fromPlaceId)} ${hm(leg.dep)} ${by} ${bare(leg.toPlaceId)} ${hm(leg.arr)}`;
    })
    .join(' ');

/** A backend on a few trips, with a search that also gives each route as one line. */
export async function network(trips, tables = {}, options = {}) {
  const app = await startBackend({
    feeds: { t: tinyFeed(trips, tables) },
    now: at('07:00'),
    ...options,
  });
  const id = place => (place.startsWith('geo:') ? place : `t:${place}`);
  async function search(from, to, time, more = {}) {
    const reply = await app.get('/routes', {
      from: id(from),
      to: id(to),
      when: at(time),
      ...more,
    });
    const { routes, notice } = routeResultsSchema.parse(reply);
    return { routes, notice, list: routes.map(brief) };
  }
  const publish = (kind, rows) => app.backend.records.publish(kind, rows);
  return { ...app, search, publish };
}

export const seated = (from, to) => ({
  transfers: [
    {
      from_stop_id: '',
      to_stop_id: '',
      from_trip_id: from,
      to_trip_id: to,
      transfer_type: 4,
    },
  ],
});
