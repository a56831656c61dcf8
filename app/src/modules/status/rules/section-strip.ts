import { sectionRows, type Diagram, type Named } from '@ttr/contract';

/** A station, or a run of stations left out. `above` and `below` are its halves of the track. */
export interface StripItem {
  station?: Named;
  skipped?: number;
  affected: boolean;
  above?: Stretch;
  below?: Stretch;
}
export type Stretch = 'affected' | 'running';

/** Sections with more stations inside than this show only their number. */
const MOST_LISTED = 5;

/** The rows beyond `end`, away from `inner`, keeping to the main line where it forks. */
function onwardRows(diagram: Diagram, end: number, inner: number): number[] {
  const downwards = diagram.tracks.some(
    ([upper, lower]) => upper === inner && lower === end,
  );
  const branchOf = (row: number) => diagram.rows[row]?.branch ?? 0;
  const rows: number[] = [];
  for (
    let row: number | undefined = end;
    row !== undefined && rows.length < diagram.rows.length;
  ) {
    rows.push(row);
    const from: number = row;
    row = diagram.tracks
      .flatMap(([upper, lower]) =>
        (downwards ? upper : lower) === from ? [downwards ? lower : upper] : [],
      )
      .sort((a, b) => branchOf(a) - branchOf(b))
      .at(0);
  }
  return rows.slice(1, diagram.loop ? 2 : undefined);
}

/** The line from end to end, drawn short: its termini, and the section in between. */
export function sectionStrip(
  diagram: Diagram,
  fromId: string,
  toId: string,
): StripItem[] {
  const section = sectionRows(diagram, fromId, toId);
  const [first, second] = section;
  const [last, lastButOne] = [...section].reverse();
  if (first === undefined || second === undefined) return [];
  if (last === undefined || lastButOne === undefined) return [];

  const station = (row: number, affected: boolean): StripItem => ({
    station: diagram.rows[row],
    affected,
  });
  const shortened = (rows: number[], most: number, affected: boolean) =>
    rows.length > most
      ? [{ skipped: rows.length, affected }]
      : rows.map(row => station(row, affected));
  const outside = (rows: number[]) => [
    ...shortened(rows.slice(0, -1), 1, false),
    ...shortened(rows.slice(-1), 1, false),
  ];

  const items = [
    ...outside(onwardRows(diagram, first, second)).reverse(),
    station(first, true),
    ...shortened(section.slice(1, -1), MOST_LISTED, true),
    station(last, true),
    ...outside(onwardRows(diagram, last, lastButOne)),
  ];
  const stretch = (
    item: StripItem,
    neighbour: StripItem | undefined,
  ): Stretch | undefined => {
    if (!neighbour) return diagram.loop ? 'running' : undefined;
    return item.affected && neighbour.affected ? 'affected' : 'running';
  };
  return items.map((item, i) => ({
    ...item,
    above: stretch(item, items[i - 1]),
    below: stretch(item, items[i + 1]),
  }));
}
