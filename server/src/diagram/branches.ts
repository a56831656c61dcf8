import { nextPlaces, type Place } from './station-order';

export interface Branching {
  /** Top to bottom, with each branch beside its junction. */
  places: Place[];
  branchOf: Map<Place, number>;
  nextOf: (place: Place) => Place[];
}

/** The longest unbroken way through the places that `open` still holds. */
function longestWay(open: Set<Place>, nextOf: Branching['nextOf']): Place[] {
  const wayFrom = new Map<Place, Place[]>();
  const longest = (ways: Place[][]) =>
    ways.reduce((a, b) => (b.length > a.length ? b : a), []);
  const lastFirst = [...open].sort((a, b) => a.beyond.size - b.beyond.size);
  for (const place of lastFirst) {
    const onward = nextOf(place).map(next => wayFrom.get(next) ?? []);
    wayFrom.set(place, [place, ...longest(onward)]);
  }
  return longest([...open].map(place => wayFrom.get(place) ?? []));
}

/** The longest way through is the main line; the rest are branches, longest first. */
export function splitIntoBranches(all: readonly Place[]): Branching {
  const next = new Map(all.map(place => [place, nextPlaces(place)]));
  const nextOf = (place: Place) => next.get(place) ?? [];
  const branchOf = new Map<Place, number>();
  for (let open = new Set(all), branch = 0; open.size > 0; branch++) {
    for (const place of longestWay(open, nextOf)) {
      branchOf.set(place, branch);
      open.delete(place);
    }
  }

  const byBranch = [...branchOf.keys()];
  const main = byBranch.filter(place => branchOf.get(place) === 0);
  const leavesMain = (place: Place) =>
    !main.some(other => other === place || place.beyond.has(other));
  const listed = new Set<Place>();
  function list(place: Place) {
    if (listed.has(place)) return;
    byBranch.filter(other => nextOf(other).includes(place)).forEach(list);
    listed.add(place);
  }
  function listWithBranches(place: Place) {
    list(place);
    for (const onward of nextOf(place)) {
      if (leavesMain(onward) && !listed.has(onward)) listWithBranches(onward);
    }
  }
  byBranch.forEach(listWithBranches);
  return { places: [...listed], branchOf, nextOf };
}
