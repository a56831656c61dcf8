import type { AppModule } from '../../shared/app-module';
import { CardBalanceScreen } from './screens/card-balance/card-balance.screen';
import { keptCard } from './store/card.slice';

export const cardModule: AppModule = {
  screens: { CardBalance: CardBalanceScreen },
  slices: [keptCard],
};
