import type { Route } from '@ttr/contract';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../../core/device';
import { useFormat } from '../../../shared/format';
import { useTheme } from '../../../shared/theme';
import {
  MAX_LABEL_SCALE,
  TICK_LABEL_WIDTH,
} from '../components/route-list/route-list.style';
import { clockAxis, type ClockAxis } from '../rules/clock-axis';
import { routeSpan } from '../rules/journey';

/** The axis for bars that lie inside cards, in a list as wide as the window until it is measured. */
export function useClockAxis(
  routes: readonly Route[] | undefined,
  listWidth: number | undefined,
): ClockAxis | undefined {
  const { zone } = useFormat();
  const { space } = useTheme();
  const window = useWindowDimensions();
  const labelWidth =
    TICK_LABEL_WIDTH * Math.min(useFontScale(), MAX_LABEL_SCALE);
  const marginAndPadding = 2 * space.lg;
  const width = (listWidth ?? window.width) - 2 * marginAndPadding;

  return useMemo(
    () =>
      routes?.length
        ? clockAxis(routes.map(routeSpan), { width, labelWidth, zone })
        : undefined,
    [routes, width, labelWidth, zone],
  );
}
