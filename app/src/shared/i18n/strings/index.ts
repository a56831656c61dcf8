import { defineStrings } from '../catalogue';
import { en } from './en';
import { ja } from './ja';

export const {
  t: commonT,
  tIn: commonTIn,
  useT: useCommonT,
} = defineStrings('common', { en, ja });
