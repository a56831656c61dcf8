import { riderDay, type Instant } from '@ttr/contract';
import type { StopIndex } from '../schedule';
import {
  FORWARD,
  searchEarliest,
  searchRange,
  Terrain,
  type Obstacles,
  type Path,
  type SearchRules,
  type Sign,
  type Tick,
} from '../search';
import { admission, type Restriction } from './admission';
import type { Approaches, End } from './approaches';
import { JourneyMaker, type Journey } from './journey';
import type { PlanRequest, World } from './world';

/** What a plan is about: the world, the rider's question, and the ways to and from the network. */
export interface Inquiry {
  world: World;
  request: PlanRequest;
  approaches: Approaches;
}

export interface Variant extends Restriction {
  /** In place of the world's own. */
  obstacles?: Obstacles;
  /** Only journeys that reach into the next rider's day. */
  overnightOnly?: boolean;
}

/** Finds journeys for an inquiry from one moment on, or back, under any number of variants. */
export class Finder {
  readonly terrain: Terrain;
  readonly start: Tick;
  private readonly maker: JourneyMaker;

  constructor(
    readonly inquiry: Inquiry,
    readonly sign: Sign,
    readonly when: Instant,
  ) {
    const { world, request, approaches } = inquiry;
    const [near, far]: End[] =
      sign === FORWARD ? ['from', 'to'] : ['to', 'from'];
    this.terrain = new Terrain(world.workspace, world.overlay, {
      sign,
      day: riderDay(when, world.workspace.timetable.schedule.timeZone),
      starts: [...approaches[near].values()],
      goals: [...approaches[far].values()],
      via: request.via,
      pace: request.walkPace,
    });
    this.start = this.terrain.axis.tickAt(when);
    this.maker = new JourneyMaker(world, sign, request.ticket);
  }

  /** The earliest finish, though perhaps by a path that starts sooner than it needs to. */
  earliest(variant: Variant = {}, from = this.start): Path | undefined {
    return searchEarliest(this.terrain, this.rulesOf(variant), from);
  }

  /** The earliest finish, by the fewest rides, and then the latest start. */
  fastest(variant: Variant = {}): Journey | undefined {
    const path = this.earliest(variant);
    if (!path) return undefined;
    return this.range(variant, path.finish + 1)
      .sort((a, b) => a.transfers - b.transfers)
      .at(0);
  }

  range(variant: Variant, horizon: Tick, from = this.start): Journey[] {
    const paths = searchRange(
      this.terrain,
      this.rulesOf(variant),
      from,
      horizon,
    );
    return paths.map(path => this.journeyOf(path));
  }

  journeyOf({ rides }: Path): Journey {
    const movesAt = (end: End, stop: StopIndex) =>
      this.inquiry.approaches[end].get(stop)?.moves ?? [];
    return this.maker.riding(
      movesAt('from', rides[0].fromStop),
      rides,
      movesAt('to', rides[rides.length - 1].toStop),
    );
  }

  private rulesOf(variant: Variant): SearchRules {
    const { world, request } = this.inquiry;
    return {
      admits: admission(world, request, variant),
      obstacles: variant.obstacles ?? world.obstacles,
      noted: world.obstacles,
      finishFrom: variant.overnightOnly
        ? this.terrain.axis.turns[0]
        : undefined,
    };
  }
}
