import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { defineKind, localFile, openRecords } from '.';
import { namedFeed, startDesk } from '../../test/editor-desk';
import { scratchFolder } from '../../test/scratch';
import { at } from '../../test/test-backend';
import { tinyPng } from '../../test/tiny-png';
import { importFeed } from '../network';

const KIND = 'station-crowding';
const crowd = (stationId, level) => ({
  stationId,
  level,
  updatedAt: at('07:55'),
});
const levels = async desk =>
  (await desk.rows(KIND)).map(row => `${row.stationId} ${row.level}`);

async function deskWithRows() {
  const desk = await startDesk();
  await desk.put(KIND, [crowd('t:A', 1), crowd('t:B', 2), crowd('t:C', 3)]);
  return desk;
}

describe('publishing', () => {
  const NEXT = [crowd('t:D', 4), crowd('新宿', 4), crowd('t:A', 1)];

  it('replaces rows by their key and keeps the others', async () => {
    const desk = await deskWithRows();
    await desk.put(KIND, NEXT);
    expect(await levels(desk)).toEqual(['t:A 1', 't:B 4', 't:C 3', 't:D 4']);
  });

  it('reports in a dry run just what it then does', async () => {
    const desk = await deskWithRows();
    const trial = (await desk.put(KIND, NEXT, '?replace&dryRun')).json();
    expect(trial).toMatchObject({
      added: ['t:D'],
      changed: ['t:B'],
      withdrawn: ['t:C'],
      unchanged: 1,
    });
    expect(await levels(desk)).toEqual(['t:A 1', 't:B 2', 't:C 3']);
    expect((await desk.put(KIND, NEXT, '?replace')).json()).toEqual({
      ...trial,
      dryRun: false,
    });
    expect(await levels(desk)).toEqual(['t:A 1', 't:B 4', 't:D 4']);
  });

  it('takes a misspelt dry run for a mistake', async () => {
    const desk = await deskWithRows();
    expect((await desk.put(KIND, NEXT, '?dry-run')).statusCode).toBe(400);
    expect(await levels(desk)).toHaveLength(3);
  });

  it('replaces the rows of a set together', async () => {
    const { backend } = await startDesk();
    const bands = defineKind({
      name: 'bands',
      title: { name: 'Bands' },
      key: ['table', 'km'],
      set: ['table'],
      schema: z.object({ table: z.string(), km: z.number() }),
    });
    const records = await openRecords({ ...backend, kinds: [bands] });
    await records.publish('bands', [
      { table: 'a', km: 3 },
      { table: 'b', km: 3 },
    ]);
    await records.publish('bands', [{ table: 'a', km: 4 }]);
    expect(records.collection('bands').keys()).toEqual(['b/3', 'a/4']);
  });

  it('needs the token and a known kind', async () => {
    const desk = await startDesk();
    const url = `/admin/records/${KIND}`;
    expect(
      (await desk.api.inject({ method: 'PUT', url, body: [] })).statusCode,
    ).toBe(401);
    expect((await desk.put('crowds', [])).json().error.message).toContain(KIND);
  });
});

describe('withdrawing', () => {
  it('takes a key, or all when that is said outright', async () => {
    const desk = await deskWithRows();
    for (const query of ['', '?level=1', '?stationId=', '?all&stationId=t:A']) {
      expect((await desk.withdraw(KIND, query)).statusCode).toBe(400);
    }
    expect((await desk.withdraw(KIND, '?stationId=t:D')).statusCode).toBe(404);
    await desk.withdraw(KIND, `?stationId=${encodeURIComponent('新宿')}`);
    expect(await levels(desk)).toEqual(['t:A 1', 't:C 3']);
    await desk.withdraw(KIND, '?all');
    expect(await levels(desk)).toEqual([]);
  });
});

describe('a running backend', () => {
  it('picks up another process’s rows, and never overwrites them', async () => {
    const serving = await deskWithRows();
    const other = await startDesk({ folder: serving.folder, feeds: {} });
    await other.put(KIND, [crowd('t:D', 1)]);
    await serving.put(KIND, [crowd('t:D', 2), crowd('t:A', 4)]);
    await other.backend.tick();
    expect(await levels(other)).toEqual(['t:A 4', 't:B 2', 't:C 3', 't:D 2']);
  });

  it('keeps rows through a timetable that drops their station', async () => {
    const desk = await deskWithRows();
    await importFeed(desk.folder, { name: 't', path: namedFeed(['A', 'B']) });
    await desk.backend.tick();
    expect(
      (await desk.put(KIND, await desk.sheet(KIND))).json().unchanged,
    ).toBe(3);
    await desk.withdraw(KIND, '?stationId=t:C');
    expect(await levels(desk)).toEqual(['t:A 1', 't:B 2']);
  });
});

describe('images', () => {
  const plan = imageUrl => [{ stationId: 't:A', floors: ['1F'], imageUrl }];

  it('are uploaded, named in a row, and served', async () => {
    const desk = await startDesk();
    const { imageUrl } = (await desk.upload(tinyPng())).json();
    expect((await desk.put('floor-plans', plan(imageUrl))).statusCode).toBe(
      200,
    );
    const served = await desk.api.inject(imageUrl);
    expect(served.headers['content-type']).toBe('image/png');
    expect(served.rawPayload).toEqual(tinyPng());
    expect((await desk.api.inject('/images/none.png')).statusCode).toBe(404);
  });

  it('must be whole pictures of a size that phones can draw', async () => {
    const desk = await startDesk();
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';
    for (const bytes of [svg, '', tinyPng().subarray(0, 40), tinyPng(9000)]) {
      expect((await desk.upload(bytes)).statusCode).toBe(400);
    }
  });

  it('come from beside the sheet on the command line, and never over HTTP', async () => {
    const desk = await startDesk();
    const folder = scratchFolder();
    const [picture, sheet] = ['plan.png', 'plans.csv'].map(name =>
      join(folder, name),
    );
    writeFileSync(picture, tinyPng());
    writeFileSync(sheet, 'station,floors,image\n新宿,B1|1F,plan.png');

    for (const body of [
      readFileSync(sheet),
      plan(picture),
      plan('/images/none.png'),
    ]) {
      const { error } = (await desk.put('floor-plans', body)).json();
      expect(error.message).toContain('Upload the image first');
    }
    await desk.backend.records
      .collection('floor-plans')
      .publishFile(localFile(sheet));
    const [{ imageUrl, floors }] = await desk.rows('floor-plans');
    expect(floors).toEqual(['B1', '1F']);
    expect((await desk.api.inject(imageUrl)).rawPayload).toEqual(tinyPng());
  });
});
