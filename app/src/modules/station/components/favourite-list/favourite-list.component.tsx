import { useDispatch, useSelector } from 'react-redux';
import { useLines, useStations } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import {
  EmptyState,
  Group,
  Row,
  SectionHeader,
  SwipeToDelete,
} from '../../../../shared/ui';
import { useNextTrains } from '../../hooks/use-next-trains.hook';
import { useStation } from '../../hooks/use-station.hook';
import { openStation } from '../../links';
import { firstOfEachWay } from '../../rules/next-trains';
import {
  favouritesCleared,
  selectFavourites,
  unstarred,
} from '../../store/favourites.slice';
import { useT } from '../../strings';
import { DepartureRow } from '../departure-row/departure-row.component';
import { StationRow } from '../station-row/station-row.component';

const TRAINS_SHOWN = 2;

function Favourite({ stationId }: { stationId: string }) {
  const t = useT();
  const format = useFormat();
  const dispatch = useDispatch();
  const lines = useLines().byId;
  const station = useStation(stationId);
  const { trains = [], now } = useNextTrains(stationId);
  const unnamed = useStations().data ? t('unknownStation') : t('savedStation');
  const severalLines = (station?.lineIds.length ?? 0) > 1;

  return (
    <Group>
      <SwipeToDelete
        name={station ? format.name(station) : unnamed}
        onDelete={() => dispatch(unstarred(stationId))}
      >
        {station ? (
          <StationRow
            station={station}
            onPick={() => openStation({ id: stationId })}
            starred
          />
        ) : (
          <Row icon="star" title={unnamed} />
        )}
      </SwipeToDelete>
      {firstOfEachWay(trains)
        .slice(0, TRAINS_SHOWN)
        .map(train => (
          <DepartureRow
            key={train.lineId + train.direction}
            departure={train}
            stationId={stationId}
            now={now}
            line={severalLines ? lines.get(train.lineId) : undefined}
          />
        ))}
    </Group>
  );
}

export function FavouriteList() {
  const t = useT();
  const dispatch = useDispatch();
  const favourites = useSelector(selectFavourites);
  const none = favourites.length === 0;
  return (
    <>
      <SectionHeader
        title={t('favourites')}
        onClearAll={none ? undefined : () => dispatch(favouritesCleared())}
      />
      {none && (
        <EmptyState
          icon="star-outline"
          title={t('noFavourites')}
          message={t('noFavouritesHint')}
        />
      )}
      {favourites.map(({ id, stationId }) => (
        <Favourite key={id} stationId={stationId} />
      ))}
    </>
  );
}
