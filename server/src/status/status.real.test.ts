import { lineStatusSchema } from '@ttr/contract';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { realData } from '../../test/real-data';
import { startBackend } from '../../test/test-backend';
import { packagePath } from '../core/package-path';

describe('Tokyo, with the example records', () => {
  const id = name => `tokyo-rail:${name}`;
  let server;

  beforeAll(async () => {
    server = await startBackend({
      feeds: { 'tokyo-rail': realData('data/gtfs/tokyo-rail.zip') },
    });
    for (const kind of ['operators', 'lines']) {
      const sheet = readFileSync(
        packagePath(`examples/tokyo-rail/${kind}.csv`),
      );
      await server.backend.records.publish(
        kind,
        parse(sheet, { columns: true }),
      );
    }
  });

  const statusOf = async name =>
    (await server.get('/status')).find(({ lineId }) => lineId === id(name));

  it('gives every line a status, worded by its operator’s threshold', async () => {
    expect(
      lineStatusSchema.array().parse(await server.get('/status')),
    ).toHaveLength(179);
    expect((await statusOf('TokyoMetro.Ginza')).summaryEn).toBe(
      'No delay of 15 min or more',
    );
    expect((await statusOf('Enoden.Enoden')).summaryEn).toBe(
      'No delay reported',
    );
  });

  it('has metropolitan lines of every kind, and no two of an operator share a name', async () => {
    const lines = await server.get('/lines');
    const kinds = lines
      .filter(line => line.area === 'partner')
      .map(line => line.kind);
    expect(new Set(kinds)).toEqual(
      new Set(['private', 'subway', 'monorail', 'municipal']),
    );
    expect(new Set(lines.map(line => line.operatorId + line.name)).size).toBe(
      lines.length,
    );
  });

  it('calls the Yamanote’s clockwise direction the outer loop', async () => {
    const diagram = await server.get('/diagram', {
      lineId: id('JR-East.Yamanote'),
    });
    const names = diagram.rows.map(row => row.name);
    expect(names[(names.indexOf('渋谷') + 1) % names.length]).toBe('原宿');
    expect(diagram.directionNames.up.name).toBe('外回り');
  });

  it('warns Tobu’s riders of trouble on Tokyu, two railways away', async () => {
    const lineIds = [id('Tokyu.DenEnToshi')];
    await server.asEditor('PUT', '/admin/incidents/x', {
      lineIds,
      state: 'delay',
    });
    expect((await statusOf('TokyoMetro.Hanzomon')).upstreamLineIds).toEqual(
      lineIds,
    );
    expect((await statusOf('Tobu.TobuSkytree')).upstreamLineIds).toEqual(
      lineIds,
    );
    expect(
      (await statusOf('TokyoMetro.Ginza')).upstreamLineIds,
    ).toBeUndefined();
  });
});

it('takes BART’s real alert, which has no period and outlives its trip updates', async () => {
  const server = await startBackend({
    feeds: { bart: realData('data/gtfs/us-bart.zip') },
    now: '2019-08-07T10:45:00-07:00',
  });
  for (const file of ['bart-alerts.pb', 'bart-trip-updates.pb']) {
    const bytes = readFileSync(realData('data/realtime', file));
    const type = { 'content-type': 'application/x-protobuf' };
    await server.asEditor('POST', '/admin/realtime?feed=bart', bytes, type);
  }
  const states = (await server.get('/status')).map(({ state }) => state);
  expect(new Set(states)).toEqual(new Set(['delay']));
});
