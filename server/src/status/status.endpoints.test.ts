import { beforeEach, describe, expect, it } from 'vitest';
import {
  BLUE,
  RED,
  startStatusBackend,
  tokenOf,
} from '../../test/status-network';
import { at } from '../../test/test-backend';

let server;
beforeEach(async () => {
  server = await startStatusBackend();
});

const delay = { lineIds: [RED], state: 'delay' };

it('changes nothing without the editor’s token', async () => {
  await server.publish('x', 'suspended');
  for (const authorization of ['', 'Bearer wrong', `Bearer ${tokenOf(1)}`]) {
    for (const [method, url, body] of [
      ['PUT', '/admin/incidents/x', delay],
      ['DELETE', '/admin/incidents/x'],
      ['GET', '/admin/incidents'],
      ['POST', '/admin/incidents/preview', delay],
      ['DELETE', '/admin/live-sources/t:op'],
    ]) {
      const reply = await server.asEditor(method, url, body, { authorization });
      expect(reply.statusCode).toBe(401);
    }
  }
  expect((await server.statusOf()).state).toBe('suspended');
});

it('refuses a faulty incident, naming the cause', async () => {
  const section = (from, to) => ({
    fromStationId: `t:${from}`,
    toStationId: `t:${to}`,
  });
  for (const [fault, cause] of [
    [{ lineIds: ['t:Pink'] }, 'no line "t:Pink"'],
    [{ lineIds: [] }, 'lineIds'],
    [{ altTransferLineIds: ['t:Pink'] }, 'no line "t:Pink"'],
    [{ state: 'resumed' }, 'state'],
    [{ fromStation: 't:A' }, 'fromStation'],
    [{ fromStationId: 't:A' }, 'both'],
    [section('A', 'Z'), 'no station "t:Z"'],
    [section('A', 'A'), 'two different'],
    [section('A', 'F'), 'not on line "t:Red"'],
    [
      { ...section('A', 'B'), state: 'suspended', lineIds: [RED, BLUE] },
      'not on line "t:Blue"',
    ],
    [{ startsAt: at('10:00'), endsAt: at('09:00') }, 'later than'],
    [{ endsAt: '09:00' }, 'endsAt'],
  ]) {
    const reply = await server.asEditor('PUT', '/admin/incidents/x', {
      ...delay,
      ...fault,
    });
    expect(reply.statusCode).toBe(400);
    expect(reply.json().error.message).toContain(cause);
  }
  expect((await server.statusOf()).state).toBe('normal');
  expect(
    (await server.asEditor('DELETE', '/admin/incidents/x')).statusCode,
  ).toBe(404);
});

it('lists open and planned incidents with the texts as typed', async () => {
  await server.publish('over', 'delay');
  await server.resolve('over');
  await server.publish('open', 'delay', { cause: '混雑' });
  await server.clockTo('08:01');
  await server.publish('planned', 'info', { startsAt: at('10:00') });
  const [planned, open, ...rest] = (
    await server.asEditor('GET', '/admin/incidents')
  ).json();
  expect([planned.id, open.id, rest]).toEqual(['planned', 'open', []]);
  expect(open.causeEn).toBe('Crowding');
  expect(open.typed).toEqual({ cause: '混雑' });
});

it('takes simultaneous revisions one after another', async () => {
  await Promise.all(
    [1, 2, 3].map(delayMin => server.publish('x', 'delay', { delayMin })),
  );
  expect((await server.statusOf()).incidents[0].updates).toHaveLength(3);
});

it('previews the wording, the riders to tell and the lines on the same track', async () => {
  await server.phone(1).watch([RED, BLUE]);
  await server.phone(2).watch([RED]);
  await server.phone(3).watch([BLUE]);
  const body = { ...delay, fromStationId: 't:B', toStationId: 't:C' };
  const preview = async () =>
    (await server.asEditor('POST', '/admin/incidents/preview', body)).json();
  expect(await preview()).toMatchObject({
    messageEn: 'Trains are delayed between B and C.',
    ridersToTell: 2,
    sharingLineIds: ['t:Short'],
  });
  expect((await server.statusOf()).state).toBe('normal');
  await server.publish('x', 'delay');
  expect((await preview()).ridersToTell).toBe(0);
});

describe('the disruption display', () => {
  const PIXEL = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  );

  it('shows the newest board that is out, until it expires', async () => {
    const { records } = server.backend;
    const shown = async () => (await server.get('/disruption-board'))?.id;
    expect(await server.get('/disruption-board')).toBeNull();
    const imageUrl = await records.storeImage(PIXEL);
    await records.publish('disruption-boards', [
      {
        id: 'next',
        imageUrl,
        publishedAt: at('09:00'),
        expiresAt: at('10:00'),
      },
      { id: 'first', imageUrl, altTransferLineIds: [BLUE] },
    ]);
    expect(await server.get('/disruption-board')).toMatchObject({
      id: 'first',
      imageUrl,
      altTransferLineIds: [BLUE],
      publishedAt: at('08:00'),
    });
    await server.clockTo('09:00');
    expect(await shown()).toBe('next');
    await server.clockTo('10:00');
    expect(await shown()).toBeUndefined();
  });
});
