import type { Station } from '@ttr/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useStations } from '../../../../shared/directory';
import { Group, SearchField, SectionHeader, Text } from '../../../../shared/ui';
import { selectFavourites } from '../../store/favourites.slice';
import { useT } from '../../strings';
import { StationRow } from '../station-row/station-row.component';
import { useStyles } from './station-picker.style';
import { StationResults } from './station-results.component';

interface Props {
  onPick: (station: Station) => void;
  label?: string;
  autoFocus?: boolean;
  /** Rows above the favourites, while nothing is typed. */
  header?: ReactNode;
  /** Takes the place of the plain list of favourites. */
  favourites?: ReactNode;
}

function Favourites({ onPick }: Pick<Props, 'onPick'>) {
  const t = useT();
  const { byId } = useStations();
  const stations = useSelector(selectFavourites).flatMap(
    ({ stationId }) => byId.get(stationId) ?? [],
  );
  if (stations.length === 0) {
    return (
      <Text variant="secondary" colour="muted" centred>
        {t('typeToSearch')}
      </Text>
    );
  }
  return (
    <>
      <SectionHeader title={t('favourites')} />
      <Group>
        {stations.map(station => (
          <StationRow
            key={station.id}
            station={station}
            onPick={onPick}
            starred
          />
        ))}
      </Group>
    </>
  );
}

/** A search field over its results. It fills its parent, and works offline. */
export function StationPicker({
  onPick,
  label,
  autoFocus,
  header,
  favourites,
}: Props) {
  const t = useT();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.picker}>
      <View style={styles.field}>
        <SearchField
          value={query}
          onChange={setQuery}
          label={label ?? t('searchLabel')}
          autoFocus={autoFocus}
        />
      </View>
      <StationResults query={query} onPick={onPick}>
        <View style={styles.suggestions}>
          {header}
          {favourites ?? <Favourites onPick={onPick} />}
        </View>
      </StationResults>
    </View>
  );
}
