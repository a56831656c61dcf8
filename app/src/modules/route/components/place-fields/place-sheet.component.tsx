import { useSelector } from 'react-redux';
import { Group, Row, Sheet } from '../../../../shared/ui';
import { StationPicker } from '../../../station';
import { HERE, isHere, toPlace, type Place } from '../../rules/search';
import { selectRecentSearches } from '../../store/recent-searches.slice';
import { placeName } from '../../wording/search-words';
import { useWords } from '../../wording/words';

export type PlaceRole = 'from' | 'to' | 'via';

const MAX_RECENT_STATIONS = 5;

function useRecentStations(): Place[] {
  const stations = useSelector(selectRecentSearches)
    .flatMap(({ from, to }) => [from, to])
    .filter(place => !isHere(place));
  const distinct = new Map(stations.map(station => [station.id, station]));
  return [...distinct.values()].slice(0, MAX_RECENT_STATIONS);
}

interface Props {
  role: PlaceRole;
  onPick: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSheet({ role, onPick, onClose }: Props) {
  const words = useWords();
  const recent = useRecentStations();
  const suggested = role === 'via' ? recent : [HERE, ...recent];
  return (
    <Sheet
      open
      tall
      scroll={false}
      title={words.t(`choose.${role}`)}
      onClose={onClose}
    >
      <StationPicker
        autoFocus
        onPick={station => onPick(toPlace(station))}
        header={
          <Group>
            {suggested.map(place => (
              <Row
                key={place.id}
                icon={isHere(place) ? 'navigate' : 'time-outline'}
                title={placeName(words, place)}
                chevron={false}
                onPress={() => onPick(place)}
              />
            ))}
          </Group>
        }
      />
    </Sheet>
  );
}
