import { useStations } from '../../../../shared/directory';
import { Screen } from '../../../../shared/ui';
import { FavouriteList } from '../../components/favourite-list/favourite-list.component';
import { NearestStations } from '../../components/nearest-stations/nearest-stations.component';
import { StationPicker } from '../../components/station-picker/station-picker.component';
import { openStation } from '../../links';
import { useT } from '../../strings';

export function StationSearchScreen() {
  const t = useT();
  return (
    <Screen title={t('title')} savedAt={useStations().fetchedAt} scroll={false}>
      <StationPicker
        onPick={openStation}
        header={<NearestStations />}
        favourites={<FavouriteList />}
      />
    </Screen>
  );
}
