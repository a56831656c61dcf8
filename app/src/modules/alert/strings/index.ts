import { defineStrings } from '../../../shared/i18n';
import { en } from './en';
import { ja } from './ja';

export const { useT, t } = defineStrings('alert', { en, ja });
