import type { Instant } from '@ttr/contract';
import type { LineIndex, StationIndex } from '../schedule';

export interface FirstTrain {
  dep: Instant;
  arr: Instant;
}

export interface LastTrain {
  kind: 'last-train';
  dep: Instant;
  tightChange?: { station: StationIndex; spareMin: number };
}

export interface NearestTonight {
  station: StationIndex;
  arr: Instant;
  metresAway: number;
}

export interface WaitOrGoRound {
  kind: 'wait-or-go-round';
  line: LineIndex;
  expectedResumeAt?: Instant;
  goRoundArr?: Instant;
  waitArr?: Instant;
  waitWinsBy?: Instant;
}

/** The contract's notices, in the planner's own indexes and instants. */
export type Notice =
  | { kind: 'no-route' }
  | LastTrain
  | {
      kind: 'no-more-today';
      firstTrain?: FirstTrain;
      nearestTonight?: NearestTonight;
    }
  | { kind: 'before-first-train'; firstTrain: FirstTrain }
  | WaitOrGoRound;
