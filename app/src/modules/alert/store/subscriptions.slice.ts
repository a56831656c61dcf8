import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { now } from '../../../core/clock';
import { keep, listOf } from '../../../core/store';

const subscriptionSchema = z.object({
  id: z.string(),
  lineId: z.string(),
  enabled: z.boolean(),
  createdAt: z.string(),
});
export type LineSubscription = z.infer<typeof subscriptionSchema>;

const slice = createSlice({
  name: 'subscriptions',
  initialState: { all: [] as LineSubscription[] },
  reducers: create => ({
    linesWatched: create.preparedReducer(
      (lineIds: readonly string[]) => ({
        payload: { lineIds, createdAt: new Date(now()).toISOString() },
      }),
      ({ all }, { payload: { lineIds, createdAt } }) => {
        for (const lineId of lineIds) {
          const known = all.find(one => one.lineId === lineId);
          if (known) known.enabled = true;
          else all.push({ id: lineId, lineId, enabled: true, createdAt });
        }
      },
    ),
    lineMuted: create.reducer(({ all }, { payload }: PayloadAction<string>) => {
      const known = all.find(one => one.lineId === payload);
      if (known) known.enabled = false;
    }),
    lineDropped: create.reducer((state, { payload }: PayloadAction<string>) => {
      state.all = state.all.filter(one => one.lineId !== payload);
    }),
    allLinesDropped: create.reducer(state => {
      state.all = [];
    }),
  }),
  selectors: { selectSubscriptions: state => state.all },
});

export const { linesWatched, lineMuted, lineDropped, allLinesDropped } =
  slice.actions;
export const { selectSubscriptions } = slice.selectors;

export const enabledLineIds = (all: readonly LineSubscription[]): string[] =>
  all.filter(one => one.enabled).map(one => one.lineId);

export const keptSubscriptions = keep(slice, {
  version: 1,
  fields: { all: listOf(subscriptionSchema) },
});
