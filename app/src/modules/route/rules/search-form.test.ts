import { DAY, JAPAN } from '@ttr/contract';
import { at } from '../../../../test/sample-routes';
import { HERE } from './search';
import { searchFormSchema } from './search-form';

const NOW = at('08:00');
const NAKANO = { id: 'nakano', name: '中野' };
const TOKYO = { id: 'tokyo', name: '東京' };

const submit = changes =>
  searchFormSchema(() => NOW, JAPAN).safeParse({
    from: NAKANO,
    to: TOKYO,
    via: null,
    modes: ['rail'],
    timeMode: 'depart',
    when: null,
    ...changes,
  });

test('"now" is read when the form is sent', () => {
  expect(submit({}).data).toMatchObject({ when: NOW, isNow: true });
});

test.each([
  [{ from: null, to: null }, 'from: no-origin, to: no-destination'],
  [{ to: NAKANO }, 'to: same-place'],
  [{ from: HERE, to: HERE }, 'to: same-place'],
  [{ via: TOKYO }, 'via: via-is-an-end'],
  [{ when: NOW - 2 * DAY }, 'when: date-out-of-range'],
  [{ when: NOW + 61 * DAY }, 'when: date-out-of-range'],
  [{ modes: [] }, 'modes: no-mode'],
])('%j is refused beside its field', (changes, faults) => {
  const { issues } = submit(changes).error;
  expect(
    issues.map(({ path, message }) => `${path}: ${message}`).join(', '),
  ).toBe(faults);
});
