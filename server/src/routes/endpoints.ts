import { routeQuerySchema, routeResultsSchema } from '@ttr/contract';
import type { Api } from '../http/api';
import type { RouteService } from './route-service';

export function routeEndpoints(
  api: Api,
  { routes }: { routes: RouteService },
): void {
  api.get(
    '/routes',
    {
      schema: {
        summary: 'Up to ten routes between two places, best first',
        querystring: routeQuerySchema,
        response: { 200: routeResultsSchema },
      },
    },
    request => routes.search(request.query),
  );
}
