import type { Instant } from '@ttr/contract';
import type { CallIndex, LineIndex, Position } from './indexes';
import type { Run } from './runs';

/** A run that has live data. Delays are seconds, one for each call, already carried along. */
export interface LiveRun extends Run {
  cancelled: boolean;
  arrDelay: Int32Array;
  depDelay: Int32Array;
  skipped: readonly Position[];
  /** Live data covers the calls from `firstKnown` up to and including `lastKnown`. */
  firstKnown: Position;
  lastKnown: Position;
}

export interface Period {
  from: Instant;
  until: Instant;
}

/** Closed track. A hop is named by the call that it leaves from. */
export interface Closure extends Period {
  line: LineIndex;
  hops: readonly CallIndex[];
  expectedResumeAt?: Instant;
}

/** Nobody stays seated onto or off this line. */
export interface ThroughServiceStop extends Period {
  line: LineIndex;
}

export interface Disruptions {
  closures: readonly Closure[];
  throughServiceStops: readonly ThroughServiceStop[];
}
