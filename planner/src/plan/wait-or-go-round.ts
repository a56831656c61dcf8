import { SECOND, type Instant } from '@ttr/contract';
import type { Closure } from '../schedule';
import { BACKWARD } from '../search';
import { Finder, type Variant } from './finder';
import type { Journey } from './journey';
import type { WaitOrGoRound } from './notice';

const firstBlock = ({ rides }: Journey) =>
  rides.find(ride => ride.blocked)?.blocked;

const arrivalBy = (finder: Finder, variant: Variant) => {
  const path = finder.earliest(variant);
  return path && finder.journeyOf(path).arr;
};

/** When the last train that still beats going round would have to enter the closed section. */
function latestUsefulResumption(
  { inquiry, when }: Finder,
  sameLines: Variant,
  neverReopens: readonly Closure[],
  goRoundArr: Instant,
): Instant | undefined {
  const { obstacles } = inquiry.world;
  const world = {
    ...inquiry.world,
    obstacles: obstacles.withClosures(neverReopens),
  };
  const back = new Finder({ ...inquiry, world }, BACKWARD, goRoundArr - SECOND);
  const path = back.earliest({
    ...sameLines,
    obstacles: obstacles.withClosures([]),
  });
  const journey = path && back.journeyOf(path);
  return journey && journey.dep >= when ? firstBlock(journey)?.at : undefined;
}

/** Weighs waiting for a blocked route against avoiding it. Nothing, if the closure costs no time. */
export function waitOrGoRound(
  finder: Finder,
  blocked: Journey,
): WaitOrGoRound | undefined {
  const closure = firstBlock(blocked)?.closure;
  if (!closure) return undefined;
  const { obstacles } = finder.inquiry.world;
  const neverReopens = obstacles.disruptions.closures.map(other =>
    other === closure ? { ...other, until: Infinity } : other,
  );
  const goRoundArr = arrivalBy(finder, {
    obstacles: obstacles.withClosures(neverReopens),
  });
  if (goRoundArr !== undefined && goRoundArr <= blocked.arr) return undefined;

  const lines = blocked.rides.map(ride => ride.line);
  const sameLines: Variant = { keepsLine: line => lines.includes(line) };
  return {
    kind: 'wait-or-go-round',
    line: closure.line,
    expectedResumeAt: closure.expectedResumeAt,
    goRoundArr,
    waitArr: arrivalBy(finder, sameLines),
    waitWinsBy:
      goRoundArr &&
      latestUsefulResumption(finder, sameLines, neverReopens, goRoundArr),
  };
}
