import { expect, it } from 'vitest';
import { searchFault } from './search-rules';
import { JAPAN } from './time';

const now = Date.parse('2027-01-13T08:00:00+09:00');
const on = time => ({ when: Date.parse(`${time}:00+09:00`) });

it.each([
  [{}, undefined],
  [{ to: 'a' }, 'same-place'],
  [{ via: 'b' }, 'via-is-an-end'],
  [{ modes: [] }, 'no-mode'],
  [on('2027-01-12T00:00'), undefined],
  [on('2027-01-11T23:59'), 'date-out-of-range'],
  [on('2027-03-14T23:59'), undefined],
  [on('2027-03-15T00:00'), 'date-out-of-range'],
])('judges a search with %j as %s', (change, fault) => {
  const search = { from: 'a', to: 'b', when: now, modes: ['rail'], ...change };
  expect(searchFault(search, now, JAPAN)).toBe(fault);
});
