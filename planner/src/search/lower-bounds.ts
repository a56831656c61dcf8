import type { Column, Seconds } from '../schedule';
import type { EdgeView } from './bearing';
import type { MinHeap } from './min-heap';
import { NEVER } from './time-axis';

export interface WeightedEdges extends EdgeView {
  readonly seconds: Column<number, Seconds>;
}

/**
 * Dijkstra's algorithm. `bounds` holds the seconds from the goal's own stops, and `NEVER` elsewhere;
 * it ends up holding the least time from every stop for a rider who never has to wait.
 */
export function spreadLowerBounds(
  bounds: Int32Array,
  graphs: readonly WeightedEdges[],
  heap: MinHeap,
): void {
  for (let stop = 0; stop < bounds.length; stop++) {
    if (bounds[stop] < NEVER) heap.push(stop, bounds[stop]);
  }
  while (heap.size > 0) {
    const bound = heap.leastPriority;
    const stop = heap.pop();
    if (bound > bounds[stop]) continue;
    for (const { first, items, farStop, seconds } of graphs) {
      for (let i = first[stop], end = first[stop + 1]; i < end; i++) {
        const edge = items[i];
        const next = farStop[edge];
        const through = bound + seconds[edge];
        if (through < bounds[next]) {
          bounds[next] = through;
          heap.push(next, through);
        }
      }
    }
  }
}
