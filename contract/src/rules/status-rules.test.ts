import { expect, it } from 'vitest';
import { firstOutsideHours, isOutdated } from './status-rules';
import { formatInstant, JAPAN, MINUTE } from './time';

it.each([
  ['2027-01-13T21:59:00+09:00', '2027-01-13T21:59:00+09:00', JAPAN],
  ['2027-01-13T22:00:00+09:00', '2027-01-14T06:00:00+09:00', JAPAN],
  ['2027-01-14T05:59:00+09:00', '2027-01-14T06:00:00+09:00', JAPAN],
  [
    '2027-03-13T23:00:00-08:00',
    '2027-03-14T06:00:00-07:00',
    'America/Los_Angeles',
  ],
])('from %s, the first time outside 22:00–06:00 is %s', (from, first, zone) => {
  const instant = firstOutsideHours(
    Date.parse(from),
    { from: '22:00', to: '06:00' },
    zone,
  );
  expect(formatInstant(instant, zone)).toBe(first);
});

it.each([
  ['normal', 9, false],
  ['normal', 10, true],
  ['resumed', 59, false],
  ['resumed', 60, true],
  ['suspended', 600, false],
])(
  'a kept status of %s, %i minutes on, is outdated: %s',
  (state, minutes, outdated) => {
    const at = '2027-01-13T08:00:00+09:00';
    const status = { state, updatedAt: at, checkedAt: at, silent: false };
    expect(isOutdated(status, Date.parse(at) + minutes * MINUTE)).toBe(
      outdated,
    );
  },
);
