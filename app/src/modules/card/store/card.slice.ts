import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { instantSchema } from '@ttr/contract';
import { z } from 'zod';
import { keep, listOf } from '../../../core/store';
import { historyRowSchema } from '../felica/history';

const cardReadSchema = z.object({
  id: z.string(),
  /** The card's own id is never stored. */
  cardIdHash: z.string(),
  balance: z.number().int(),
  readAt: instantSchema,
  history: listOf(historyRowSchema),
});
export type CardRead = z.infer<typeof cardReadSchema>;

const initialState: { lastRead: CardRead | null } = { lastRead: null };

const slice = createSlice({
  name: 'card',
  initialState,
  reducers: {
    cardRead(state, { payload }: PayloadAction<CardRead>) {
      state.lastRead = payload;
    },
    cardForgotten: () => initialState,
  },
  selectors: { selectLastRead: state => state.lastRead },
});

export const { cardRead, cardForgotten } = slice.actions;
export const { selectLastRead } = slice.selectors;

export const keptCard = keep(slice, {
  version: 1,
  fields: { lastRead: cardReadSchema.nullable() },
});
