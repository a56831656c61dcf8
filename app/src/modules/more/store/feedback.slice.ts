import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { feedbackSchema, instantSchema } from '@ttr/contract';
import { z } from 'zod';
import { keep, listOf } from '../../../core/store';

export const categorySchema = feedbackSchema.shape.category;

const draftSchema = feedbackSchema.extend({
  // Stored words outlive any change to the limits on their length.
  text: z.string(),
  createdAt: instantSchema,
  /** The backend will never take it as it is. */
  refused: z.boolean().optional(),
});
export type FeedbackDraft = z.infer<typeof draftSchema>;

const writingSchema = z.object({
  category: categorySchema,
  text: z.string(),
  attachVersion: z.boolean(),
});
export type Writing = z.infer<typeof writingSchema>;

interface FeedbackState {
  /** The form as the rider left it. */
  writing: Writing;
  /** Oldest first. */
  drafts: FeedbackDraft[];
  /** Attempts that have failed in a row. */
  failures: number;
}

export const BLANK: Writing = {
  category: 'route',
  text: '',
  attachVersion: true,
};

const initialState: FeedbackState = { writing: BLANK, drafts: [], failures: 0 };

const slice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    written(state, { payload }: PayloadAction<Writing>) {
      state.writing = payload;
    },
    queued(state, { payload }: PayloadAction<FeedbackDraft>) {
      state.drafts.push(payload);
      state.writing = BLANK;
      state.failures = 0;
    },
    removed(state, { payload: id }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(draft => draft.id !== id);
      state.failures = 0;
    },
    refused(state, { payload: id }: PayloadAction<string>) {
      const draft = state.drafts.find(one => one.id === id);
      if (draft) draft.refused = true;
      state.failures = 0;
    },
    attemptFailed(state) {
      state.failures++;
    },
    disconnected(state) {
      state.failures = 0;
    },
  },
  selectors: {
    writing: state => state.writing,
    drafts: state => state.drafts,
    nextToSend: state => state.drafts.find(draft => !draft.refused),
    failures: state => state.failures,
  },
});

export const feedbackActions = slice.actions;
export const feedbackSelectors = slice.selectors;

export const keptFeedback = keep(slice, {
  version: 1,
  fields: { writing: writingSchema, drafts: listOf(draftSchema) },
});
