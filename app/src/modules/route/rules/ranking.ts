import type { Route, TimeMode } from '@ttr/contract';
import { routeSpan } from './journey';

export const SORTS = ['fastest', 'fewestTransfers', 'cheapest'] as const;
export type Sort = (typeof SORTS)[number];

type Measure = (route: Route) => number;

const arrival: Measure = route => routeSpan(route).end;
const earliness: Measure = route => -routeSpan(route).start;
const transfers: Measure = route => route.transfers;
const fare: Measure = route => route.fare ?? Number.MAX_SAFE_INTEGER;
const blocked: Measure = route => (route.rideable ? 0 : 1);

/** What a sort goes by, then what settles its ties. Less is better. */
function measures(sort: Sort, timeMode: TimeMode): [Measure, ...Measure[]] {
  const speed: [Measure, Measure] =
    timeMode === 'arrive' || timeMode === 'last'
      ? [earliness, arrival]
      : [arrival, earliness];
  if (sort === 'fastest') return [...speed, transfers, fare];
  return sort === 'cheapest'
    ? [fare, ...speed, transfers]
    : [transfers, ...speed, fare];
}

/** Best first, and a route that cannot be ridden after all that can. */
export function sortRoutes(
  routes: readonly Route[],
  sort: Sort,
  timeMode: TimeMode,
): Route[] {
  const order = [blocked, ...measures(sort, timeMode)];
  return [...routes].sort((a, b) =>
    order.reduce((lead, measure) => lead || measure(a) - measure(b), 0),
  );
}

/** The sorts that each route wins, by its id. Where all routes tie, winning says nothing. */
export function tagRoutes(
  routes: readonly Route[],
  timeMode: TimeMode,
): Map<string, Sort[]> {
  const rideable = routes.filter(
    route =>
      route.rideable && route.legs.every(leg => leg.bikesAvailable !== 0),
  );
  const tags = new Map<string, Sort[]>();
  for (const sort of SORTS) {
    const [measure] = measures(sort, timeMode);
    const [best, ...rest] = sortRoutes(rideable, sort, timeMode);
    if (best && rest.some(other => measure(other) > measure(best))) {
      tags.set(best.id, [...(tags.get(best.id) ?? []), sort]);
    }
  }
  return tags;
}
