import type { CarCrowding } from '@ttr/contract';
import type { PositionT } from '../strings';

const LEVELS = ['low', 'mid', 'high', 'unknown'] as const;

/** 1, 2, 3, 7 as "1–3" and "7". */
function ranges(numbers: readonly number[]): string[] {
  const starts = numbers.filter(number => !numbers.includes(number - 1));
  const ends = numbers.filter(number => !numbers.includes(number + 1));
  return starts.map((start, i) =>
    start === ends[i] ? `${start}` : `${start}–${ends[i]}`,
  );
}

/** One phrase for each level that some car has, emptiest first. */
export function crowdingInWords(
  crowding: readonly CarCrowding[],
  t: PositionT,
) {
  return LEVELS.flatMap(level => {
    const numbers = crowding.flatMap((car, i) =>
      car === level ? [i + 1] : [],
    );
    if (numbers.length === 0) return [];
    const cars =
      numbers.length === crowding.length
        ? t('allCars')
        : t('cars', {
            count: numbers.length,
            cars: ranges(numbers).join(t('listJoin')),
          });
    return [
      { level, words: t('carsAre', { level: t(`crowding.${level}`), cars }) },
    ];
  });
}
