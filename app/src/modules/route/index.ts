import type { AppModule } from '../../shared/app-module';
import { RouteDetailScreen } from './screens/route-detail/route-detail.screen';
import { RouteResultsScreen } from './screens/route-results/route-results.screen';
import { RouteSearchScreen } from './screens/route-search/route-search.screen';
import { keptRecentSearches } from './store/recent-searches.slice';
import { keptSavedRoutes } from './store/saved-routes.slice';
import { keptSearchOptions } from './store/search-options.slice';

export const routeModule: AppModule = {
  screens: {
    RouteSearch: RouteSearchScreen,
    RouteResults: RouteResultsScreen,
    RouteDetail: RouteDetailScreen,
  },
  slices: [keptSavedRoutes, keptRecentSearches, keptSearchOptions],
};
