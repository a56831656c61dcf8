import { sectionStrip } from './section-strip';

function diagramOf(stations, loop = false) {
  const rows = [...stations].map(name => ({
    stationId: name,
    name,
    branch: 0,
  }));
  const tracks = rows
    .slice(loop ? 0 : 1)
    .map((_, i) => [i, (i + 1) % rows.length]);
  return { rows, tracks, loop };
}

/** "=" is affected track, "-" running track, and a number stands for stations left out. */
const drawn = (diagram, from, to) =>
  sectionStrip(diagram, from, to)
    .map(
      ({ station, skipped, below }) =>
        `${station?.name ?? skipped}${{ affected: '=', running: '-' }[below] ?? ''}`,
    )
    .join('');

it.each([
  ['E', 'G', 'A-3-E=F=G-2-J'],
  ['G', 'E', 'J-2-G=F=E-3-A'],
  ['C', 'J', 'A-B-C=6=J'],
  ['A', 'B', 'A=B-7-J'],
  ['A', 'Z', ''],
])('draws %s to %s between the termini', (from, to, picture) => {
  expect(drawn(diagramOf('ABCDEFGHIJ'), from, to)).toBe(picture);
});

it('draws a loop’s section across its join, with a neighbour on each side', () => {
  expect(drawn(diagramOf('ABCDEF', true), 'F', 'B')).toBe('E-F=A=B-C-');
});

it('keeps to the main line beyond a fork', () => {
  const diagram = diagramOf('ABCD');
  diagram.rows.push({ stationId: 'X', name: 'X', branch: 1 });
  diagram.tracks.unshift([1, 4]);
  expect(drawn(diagram, 'A', 'B')).toBe('A=B-C-D');
  expect(drawn(diagram, 'B', 'X')).toBe('A-B=X');
});
