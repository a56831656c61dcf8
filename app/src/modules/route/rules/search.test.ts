import { DAY, JAPAN } from '@ttr/contract';
import { at, ride, route } from '../../../../test/sample-routes';
import { neighbouringTimes, usualTiming } from './search';

test('earlier and later carry on from the routes that can be ridden', () => {
  expect(
    neighbouringTimes([
      route('a', [ride('A', 'a 08:02 z 08:40')]),
      route('b', [ride('B', 'a 08:10 z 08:30')]),
      route('c', [ride('C', 'a 08:20 z 08:25')], { rideable: false }),
    ]),
  ).toEqual({
    earlier: { timeMode: 'arrive', when: at('08:29') },
    later: { timeMode: 'depart', when: at('08:11') },
  });
});

test.each([
  ['first', '04:30', at('04:30')],
  ['first', '22:00', at('22:00') + DAY],
  ['first', '24:20', at('24:20') + DAY],
  ['last', '24:20', at('24:20')],
  ['arrive', '08:07', at('09:00')],
])('the usual time for %s at %s', (timeMode, now, when) => {
  expect(usualTiming(timeMode, at(now), JAPAN).when).toBe(when);
});
