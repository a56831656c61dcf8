import { describe, expect, it } from 'vitest';
import { readBoolean, readDate, readInstant, readNumber, readTime } from '.';

describe('numbers', () => {
  it.each([
    ['１２', true, 12],
    ['1,320', true, 1320],
    ['¥1,320', true, 1320],
    ['150円', true, 150],
    ['007', true, 7],
    ['−3', true, -3],
    ['35,6812', false, 35.6812],
    ['1,234.5', false, 1234.5],
    ['0,125', false, 0.125],
    ['1.320', false, 1.32],
  ])('reads %s', (cell, whole, value) => {
    expect(readNumber(cell, whole)).toEqual({ value });
  });

  it.each([
    ['1.000', true, 'two ways'],
    ['35,681', false, 'two ways'],
    ['0x10', true, 'not a number'],
    ['Infinity', false, 'not a number'],
    ['3 or 4', true, 'not a number'],
  ])('refuses %s', (cell, whole, cause) => {
    expect(readNumber(cell, whole).causeEn).toContain(cause);
  });
});

describe('instants', () => {
  it.each([
    '2027/1/6 9:00',
    '2027-01-06 09:00:00',
    '2027-01-06T09:00',
    '２０２７／１／６　９：００',
    '2027年1月6日(水) 9時00分',
    '2027-01-06T00:00Z',
    '2027-01-06T00:00:00.000Z',
    '2027-01-05T20:30:00-03:30',
    '2027-01-06 09:00:00 +0900',
    '2027-01-06 01:00:00+01:00',
  ])('reads %s in the network’s zone', cell => {
    expect(readInstant(cell, 'Asia/Tokyo')).toEqual({
      value: '2027-01-06T09:00:00+09:00',
    });
  });

  it('reads the small hours as railways write them', () => {
    expect(readInstant('2027/1/6 25:10', 'Asia/Tokyo').value).toBe(
      '2027-01-07T01:10:00+09:00',
    );
  });

  it('follows daylight saving', () => {
    expect(readInstant('2027/7/1 9:00', 'America/Los_Angeles').value).toBe(
      '2027-07-01T09:00:00-07:00',
    );
  });

  it.each([
    '01/02/2027',
    '2027/2/30',
    '2027/1/6 9:60',
    '46393.375',
    '2027/1/123',
  ])('refuses %s', cell => {
    expect(readInstant(cell, 'Asia/Tokyo').causeEn).toContain('year first');
  });
});

it('reads dates, times and truth as a spreadsheet rewrites them', () => {
  expect(readDate('2027/1/6 0:00').value).toBe('2027-01-06');
  expect(readTime('5:00:00').value).toBe('05:00');
  expect(readBoolean('TRUE').value).toBe(true);
  expect(readBoolean('×').value).toBe(false);
  expect(readBoolean('maybe').causeEn).toContain('neither');
});
