import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { staySeated } from '../../test/live-feeds';
import { startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';
import { layOutLine, rowsBetween } from './layout';

/** Each letter is a station, on a straight line unless it is in `aside`. `<` marks direction 1. */
function layOut(courses, aside = '') {
  const pointOf = code => {
    const north = aside.indexOf(String.fromCharCode(code)) + 1;
    return { lat: 35 + north / 100, lon: 139 + (north ? 66 : code) / 100 };
  };
  const layout = layOutLine(
    courses.map(course => ({
      direction: course.startsWith('<') ? 'down' : 'up',
      stations: [...course.replace('<', '')].map(name => name.charCodeAt(0)),
    })),
    pointOf,
  );
  const names = layout.rows.map(
    ({ station, branch }) => String.fromCharCode(station) + "'".repeat(branch),
  );
  return { ...layout, names: names.join('') };
}

describe('station order', () => {
  it.each([
    ['an express that passes stations', ['AD', 'ABCD', '<DCA'], 'ABCD'],
    ['trains that each cover a part', ['ABC', 'EFG', '<EDC'], 'ABCDEFG'],
    ['skip-stop trains', ['ABDF', 'ACEF'], 'ABCDEF'],
    ['an express whose next stop is past the end', ['ABCD', 'BZ'], 'ABCDZ'],
    ['a feed that gives no directions', ['ABCD', 'DCBA'], 'ABCD'],
    [
      'a line that passes one station twice',
      ['ABCDAEF', '<FEAD', 'AE'],
      'ABCDAEF',
    ],
    ['a line that comes back the way it went', ['ABCDEBA'], 'ABCDEBA'],
  ])('of %s', (_name, courses, names) => {
    expect(layOut(courses)).toMatchObject({ names, loop: false });
  });

  it('lists a branch beside its junction', () => {
    expect(layOut(['ABCDE', 'ABXY'], 'XY')).toMatchObject({
      names: "ABX'Y'CDE",
      tracks: expect.arrayContaining([
        [1, 2],
        [1, 4],
      ]),
    });
  });

  it('closes a loop, and wraps the trips that cross its start', () => {
    const { names, loop, ways } = layOut(['ABCDA', 'CDAB', '<ADCBA']);
    expect([names, loop]).toEqual(['ABCD', true]);
    expect(ways[1]).toEqual({ direction: 'up', rows: [2, 3, 0, 1] });
    expect(ways[2].direction).toBe('down');
  });

  it('joins every hop of any trips by track', () => {
    const course = fc.stringMatching(/^<?[A-H]{2,9}$/);
    fc.assert(
      fc.property(fc.array(course, { minLength: 1, maxLength: 6 }), courses => {
        const layout = layOut(courses, 'CF');
        const tracks = layout.tracks.map(String);
        layout.ways.forEach(({ rows, direction }, i) => {
          const stations = rows.map(row =>
            String.fromCharCode(layout.rows[row].station),
          );
          expect(stations.join('')).toBe(courses[i].replace('<', ''));
          for (let at = 1; at < rows.length; at++) {
            const way = [
              ...rowsBetween(layout, rows[at - 1], rows[at], direction),
            ];
            if (direction === 'down') way.reverse();
            way
              .slice(1)
              .forEach((row, j) =>
                expect(tracks).toContain(`${way[j]},${row}`),
              );
          }
        });
      }),
      { seed: 5, numRuns: 400 },
    );
  });
});

describe('diagrams of an imported feed', async () => {
  const t = tinyFeed(
    [
      'Red local: A 08:00, B 08:10, C 08:20, D 08:30',
      'Red express: A 08:00, D 08:20',
      'Red back down: D 08:00, C 08:10, B 08:20, A 08:30',
      'Twin twin: B 08:00, Q 08:05, C 08:10',
      'Blue on weekday: D 08:30, E 08:40',
      'Pink portion: D 08:31, P 08:40',
      'Ring lap1: W 08:00, X 08:05, C 08:10, Y 08:15, E 08:20, W 08:25',
      'Ring lap2: W 08:25, X 08:30, C 08:35, Y 08:40, E 08:45, W 08:50',
    ],
    staySeated(
      ['local', 'on', 'D'],
      ['local', 'portion', 'D'],
      ['lap1', 'lap2', 'W'],
    ),
  );
  const { backend, get } = await startBackend({ feeds: { t } });
  const { network } = backend.directory.current;
  const diagrams = backend.diagrams.current;
  const section = (line, from, to, direction = undefined) => ({
    line: network.findLine(`t:${line}`),
    ends: from && {
      from: network.findStation(`t:${from}`),
      to: network.findStation(`t:${to}`),
    },
    direction,
  });
  const hops = closed => {
    const { calls, stops } = network.schedule;
    const nameAt = call =>
      network.stations[stops.station[calls.stop[call]]].name;
    return [
      ...new Set(
        diagrams.hopsOver(closed).map(call => nameAt(call) + nameAt(call + 1)),
      ),
    ].sort();
  };
  const heading = (trip, position, date = '2027-01-13') =>
    diagrams.headingOf(
      {
        trip: network.findTrip(`t:${trip}`),
        day: Date.parse(date) / 86_400_000,
      },
      position,
    );

  it('serves the order, with a name for each direction', async () => {
    expect(await get('/diagram', { lineId: 't:Red' })).toMatchObject({
      rows: [...'ABCD'].map(name => ({ name })),
      directionNames: { up: { nameEn: 'For D' }, down: { name: 'A方面' } },
    });
  });

  it('finds the hops over a section, non-stop ones too', () => {
    expect(hops(section('Red', 'C', 'B'))).toEqual(['AD', 'BC', 'CB']);
    expect(hops(section('Red', 'B', 'C', 'down'))).toEqual(['CB']);
    expect(hops(section('Red'))).toHaveLength(7);
    expect(hops(section('Ring', 'E', 'X'))).toEqual(['EW', 'WX']);
  });

  it('finds the lines that share a section, and not those that cross it', () => {
    expect(diagrams.linesSharing(section('Red', 'B', 'D'))).toEqual([
      network.findLine('t:Twin'),
    ]);
  });

  it('names the ends that the train runs to on that day', () => {
    expect(heading('local', 0).destination.name).toBe('E・P');
    expect(heading('local', 0, '2027-01-16').destination.name).toBe('P');
  });

  it('names major stations on a loop, until the train is near its end', () => {
    expect(heading('lap1', 3)).toMatchObject({
      destination: { name: 'E・C' },
      loopDirection: expect.anything(),
    });
    expect(heading('lap2', 3)).toEqual({
      destinationId: 't:W',
      destination: { name: 'W', nameEn: 'W' },
    });
  });
});
