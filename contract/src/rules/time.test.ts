import { describe, expect, it } from 'vitest';
import {
  formatClock,
  formatDay,
  formatInstant,
  JAPAN,
  parseDay,
  riderDay,
  serviceDayStart,
  weekday,
} from './time';

describe('the rider’s day', () => {
  it.each([
    ['2027-01-16T00:20:00+09:00', '2027-01-15'],
    ['2027-01-16T02:59:59+09:00', '2027-01-15'],
    ['2027-01-16T03:00:00+09:00', '2027-01-16'],
  ])('at %s is %s', (instant, day) => {
    expect(formatDay(riderDay(Date.parse(instant), JAPAN))).toBe(day);
  });
});

it('starts a service day at 23:00 when the clocks go forward that night', () => {
  const zone = 'America/Los_Angeles';
  const start = serviceDayStart(parseDay('2024-03-10'), zone);
  expect(formatInstant(start, zone)).toBe('2024-03-09T23:00:00-08:00');
});

it('shows an instant in the zone asked for', () => {
  expect(formatClock(Date.parse('2027-01-14T23:00:00Z'), JAPAN)).toBe('08:00');
});

it('counts weekdays from Monday', () => {
  expect(weekday(parseDay('2027-01-11'))).toBe(0);
  expect(weekday(parseDay('2027-01-17'))).toBe(6);
});
