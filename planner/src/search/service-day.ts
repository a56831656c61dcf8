import type { Day } from '@ttr/contract';
import type { Seconds } from '../schedule';
import { FORWARD, type Sign } from './bearing';
import type { Board } from './board';
import type { LiveDay, LiveOverlay } from './live-overlay';
import type { TimeAxis } from './time-axis';
import type { Workspace } from './workspace';

/** One service day's runs, placed on a search's axis. */
export interface ServiceDay {
  readonly day: Day;
  /** Its place among the search's days. */
  readonly place: number;
  readonly offset: Seconds;
  readonly running: Uint8Array;
  readonly live: LiveDay | undefined;
}

/** A day has its scheduled board, and a second one for the runs that have live data. */
export interface DayBoard {
  readonly day: ServiceDay;
  readonly board: Board;
  readonly isLive: boolean;
}

export const serviceDaysOn = (
  axis: TimeAxis,
  workspace: Workspace,
  overlay: LiveOverlay,
): ServiceDay[] =>
  axis.serviceDays.map((day, place) => ({
    day,
    place,
    offset: axis.offsetOf(day),
    running: workspace.servicesOn(day),
    live: overlay.days.get(day),
  }));

export function boardsOf(
  days: readonly ServiceDay[],
  sign: Sign,
  { timetable }: Workspace,
): DayBoard[] {
  const board = sign === FORWARD ? timetable.departures : timetable.arrivals;
  const boards = days.map(day => ({ day, board, isLive: false }));
  for (const day of days) {
    if (!day.live) continue;
    boards.push({ day, board: day.live.board(sign), isLive: true });
  }
  return boards;
}
