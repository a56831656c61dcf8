import { ride, route, walk } from '../../../../test/sample-routes';
import { fareParts, surchargeOf } from './fare-parts';

test('rides priced together are one part, and an unknown fare stays unknown', () => {
  const parts = fareParts(
    route('r', [
      ride('A', 'a 08:00 b 08:10', { fare: 120 }),
      ride('B', 'b 08:15 c 09:20', {
        fare: 2880,
        surcharge: 1020,
        fareContinues: true,
      }),
      walk('c 09:20 d 09:25'),
      ride('C', 'd 09:30 e 09:40', { fare: null }),
    ]),
  );
  expect(
    parts.map(part => [
      part.first.fromPlaceId + part.last.toPlaceId,
      part.fare,
      surchargeOf(part),
    ]),
  ).toEqual([
    ['ac', 3000, 1020],
    ['de', null, 0],
  ]);
});
