import { expect, it } from 'vitest';
import { startBackend } from '../../../test/test-backend';
import { tinyFeed } from '../../../test/tiny-feed';

it('walks between two stations whose nearest stops lie within the radius', async () => {
  const feed = tinyFeed(
    ['Red r1: A 08:05, B1 08:10', 'Blue b1: C1 08:30, D 08:40'],
    {
      stops: `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
A,A,35.1,139,0,
B,B,35.002,139,1,
B1,B,35.001,139,0,B
C,C,34.997,139,1,
C1,C,34.998,139,0,C
D,D,34.9,139,0,`,
    },
  );
  const { get } = await startBackend({ feeds: { t: feed } });
  const { routes } = await get('/routes', { from: 't:A', to: 't:D' });
  expect(routes[0].legs.map(leg => leg.mode)).toEqual(['rail', 'walk', 'rail']);
});
