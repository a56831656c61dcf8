import type { Day, WalkPace } from '@ttr/contract';
import { servicesOn, type Seconds } from '../schedule';
import { LabelBags } from './labels';
import { MinHeap } from './min-heap';
import { RunMarks } from './run-marks';
import type { Timetable } from './timetable';

const WALK_TIME_FACTORS: Record<WalkPace, number> = {
  slow: 1.4,
  normal: 1,
  fast: 0.8,
};

export const atPace = (seconds: Seconds, pace: WalkPace): Seconds =>
  Math.ceil(seconds * WALK_TIME_FACTORS[pace]);

/** More than the span of dates that can be searched. */
const DAYS_KEPT = 100;

/** One thread's working memory for a timetable. Searches take turns with it. */
export class Workspace {
  readonly arrived: LabelBags;
  readonly ready: LabelBags;
  readonly marks: RunMarks;
  readonly heap: MinHeap;
  private readonly services = new Map<Day, Uint8Array>();
  private readonly changes = new Map<WalkPace, Int32Array>();

  constructor(readonly timetable: Timetable) {
    const { schedule, hops, nights } = timetable;
    const stopCount = schedule.stops.station.length;
    const runCount = (2 * nights + 2) * schedule.trips.course.length;
    // Twice over: before the via station, and after it.
    this.arrived = new LabelBags(2 * stopCount, nights + 1);
    this.ready = new LabelBags(2 * stopCount, nights + 1);
    this.marks = new RunMarks(2 * runCount);
    this.heap = new MinHeap(
      stopCount + hops.from.length + schedule.changes.from.length,
    );
  }

  servicesOn(day: Day): Uint8Array {
    if (this.services.size > DAYS_KEPT) this.services.clear();
    const running =
      this.services.get(day) ?? servicesOn(this.timetable.schedule, day);
    this.services.set(day, running);
    return running;
  }

  changeSeconds(pace: WalkPace): Int32Array {
    const { changes } = this.timetable.schedule;
    const seconds =
      this.changes.get(pace) ??
      Int32Array.from(changes.seconds, usual => atPace(usual, pace));
    this.changes.set(pace, seconds);
    return seconds;
  }

  clear(): void {
    this.arrived.clear();
    this.ready.clear();
    this.marks.clear();
  }
}
