import { contentKinds } from '../content';
import { directoryKinds } from '../directory';
import { fareKinds } from '../fares';
import type { RecordKind } from '../records';
import { bikeKinds } from '../routes';
import { stationKinds } from '../stations';
import { statusKinds } from '../status';

/** Everything that an editor can publish. */
export const RECORD_KINDS: readonly RecordKind[] = [
  ...directoryKinds,
  ...statusKinds,
  ...stationKinds,
  ...fareKinds,
  ...bikeKinds,
  ...contentKinds,
];
