import { alertModule } from './alert';
import { cardModule } from './card';
import { moreModule } from './more';
import { positionModule } from './position';
import { routeModule } from './route';
import { stationModule } from './station';
import { statusModule } from './status';

export const modules = [
  routeModule,
  statusModule,
  positionModule,
  stationModule,
  alertModule,
  cardModule,
  moreModule,
];
