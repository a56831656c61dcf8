import { expect, it } from 'vitest';
import { findLines } from './find-lines';

const operators = new Map([
  ['jr', { name: 'JR東日本', nameEn: 'JR East' }],
  ['keio', { name: '京王', nameEn: 'Keio' }],
]);
const lines = [
  { id: 'bus', name: '中央循環', mode: 'bus', operatorId: 'keio' },
  {
    id: 'rapid',
    name: '中央線快速',
    nameEn: 'Chūō Line (Rapid)',
    code: 'JC',
    mode: 'rail',
    operatorId: 'jr',
  },
  { id: 'inokashira', name: '井の頭線', mode: 'rail', operatorId: 'keio' },
];

it.each([
  ['中央', ['rapid', 'bus']],
  ['chuo rapid', ['rapid']],
  ['ｊｃ', ['rapid']],
  ['京王井の頭', ['inokashira']],
  ['keio 中央', ['bus']],
  [' ', []],
])('finds lines by "%s"', (query, ids) => {
  expect(findLines(query, lines, operators).map(line => line.id)).toEqual(ids);
});
