import { tracksAlong } from '@ttr/contract';
import { stationOfCall } from '@ttr/planner';
import { expect, it } from 'vitest';
import { realData } from '../../test/real-data';
import { startBackend } from '../../test/test-backend';

const { backend, get } = await startBackend({
  feeds: { t: realData('data/gtfs/tokyo-rail.zip') },
});
const { schedule, lines, stations } = backend.directory.current.network;
const diagrams = backend.diagrams.current;

const namesOn = async line =>
  (await get('/diagram', { lineId: `t:${line}` })).rows.map(row => row.name);

it("has every trip's stops in order on its line's diagram", () => {
  expect(lines).toHaveLength(179);
  for (const [course, line] of [...schedule.courses.line].entries()) {
    const { rows, tracks } = diagrams.of(line);
    const way = diagrams.wayOf(course);
    const first = schedule.courses.firstCall[course];
    expect(way.rows.map(row => rows[row].stationId)).toEqual(
      way.rows.map((_, i) => stations[stationOfCall(schedule, first + i)].id),
    );
    expect(way.direction).toBe(
      ['up', 'down'][schedule.courses.direction[course]],
    );
    const run = way.hops
      .flatMap(tracksAlong)
      .map(track => String(way.direction === 'up' ? track : track.reverse()));
    expect(tracks.map(String)).toEqual(expect.arrayContaining(run));
  }
});

it('draws a station twice only on the two lines that pass it twice', async () => {
  const twice = lines.filter((_, line) => {
    const { rows } = diagrams.of(line);
    return new Set(rows.map(row => row.stationId)).size < rows.length;
  });
  expect(twice.map(line => line.id).sort()).toEqual([
    't:Toei.Oedo',
    't:Yamaman.Yukarigaoka',
  ]);
  expect(await namesOn('Toei.Oedo')).toHaveLength(39);
  expect(await namesOn('Yamaman.Yukarigaoka')).toHaveLength(9);
});

it('closes the Yamanote Line, and names its directions', async () => {
  const { loop, rows, directionNames } = await get('/diagram', {
    lineId: 't:JR-East.Yamanote',
  });
  expect([loop, rows.length, directionNames.up.name]).toEqual([
    true,
    30,
    '外回り',
  ]);
});
