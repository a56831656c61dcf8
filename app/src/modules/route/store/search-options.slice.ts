import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keep } from '../../../core/store';
import {
  optionsSchema,
  USUAL_OPTIONS,
  type SearchOptions,
} from '../rules/search';

const slice = createSlice({
  name: 'searchOptions',
  initialState: { options: USUAL_OPTIONS },
  reducers: {
    optionsChanged(state, { payload }: PayloadAction<Partial<SearchOptions>>) {
      Object.assign(state.options, payload);
    },
  },
  selectors: { selectOptions: state => state.options },
});

export const { optionsChanged } = slice.actions;
export const { selectOptions } = slice.selectors;

export const keptSearchOptions = keep(slice, {
  version: 1,
  fields: { options: optionsSchema },
});
