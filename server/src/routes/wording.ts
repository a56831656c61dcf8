import {
  formatInstant,
  geoPlaceId,
  type Instant,
  type LineLabel,
  type LineStatus,
  type Named,
} from '@ttr/contract';
import type { LineIndex, Spot, StationIndex } from '@ttr/planner';
import type { Diagrams } from '../diagram';
import type { Directory } from '../directory';
import type { CarHintFinder } from '../stations';
import type { DockRow } from './bike-docks';

/** All that turns a plan into words, taken at the same moment as the state that was searched. */
export interface Wording {
  directory: Directory;
  diagrams: Diagrams;
  statuses: ReadonlyMap<string, LineStatus>;
  carHintFor: CarHintFinder;
  docks: readonly DockRow[];
}

const namesOf = ({ name, nameEn }: Named): Named => ({ name, nameEn });

export const timeText = ({ directory }: Wording, instant: Instant): string =>
  formatInstant(instant, directory.network.timeZone);

export function namedStation({ directory }: Wording, index: StationIndex) {
  const { id, name, nameEn } = directory.stations[index];
  return { stationId: id, name, nameEn };
}

export function namedLine(
  { directory }: Wording,
  index: LineIndex,
): { lineId: string; line: LineLabel } {
  const { id, name, nameEn, code, colour } = directory.lines[index];
  return { lineId: id, line: { name, nameEn, code, colour } };
}

function namedSpot({ directory, docks }: Wording, spot: Spot) {
  if ('station' in spot) {
    const station = directory.stations[spot.station];
    return { id: station.id, names: namesOf(station) };
  }
  const names = 'dock' in spot ? namesOf(docks[spot.dock]) : undefined;
  return { id: geoPlaceId(spot.point), names };
}

export function namedEnds(wording: Wording, from: Spot, to: Spot) {
  const [start, end] = [namedSpot(wording, from), namedSpot(wording, to)];
  return {
    fromPlaceId: start.id,
    toPlaceId: end.id,
    from: start.names,
    to: end.names,
  };
}
