import type { DailyHours } from '@ttr/contract';
import { useDispatch, useSelector } from 'react-redux';
import { openAppSettings } from '../../../../core/device';
import { useLines, useOperators } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { showToast } from '../../../../shared/ui';
import {
  pushSwitched,
  quietHoursOf,
  quietHoursSet,
  selectPushSettings,
} from '../../store/push-settings.slice';
import {
  allLinesDropped,
  lineDropped,
  lineMuted,
  linesWatched,
  selectSubscriptions,
} from '../../store/subscriptions.slice';
import { useT } from '../../strings';

export function useNotificationSettings() {
  const dispatch = useDispatch();
  const t = useT();
  const format = useFormat();
  const lines = useLines().byId;
  const operators = useOperators().byId;
  const settings = useSelector(selectPushSettings);

  const subscriptions = useSelector(selectSubscriptions).map(
    ({ lineId, enabled }) => {
      const line = lines.get(lineId);
      const operator = line && operators.get(line.operatorId);
      return {
        lineId,
        line,
        enabled,
        name: line ? format.name(line) : t('unknownLine'),
        operatorName: operator && format.name(operator),
        setEnabled: (on: boolean) =>
          dispatch(on ? linesWatched([lineId]) : lineMuted(lineId)),
        remove: () => dispatch(lineDropped(lineId)),
      };
    },
  );

  return {
    settings,
    subscriptions,
    quietHours: quietHoursOf(settings),
    setPush: (on: boolean) => dispatch(pushSwitched(on)),
    setQuietHours: (hours: DailyHours | undefined) =>
      dispatch(quietHoursSet(hours)),
    openSystemSettings: async () => {
      if (!(await openAppSettings()))
        showToast(t('refused.browser'), 'neutral');
    },
    clearAll: () => dispatch(allLinesDropped()),
  };
}
