import type { Route, TimeMode } from '@ttr/contract';
import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import type { ClockAxis } from '../../rules/clock-axis';
import type { TroubleOf } from '../../rules/journey';
import { sortRoutes, tagRoutes, type Sort } from '../../rules/ranking';
import { useT } from '../../strings';
import { RouteCard } from '../route-card/route-card.component';
import { useStyles } from './route-list.style';

/** These cards are drawn first, and the rest a moment later. */
const FIRST_SCREENFUL = 5;

interface Props {
  routes: readonly Route[];
  axis: ClockAxis;
  sort: Sort;
  timeMode: TimeMode;
  troubleOf: TroubleOf;
  onOpen: (route: Route) => void;
}

export const RouteList = memo(function RouteList({
  routes,
  sort,
  timeMode,
  ...card
}: Props) {
  const t = useT();
  const styles = useStyles();
  const tags = useMemo(() => tagRoutes(routes, timeMode), [routes, timeMode]);
  const count = useDeferredValue(routes.length, FIRST_SCREENFUL);
  const shown = sortRoutes(routes, sort, timeMode).slice(0, count);
  return (
    <View
      role="group"
      aria-busy={count < routes.length}
      aria-label={t('routes')}
      style={styles.cards}
    >
      {shown.map(route => (
        <RouteCard
          key={route.id}
          route={route}
          tags={tags.get(route.id)}
          {...card}
        />
      ))}
    </View>
  );
});
