export { defineStrings, type Translate, type Translation } from './catalogue';
export {
  chooseLanguage,
  currentLanguage,
  onLanguageChange,
  useLanguage,
} from './language';
export { commonT, commonTIn, useCommonT } from './strings';
