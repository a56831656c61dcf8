import type { Instant } from '@ttr/contract';
import type { CallIndex, Closure, Disruptions, LineIndex } from '../schedule';

/** Closed track and stopped through service, arranged for the questions that a search asks. */
export class Obstacles {
  readonly isClear: boolean;
  private readonly touchedLines: Set<LineIndex>;
  private readonly closedLines = new Set<LineIndex>();
  private readonly closuresOfHop = new Map<CallIndex, Closure[]>();

  constructor(readonly disruptions: Disruptions) {
    const { closures, throughServiceStops } = disruptions;
    this.touchedLines = new Set(
      [...closures, ...throughServiceStops].map(({ line }) => line),
    );
    this.isClear = this.touchedLines.size === 0;
    for (const closure of closures) {
      this.closedLines.add(closure.line);
      for (const hop of closure.hops) {
        const others = this.closuresOfHop.get(hop) ?? [];
        this.closuresOfHop.set(hop, [...others, closure]);
      }
    }
  }

  touches(line: LineIndex): boolean {
    return this.touchedLines.has(line);
  }

  hasClosureOn(line: LineIndex): boolean {
    return this.closedLines.size > 0 && this.closedLines.has(line);
  }

  /** The closure that a train meets if it runs this hop between these times. */
  closureOver(hop: CallIndex, dep: Instant, arr: Instant): Closure | undefined {
    return this.closuresOfHop
      .get(hop)
      ?.find(({ from, until }) => dep < until && (arr > from || dep >= from));
  }

  stopsThroughService(a: LineIndex, b: LineIndex, at: Instant): boolean {
    if (a === b) return false;
    for (const { line, from, until } of this.disruptions.throughServiceStops) {
      if ((line === a || line === b) && from <= at && at < until) return true;
    }
    return false;
  }

  withClosures(closures: readonly Closure[]): Obstacles {
    return new Obstacles({ ...this.disruptions, closures });
  }
}
