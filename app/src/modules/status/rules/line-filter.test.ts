import { byOperator, matching, ofKind, scopesOf } from './line-filter';

const METRO = {
  id: 'metro',
  name: '東京メトロ',
  nameEn: 'Tokyo Metro',
  kind: 'subway',
};
const TOEI = { id: 'toei', name: '都営', nameEn: 'Toei', kind: 'municipal' };
const JR = { id: 'jr', name: 'JR東日本', kind: 'jr' };

const entry = (operator, name, nameEn, kind, state, area = 'partner') => ({
  operator,
  line: { name, nameEn, kind, area },
  status: { state },
});
const ENTRIES = [
  entry(JR, '山手線', 'Yamanote', 'jr', 'normal', 'kanto'),
  entry(METRO, '銀座線', 'Ginza', 'subway', 'normal'),
  entry(METRO, '丸ノ内線', 'Marunouchi', 'subway', 'delay'),
  entry(TOEI, '大江戸線', 'Oedo', 'subway', 'suspended'),
  entry(TOEI, '荒川線', 'Arakawa', 'municipal', 'normal'),
];
const names = entries => entries.map(({ line }) => line.nameEn);

it('puts the worst line, and its operator, first', () => {
  expect(byOperator(ENTRIES).map(names)).toEqual([
    ['Oedo', 'Arakawa'],
    ['Marunouchi', 'Ginza'],
    ['Yamanote'],
  ]);
});

it('offers only the areas that have lines, and counts the affected ones', () => {
  expect(scopesOf(ENTRIES)).toEqual([
    { scope: 'disrupted', count: 2 },
    { scope: 'kanto', count: 0 },
    { scope: 'partner', count: 2 },
  ]);
});

it('counts a city’s subway as a subway and as municipal', () => {
  expect(names(ofKind(ENTRIES, 'subway'))).toEqual([
    'Ginza',
    'Marunouchi',
    'Oedo',
  ]);
  expect(names(ofKind(ENTRIES, 'municipal'))).toEqual(['Oedo', 'Arakawa']);
});

it.each([
  ['丸の内', ['Marunouchi']],
  ['Ōedo', ['Oedo']],
  ['めとろ　銀座', ['Ginza']],
  ['ＪＲ', ['Yamanote']],
])('finds %s', (query, found) => {
  expect(names(matching(ENTRIES, query))).toEqual(found);
});
