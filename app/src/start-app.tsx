import type { ComponentType } from 'react';
import { App } from './app.component';
import { watchConnectivity } from './core/backend';
import { restoreClock } from './core/clock';
import { createStore, onFailedWrite } from './core/store';
import { modules } from './modules';
import { commonT } from './shared/i18n';
import { showToast } from './shared/ui';

/** Starts all that runs with or without a screen, and gives the root component. */
export function startApp(): ComponentType {
  const { store, access } = createStore(
    modules.flatMap(module => module.slices ?? []),
  );
  const ready = Promise.all([access.restored, restoreClock()]);

  onFailedWrite(() => showToast(commonT('saveFailed'), 'danger'));
  watchConnectivity();
  modules.forEach(module => module.startUp?.(access));

  return () => <App store={store} ready={ready} />;
}
