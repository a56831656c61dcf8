import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { languageSchema, type Language } from '@ttr/contract';
import { keep } from '../../../core/store';

interface Preferences {
  /** Null follows the phone. */
  language: Language | null;
}

const initialState: Preferences = { language: null };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
  },
  selectors: { selectLanguage: state => state.language },
});

export const { languageChosen } = slice.actions;
export const { selectLanguage } = slice.selectors;

export const keptPreferences = keep(slice, {
  version: 1,
  fields: { language: languageSchema.nullable() },
});
