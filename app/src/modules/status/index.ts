import type { AppModule } from '../../shared/app-module';
import { DisruptionMapScreen } from './screens/disruption-map/disruption-map.screen';
import { LineStatusScreen } from './screens/line-status/line-status.screen';
import { StatusListScreen } from './screens/status-list/status-list.screen';

export { useDiagram } from './repositories/status.repository';

export const statusModule: AppModule = {
  screens: {
    StatusList: StatusListScreen,
    LineStatus: LineStatusScreen,
    DisruptionMap: DisruptionMapScreen,
  },
};
