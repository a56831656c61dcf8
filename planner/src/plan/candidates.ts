import { SECOND } from '@ttr/contract';
import type { LineIndex, Seconds } from '../schedule';
import type { Path, Tick } from '../search';
import { allowanceBehind } from './filters/essentials';
import { byBurden } from './filters/burden';
import type { Finder, Variant } from './finder';
import { durationOf, type Journey } from './journey';
import { cheapVariants, linesByTime, without } from './variants';

/** How many times the lines of the best route so far are set aside to look for another way. */
const OTHER_WAYS = 2;
const OTHER_WAY_ALLOWANCE: Seconds = 20 * 60;

/** The journeys that a list is chosen from, gathered by several searches. */
export class Candidates {
  readonly rideable: Journey[] = [];
  readonly blocked: Journey[] = [];
  private horizon: Tick = 0;
  private usual: Journey[] = [];
  private readonly asIfOpen: Variant | undefined;

  constructor(private readonly finder: Finder) {
    const { obstacles } = finder.inquiry.world;
    if (obstacles.disruptions.closures.length > 0) {
      this.asIfOpen = { obstacles: obstacles.withClosures([]) };
    }
    const earliest = finder.earliest();
    if (earliest) this.gatherAround(earliest);
    else this.addBlockedAlone();
  }

  /** Lengthens the window by a share of itself, for more of the usual routes. False once the day is used up. */
  widen(share: number): boolean {
    const { terrain, start, sign } = this.finder;
    if (this.usual.length === 0 || this.horizon >= terrain.axis.turns[0]) {
      return false;
    }
    const latest = Math.max(...this.usual.map(journey => journey.start));
    const from = terrain.axis.tickAt(sign * latest * SECOND) + 1;
    this.horizon += Math.ceil(
      share * (this.horizon - start - terrain.leastDuration),
    );
    this.usual.push(...this.add({}, this.horizon, from));
    return true;
  }

  private gatherAround(earliest: Path): void {
    const duration = durationOf(this.finder.journeyOf(earliest));
    this.horizon = earliest.finish + allowanceBehind(duration) + 1;
    this.usual = this.add({}, this.horizon);
    if (this.usual.some(journey => !journey.ordinary)) this.addOrdinary();
    for (const variant of cheapVariants(this.finder.inquiry)) {
      this.add(variant, this.horizon);
    }
    this.addOtherWays(earliest.finish + OTHER_WAY_ALLOWANCE);
  }

  private addOrdinary(): void {
    const variant = { ordinaryOnly: true };
    if (this.add(variant, this.horizon).length > 0) return;
    const howeverSlow = this.finder.fastest(variant);
    if (howeverSlow) this.rideable.push(howeverSlow);
  }

  /** A line that is a little slower is beaten on every count, yet riders want to see it. */
  private addOtherWays(horizon: Tick): void {
    const avoided: LineIndex[] = [];
    let found = this.usual;
    for (let way = 0; way < OTHER_WAYS && found.length > 0; way++) {
      avoided.push(linesByTime(byBurden(found)[0])[0]);
      found = this.add(without(avoided), horizon);
    }
  }

  private addBlockedAlone(): void {
    const journey = this.asIfOpen && this.finder.fastest(this.asIfOpen);
    if (journey) this.blocked.push(journey);
  }

  /** Searches as if no track were closed, and round the closures only where that mattered. */
  private add(variant: Variant, horizon: Tick, from?: Tick): Journey[] {
    const { finder } = this;
    let found = finder.range({ ...variant, ...this.asIfOpen }, horizon, from);
    const blocked = found.filter(journey => !journey.rideable);
    if (blocked.length > 0) found = finder.range(variant, horizon, from);
    this.blocked.push(...blocked);
    this.rideable.push(...found);
    return found;
  }
}
