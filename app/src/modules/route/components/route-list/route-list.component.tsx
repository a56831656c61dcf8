import type { Route, TimeMode } from '@ttr/contract';
import { memo } from 'react';
import { View } from 'react-native';
import type { ClockAxis } from '../../rules/clock-axis';
import type { TroubleOf } from '../../rules/journey';
import { sortRoutes, tagRoutes, type Sort } from '../../rules/ranking';
import { useT } from '../../strings';
import { RouteCard } from '../route-card/route-card.component';
import { useStyles } from './route-list.style';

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
  const tags = tagRoutes(routes, timeMode);
  return (
    <View role="group" aria-label={t('routes')} style={styles.cards}>
      {sortRoutes(routes, sort, timeMode).map(route => (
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
