import { JAPAN } from '@ttr/contract';
import { at, ride, route, walk } from '../../../../test/sample-routes';
import { layOutBar } from './bar-layout';
import { clockAxis } from './clock-axis';

/** Five points a minute, from 08:00. */
const AXIS = clockAxis([{ start: at('08:00'), end: at('09:00') }], {
  width: 300,
  labelWidth: 60,
  zone: JAPAN,
});

const drawn = (...legs) =>
  layOutBar(route('r', legs), AXIS).map(
    ({ kind, x, width }) => `${kind} ${Math.round(x)}-${Math.round(x + width)}`,
  );

test('rides, walks and waits lie at their times', () => {
  expect(
    drawn(
      ride('A', 'a 08:10 b 08:20'),
      walk('b 08:20 c 08:24'),
      ride('B', 'c 08:30 d 08:50'),
    ),
  ).toEqual(['ride 50-100', 'walk 100-120', 'wait 120-150', 'ride 150-250']);
});

test('a through train is unbroken, while even an instant change shows', () => {
  const first = ride('A', 'a 08:00 b 08:20');
  expect(
    drawn(first, ride('B', 'b 08:22 c 08:40', { staySeated: true })),
  ).toEqual(['ride 0-110', 'ride 110-200']);
  expect(drawn(first, ride('B', 'b 08:20 c 08:40'))).toEqual([
    'ride 0-100',
    'wait 100-105',
    'ride 105-200',
  ]);
});

test('a short leg borrows room without moving the arrival', () => {
  expect(
    drawn(ride('A', 'a 08:00 b 08:37'), ride('B', 'b 08:39 c 08:40')),
  ).toEqual(['ride 0-169', 'wait 169-174', 'ride 174-200']);
});

test('a bar never leaves the axis, however short or broken up', () => {
  expect(drawn(ride('A', 'a 08:59 b 09:00'))).toEqual(['ride 279-300']);

  const hops = Array.from({ length: 12 }, (_, hop) =>
    ride('A', `a 08:${10 + hop * 4} b 08:${12 + hop * 4}`),
  );
  const bar = drawn(...hops);
  expect([bar[0], bar.at(-1)]).toEqual(['ride 6-27', 'ride 279-300']);
});
