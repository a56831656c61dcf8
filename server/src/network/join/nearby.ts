import { metresBetween, type Point } from '@ttr/contract';

/** Slightly under the true figure, so that no pair is missed. */
const METRES_PER_DEGREE = 111_000;

/** Every two of `points` that lie within `radius` metres of each other, once. */
export function* pairsWithin<Place extends Point>(
  points: readonly Place[],
  radius: number,
): Generator<[Place, Place, metres: number]> {
  const northwards = points.toSorted((a, b) => a.lat - b.lat);
  const reach = radius / METRES_PER_DEGREE;
  for (const [i, a] of northwards.entries()) {
    for (let j = i + 1; northwards[j]?.lat <= a.lat + reach; j++) {
      const metres = metresBetween(a, northwards[j]);
      if (metres <= radius) yield [a, northwards[j], metres];
    }
  }
}
