import { useQuery } from '@tanstack/react-query';
import type { Instant } from '@ttr/contract';
import { useCallback, useMemo } from 'react';
import { useIsVisible } from '../device/visibility.hook';
import type { BackendError } from './backend-error';
import { isOnline, useOnline } from './connectivity';
import { liveQuery, storedQuery, type Resource } from './resource';

export interface Fetched<T> {
  data: T | undefined;
  fetchedAt: Instant | undefined;
  /** The last attempt failed. `data` still holds what came before. */
  error: BackendError | undefined;
  /** There is nothing to show yet, but something may come. */
  isLoading: boolean;
  isFetching: boolean;
  isOffline: boolean;
  refetch: () => Promise<void>;
}

/** The copy stored on the phone at once, then the backend's. Nothing is fetched for a hidden screen. */
export function useResource<T>(
  resource: Resource<T>,
  { enabled = true } = {},
): Fetched<T> {
  const visible = useIsVisible();
  const isOffline = !useOnline();

  const live = useQuery({
    ...liveQuery(resource),
    enabled: enabled && visible,
    refetchInterval: resource.pollMs,
  });
  const stored = useQuery({
    ...storedQuery(resource),
    enabled: enabled && resource.kept !== false && !live.data,
  });

  const { isFetching, refetch: refetchLive } = live;
  const refetch = useCallback(async () => {
    if (isOnline()) await refetchLive();
  }, [refetchLive]);

  const reply = live.data ?? stored.data;
  const error = live.error ?? undefined;
  const awaited = stored.isLoading || (live.isPending && !isOffline);
  const isLoading = enabled && !reply && awaited;

  return useMemo(
    () => ({
      data: reply?.value,
      fetchedAt: reply?.fetchedAt,
      error,
      isLoading,
      isFetching,
      isOffline,
      refetch,
    }),
    [reply, error, isLoading, isFetching, isOffline, refetch],
  );
}
