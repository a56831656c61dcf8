import type { Position, Seconds } from '../schedule';
import type { RunView } from './run-view';
import type { Node } from './terrain';
import type { Tick } from './time-axis';

/** Time on board one run. A through train is a chain of these. */
export interface Stretch {
  readonly run: RunView;
  readonly entry: Position;
  /** What turns its stops into nodes. */
  readonly nodeShift: number;
  /** The rider's effort on board at any tick is this plus the tick. */
  readonly effortBase: Seconds;
  readonly previous: Stretch | undefined;
  readonly previousExit: Position;
}

/** One way of being at a node: just off a train, or ready to board the next. */
export class Label {
  /** The next label at the same node. */
  next: Label | undefined = undefined;
  beaten = false;
  /** Departures from this tick on have been tried by a label with no more rides. */
  triedFrom: Tick = 0;
  /** The last stretch ridden, and where the rider got off it. */
  stretch: Stretch | undefined = undefined;
  exit: Position = 0;
  /** The change made since getting off. */
  changeSeconds: Seconds = 0;

  constructor(
    readonly node: Node,
    readonly time: Tick,
    readonly rides: number,
    /** Time spent moving, walking weighted. It only breaks ties. */
    readonly effort: Seconds,
  ) {}
}

/**
 * For each node and rider's day, the labels that no other beats on both time and rides. Days are
 * kept apart because nobody waits across 03:00: arriving at 01:00 does not beat arriving at 05:00.
 */
export class LabelBags {
  private readonly heads: (Label | undefined)[];
  private used: number[] = [];

  constructor(
    private readonly nodeCount: number,
    days: number,
  ) {
    this.heads = new Array<undefined>(nodeCount * days).fill(undefined);
  }

  bagOf(node: Node, nights: number): number {
    return nights * this.nodeCount + node;
  }

  /** A label that is there by `time` with at most `rides`. */
  find(bag: number, time: Tick, rides: number): Label | undefined {
    let label = this.heads[bag];
    while (label !== undefined && (label.time > time || label.rides > rides)) {
      label = label.next;
    }
    return label;
  }

  /** Adds a label that `find` has shown to be unbeaten, and drops those that it beats. */
  add(bag: number, label: Label): void {
    let other = this.heads[bag];
    if (other === undefined) this.used.push(bag);
    this.heads[bag] = label;
    let last = label;
    for (; other !== undefined; other = other.next) {
      if (other.rides <= label.rides && other.triedFrom < label.triedFrom) {
        label.triedFrom = other.triedFrom;
      }
      if (other.rides >= label.rides && other.time >= label.time) {
        other.beaten = true;
      } else {
        last.next = other;
        last = other;
      }
    }
    last.next = undefined;
  }

  *all(): Iterable<Label> {
    for (const bag of this.used) {
      for (let label = this.heads[bag]; label; label = label.next) yield label;
    }
  }

  clear(): void {
    for (const bag of this.used) this.heads[bag] = undefined;
    this.used = [];
  }
}
