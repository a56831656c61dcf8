import { contrast } from '../../../test/contrast';
import { darkTheme, lightTheme, TONES } from './theme';

const PAIRS = [
  ...Object.values(TONES).flatMap(({ ink, fill }) => [
    [ink, fill],
    [ink, 'page'],
    [ink, 'card'],
    ['text', fill],
    ['muted', fill],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

test.each([lightTheme, darkTheme])(
  'text reaches 4.5:1 (dark: $dark)',
  ({ colours }) => {
    expect(
      PAIRS.filter(
        ([ink, fill]) => contrast(colours[ink], colours[fill]) < 4.5,
      ),
    ).toEqual([]);
  },
);
