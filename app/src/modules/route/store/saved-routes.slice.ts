import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { routeSchema, ticketSchema, type Route } from '@ttr/contract';
import { z } from 'zod';
import { keep, listOf } from '../../../core/store';
import { tripSchema } from '../rules/search';

const savedRouteSchema = z.object({
  id: z.string(),
  label: z.string().optional(),
  trip: tripSchema,
  /** As it stood when it was saved, delays and all. */
  route: routeSchema,
  ticket: ticketSchema,
  savedAt: z.number(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

/** The same trains on the same day are one saved route, however late they run. */
export const savedRouteId = ({ id, legs }: Route): string =>
  `${id}@${legs.find(leg => leg.serviceDate)?.serviceDate ?? ''}`;

const slice = createSlice({
  name: 'savedRoutes',
  initialState: { routes: [] as SavedRoute[] },
  reducers: {
    routeSaved(state, { payload }: PayloadAction<SavedRoute>) {
      const index = state.routes.findIndex(({ id }) => id === payload.id);
      if (index < 0) state.routes.unshift(payload);
      else state.routes[index] = payload;
    },
    savedRouteDeleted(state, { payload }: PayloadAction<string>) {
      state.routes = state.routes.filter(({ id }) => id !== payload);
    },
    savedRoutesCleared(state) {
      state.routes = [];
    },
  },
  selectors: { selectSavedRoutes: state => state.routes },
});

export const { routeSaved, savedRouteDeleted, savedRoutesCleared } =
  slice.actions;
export const { selectSavedRoutes } = slice.selectors;

export const keptSavedRoutes = keep(slice, {
  version: 1,
  fields: { routes: listOf(savedRouteSchema) },
});
