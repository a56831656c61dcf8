import { sectionRows, type IncidentInput } from '@ttr/contract';
import type { LineIndex } from '@ttr/planner';
import type { Diagrams, Section } from '../diagram';
import type { Directory } from '../directory';

/** The network that an incident's ids are read against. */
export interface Atlas {
  directory: Directory;
  diagrams: Diagrams;
}

/** The ids of the stations from one to another along a line; none if either is not on it. */
function stationsAlong(
  { diagrams }: Atlas,
  line: LineIndex,
  from: string,
  to: string,
): string[] {
  const diagram = diagrams.of(line);
  return sectionRows(diagram, from, to).map(row => diagram.rows[row].stationId);
}

/** The part of `stations` that a line shares: a local line may end before the section does. */
function sharedPart(atlas: Atlas, line: LineIndex, stations: string[]) {
  const own = new Set(atlas.diagrams.of(line).rows.map(row => row.stationId));
  const shared = stations.filter(id => own.has(id));
  if (shared.length < 2) return [];
  const [first, last] = [shared[0], shared[shared.length - 1]];
  const forwards = stationsAlong(atlas, line, first, last);
  const backwards = stationsAlong(atlas, line, last, first);
  // They differ only on a loop, where the shared part is the short way round.
  return backwards.length < forwards.length ? [last, first] : [first, last];
}

function endIdsOn(atlas: Atlas, line: LineIndex, facts: IncidentInput) {
  const { network, stations } = atlas.directory;
  const [from, to] = [facts.fromStationId, facts.toStationId].map(id => {
    const station = id === undefined ? undefined : network.findStation(id);
    return station === undefined ? undefined : stations[station].id;
  });
  if (from === undefined || to === undefined) return [];
  if (stationsAlong(atlas, line, from, to).length > 0) return [from, to];
  for (const lineId of facts.lineIds) {
    const other = network.findLine(lineId);
    if (other === undefined) continue;
    const along = stationsAlong(atlas, other, from, to);
    if (along.length > 0) return sharedPart(atlas, line, along);
  }
  return [];
}

/** Where an incident lies on one of its lines. If its stations can't be placed, on all of it. */
export function sectionOn(
  atlas: Atlas,
  line: LineIndex,
  facts: IncidentInput,
): Section {
  const [from, to] = endIdsOn(atlas, line, facts).map(id =>
    atlas.directory.network.findStation(id),
  );
  const ends =
    from === undefined || to === undefined ? undefined : { from, to };
  return { line, ends, direction: facts.direction };
}

export const linesOf = ({ network }: Directory, ids: readonly string[]) =>
  ids.flatMap(id => network.findLine(id) ?? []);
