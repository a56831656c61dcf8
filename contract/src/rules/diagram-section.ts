import type { Diagram } from '../records/network';

type Track = Diagram['tracks'][number];

const rowsOf = ({ rows }: Diagram, stationId: string): number[] =>
  rows.flatMap((row, i) => (row.stationId === stationId ? [i] : []));

/**
 * The rows from one station to another by the shortest way, both included; on a loop, going `up`.
 * Empty if either station is not on the line.
 */
export function sectionRows(
  diagram: Diagram,
  fromStationId: string,
  toStationId: string,
): number[] {
  const ways = new Map(rowsOf(diagram, fromStationId).map(row => [row, [row]]));
  for (const [row, way] of ways) {
    if (diagram.rows[row]?.stationId === toStationId) return way;
    for (const [upper, lower] of diagram.tracks) {
      if (upper === row && !ways.has(lower)) ways.set(lower, [...way, lower]);
      if (lower === row && !ways.has(upper) && !diagram.loop) {
        ways.set(upper, [...way, upper]);
      }
    }
  }
  return [];
}

/** Each row with the one after it. */
export const tracksAlong = (rows: readonly number[]): Track[] =>
  rows.slice(1).map((row, i) => [rows[i] ?? row, row]);

/** A section's items of `diagram.tracks`. One that can't be found stands for the whole line. */
export function sectionTracks(
  diagram: Diagram,
  section: { fromStationId?: string; toStationId?: string },
): Track[] {
  const { fromStationId = '', toStationId = '' } = section;
  const rows = sectionRows(diagram, fromStationId, toStationId);
  if (rows.length === 0) return diagram.tracks;

  // A line that comes back the way it went draws the same rails twice.
  const railsOf = (track: Track) =>
    track
      .map(row => diagram.rows[row]?.stationId)
      .sort()
      .join('\n');
  const rails = new Set(tracksAlong(rows).map(railsOf));
  return diagram.tracks.filter(track => rails.has(railsOf(track)));
}
