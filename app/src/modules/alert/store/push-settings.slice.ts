import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clockTimeSchema, type DailyHours } from '@ttr/contract';
import { z } from 'zod';
import { keep } from '../../../core/store';
import { linesWatched } from './subscriptions.slice';

export interface PushSettings {
  pushEnabled: boolean;
  /** The rider turned the master switch off, so watching a line must not turn it on. */
  optedOut: boolean;
  quietStart: string | null;
  quietEnd: string | null;
  deviceToken: string | null;
  /** The last inbox message that was dealt with. */
  cursor: number;
  /** The system refused permission. */
  refused: boolean;
  /** The backend has yet to learn of the latest settings. */
  unsent: boolean;
}

const initialState: PushSettings = {
  pushEnabled: false,
  optedOut: false,
  quietStart: null,
  quietEnd: null,
  deviceToken: null,
  cursor: 0,
  refused: false,
  unsent: false,
};

const slice = createSlice({
  name: 'pushSettings',
  initialState,
  reducers: {
    pushSwitched(state, { payload: on }: PayloadAction<boolean>) {
      state.pushEnabled = on;
      state.optedOut = !on;
      state.refused = false;
    },
    pushRefused(state) {
      state.pushEnabled = false;
      state.refused = true;
    },
    quietHoursSet(state, { payload }: PayloadAction<DailyHours | undefined>) {
      state.quietStart = payload?.from ?? null;
      state.quietEnd = payload?.to ?? null;
    },
    tokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.deviceToken = payload;
      state.cursor = 0;
    },
    cursorMoved(state, { payload }: PayloadAction<number>) {
      state.cursor = payload;
    },
    settingsSent(state, { payload: arrived }: PayloadAction<boolean>) {
      state.unsent = !arrived;
    },
  },
  extraReducers: builder =>
    builder.addCase(linesWatched, state => {
      if (state.optedOut) return;
      state.pushEnabled = true;
      state.refused = false;
    }),
  selectors: { selectPushSettings: state => state },
});

export const {
  pushSwitched,
  pushRefused,
  quietHoursSet,
  tokenChanged,
  cursorMoved,
  settingsSent,
} = slice.actions;
export const { selectPushSettings } = slice.selectors;

export const quietHoursOf = ({
  quietStart,
  quietEnd,
}: PushSettings): DailyHours | undefined =>
  quietStart && quietEnd ? { from: quietStart, to: quietEnd } : undefined;

export const keptPushSettings = keep(slice, {
  version: 1,
  fields: {
    pushEnabled: z.boolean(),
    optedOut: z.boolean(),
    quietStart: clockTimeSchema.nullable(),
    quietEnd: clockTimeSchema.nullable(),
    deviceToken: z.string().nullable(),
    cursor: z.number().int(),
    refused: z.boolean(),
  },
});
