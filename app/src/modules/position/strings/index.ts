import { defineStrings, type Translate } from '../../../shared/i18n';
import { en } from './en';
import { ja } from './ja';

export const { useT, t, tIn } = defineStrings('position', { en, ja });
export type PositionT = Translate<typeof en>;
