import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Group,
  Row,
  SectionHeader,
  SwipeToDelete,
} from '../../../../shared/ui';
import type { Trip } from '../../rules/search';
import {
  recentSearchDeleted,
  recentSearchesCleared,
  selectRecentSearches,
} from '../../store/recent-searches.slice';
import { tripConditions, tripName } from '../../wording/search-words';
import { useWords } from '../../wording/words';

interface Props {
  disabled: boolean;
  onRepeat: (trip: Trip) => void;
}

export const RecentSearches = memo(function RecentSearches({
  disabled,
  onRepeat,
}: Props) {
  const words = useWords();
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);
  if (searches.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={words.t('recentSearches')}
        onClearAll={() => dispatch(recentSearchesCleared())}
      />
      <Group>
        {searches.map(search => (
          <SwipeToDelete
            key={search.id}
            name={tripName(words, search)}
            onDelete={() => dispatch(recentSearchDeleted(search.id))}
          >
            <Row
              icon="time-outline"
              title={tripName(words, search)}
              subtitle={tripConditions(words, search)}
              chevron={false}
              disabled={disabled}
              onPress={() => onRepeat(search)}
            />
          </SwipeToDelete>
        ))}
      </Group>
    </View>
  );
});
