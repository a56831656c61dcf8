import type { StationIndex } from '@ttr/planner';

/** A station's place on a line. A line that passes through a station twice gives it two. */
export interface Place {
  readonly station: StationIndex;
  /** Every place that is known to lie further `up` the line. */
  readonly beyond: Set<Place>;
}

/** The places that a list of stations can take in turn; undefined where a new one is needed. */
export interface Fit {
  places: (Place | undefined)[];
  cost: number;
}

interface Step {
  position: number;
  place: Place;
  cost: number;
  before?: Step;
}

/** Outweighs any number of stations passed without stopping. */
const PLACE_REUSED = -1e6;

const mayFollow = (earlier: Place, later: Place) =>
  earlier !== later && !later.beyond.has(earlier);

/** What the trips have shown so far of which station comes before which. */
export class StationOrder {
  readonly places: Place[] = [];
  private readonly placesOf = new Map<StationIndex, Place[]>();

  has(station: StationIndex): boolean {
    return this.placesOf.has(station);
  }

  /** Reuses as many places as the order allows, and of those the closest together. */
  fit(stations: readonly StationIndex[]): Fit {
    const steps: Step[] = [];
    let best: Step | undefined;
    stations.forEach((station, position) => {
      for (const place of this.placesOf.get(station) ?? []) {
        const step = bestStepTo(place, position, steps);
        steps.push(step);
        if (step.cost < (best?.cost ?? 0)) best = step;
      }
    });
    const places: Fit['places'] = stations.map(() => undefined);
    for (let step = best; step; step = step.before) {
      places[step.position] = step.place;
    }
    return { places, cost: best?.cost ?? 0 };
  }

  /** Learns that the stations follow one another, and gives the place of each. */
  add(stations: readonly StationIndex[], fit: Fit): Place[] {
    let previous: Place | undefined;
    return stations.map((station, position) => {
      let place = fit.places[position];
      if (!place || (previous && !mayFollow(previous, place))) {
        place = this.newPlace(station);
      }
      if (previous) this.join(previous, place);
      previous = place;
      return place;
    });
  }

  join(earlier: Place, later: Place): void {
    if (earlier.beyond.has(later)) return;
    for (const place of this.places) {
      if (place !== earlier && !place.beyond.has(earlier)) continue;
      place.beyond.add(later);
      for (const further of later.beyond) place.beyond.add(further);
    }
  }

  private newPlace(station: StationIndex): Place {
    const place = { station, beyond: new Set<Place>() };
    this.places.push(place);
    this.placesOf.set(station, [...(this.placesOf.get(station) ?? []), place]);
    return place;
  }
}

function bestStepTo(place: Place, position: number, steps: Step[]): Step {
  const best: Step = { position, place, cost: PLACE_REUSED };
  for (const before of steps) {
    if (before.position === position || !mayFollow(before.place, place)) {
      continue;
    }
    const passed = Math.abs(before.place.beyond.size - place.beyond.size);
    const cost = before.cost + PLACE_REUSED + passed;
    if (cost < best.cost) Object.assign(best, { cost, before });
  }
  return best;
}

/** Of places that all lie one way from another, those with none of the rest on the way. */
export function nearestOf(
  places: readonly Place[],
  comesBefore: (a: Place, b: Place) => boolean,
): Place[] {
  let nearest: Place[] = [];
  for (const place of places) {
    if (nearest.some(other => comesBefore(other, place))) continue;
    nearest = [...nearest.filter(other => !comesBefore(place, other)), place];
  }
  return nearest;
}

/** The places next to this one going `up`. */
export const nextPlaces = (place: Place): Place[] =>
  nearestOf([...place.beyond], (a, b) => a.beyond.has(b));
