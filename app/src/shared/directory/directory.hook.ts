import { useEffect, useMemo, useRef } from 'react';
import {
  pinResources,
  refreshResource,
  useResource,
  type Fetched,
  type Resource,
} from '../../core/backend';
import {
  linesResource,
  metaResource,
  operatorsResource,
  stationsResource,
  statusResource,
} from './directory.repository';

export type Directory<T> = Fetched<T[]> & { byId: ReadonlyMap<string, T> };

/** Makes the hook for a list. Its index is built once for each reply, however many screens read it. */
function directoryHook<T>(resource: Resource<T[]>, idOf: (item: T) => string) {
  const none: T[] = [];
  const indexes = new WeakMap<T[], ReadonlyMap<string, T>>();
  const indexOf = (items: T[]) => {
    const index =
      indexes.get(items) ?? new Map(items.map(item => [idOf(item), item]));
    indexes.set(items, index);
    return index;
  };
  return function useDirectory(): Directory<T> {
    const fetched = useResource(resource);
    return useMemo(
      () => ({ ...fetched, byId: indexOf(fetched.data ?? none) }),
      [fetched],
    );
  };
}

export const useMeta = () => useResource(metaResource);
export const useStations = directoryHook(stationsResource, ({ id }) => id);
export const useLines = directoryHook(linesResource, ({ id }) => id);
export const useOperators = directoryHook(operatorsResource, ({ id }) => id);
export const useLineStatuses = directoryHook(
  statusResource,
  ({ lineId }) => lineId,
);

const NAMES = [stationsResource, linesResource, operatorsResource];

/** Keeps the names that every screen needs at hand, offline too, and renews them after an import. */
export function DirectoryUpkeep(): null {
  const version = useMeta().data?.timetable?.version;
  useStations();
  useLines();
  useOperators();

  useEffect(() => pinResources('directory', [metaResource, ...NAMES]), []);

  const known = useRef(version);
  useEffect(() => {
    if (known.current && known.current !== version) {
      NAMES.forEach(resource => void refreshResource(resource));
    }
    known.current = version;
  }, [version]);

  return null;
}
