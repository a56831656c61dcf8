import type { AppModule } from '../../shared/app-module';
import { keptFavourites } from './store/favourites.slice';

export { StationPicker } from './components/station-picker/station-picker.component';
export { useStation } from './hooks/use-station.hook';

export const stationModule: AppModule = {
  screens: {},
  slices: [keptFavourites],
};
