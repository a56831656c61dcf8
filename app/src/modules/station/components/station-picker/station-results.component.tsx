import type { Station } from '@ttr/contract';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStations } from '../../../../shared/directory';
import {
  EmptyState,
  GroupItem,
  QueryView,
  Skeleton,
  useListProps,
} from '../../../../shared/ui';
import { useStationSearch } from '../../hooks/use-station-search.hook';
import { useT } from '../../strings';
import { StationRow } from '../station-row/station-row.component';

interface Props {
  query: string;
  onPick: (station: Station) => void;
  /** Shown until something is typed. */
  children: ReactElement;
}

function NothingFound({
  query,
  isIndexing,
}: {
  query: string;
  isIndexing: boolean;
}) {
  const t = useT();
  return (
    <QueryView
      query={useStations()}
      isEmpty={stations => stations.length === 0}
      empty={
        <EmptyState
          icon="train-outline"
          title={t('noStations')}
          message={t('noStationsHint')}
        />
      }
    >
      {() =>
        isIndexing ? (
          <Skeleton rows={3} />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('noMatch', { query })}
            message={t('noMatchHint')}
          />
        )
      }
    </QueryView>
  );
}

/** The stations that match, found on the phone as the rider types. */
export function StationResults({ query, onPick, children }: Props) {
  const typed = query.trim();
  const { found, isIndexing } = useStationSearch(typed, useStations().data);
  return (
    <FlatList
      {...useListProps()}
      data={found}
      keyExtractor={station => station.id}
      renderItem={({ item, index }) => (
        <GroupItem index={index} count={found.length}>
          <StationRow station={item} onPick={onPick} />
        </GroupItem>
      )}
      ListEmptyComponent={
        typed ? (
          <NothingFound query={typed} isIndexing={isIndexing} />
        ) : (
          children
        )
      }
    />
  );
}
