import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../../shared/ui';
import { selectPushSettings } from '../store/push-settings.slice';
import {
  enabledLineIds,
  lineDropped,
  linesWatched,
  selectSubscriptions,
} from '../store/subscriptions.slice';
import { useT } from '../strings';

/** Watching a line also turns notifications on, unless the rider has turned them off. */
export function useWatchLines(lineIds: readonly string[]) {
  const dispatch = useDispatch();
  const t = useT();
  const watched = enabledLineIds(useSelector(selectSubscriptions));
  const { optedOut } = useSelector(selectPushSettings);

  return {
    watching: lineIds.length > 0 && lineIds.every(id => watched.includes(id)),
    watch: () => {
      dispatch(linesWatched(lineIds));
      if (optedOut) showToast(t('watching.muted'), 'warning');
      else showToast(t('watching', { count: new Set(lineIds).size }));
    },
    unwatch: () => {
      lineIds.forEach(id => dispatch(lineDropped(id)));
      showToast(t('unwatched'), 'neutral');
    },
  };
}

/** The rider's lines, including those whose alerts are switched off. */
export const useSubscriptions = () => useSelector(selectSubscriptions);
