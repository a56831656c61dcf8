import type { Day, WalkPace } from '@ttr/contract';
import {
  membersOf,
  type Schedule,
  type Seconds,
  type StationIndex,
  type StopIndex,
} from '../schedule';
import {
  edgesFacing,
  FORWARD,
  linksFacing,
  opposite,
  type LinkView,
  type Sign,
} from './bearing';
import { endOfEntries, firstEntryFrom } from './board';
import type { LiveOverlay } from './live-overlay';
import { spreadLowerBounds, type WeightedEdges } from './lower-bounds';
import {
  boardsOf,
  serviceDaysOn,
  type DayBoard,
  type ServiceDay,
} from './service-day';
import { NEVER, TimeAxis, type Tick } from './time-axis';
import type { Workspace } from './workspace';

/** A stop's index, plus the number of stops for a rider who has yet to pass the via station. */
export type Node = number;

/** A stop where riding may begin or end, and the time between it and the rider's own place. */
export interface Gate {
  readonly stop: StopIndex;
  readonly seconds: Seconds;
}

export interface TerrainOptions {
  sign: Sign;
  /** The rider's day in which the search starts. */
  day: Day;
  /** In the search's own order: a backward search starts at the destination. One gate a stop. */
  starts: readonly Gate[];
  /** Without goals a search spreads everywhere. */
  goals?: readonly Gate[];
  via?: StationIndex;
  pace: WalkPace;
}

/** All that stays the same while one pair of places is searched again and again. */
export class Terrain {
  readonly schedule: Schedule;
  readonly sign: Sign;
  readonly axis: TimeAxis;
  readonly days: readonly ServiceDay[];
  readonly boards: readonly DayBoard[];
  readonly changes: WeightedEdges;
  readonly links: LinkView;
  readonly leaders: Int32Array;
  readonly starts: readonly Gate[];
  readonly stopCount: number;
  /** -1 for none. */
  readonly via: StationIndex;
  /** For each node, the seconds that finish the journey from there, or `NEVER`. */
  readonly toFinish: Int32Array;
  /** For each node, a time that no journey from there to the goal can beat. */
  readonly bounds: Int32Array;
  private readonly goals: readonly Gate[] | undefined;
  private readonly exitBoards: readonly DayBoard[];

  constructor(
    readonly workspace: Workspace,
    overlay: LiveOverlay,
    { sign, day, starts, goals, via, pace }: TerrainOptions,
  ) {
    const { timetable } = workspace;
    const { schedule } = timetable;
    const seconds = workspace.changeSeconds(pace);
    this.schedule = schedule;
    this.sign = sign;
    this.axis = new TimeAxis(timetable, sign, day);
    this.days = serviceDaysOn(this.axis, workspace, overlay);
    this.boards = boardsOf(this.days, sign, workspace);
    this.exitBoards = boardsOf(this.days, opposite(sign), workspace);
    this.goals = goals;
    this.changes = weigh(edgesFacing(schedule.changes, sign), seconds);
    this.links = linksFacing(schedule, sign);
    this.leaders = timetable.leaders[sign === FORWARD ? 'forward' : 'backward'];
    this.starts = starts;
    this.stopCount = schedule.stops.station.length;
    this.via = via ?? -1;

    const nodeCount = this.stopCount * (via === undefined ? 1 : 2);
    this.toFinish = new Int32Array(nodeCount).fill(NEVER);
    for (const goal of goals ?? []) this.toFinish[goal.stop] = goal.seconds;
    this.bounds = goals ? this.toFinish.slice() : new Int32Array(nodeCount);
    if (!goals) return;
    this.spreadBounds([
      weigh(edgesFacing(timetable.hops, opposite(sign)), overlay.hopSeconds),
      weigh(edgesFacing(schedule.changes, opposite(sign)), seconds),
    ]);
  }

  /** Where a rider is on getting to `stop`; `shift` tells whether the via station was still ahead. */
  nodeAt(stop: StopIndex, shift: number): Node {
    const passed =
      shift === 0 || this.schedule.stops.station[stop] === this.via;
    return passed ? stop : stop + shift;
  }

  startNode({ stop }: Gate): Node {
    return this.nodeAt(stop, this.via < 0 ? 0 : this.stopCount);
  }

  shiftOf(node: Node): number {
    return node < this.stopCount ? 0 : this.stopCount;
  }

  /** No journey takes less. `NEVER` or more if the places are not connected at all. */
  get leastDuration(): Seconds {
    return this.starts.reduce(
      (least, gate) =>
        Math.min(least, gate.seconds + this.bounds[this.startNode(gate)]),
      NEVER,
    );
  }

  /**
   * A journey can only finish when a train comes in. Where that is once an hour, drawing a limit
   * back to the last one before it spares most of the search.
   */
  tighten(limit: Tick): Tick {
    if (!this.goals) return limit;
    const { service } = this.schedule.trips;
    let latest = -NEVER;
    for (const { day, board } of this.exitBoards) {
      for (const { stop, seconds } of this.goals) {
        const mirror = day.offset + seconds;
        const end = endOfEntries(board, stop);
        let i = firstEntryFrom(board, stop, mirror - limit + 1);
        for (; i < end && mirror - board.time[i] > latest; i++) {
          if (day.running[service[board.trip[i]]])
            latest = mirror - board.time[i];
        }
      }
    }
    return latest + 1;
  }

  private spreadBounds(graphs: readonly WeightedEdges[]): void {
    const { heap } = this.workspace;
    const afterVia = this.bounds.subarray(0, this.stopCount);
    spreadLowerBounds(afterVia, graphs, heap);
    if (this.via < 0) return;
    const beforeVia = this.bounds.subarray(this.stopCount);
    for (const stop of membersOf(this.schedule.stations.stops, this.via)) {
      beforeVia[stop] = afterVia[stop];
    }
    spreadLowerBounds(beforeVia, graphs, heap);
  }
}

const weigh = (
  { first, items, farStop }: Omit<WeightedEdges, 'seconds'>,
  seconds: Int32Array,
): WeightedEdges => ({ first, items, farStop, seconds });
