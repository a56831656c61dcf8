import type { RouteQuery, RouteResults } from '@ttr/contract';
import type { Source } from '../core/source';
import type { Api } from '../http/api';
import type { RecordKind } from '../records';

export interface RouteService {
  readonly hasBikes: Source<boolean>;
  search(query: RouteQuery): Promise<RouteResults>;
  close(): Promise<void>;
}

export const bikeKinds: RecordKind[] = [];

export function openRoutes(_parts: { workers?: number }): RouteService {
  return {
    hasBikes: { current: false },
    search: () => Promise.reject(new Error('Search is not built yet.')),
    close: () => Promise.resolve(),
  };
}

export function routeEndpoints(
  _api: Api,
  _parts: { routes: RouteService },
): void {}
