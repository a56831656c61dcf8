import { useState } from 'react';
import { useScreenParams } from '../../../../shared/navigation';
import { useTrain } from '../../hooks/use-train.hook';
import { stopsFrom } from '../../rules/journey';

export function useTrainStopsViewModel() {
  const { tripId, serviceDate, fromStationId } = useScreenParams('TrainStops');
  const train = useTrain({ tripId, serviceDate });
  const [showsEarlier, setShowsEarlier] = useState(false);

  const all = train.summary?.stops ?? [];
  // Of a trip's two calls at one station, the one still to come is meant; nobody boards at its last.
  const calls = all
    .slice(0, (train.trip.data?.calls.length ?? 1) - 1)
    .flatMap((stop, i) => (stop.call.stationId === fromStationId ? [i] : []));
  const boarding =
    calls.find(i => i >= (train.summary?.next ?? 0)) ?? calls.at(-1);
  const first = boarding ?? 0;

  return {
    ...train,
    boarding: boarding === undefined ? undefined : all[boarding],
    stops: [
      ...(showsEarlier ? all.slice(0, first) : []),
      ...stopsFrom(all, first),
    ],
    hiddenCount: showsEarlier ? 0 : first,
    showEarlier: () => setShowsEarlier(true),
  };
}
