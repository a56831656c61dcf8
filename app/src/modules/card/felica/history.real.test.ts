import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseHistory } from './history';

const cards = JSON.parse(
  readFileSync(join(process.env.TTR_REAL_DATA, 'data/card-history.json')),
);

const KINDS = {
  新規: 'issue',
  きっぷ購入: 'ticket',
  物販: 'purchase',
  自動改札出場: 'train',
  SFチャージ: 'topUp',
};

test.each(cards)('reads the card from $source', card => {
  const blocks =
    card.order === 'oldest first' ? [...card.blocks].reverse() : card.blocks;
  const used = blocks.filter(block => block.expected);
  const rows = parseHistory(
    blocks.map(({ hex }) => [...Buffer.from(hex, 'hex')]),
  );

  expect(rows).toHaveLength(used.length);
  expect(rows[0].balance).toBe(card.balance ?? used[0].expected.balance);
  expect(rows.at(-1).amount).toBeNull();
  used.forEach(({ expected: { date, balance, process, fare } }, index) => {
    expect(rows[index].kind).not.toBe('other');
    if (date) {
      expect(rows[index]).toMatchObject({
        date,
        balance,
        kind: KINDS[process],
      });
    }
    if (fare !== undefined && index < used.length - 1) {
      expect(rows[index].amount + fare).toBe(0);
    }
  });
});
