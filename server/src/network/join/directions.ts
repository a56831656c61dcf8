import type { StationIndex } from '@ttr/planner';
import { NONE } from '../../formats/gtfs';

export interface Heading {
  stations: readonly StationIndex[];
  /** 0, 1 or `NONE`. */
  direction: number;
}

/** Above 0 if `stations` mostly come in the same order in `other`; below 0 if in reverse. */
function agreement(stations: readonly StationIndex[], other: Heading): number {
  const places = stations
    .map(station => other.stations.indexOf(station))
    .filter(place => place >= 0);
  return places
    .slice(1)
    .reduce((votes, place, i) => votes + Math.sign(place - places[i]), 0);
}

function likeliest({ stations }: Heading, known: readonly Heading[]): number {
  let best = { votes: 0, direction: NONE };
  for (const other of known) {
    const votes = agreement(stations, other);
    if (Math.abs(votes) <= best.votes) continue;
    const direction = votes > 0 ? other.direction : 1 - other.direction;
    best = { votes: Math.abs(votes), direction };
  }
  return best.direction;
}

/** Fills in the missing directions of one line: the longest course sets 0, and the rest follow. */
export function inferDirections(headings: readonly Heading[]): void {
  const known = headings.filter(({ direction }) => direction !== NONE);
  const open = headings
    .filter(({ direction }) => direction === NONE)
    .sort((a, b) => b.stations.length - a.stations.length);
  for (const heading of open) {
    heading.direction = Math.max(0, likeliest(heading, known));
    known.push(heading);
  }
}
