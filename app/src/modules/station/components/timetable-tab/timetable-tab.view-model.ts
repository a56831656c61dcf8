import { HOUR, riderDay } from '@ttr/contract';
import { useMemo, useState } from 'react';
import { useResource } from '../../../../core/backend';
import { useNow } from '../../../../core/clock';
import { useFormat } from '../../../../shared/format';
import { timetablesOf } from '../../repositories/station.repository';
import { timetableClock } from '../../rules/next-trains';
import { chooseTable, type Wish } from '../../rules/timetable-choice';
import { gridOf, hoursFrom } from '../../rules/timetable-grid';

export function useTimetableTab(stationId: string, wish: Wish) {
  const { zone, language } = useFormat();
  const now = useNow(HOUR);
  const timetables = useResource(timetablesOf(stationId));
  const [wholeDay, setWholeDay] = useState(false);

  const choice = chooseTable(timetables.data ?? [], wish, riderDay(now, zone));
  const table = choice?.table;
  const grid = useMemo(
    () => table && gridOf(table, language),
    [table, language],
  );
  const currentHour = timetableClock(now, zone).slice(0, 2);
  const allHours = grid?.hours ?? [];
  const hours = wholeDay ? allHours : hoursFrom(allHours, currentHour);

  return {
    timetables,
    choice,
    grid,
    hours,
    currentHour: choice?.isToday ? currentHour : undefined,
    showEarlier:
      hours.length < allHours.length ? () => setWholeDay(true) : undefined,
  };
}
