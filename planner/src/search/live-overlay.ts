import type { Day } from '@ttr/contract';
import {
  callCount,
  NO_DROP_OFF,
  NO_PICKUP,
  type LiveRun,
  type Schedule,
  type TripIndex,
} from '../schedule';
import type { Sign } from './bearing';
import { buildBoard, type Board } from './board';
import { admitHops } from './hops';
import { scheduledTimes, visitEntries, type RunTimes } from './run-times';
import type { Timetable } from './timetable';

export interface ExpectedRun {
  readonly report: LiveRun;
  readonly times: RunTimes;
}

/** The runs of one service day that have live data. They replace their scheduled selves. */
export class LiveDay {
  private readonly runs: ExpectedRun[] = [];
  /** For each trip, 1 more than its place in `runs`, or 0. */
  private readonly places: Int32Array;
  private readonly boards = new Map<Sign, Board>();

  constructor(private readonly schedule: Schedule) {
    this.places = new Int32Array(schedule.trips.course.length);
  }

  add(run: ExpectedRun): void {
    this.places[run.report.trip] = this.runs.push(run);
  }

  find(trip: TripIndex): ExpectedRun | undefined {
    const place = this.places[trip];
    return place === 0 ? undefined : this.runs[place - 1];
  }

  /** Sorted by expected time, so a late train that is overtaken needs no special care. */
  board(sign: Sign): Board {
    const { schedule, runs } = this;
    const board =
      this.boards.get(sign) ??
      buildBoard(schedule.stops.station.length, visit => {
        for (const { report, times } of runs) {
          if (report.cancelled) continue;
          visitEntries(schedule, report.trip, times, sign, visit);
        }
      });
    this.boards.set(sign, board);
    return board;
  }
}

/** Live data laid over a timetable. Its cost follows the number of live runs alone. */
export interface LiveOverlay {
  readonly days: ReadonlyMap<Day, LiveDay>;
  /** A train that makes up time can beat the timetable's quickest hop. */
  readonly hopSeconds: Int32Array;
}

type Columns = Record<'arr' | 'dep' | 'rules', Int32Array>;

function writeExpected(
  schedule: Schedule,
  report: LiveRun,
  { arr, dep, rules }: Columns,
  start: number,
): RunTimes {
  const planned = scheduledTimes(schedule, report.trip);
  const count = callCount(schedule, report.trip);
  let clock = -Infinity;
  for (let i = 0; i < count; i++) {
    // Reports can contradict each other, but a train's time never runs backwards.
    const at = planned.firstTime + i;
    clock = Math.max(clock, planned.arr[at] + report.arrDelay[i]);
    arr[start + i] = clock;
    clock = Math.max(clock, planned.dep[at] + report.depDelay[i]);
    dep[start + i] = clock;
    rules[start + i] = planned.rules[planned.firstRule + i];
  }
  for (const position of report.skipped) {
    rules[start + position] = NO_PICKUP | NO_DROP_OFF;
  }
  return { arr, dep, firstTime: start, rules, firstRule: start };
}

export function overlayLiveRuns(
  { schedule, hops }: Timetable,
  reports: readonly LiveRun[],
): LiveOverlay {
  const total = reports.reduce(
    (sum, { trip }) => sum + callCount(schedule, trip),
    0,
  );
  const columns = {
    arr: new Int32Array(total),
    dep: new Int32Array(total),
    rules: new Int32Array(total),
  };
  const quickest = { ofCall: hops.ofCall, seconds: hops.seconds.slice() };
  const days = new Map<Day, LiveDay>();
  let start = 0;
  for (const report of reports) {
    const times = writeExpected(schedule, report, columns, start);
    start += callCount(schedule, report.trip);
    admitHops(schedule, quickest, report.trip, times);
    const day = days.get(report.day) ?? new LiveDay(schedule);
    days.set(report.day, day);
    day.add({ report, times });
  }
  return { days, hopSeconds: quickest.seconds };
}
