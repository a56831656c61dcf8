import type { Position, StopIndex } from '../schedule';
import { FORWARD } from './bearing';
import { endOfEntries, firstEntryFrom } from './board';
import { Label, type LabelBags, type Stretch } from './labels';
import { RunFilter, type Rules } from './run-filter';
import type { RunMarks } from './run-marks';
import { RunView } from './run-view';
import type { DayBoard } from './service-day';
import type { Gate, Node, Terrain } from './terrain';
import { NEVER, type Tick } from './time-axis';

/** A second on foot feels like this many on board. */
const WALK_WEIGHT = 2;

/**
 * The search loop, for both directions. Like RAPTOR it works in rounds, one more ride in each, and
 * keeps its labels from one start to the next earlier one. Unlike RAPTOR it has no patterns: from
 * each stop it boards every run that has newly come within reach and can still beat the goal's best
 * time. So it needs no order among trains, which through running and delays upset.
 */
export class Scan {
  private readonly arrived: LabelBags;
  private readonly ready: LabelBags;
  private readonly marks: RunMarks;
  private readonly filter: RunFilter;
  private readonly finishFrom: Tick;
  /** The limit that the best journey so far with exactly so many rides has set. */
  private readonly finishes: Tick[] = [];
  private boards: readonly DayBoard[] = [];
  private rides = 0;
  /** Only what can finish before this is worth following. */
  private limit: Tick = 0;
  private arrivals: Label[] = [];
  private finisher: Label | undefined = undefined;

  constructor(
    private readonly terrain: Terrain,
    private readonly rules: Rules,
    private readonly horizon: Tick,
  ) {
    const { workspace } = terrain;
    workspace.clear();
    this.arrived = workspace.arrived;
    this.ready = workspace.ready;
    this.marks = workspace.marks;
    this.filter = new RunFilter(terrain, rules);
    this.finishFrom = rules.finishFrom ?? -NEVER;
  }

  /**
   * Sets off through `gates`. Gives the last label of each journey that beats all found so far on
   * finish or rides, fewest rides first. A further call must start earlier.
   */
  from(start: Tick, gates: readonly Gate[]): Label[] {
    const found: Label[] = [];
    let waiting: Label[] = [];
    this.rides = 0;
    this.limit = this.horizon;
    this.boards = this.terrain.boards.filter(
      ({ day, board }) =>
        board.latest + day.offset >= start &&
        board.earliest + day.offset < this.horizon,
    );
    for (const gate of gates) {
      const node = this.terrain.startNode(gate);
      const effort = WALK_WEIGHT * gate.seconds;
      const label = this.wait(node, start + gate.seconds, 0, effort);
      if (label) waiting.push(label);
    }
    while (waiting.length > 0) {
      const finisher = this.rideOnceMore(waiting);
      if (finisher) found.push(finisher);
      waiting = this.change();
    }
    return found;
  }

  private rideOnceMore(waiting: readonly Label[]): Label | undefined {
    this.rides++;
    while (this.finishes.length <= this.rides) this.finishes.push(NEVER);
    this.limit = Math.min(this.limit, this.finishes[this.rides]);
    this.arrivals = [];
    this.finisher = undefined;
    for (const label of waiting) {
      if (label.beaten) continue;
      for (const board of this.boards) this.boardFrom(label, board);
      label.triedFrom = label.time;
    }
    return this.finisher;
  }

  private boardFrom(label: Label, { day, board, isLive }: DayBoard): void {
    const { terrain, filter, rides } = this;
    const worthwhile = this.limit - terrain.bounds[label.node];
    const from = label.time - day.offset;
    const until = Math.min(label.triedFrom, worthwhile) - day.offset;
    if (from >= until) return;

    const { sign } = terrain;
    const shift = terrain.shiftOf(label.node);
    const stop = label.node - shift;
    const firstRun = filter.firstRunOf(day, shift);
    const { time, trip: trips, position: positions } = board;
    const end = endOfEntries(board, stop);
    let entry = firstEntryFrom(board, stop, from);
    for (; entry < end && time[entry] < until; entry++) {
      const trip = trips[entry];
      const position = positions[entry];
      if (!isLive && day.live?.find(trip)) continue;
      if (!filter.isWorthRiding(day, firstRun, trip, sign * position, rides))
        continue;
      this.ride({
        run: new RunView(terrain, day, trip),
        entry: position,
        nodeShift: shift,
        effortBase: label.effort - time[entry] - day.offset,
        previous: undefined,
        previousExit: 0,
      });
    }
  }

  /** Rides as far as is new and worthwhile, getting off everywhere on the way. */
  private ride(stretch: Stretch): void {
    const { terrain, marks, rides } = this;
    const { sign, bounds } = terrain;
    const { obstacles } = this.rules;
    const { run, entry, nodeShift } = stretch;
    const runId = this.filter.firstRunOf(run.day, nodeShift) + run.trip;
    const end = Math.min(marks.riddenFrom(runId, rides), sign * run.last);
    const mayBeClosed = obstacles.hasClosureOn(run.line);
    let at = entry;
    let closed = false;
    while (sign * at < end) {
      const next = at + sign;
      closed = mayBeClosed && !!run.closureBetween(at, next, obstacles);
      if (closed) break;
      const stop = run.stopAt(next);
      const node = terrain.nodeAt(stop, nodeShift);
      const time = run.reaches(next);
      if (time + bounds[node] >= this.limit) break;
      at = next;
      if (run.mayExit(at)) this.getOff(stretch, at, node, time);
      if (node !== stop + nodeShift) this.passVia(stretch, at);
    }
    // Track beyond a closure has not been ridden, and may still be boarded there.
    if (!closed) marks.mark(runId, rides, sign * entry);
    this.runThrough(stretch, at);
  }

  private passVia(stretch: Stretch, position: Position): void {
    this.stayOn(stretch, position, stretch.run, position, 0);
  }

  /** Follows the through trains that leave the stretch at or before `reached`. */
  private runThrough(stretch: Stretch, reached: Position): void {
    const { terrain } = this;
    const { sign, links, days } = terrain;
    const { run } = stretch;
    const { first, items } = links.ofTrip;
    for (let i = first[run.trip]; i < first[run.trip + 1]; i++) {
      const link = items[i];
      const exit = links.nearPosition[link];
      if (sign * exit <= sign * stretch.entry) continue;
      if (sign * exit > sign * reached) continue;
      const place =
        run.day.place + sign * terrain.schedule.links.dayShift[link];
      if (place < 0 || place >= days.length) continue;
      const onward = new RunView(terrain, days[place], links.farTrip[link]);
      const entry = links.farPosition[link];
      if (!this.connects(run, exit, onward, entry)) continue;
      const left = terrain.nodeAt(run.stopAt(exit), stretch.nodeShift);
      const node = terrain.nodeAt(onward.stopAt(entry), terrain.shiftOf(left));
      this.stayOn(stretch, exit, onward, entry, terrain.shiftOf(node));
    }
  }

  private connects(
    run: RunView,
    exit: Position,
    onward: RunView,
    entry: Position,
  ): boolean {
    const [reaches, leaves] = [run.reaches(exit), onward.leaves(entry)];
    const { axis, sign } = this.terrain;
    const setsOff = axis.instantAt(sign === FORWARD ? leaves : reaches);
    return (
      leaves >= reaches &&
      !this.rules.obstacles.stopsThroughService(run.line, onward.line, setsOff)
    );
  }

  private stayOn(
    previous: Stretch,
    previousExit: Position,
    run: RunView,
    entry: Position,
    nodeShift: number,
  ): void {
    const { filter, rides } = this;
    const { day, trip } = run;
    const firstRun = filter.firstRunOf(day, nodeShift);
    const progress = this.terrain.sign * entry;
    if (!filter.isWorthRiding(day, firstRun, trip, progress, rides)) return;
    const { effortBase } = previous;
    this.ride({ run, entry, nodeShift, effortBase, previous, previousExit });
  }

  private getOff(stretch: Stretch, exit: Position, node: Node, at: Tick): void {
    const { terrain, arrived, rides } = this;
    const time = at + stretch.run.exitMargin;
    if (time >= this.limit) return;
    const bag = arrived.bagOf(node, terrain.axis.nightsBy(time));
    if (arrived.find(bag, time, rides)) return;
    const label = new Label(node, time, rides, stretch.effortBase + time);
    label.stretch = stretch;
    label.exit = exit;
    arrived.add(bag, label);
    this.arrivals.push(label);

    const finish = time + terrain.toFinish[node];
    if (finish < this.limit && time >= this.finishFrom) {
      this.limit = this.finishes[rides] = terrain.tighten(finish);
      this.finisher = label;
    }
  }

  /** Makes every change that is possible from this round's arrivals. */
  private change(): Label[] {
    const { terrain } = this;
    const { first, items, farStop, seconds } = terrain.changes;
    const waiting: Label[] = [];
    for (const arrival of this.arrivals) {
      if (arrival.beaten) continue;
      const shift = terrain.shiftOf(arrival.node);
      const stop: StopIndex = arrival.node - shift;
      const nights = terrain.axis.nightsBy(arrival.time);
      for (let i = first[stop]; i < first[stop + 1]; i++) {
        const walk = seconds[items[i]];
        const node = terrain.nodeAt(farStop[items[i]], shift);
        const effort = arrival.effort + WALK_WEIGHT * walk;
        const label = this.wait(node, arrival.time + walk, nights, effort);
        if (!label) continue;
        label.stretch = arrival.stretch;
        label.exit = arrival.exit;
        label.changeSeconds = walk;
        waiting.push(label);
      }
    }
    return waiting;
  }

  /** Stands ready to board, until the rider's day turns, unless that gains nothing. */
  private wait(node: Node, time: Tick, nights: number, effort: number) {
    const { terrain, ready, rides } = this;
    if (time + terrain.bounds[node] >= this.limit) return undefined;
    const bag = ready.bagOf(node, nights);
    if (ready.find(bag, time, rides)) return undefined;
    const label = new Label(node, time, rides, effort);
    label.triedFrom = terrain.axis.turns[nights];
    ready.add(bag, label);
    return label;
  }
}
