import { JAPAN } from '@ttr/contract';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useMeta } from '../directory';
import { currentLanguage, useLanguage } from '../i18n';
import { createFormat, type Format } from './format';

const FormatContext = createContext(createFormat(currentLanguage(), JAPAN));

export function FormatProvider({ children }: PropsWithChildren) {
  const language = useLanguage();
  const zone = useMeta().data?.timeZone ?? JAPAN;
  const format = useMemo(() => createFormat(language, zone), [language, zone]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export const useFormat = (): Format => useContext(FormatContext);
