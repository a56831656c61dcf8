import { SECOND } from '@ttr/contract';
import type { Seconds } from '../schedule';
import { FORWARD } from '../search';
import { approachesOnFoot } from './approaches';
import { allowanceBehind } from './filters/essentials';
import { Finder, type Inquiry } from './finder';
import { durationOf, type Journey } from './journey';
import type { PlanRequest, World } from './world';

// The two questions that other planners answer, for comparing with them. A plan asks several of each.

const inquiryOf = (world: World, request: PlanRequest): Inquiry => ({
  world,
  request,
  approaches: approachesOnFoot(world, request),
});

/** The earliest arrival from one departure time, by the fewest rides. */
export function earliestJourney(
  world: World,
  request: PlanRequest,
): Journey | undefined {
  const finder = new Finder(inquiryOf(world, request), FORWARD, request.when);
  const path = finder.earliest();
  return path && finder.journeyOf(path);
}

/**
 * The unbeaten journeys that leave within `window`. It looks as far as a plan does, and at least to
 * the earliest arrival from the window's end.
 */
export function journeysWithin(
  world: World,
  request: PlanRequest,
  window: Seconds,
): Journey[] {
  const finder = new Finder(inquiryOf(world, request), FORWARD, request.when);
  const first = finder.earliest();
  if (!first) return [];
  const allowed =
    first.finish + allowanceBehind(durationOf(finder.journeyOf(first)));
  const fromEnd = finder.earliest({}, finder.start + window);
  return finder
    .range(
      {},
      Math.max(allowed, fromEnd?.finish ?? finder.terrain.axis.turns[0]) + 1,
    )
    .filter(({ dep }) => dep <= request.when + window * SECOND);
}
