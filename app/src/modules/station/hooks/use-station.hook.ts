import type { Station } from '@ttr/contract';
import { useResource } from '../../../core/backend';
import { useStations } from '../../../shared/directory';
import { timetablesOf } from '../repositories/station.repository';

/** Also knows a station by an id from before an import, which its timetable translates. */
export function useStation(stationId: string | undefined): Station | undefined {
  const { data, byId } = useStations();
  const listed = stationId === undefined ? undefined : byId.get(stationId);
  const timetables = useResource(timetablesOf(stationId ?? ''), {
    enabled: stationId !== undefined && data !== undefined && !listed,
  });
  return listed ?? byId.get(timetables.data?.[0]?.stationId ?? '');
}
