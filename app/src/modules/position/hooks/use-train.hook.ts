import { SECOND } from '@ttr/contract';
import { useResource } from '../../../core/backend';
import { useNow } from '../../../core/clock';
import { useStations } from '../../../shared/directory';
import { useFormat } from '../../../shared/format';
import { tripOf, type RunId } from '../repositories/position.repository';
import { summarise } from '../rules/train-summary';

/** Often enough for countdowns, and for a position to turn grey on time. */
export const REDRAW_EVERY = 10 * SECOND;

export function useTrain(run: RunId | undefined) {
  const trip = useResource(tripOf(run ?? { tripId: '' }), {
    enabled: run !== undefined,
  });
  const stations = useStations().byId;
  const format = useFormat();
  const now = useNow(REDRAW_EVERY);
  const summary =
    trip.data && summarise(trip.data, id => stations.get(id), format, now);
  return { trip, summary, now };
}

export type Train = ReturnType<typeof useTrain>;
