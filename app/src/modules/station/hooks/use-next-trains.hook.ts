import { MINUTE, type Departure } from '@ttr/contract';
import { useMemo } from 'react';
import { useResource } from '../../../core/backend';
import { useNow } from '../../../core/clock';
import { useFormat } from '../../../shared/format';
import { departuresOf, timetablesOf } from '../repositories/station.repository';
import { minutesUntil, scheduledDepartures } from '../rules/next-trains';

/** Delays older than this would mislead. */
const LIVE_FOR = 3 * MINUTE;

/** The station's board: live from the backend, or else read off the saved timetable. */
export function useNextTrains(stationId: string) {
  const now = useNow(MINUTE);
  const { zone } = useFormat();
  const board = useResource(departuresOf(stationId));
  const outdated = now - (board.fetchedAt ?? 0) > LIVE_FOR;
  const cutOff = outdated && (board.isOffline || board.error !== undefined);
  const timetables = useResource(timetablesOf(stationId), {
    enabled: cutOff,
  }).data;
  const live = outdated ? undefined : board.data;

  const trains: Departure[] | undefined = useMemo(
    () =>
      live?.filter(
        train => train.hindrance === 'held' || minutesUntil(train, now) >= 0,
      ) ??
      (timetables && scheduledDepartures(timetables, now, zone)),
    [live, timetables, now, zone],
  );
  return { trains, now, board };
}
