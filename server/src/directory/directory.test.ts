import { lineSchema, stationSchema } from '@ttr/contract';
import { expect, it } from 'vitest';
import { startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';

const start = () =>
  startBackend({
    feeds: {
      f: tinyFeed(
        [
          'bus u1: B 08:00, A 08:20',
          'fast f1: A 08:00, B 08:10',
          'tube t1: A 08:00, B 08:10',
          'tram m1 holiday: B 08:00, A 08:10',
        ],
        {
          agency:
            'agency_id,agency_name,agency_timezone\njr,JR東日本,Asia/Tokyo\ncity,東京都交通局,Asia/Tokyo',
          routes: `route_id,agency_id,route_short_name,route_long_name,route_type,route_color
bus,city,都01,渋谷線,3,
fast,jr,,東北新幹線,101,8803
tube,city,E,大江戸線,1,b6007a
tram,city,,荒川線,0,`,
          stops:
            'stop_id,stop_code,stop_name,stop_lat,stop_lon\nA,JY01,東京,35.681,139.767\nB,0042,上野,35.714,139.777',
        },
      ),
    },
  });

it('says that an empty folder has no timetable', async () => {
  const { get } = await startBackend();
  expect(await get('/meta')).toEqual({
    timeZone: 'Asia/Tokyo',
    timetable: null,
    modes: [],
    standIn: false,
  });
  expect(await get('/stations')).toEqual([]);
});

it('makes sense of a bare import', async () => {
  const { get } = await start();
  expect(await get('/meta')).toMatchObject({
    timetable: { from: '2027-01-01', to: '2027-12-31' },
    modes: ['rail', 'bus'],
  });
  expect(await get('/operators')).toMatchObject([
    { kind: 'jr', area: 'highspeed' },
    { kind: 'municipal', area: 'kanto' },
  ]);
  expect(lineSchema.array().parse(await get('/lines'))).toMatchObject([
    { mode: 'bus', code: '都01', positionsSupported: false },
    {
      mode: 'rail',
      area: 'highspeed',
      colour: '#008803',
      positionsSupported: true,
    },
    { kind: 'subway', area: 'kanto', code: 'E', colour: '#B6007A' },
    { kind: 'municipal' },
  ]);
  const [tokyo, ueno] = stationSchema.array().parse(await get('/stations'));
  expect(tokyo).toMatchObject({
    codes: ['JY01'],
    size: 2,
    lineIds: ['f:fast', 'f:tube', 'f:tram', 'f:bus'],
  });
  expect(ueno).not.toHaveProperty('codes');
});

it("lays the editor's records over the feed", async () => {
  const {
    get,
    backend: { records },
  } = await start();
  await records.publish('operators', [
    {
      operatorId: 'f:city',
      area: 'partner',
      reportingThresholdMin: 15,
      reportingFrom: '05:00',
      reportingTo: '01:00',
      partnerAppUrl: 'toei://top',
    },
  ]);
  await records.publish('lines', [
    {
      lineId: 'f:tube',
      upName: '外回り',
      downName: '内回り',
      partnerAppUrl: 'toei://oedo',
    },
  ]);
  await records.publish('stations', [
    { stationId: 'f:B', kana: 'うえの', region: '東京都' },
  ]);
  expect((await get('/operators'))[1]).toMatchObject({
    reportingThresholdMin: 15,
    reportingHours: { from: '05:00', to: '01:00' },
  });
  expect((await get('/lines')).slice(2)).toMatchObject([
    {
      area: 'partner',
      partnerAppUrl: 'toei://oedo',
      directionNames: { up: { name: '外回り' } },
    },
    { area: 'partner', partnerAppUrl: 'toei://top' },
  ]);
  expect(await get('/stations', { q: 'ウエノ' })).toMatchObject([
    { id: 'f:B', region: { name: '東京都' } },
  ]);
});

it('refuses links that are scripts or files', async () => {
  const { records } = (await start()).backend;
  for (const link of [
    'javascript:alert(1)',
    'JavaScript://%0aalert(1)',
    'file:///notes.txt',
    'data:text/html,x',
    'content://media/1',
  ]) {
    for (const column of ['partnerAppUrl', 'appStoreUrl']) {
      await expect(
        records.publish('lines', [{ lineId: 'f:tube', [column]: link }]),
      ).rejects.toThrow(column);
    }
  }
});
