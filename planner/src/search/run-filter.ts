import { lineOf, type TripIndex } from '../schedule';
import { LONGEST_CHAIN } from './leaders';
import type { Obstacles } from './obstacles';
import type { RunMarks } from './run-marks';
import type { ServiceDay } from './service-day';
import type { Terrain } from './terrain';
import type { Tick } from './time-axis';

/** What may be ridden. */
export interface Rules {
  /** It must treat all trips of one line and service type alike. */
  readonly admits: (trip: TripIndex) => boolean;
  readonly obstacles: Obstacles;
  /** A journey that finishes before this does not count. */
  readonly finishFrom?: Tick;
}

/** Decides whether a scan should get on a run: it runs, it is allowed, and it adds something. */
export class RunFilter {
  private readonly marks: RunMarks;
  private readonly tripCount: number;
  private budget = 0;

  constructor(
    private readonly terrain: Terrain,
    private readonly rules: Rules,
  ) {
    this.marks = terrain.workspace.marks;
    this.tripCount = terrain.schedule.trips.course.length;
  }

  /** A run's number among the marks is this plus its trip. */
  firstRunOf(day: ServiceDay, nodeShift: number): number {
    return (2 * day.place + (nodeShift === 0 ? 0 : 1)) * this.tripCount;
  }

  isWorthRiding(
    day: ServiceDay,
    firstRun: number,
    trip: TripIndex,
    progress: number,
    rides: number,
  ): boolean {
    const { marks } = this;
    const run = firstRun + trip;
    if (marks.riddenFrom(run, rides) <= progress) return false;
    if (marks.isNew(run) && !this.isUsable(day, trip)) {
      marks.ruleOut(run);
      return false;
    }
    const leader = this.terrain.leaders[trip];
    const follows =
      leader >= 0 &&
      marks.riddenFrom(firstRun + leader, rides) <= progress &&
      this.runAsScheduled(day, leader, trip);
    if (follows) marks.mark(run, rides, progress);
    return !follows;
  }

  private isUsable(day: ServiceDay, trip: TripIndex): boolean {
    return (
      day.running[this.terrain.schedule.trips.service[trip]] === 1 &&
      day.live?.find(trip)?.report.cancelled !== true &&
      this.rules.admits(trip)
    );
  }

  /** Who leads whom was worked out from the timetable, so it only holds where that does. */
  private runAsScheduled(day: ServiceDay, a: TripIndex, b: TripIndex): boolean {
    if (!day.live && this.rules.obstacles.isClear) return true;
    this.budget = 2 * LONGEST_CHAIN;
    return this.isUndisturbed(day, a) && this.isUndisturbed(day, b);
  }

  private isUndisturbed(day: ServiceDay, trip: TripIndex): boolean {
    const { schedule, links } = this.terrain;
    if (--this.budget < 0 || day.live?.find(trip)) return false;
    if (this.rules.obstacles.touches(lineOf(schedule, trip))) return false;
    const { first, items } = links.ofTrip;
    for (let i = first[trip]; i < first[trip + 1]; i++) {
      if (!this.isUndisturbed(day, links.farTrip[items[i]])) return false;
    }
    return true;
  }
}
