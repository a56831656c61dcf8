import { at, iso, ride, route } from '../../../../test/sample-routes';
import { changeStations, punctuality, railLineIds } from './journey';

const train = more => ride('A', 'a 11:49 b 12:10', more);

test('known fault: a line with no live feed is scheduled, not on time', () => {
  expect(punctuality(train())).toEqual({ kind: 'scheduled' });
  expect(punctuality(train({ live: true }))).toEqual({ kind: 'on-time' });
});

test('a train is late by its departure, or else by its arrival', () => {
  expect(punctuality(train({ scheduledDep: iso('11:46') }))).toEqual({
    kind: 'late',
    minutes: 3,
    due: at('11:46'),
  });
  expect(punctuality(train({ scheduledArr: iso('12:05') }))).toEqual({
    kind: 'late',
    minutes: 5,
    due: at('12:05'),
  });
});

test('staying on board is no change, and only railway lines can be watched', () => {
  const journey = route('r', [
    ride('A', 'a 08:00 b 08:10'),
    ride('B', 'b 08:10 c 08:20', { staySeated: true }),
    ride('bus', 'c 08:25 d 08:30', { mode: 'bus' }),
    ride('A', 'd 08:35 e 08:40'),
  ]);
  expect(changeStations(journey)).toEqual([{ name: 'c' }, { name: 'd' }]);
  expect(railLineIds(journey)).toEqual(['A', 'B']);
});
