import fc from 'fast-check';
import { block, SHORT_HISTORY } from '../../../../test/card-blocks';
import { historyRowSchema, parseHistory } from './history';

const parse = blocks =>
  parseHistory(blocks.map(hex => [...Buffer.from(hex, 'hex')]));

test('amounts are differences of balances, and the oldest is unknown', () => {
  expect(parse(SHORT_HISTORY)).toEqual([
    { date: '2027-01-12', kind: 'purchase', amount: -160, balance: 3131 },
    { date: '2027-01-12', kind: 'train', amount: -209, balance: 3291 },
    { date: '2026-12-31', kind: 'topUp', amount: 3000, balance: 3500 },
    { date: '2026-12-31', kind: 'issue', amount: null, balance: 500 },
  ]);
});

test('a row with an impossible date or an unknown process keeps its balance', () => {
  expect(parse([block(0x7e, [2027, 2, 30], 20_000)])).toEqual([
    { date: null, kind: 'other', amount: null, balance: 20_000 },
  ]);
});

test('damaged blocks give at most twenty sound rows', () => {
  const anyBlock = fc.array(fc.nat(255), { minLength: 15, maxLength: 17 });
  fc.assert(
    fc.property(fc.array(anyBlock, { maxLength: 90, size: 'max' }), blocks => {
      historyRowSchema.array().max(20).parse(parseHistory(blocks));
    }),
    { seed: 1 },
  );
});
