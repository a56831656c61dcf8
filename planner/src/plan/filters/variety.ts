import type { Seconds } from '../../schedule';
import type { Journey } from '../journey';
import { burdenAmong } from './burden';

/** Each time that a way is listed, its next train counts as this much later. */
const REPEAT: Seconds = 5 * 60;

const wayOf = ({ rides }: Journey) =>
  [...new Set(rides.map(ride => ride.line))].join();

/** Fills the list to `size`, soonest and easiest first, without letting one line crowd it. */
export function fillWithVariety(
  kept: readonly Journey[],
  others: readonly Journey[],
  size: number,
): Journey[] {
  const burdenOf = burdenAmong([...kept, ...others]);
  const listed = kept.map(wayOf);
  const waiting = others.map(journey => {
    const way = wayOf(journey);
    const repeats = listed.filter(other => other === way).length;
    const rank = journey.finish + burdenOf(journey) + REPEAT * repeats;
    return { journey, way, rank };
  });
  const list = [...kept];
  while (list.length < size) {
    const next = waiting.sort((a, b) => b.rank - a.rank).pop();
    if (!next) break;
    list.push(next.journey);
    for (const other of waiting) {
      if (other.way === next.way) other.rank += REPEAT;
    }
  }
  return list;
}
