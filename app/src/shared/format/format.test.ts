import { JAPAN } from '@ttr/contract';
import { setClock } from '../../core/clock';
import { createFormat } from './format';

const [en, ja] = [createFormat('en', JAPAN), createFormat('ja', JAPAN)];

test("times are the network's, with a date unless it is the backend's today", () => {
  setClock('Tue, 12 Jan 2027 23:00:00 GMT');
  expect(en.moment('2027-01-12T15:05:00Z')).toBe('00:05');
  expect(en.moment('2027-01-12T14:55:00Z')).toBe('Tue 12 Jan 23:55');
  expect(ja.moment('2027-01-12T14:55:00Z')).toBe('1月12日(火) 23:55');
});

test('durations, amounts and distances', () => {
  expect([59, 60, 135].map(en.duration)).toEqual([
    '59 min',
    '1 h',
    '2 h 15 min',
  ]);
  expect(ja.duration(135)).toBe('2時間15分');
  expect([en.money(11_410), en.money(375, 'USD')]).toEqual([
    '¥11,410',
    '$3.75',
  ]);
  expect([344, 996, 12_340].map(en.distance)).toEqual([
    '340 m',
    '1.0 km',
    '12.3 km',
  ]);
});
