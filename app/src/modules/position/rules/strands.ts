import { tracksAlong, type Diagram } from '@ttr/contract';

/** A run of stations that is drawn as one straight line. */
export interface Strand {
  kind: 'main' | 'loop' | 'branch';
  /** An echo repeats a station that is drawn elsewhere: a junction, or the start of a loop. */
  stops: { row: number; echo: boolean }[];
}

export const trackKey = (a: number, b: number): string =>
  a < b ? `${a}-${b}` : `${b}-${a}`;

const echoOf = (row: number | undefined) =>
  row === undefined ? [] : [{ row, echo: true }];

/** The main line, then each branch from its junction. Every track lies on exactly one strand. */
export function strandsOf({ rows, tracks, loop }: Diagram): Strand[] {
  const branches = [...new Set(rows.map(row => row.branch))].sort(
    (a, b) => a - b,
  );
  const undrawn = new Map(tracks.map(track => [trackKey(...track), track]));
  const draw = (strand: Strand) => {
    for (const track of tracksAlong(strand.stops.map(stop => stop.row))) {
      undrawn.delete(trackKey(...track));
    }
    return strand;
  };

  const strands = branches.map(branch => {
    const own = rows.flatMap((row, i) => (row.branch === branch ? [i] : []));
    const stops = own.map(row => ({ row, echo: false }));
    if (loop)
      return draw({ kind: 'loop', stops: [...stops, ...echoOf(own[0])] });
    if (branch === 0) return draw({ kind: 'main', stops });
    const open = [...undrawn.values()];
    const before = open.find(([, lower]) => lower === own[0]);
    const after = open.find(([upper]) => upper === own[own.length - 1]);
    return draw({
      kind: 'branch',
      stops: [...echoOf(before?.[0]), ...stops, ...echoOf(after?.[1])],
    });
  });
  const links = [...undrawn.values()].map((track): Strand => ({
    kind: 'branch',
    stops: track.flatMap(echoOf),
  }));
  return [...strands, ...links];
}
