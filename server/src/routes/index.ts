import type { RecordKind } from '../records';
import { bikeDocks } from './bike-docks';

export { routeEndpoints } from './endpoints';
export { placeNamed } from './place-named';
export { planRequestFor } from './plan-request';
export { resultsText } from './results-text';
export { openRoutes, type RouteService } from './route-service';

export const bikeKinds: RecordKind[] = [bikeDocks];
