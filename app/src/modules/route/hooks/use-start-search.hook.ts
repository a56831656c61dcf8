import { geoPlaceId } from '@ttr/contract';
import { useDispatch, useSelector } from 'react-redux';
import { fetchResource } from '../../../core/backend';
import { now } from '../../../core/clock';
import { useLocation } from '../../../core/device';
import { navigate } from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';
import { routesFor } from '../repositories/route.repository';
import {
  isHere,
  leavingNow,
  toTrip,
  type Search,
  type Trip,
} from '../rules/search';
import { tripSearched } from '../store/recent-searches.slice';
import { selectOptions } from '../store/search-options.slice';
import { useT } from '../strings';

/** Opens the results of a search, after finding the rider if it starts or ends where they are. */
export function useStartSearch() {
  const t = useT();
  const dispatch = useDispatch();
  const options = useSelector(selectOptions);
  const { locate, status } = useLocation();

  async function located(search: Search): Promise<Search | undefined> {
    const end = (['from', 'to'] as const).find(each => isHere(search[each]));
    if (!end) return search;
    const point = await locate();
    return point && { ...search, [end]: { id: geoPlaceId(point), name: '' } };
  }

  async function start(wanted: Search) {
    const search = await located(wanted);
    if (!search) return showToast(t('locationFailed'), 'danger');
    // The backend searches while the screen opens, which then shows any failure.
    fetchResource(routesFor(search, options)).catch(() => undefined);
    navigate('RouteResults', { search });
    dispatch(tripSearched(search, now()));
  }

  return {
    start,
    startNow: (trip: Trip) =>
      void start({ ...toTrip(trip), ...leavingNow(now()) }),
    locationStatus: status,
  };
}
