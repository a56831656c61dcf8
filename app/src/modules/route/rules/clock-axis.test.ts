import { JAPAN, MINUTE } from '@ttr/contract';
import fc from 'fast-check';
import { at, clockOf } from '../../../../test/sample-routes';
import { clockAxis } from './clock-axis';

const RULER = { width: 320, labelWidth: 60, zone: JAPAN };

const spans = (...texts) =>
  texts.map(text => {
    const [start, end] = text.split('-').map(at);
    return { start, end };
  });

const widthOn = (axis, span) => axis.xOf(span.end) - axis.xOf(span.start);

test('similar routes are drawn to one scale, under round times', () => {
  const routes = spans('08:02-08:28', '08:03-08:33', '08:04-08:56');
  const axis = clockAxis(routes, RULER);

  expect(axis.ticks.map(tick => clockOf(tick.at))).toEqual([
    '08:00',
    '08:15',
    '08:30',
    '08:45',
  ]);
  expect(widthOn(axis, routes[2]) / widthOn(axis, routes[0])).toBeCloseTo(2);
  expect(axis.squeezed).toEqual([]);
});

test.each([
  ['arrives last', '08:05-15:05'],
  ['leaves first', '02:20-09:20'],
])('a seven-hour route that %s does not crush the others', (_, slow) => {
  const routes = spans('08:00-09:00', '08:15-09:15', slow);
  const axis = clockAxis(routes, RULER);

  expect(widthOn(axis, routes[0])).toBeGreaterThan(RULER.width / 2);
  expect(widthOn(axis, routes[2])).toBeGreaterThan(widthOn(axis, routes[0]));
  expect(axis.squeezed).toHaveLength(1);
});

test('the hours between two distant departures take little room', () => {
  const routes = spans('08:00-08:30', '14:00-14:30');
  expect(widthOn(clockAxis(routes, RULER), routes[1])).toBeGreaterThan(120);
});

test('ticks run on past midnight', () => {
  const { ticks } = clockAxis(spans('23:30-24:40'), RULER);
  expect(ticks.map(tick => clockOf(tick.at))).toContain('00:15');
});

test('for any routes, time fills the width in order and labels never collide', () => {
  const anySpan = fc.tuple(fc.nat(600), fc.nat(900)).map(([wait, length]) => ({
    start: at('05:00') + wait * MINUTE,
    end: at('05:00') + (wait + length) * MINUTE,
  }));
  fc.assert(
    fc.property(fc.array(anySpan, { minLength: 1, maxLength: 10 }), routes => {
      const { xOf, ticks } = clockAxis(routes, RULER);
      for (const { start, end } of routes) {
        expect(xOf(start)).toBeGreaterThanOrEqual(0);
        expect(xOf(end)).toBeGreaterThanOrEqual(xOf(start));
        expect(xOf(end)).toBeLessThan(RULER.width + 0.001);
      }
      expect(ticks.length).toBeGreaterThan(0);
      ticks.slice(1).forEach((tick, index) => {
        expect(tick.x - ticks[index].x).toBeGreaterThanOrEqual(60);
      });
    }),
    { seed: 1 },
  );
});
