import type { ComponentType } from 'react';
import type { KeptSlice, StoreAccess } from '../core/store';
import type { ScreenName } from './navigation';

/** All that a module adds to the app. */
export interface AppModule {
  screens: Partial<Record<ScreenName, ComponentType>>;
  slices?: KeptSlice[];
  /** Mounted for as long as the app is, outside any screen. */
  Background?: ComponentType;
  /** Runs before the first render, and also when the system launches the app with no screen. */
  startUp?: (store: StoreAccess) => void;
}
