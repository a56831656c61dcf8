import { defineStrings } from './catalogue';

test('counts read correctly without Intl.PluralRules, as on Hermes', () => {
  jest.replaceProperty(global, 'Intl', {});
  const { tIn } = defineStrings('test', {
    en: { stops: '{{count}} stops', stops_one: '{{count}} stop' },
    ja: { stops: '{{count}}駅' },
  });
  expect([0, 1, 2].map(count => tIn.en('stops', { count }))).toEqual([
    '0 stops',
    '1 stop',
    '2 stops',
  ]);
  expect(tIn.ja('stops', { count: 1 })).toBe('1駅');
  jest.restoreAllMocks();
});
