import type { Seconds } from '../../schedule';
import type { Journey } from '../journey';
import { burdenAmong, byBurden, effortOf } from './burden';

/** A different way may be this much worse, and a share of the journey's effort, and still be shown. Far less if it takes several more transfers. */
const TOLERANCE: Seconds = 10 * 60;
const TOLERATED_SHARE = 0.15;
/** Routes that spend this share of their riding on the same trains are near-copies. */
const NEAR_COPY_SHARE = 0.4;

function isNearCopy(journey: Journey, rival: Journey): boolean {
  let riding = 0;
  let shared = 0;
  for (const ride of journey.rides) {
    riding += ride.arr - ride.dep;
    for (const { trip, day, dep, arr } of rival.rides) {
      if (trip !== ride.trip || day !== ride.day) continue;
      shared += Math.max(0, Math.min(arr, ride.arr) - Math.max(dep, ride.dep));
    }
  }
  return shared >= NEAR_COPY_SHARE * riding;
}

/** What a rider gives up on the clock by taking the rival. A walk can be started at any time. */
function timingLoss(journey: Journey, rival: Journey): Seconds {
  if (rival.rides.length === 0) return 0;
  return (
    Math.max(0, rival.finish - journey.finish) +
    Math.max(0, journey.start - rival.start)
  );
}

/**
 * Drops near-copies that gain nothing on the route that they copy, and detours that are far worse
 * than another route at about the same time. `kept` are already on the list.
 */
export function dropOutclassed(
  journeys: readonly Journey[],
  kept: readonly Journey[],
): Journey[] {
  const burdenOf = burdenAmong([...kept, ...journeys]);

  function outclasses(rival: Journey, journey: Journey) {
    if (rival.cycles && !journey.cycles) return false;
    const handicap =
      burdenOf(journey) - burdenOf(rival) - timingLoss(journey, rival);
    const extraTransfers = Math.max(0, journey.transfers - rival.transfers);
    const tolerance =
      (TOLERANCE + TOLERATED_SHARE * effortOf(rival)) /
      Math.max(1, extraTransfers ** 2);
    if (handicap > tolerance) return true;
    return handicap >= 0 && isNearCopy(journey, rival);
  }

  const rivals = [...kept];
  for (const journey of byBurden(journeys)) {
    if (!rivals.some(rival => outclasses(rival, journey))) rivals.push(journey);
  }
  return rivals.slice(kept.length);
}
