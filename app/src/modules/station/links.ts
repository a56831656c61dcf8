import type { Departure } from '@ttr/contract';
import { navigate } from '../../shared/navigation';

export const openStation = ({ id }: { id: string }): void =>
  navigate('StationDetail', { stationId: id });

export const openTrain = (
  { tripId, serviceDate }: Departure,
  fromStationId: string,
): void => navigate('TrainStops', { tripId, serviceDate, fromStationId });
