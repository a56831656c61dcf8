import { useSyncExternalStore } from 'react';

const KEY = 'ttr-editor-token';
const listeners = new Set<() => void>();

/** Kept for this tab alone, so that closing it signs the editor out of a shared computer. */
export const editorToken = (): string | null => sessionStorage.getItem(KEY);

export function setEditorToken(token: string | null): void {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSignedIn = (): boolean =>
  useSyncExternalStore(subscribe, editorToken) !== null;
