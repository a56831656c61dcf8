import { expect, test } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startTtr, ttr } from './support/ttr.js';

const FEED = {
  agency:
    'agency_name,agency_url,agency_timezone\nOp,https://example.invalid/,Asia/Tokyo',
  calendar_dates: 'service_id,date,exception_type\nday,20270113,1',
  routes: 'route_id,route_long_name,route_type\nred,Red,2',
  stops: 'stop_id,stop_name,stop_lat,stop_lon\na,A,35,139\nb,B,35.1,139',
  trips: 'route_id,service_id,trip_id\nred,day,t',
  stop_times:
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence\nt,08:00:00,08:00:00,a,1\nt,08:10:00,08:10:00,b,2',
};

async function asPhone(backend, method, path, body = undefined) {
  const headers = {
    authorization: `Bearer ${'7'.repeat(32)}`,
    'content-type': 'application/json',
  };
  return (
    await fetch(backend.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    })
  ).json();
}

test('a backend killed just after acknowledging loses no alert and sends none twice', async () => {
  const [feed, data] = ['feed', 'data'].map(name =>
    test.info().outputPath(name),
  );
  mkdirSync(feed, { recursive: true });
  for (const [name, text] of Object.entries(FEED))
    writeFileSync(join(feed, `${name}.txt`), text);
  await ttr('import', feed, '--data', data, '--name', 'f');

  const serve = () =>
    startTtr(
      'serve',
      '--data',
      data,
      '--workers',
      '0',
      '--now',
      '2027-01-13T08:00:00+09:00',
    );
  let backend = await serve();
  try {
    await asPhone(backend, 'PUT', '/device', { lineIds: ['f:red'] });
    const inboxes = [];
    for (const state of ['delay', 'delay', 'suspended']) {
      await backend.call('PUT', '/admin/incidents/x', {
        lineIds: ['f:red'],
        state,
      });
      await backend.stop('SIGKILL');
      backend = await serve();
      inboxes.push(await asPhone(backend, 'GET', '/device/messages'));
    }
    expect(inboxes[0]).toMatchObject([{ state: 'delay' }]);
    expect(inboxes[1]).toEqual(inboxes[0]);
    expect(inboxes[2]).toMatchObject([...inboxes[0], { state: 'suspended' }]);
  } finally {
    await backend.stop();
  }
});
