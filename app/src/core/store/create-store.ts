import { configureStore, type Dispatch, type Store } from '@reduxjs/toolkit';
import { PERSIST, FLUSH, persistStore, REHYDRATE } from 'redux-persist';
import type { KeptSlice } from './keep';

/** The store, for code that runs outside React. */
export interface StoreAccess {
  select: <T>(selector: (state: never) => T) => T;
  dispatch: Dispatch;
  subscribe: (listener: () => void) => () => void;
  /** Settles once what the rider kept has been read back. */
  restored: Promise<void>;
  /** Settles once every change so far is written. */
  flush: () => Promise<void>;
}

export function createStore(slices: KeptSlice[]): {
  store: Store;
  access: StoreAccess;
} {
  const store = configureStore({
    reducer: Object.fromEntries(
      slices.map(({ name, reducer }) => [name, reducer]),
    ),
    middleware: defaults =>
      defaults({
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE, FLUSH] },
      }),
  });

  let onRestored: () => void;
  const restored = new Promise<void>(resolve => (onRestored = resolve));
  const persistor = persistStore(store, null, () => onRestored());

  return {
    store,
    access: {
      select: selector => selector(store.getState() as never),
      dispatch: store.dispatch,
      subscribe: listener => store.subscribe(listener),
      restored,
      async flush() {
        await persistor.flush();
      },
    },
  };
}
