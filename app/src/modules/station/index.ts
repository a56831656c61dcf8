import type { AppModule } from '../../shared/app-module';
import { FavouriteKeeper } from './components/favourite-keeper/favourite-keeper.component';
import { StationDetailScreen } from './screens/station-detail/station-detail.screen';
import { StationSearchScreen } from './screens/station-search/station-search.screen';
import { keptFavourites } from './store/favourites.slice';

export { StationPicker } from './components/station-picker/station-picker.component';
export { useStation } from './hooks/use-station.hook';

export const stationModule: AppModule = {
  screens: {
    StationSearch: StationSearchScreen,
    StationDetail: StationDetailScreen,
  },
  slices: [keptFavourites],
  Background: FavouriteKeeper,
};
