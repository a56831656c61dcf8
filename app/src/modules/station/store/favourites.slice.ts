import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { idSchema, instantSchema } from '@ttr/contract';
import { z } from 'zod';
import { now } from '../../../core/clock';
import { randomId } from '../../../core/device';
import { keep, listOf } from '../../../core/store';

const favouriteSchema = z.object({
  id: z.string(),
  stationId: idSchema,
  addedAt: instantSchema,
});
export type FavouriteStation = z.infer<typeof favouriteSchema>;

const slice = createSlice({
  name: 'favouriteStations',
  initialState: { favourites: [] as FavouriteStation[] },
  reducers: {
    starred: {
      prepare: (stationId: string) => ({
        payload: {
          id: randomId(),
          stationId,
          addedAt: new Date(now()).toISOString(),
        },
      }),
      reducer({ favourites }, { payload }: PayloadAction<FavouriteStation>) {
        if (favourites.some(f => f.stationId === payload.stationId)) return;
        favourites.push(payload);
      },
    },
    unstarred(state, { payload: stationId }: PayloadAction<string>) {
      state.favourites = state.favourites.filter(
        f => f.stationId !== stationId,
      );
    },
    favouritesCleared(state) {
      state.favourites = [];
    },
  },
  selectors: { selectFavourites: state => state.favourites },
});

export const { starred, unstarred, favouritesCleared } = slice.actions;
export const { selectFavourites } = slice.selectors;

export const keptFavourites = keep(slice, {
  version: 1,
  fields: { favourites: listOf(favouriteSchema) },
});
