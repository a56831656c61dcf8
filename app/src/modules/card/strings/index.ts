import { defineStrings } from '../../../shared/i18n';
import { en } from './en';
import { ja } from './ja';

export const { t, useT } = defineStrings('card', { en, ja });
