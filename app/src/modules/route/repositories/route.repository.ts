import { routeResultsSchema, SECOND, type RouteResults } from '@ttr/contract';
import type { Resource } from '../../../core/backend';
import type { Search, SearchOptions } from '../rules/search';

/** Every term is in the resource's key, so a reply can only ever show under the search that asked for it. */
export const routesFor = (
  { from, to, via, modes, timeMode, when }: Search,
  { walkPace, ticket, avoidHighSpeed, avoidPaidExpress }: SearchOptions,
): Resource<RouteResults> => ({
  path: '/routes',
  params: {
    from: from.id,
    to: to.id,
    via: via?.id,
    when: new Date(when).toISOString(),
    modes: modes.join(),
    timeMode,
    walkPace,
    ticket,
    avoidHighSpeed: String(avoidHighSpeed),
    avoidPaidExpress: String(avoidPaidExpress),
  },
  schema: routeResultsSchema,
  timeoutMs: 10 * SECOND,
  pollMs: 30 * SECOND,
  retry: false,
  kept: false,
});
