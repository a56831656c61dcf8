import { metresBetween, type Point } from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { nearestOf, type Place, type StationOrder } from './station-order';

/** A station lies on the way between two others if calling there lengthens it by less than this. */
const ON_THE_WAY = 1.3;

/** The order, read from the top or from the bottom. */
interface Reading {
  comesBefore: (a: Place, b: Place) => boolean;
  join: (a: Place, b: Place) => void;
}

/**
 * Trains that stop at A, B, D and at A, C, D don't say whether B and C lie on one track or on two;
 * nor does an express whose next stop is far past the end of the line. The map does.
 */
export function orderByMap(
  order: StationOrder,
  pointOf: (station: StationIndex) => Point,
): void {
  const apart = (a: Place, b: Place) =>
    metresBetween(pointOf(a.station), pointOf(b.station));
  const onTheWay = (from: Place, via: Place, to: Place) =>
    apart(from, via) < apart(from, to) &&
    apart(from, via) + apart(via, to) < ON_THE_WAY * apart(from, to);

  function straighten(fork: Place, { comesBefore, join }: Reading): boolean {
    const after = (place: Place) =>
      order.places.filter(other => comesBefore(place, other));
    const ways = nearestOf(after(fork), comesBefore);
    for (const near of ways) {
      for (const far of ways.filter(way => way !== near)) {
        const rejoins = after(near).some(place => comesBefore(far, place));
        // A way that ends is passed as a whole, or else it is a branch.
        const passed = rejoins
          ? near
          : [near, ...after(near)].find(place => after(place).length === 0);
        if (passed && onTheWay(fork, passed, far)) {
          join(passed, far);
          return true;
        }
      }
    }
    return false;
  }

  const readings: Reading[] = [
    {
      comesBefore: (a, b) => a.beyond.has(b),
      join: (a, b) => order.join(a, b),
    },
    {
      comesBefore: (a, b) => b.beyond.has(a),
      join: (a, b) => order.join(b, a),
    },
  ];
  for (let changed = true; changed;) {
    changed = readings.some(reading =>
      order.places.some(fork => straighten(fork, reading)),
    );
  }
}
