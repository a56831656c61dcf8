import { defineStrings, type Translate } from '../../../shared/i18n';
import { en } from './en';
import { ja } from './ja';

export const { useT, tIn } = defineStrings('station', { en, ja });
export type StationT = Translate<typeof en>;
