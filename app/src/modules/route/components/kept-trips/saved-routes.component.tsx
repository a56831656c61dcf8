import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { joinParts } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import {
  Group,
  Row,
  SectionHeader,
  SwipeToDelete,
} from '../../../../shared/ui';
import { routeSpan } from '../../rules/journey';
import {
  savedRouteDeleted,
  savedRoutesCleared,
  selectSavedRoutes,
  type SavedRoute,
} from '../../store/saved-routes.slice';
import { timesText } from '../../wording/route-words';
import { tripName } from '../../wording/search-words';
import { useWords } from '../../wording/words';

function SavedRouteRow({ saved }: { saved: SavedRoute }) {
  const words = useWords();
  const dispatch = useDispatch();
  const { id, label, trip, route } = saved;
  const title = label ?? tripName(words, trip);
  return (
    <SwipeToDelete
      name={title}
      onDelete={() => dispatch(savedRouteDeleted(id))}
    >
      <Row
        icon="bookmark"
        title={title}
        subtitle={joinParts(
          label && tripName(words, trip),
          words.format.day(routeSpan(route).start),
          timesText(words, route),
        )}
        chevron={false}
        onPress={() => navigate('RouteDetail', { saved })}
      />
    </SwipeToDelete>
  );
}

export const SavedRoutes = memo(function SavedRoutes() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const routes = useSelector(selectSavedRoutes);
  if (routes.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('savedRoutes')}
        onClearAll={() => dispatch(savedRoutesCleared())}
      />
      <Group>
        {routes.map(saved => (
          <SavedRouteRow key={saved.id} saved={saved} />
        ))}
      </Group>
    </View>
  );
});
