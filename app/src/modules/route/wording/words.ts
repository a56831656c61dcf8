import { useMemo } from 'react';
import { useFormat, type Format } from '../../../shared/format';
import { commonTIn } from '../../../shared/i18n';
import { tIn } from '../strings';

/** All that it takes to put a route into one language. */
export const wordsFor = (format: Format) => ({
  format,
  t: tIn[format.language],
  common: commonTIn[format.language],
});

export type Words = ReturnType<typeof wordsFor>;

export function useWords(): Words {
  const format = useFormat();
  return useMemo(() => wordsFor(format), [format]);
}
