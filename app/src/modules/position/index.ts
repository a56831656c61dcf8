import type { AppModule } from '../../shared/app-module';
import { PositionListScreen } from './screens/position-list/position-list.screen';
import { PositionViewScreen } from './screens/position-view/position-view.screen';
import { TrainStopsScreen } from './screens/train-stops/train-stops.screen';

export const positionModule: AppModule = {
  screens: {
    PositionList: PositionListScreen,
    PositionView: PositionViewScreen,
    TrainStops: TrainStopsScreen,
  },
};
