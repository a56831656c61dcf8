import { ride, route } from '../../../../test/sample-routes';
import { sortRoutes, tagRoutes } from './ranking';

const ROUTES = [
  route('blocked', [ride('A', 'a 08:20 z 08:25', { fare: 100 })], {
    rideable: false,
  }),
  route('unpriced', [ride('B', 'a 08:04 z 08:50', { fare: null })]),
  route('short', [ride('C', 'a 08:15 z 08:35', { fare: 500 })]),
  route('early', [ride('D', 'a 08:00 m 08:10'), ride('E', 'm 08:15 z 08:30')]),
  route('cheap', [ride('F', 'a 08:05 z 08:55', { fare: 150 })]),
];

test.each([
  ['fastest', 'depart', 'early short unpriced cheap blocked'],
  ['fastest', 'first', 'early short unpriced cheap blocked'],
  ['fastest', 'arrive', 'short cheap unpriced early blocked'],
  ['fastest', 'last', 'short cheap unpriced early blocked'],
  ['fewestTransfers', 'depart', 'short unpriced cheap early blocked'],
  ['cheapest', 'depart', 'cheap early short unpriced blocked'],
])('%s, searching by %s', (sort, timeMode, order) => {
  const ids = sortRoutes(ROUTES, sort, timeMode).map(({ id }) => id);
  expect(ids.join(' ')).toBe(order);
});

test('tags go to the best route that can be ridden', () => {
  expect(Object.fromEntries(tagRoutes(ROUTES, 'depart'))).toEqual({
    early: ['fastest'],
    short: ['fewestTransfers'],
    cheap: ['cheapest'],
  });
});

test('a route from an empty bike dock wins no tag', () => {
  const bike = ride(undefined, 'a 08:00 z 08:10', {
    fare: 1,
    bikesAvailable: 0,
  });
  const tags = tagRoutes([...ROUTES, route('bike', [bike])], 'depart');
  expect(tags).toEqual(tagRoutes(ROUTES, 'depart'));
});

test('no route is the cheapest when no fare is known', () => {
  const unpriced = ROUTES.map(each => ({ ...each, fare: null }));
  expect([...tagRoutes(unpriced, 'depart').values()].flat()).toEqual([
    'fastest',
    'fewestTransfers',
  ]);
});
