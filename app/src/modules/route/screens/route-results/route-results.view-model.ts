import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import type { Route } from '@ttr/contract';
import { useResource } from '../../../../core/backend';
import { now } from '../../../../core/clock';
import {
  goBack,
  navigate,
  updateParams,
  useScreenParams,
} from '../../../../shared/navigation';
import { useTroubleOf } from '../../hooks/use-trouble.hook';
import { routesFor } from '../../repositories/route.repository';
import type { Sort } from '../../rules/ranking';
import { leavingNow, type Search } from '../../rules/search';
import { selectOptions } from '../../store/search-options.slice';
import type { Lead } from '../../wording/advice';

declare global {
  interface ScreenParams {
    RouteResults: { search: Search };
  }
}

export function useRouteResults() {
  const { search } = useScreenParams('RouteResults');
  const results = useResource(routesFor(search, useSelector(selectOptions)));
  const { fetchedAt = 0 } = results;
  const [sort, setSort] = useState<Sort>('fastest');

  const changeSearch = (changes: Partial<Search>) =>
    updateParams('RouteResults', {
      search: { ...search, isNow: false, ...changes },
    });

  return {
    search,
    results,
    sort,
    setSort,
    troubleOf: useTroubleOf(fetchedAt),
    changeSearch,
    refresh: () =>
      search.isNow ? changeSearch(leavingNow(now())) : results.refetch(),
    follow: (lead: Lead) => {
      if (lead === 'form') goBack();
      else if ('lineId' in lead) navigate('LineStatus', lead);
      else changeSearch(lead.search);
    },
    open: useCallback(
      (route: Route) => navigate('RouteDetail', { search, route, fetchedAt }),
      [search, fetchedAt],
    ),
  };
}
