import { alertEndpoints } from '../alerts';
import { contentEndpoints } from '../content';
import { diagramEndpoints } from '../diagram';
import { directoryEndpoints } from '../directory';
import { feedbackEndpoints } from '../feedback';
import type { Api } from '../http/api';
import { liveEndpoints } from '../live';
import { recordEndpoints } from '../records';
import { routeEndpoints } from '../routes';
import { stationEndpoints } from '../stations';
import { statusEndpoints } from '../status';
import type { Backend } from './open-backend';

const FEATURES = [
  directoryEndpoints,
  routeEndpoints,
  statusEndpoints,
  alertEndpoints,
  diagramEndpoints,
  liveEndpoints,
  stationEndpoints,
  contentEndpoints,
  feedbackEndpoints,
  recordEndpoints,
];

export function addEndpoints(
  api: Api,
  backend: Backend & { standIn: boolean },
): void {
  for (const addFeature of FEATURES) {
    // Its own scope, so that one feature's body parsers don't reach another.
    api.register((scope: Api, _options, done) => {
      addFeature(scope, backend);
      done();
    });
  }
}
