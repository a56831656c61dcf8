import { calendarDay, MINUTE, type Instant, type Route } from '@ttr/contract';
import { useDispatch, useSelector } from 'react-redux';
import { useOnline, useResource } from '../../../../core/backend';
import { useNow } from '../../../../core/clock';
import { shareText } from '../../../../core/device';
import { useScreenParams } from '../../../../shared/navigation';
import { showToast } from '../../../../shared/ui';
import { useStartSearch } from '../../hooks/use-start-search.hook';
import { useTroubleOf } from '../../hooks/use-trouble.hook';
import { routesFor } from '../../repositories/route.repository';
import { routeSpan } from '../../rules/journey';
import { leavingNow, toTrip, type Search } from '../../rules/search';
import {
  routeSaved,
  savedRouteId,
  selectSavedRoutes,
  type SavedRoute,
} from '../../store/saved-routes.slice';
import { selectOptions } from '../../store/search-options.slice';
import { routeAsText } from '../../wording/route-as-text';
import { useWords } from '../../wording/words';

declare global {
  interface ScreenParams {
    RouteDetail:
      | { search: Search; route: Route; fetchedAt: Instant }
      | { saved: SavedRoute };
  }
}

const LIVE_FOR = 3 * MINUTE;

/** A saved route as it was saved, or a search's route as the latest reply has it. */
function useShownRoute() {
  const params = useScreenParams('RouteDetail');
  const options = useSelector(selectOptions);
  const isSaved = 'saved' in params;
  const opened = isSaved
    ? {
        ...params.saved,
        search: { ...params.saved.trip, ...leavingNow(params.saved.savedAt) },
        fetchedAt: params.saved.savedAt,
      }
    : { ...params, ticket: options.ticket };

  const { data, fetchedAt } = useResource(routesFor(opened.search, options), {
    enabled: !isSaved,
  });
  const routes = isSaved ? undefined : data?.routes;
  const latest = routes?.find(({ id }) => id === opened.route.id);
  return {
    trip: toTrip(opened.search),
    ticket: opened.ticket,
    route: latest ?? opened.route,
    asOf: (latest && fetchedAt) ?? opened.fetchedAt,
    isSaved,
    /** The same search no longer finds it, as when a delay breaks a connection. */
    isOutdated: routes !== undefined && !latest,
  };
}

export function useRouteDetail() {
  const words = useWords();
  const dispatch = useDispatch();
  const online = useOnline();
  const now = useNow(MINUTE);
  const { startNow } = useStartSearch();
  const shown = useShownRoute();
  const { trip, route, ticket, asOf, isSaved, isOutdated } = shown;
  const isLive = !isSaved && !isOutdated && now - asOf < LIVE_FOR;
  const { zone } = words.format;
  const id = savedRouteId(route);

  return {
    ...shown,
    online,
    isToday:
      calendarDay(routeSpan(route).start, zone) === calendarDay(now, zone),
    /** When the route's live data dates from, if it is too old to pass for current. */
    staleSince: isLive ? undefined : asOf,
    troubleOf: useTroubleOf(isLive ? asOf : undefined),
    kept: useSelector(selectSavedRoutes).find(saved => saved.id === id),
    searchNow: () => startNow(trip),
    save: (label: string | undefined) => {
      dispatch(routeSaved({ id, label, trip, route, ticket, savedAt: asOf }));
      showToast(words.t('routeSaved'));
    },
    share: async () => {
      const outcome = await shareText(routeAsText(words, route, ticket));
      if (outcome === 'copied') showToast(words.t('copied'));
      if (outcome === 'failed') showToast(words.t('shareFailed'), 'danger');
    },
  };
}
