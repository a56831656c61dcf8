import { geoPlaceId, type Point } from '@ttr/contract';
import { useCallback, useRef } from 'react';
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
  type SearchOptions,
  type Trip,
} from '../rules/search';
import { tripSearched } from '../store/recent-searches.slice';
import { selectOptions } from '../store/search-options.slice';
import { useT } from '../strings';

/** A reply this quick is waited for, so that the results open with no flash of placeholders. */
const QUICK_REPLY_MS = 100;

/** The history changes once it is out of sight, so that no row moves under the rider's finger. */
const SCREEN_CHANGE_MS = 400;

const pause = (time: number) =>
  new Promise<void>(resolve => setTimeout(resolve, time));

async function located(
  search: Search,
  locate: () => Promise<Point | undefined>,
): Promise<Search | undefined> {
  const end = (['from', 'to'] as const).find(each => isHere(search[each]));
  if (!end) return search;
  const point = await locate();
  return point && { ...search, [end]: { id: geoPlaceId(point), name: '' } };
}

async function openResults(search: Search, options: SearchOptions) {
  // The results screen is the one to show a failure.
  const reply = fetchResource(routesFor(search, options)).catch(() => null);
  await Promise.race([reply, pause(QUICK_REPLY_MS)]);
  navigate('RouteResults', { search });
}

/** Opens the results of a search, after finding the rider if it starts or ends where they are. */
export function useStartSearch() {
  const t = useT();
  const dispatch = useDispatch();
  const options = useSelector(selectOptions);
  const { locate, status } = useLocation();
  const starting = useRef(false);

  const start = useCallback(
    async (wanted: Search) => {
      // A double tap starts one search.
      if (starting.current) return;
      starting.current = true;
      const search = await located(wanted, locate);
      if (search) {
        await openResults(search, options);
        setTimeout(
          () => dispatch(tripSearched(search, now())),
          SCREEN_CHANGE_MS,
        );
      } else {
        showToast(t('locationFailed'), 'danger');
      }
      starting.current = false;
    },
    [dispatch, locate, options, t],
  );

  const startNow = useCallback(
    (trip: Trip) => void start({ ...toTrip(trip), ...leavingNow(now()) }),
    [start],
  );

  return { start, startNow, locationStatus: status };
}
