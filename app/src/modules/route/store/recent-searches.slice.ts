import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@ttr/contract';
import { z } from 'zod';
import { keep, listOf } from '../../../core/store';
import { toTrip, tripSchema, type Trip } from '../rules/search';

const MAX_RECENT_SEARCHES = 20;

const recentSearchSchema = tripSchema.extend({
  id: z.string(),
  searchedAt: z.number(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** A trip is listed once, with the modes that it was last searched by. */
function toRecentSearch(searched: Trip, searchedAt: Instant): RecentSearch {
  const trip = toTrip(searched);
  const id = JSON.stringify([trip.from.id, trip.via?.id, trip.to.id]);
  return { ...trip, id, searchedAt };
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] as RecentSearch[] },
  reducers: {
    tripSearched: {
      prepare: (trip: Trip, at: Instant) => ({
        payload: toRecentSearch(trip, at),
      }),
      reducer(state, { payload }: PayloadAction<RecentSearch>) {
        const others = state.searches.filter(({ id }) => id !== payload.id);
        state.searches = [payload, ...others].slice(0, MAX_RECENT_SEARCHES);
      },
    },
    recentSearchDeleted(state, { payload }: PayloadAction<string>) {
      state.searches = state.searches.filter(({ id }) => id !== payload);
    },
    recentSearchesCleared(state) {
      state.searches = [];
    },
  },
  selectors: { selectRecentSearches: state => state.searches },
});

export const { tripSearched, recentSearchDeleted, recentSearchesCleared } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;

export const keptRecentSearches = keep(recentSearchesSlice, {
  version: 1,
  fields: { searches: listOf(recentSearchSchema) },
});
