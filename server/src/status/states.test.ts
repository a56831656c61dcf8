import { lineStatusSchema } from '@ttr/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  BLUE,
  GREEN,
  RED,
  startStatusBackend,
  statusFeed,
} from '../../test/status-network';
import { at } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';
import { importFeed } from '../network';

let server;
beforeEach(async () => {
  server = await startStatusBackend();
});

const state = async (lineId = RED) => (await server.statusOf(lineId)).state;

it('lists every rail line, and a bus line only while it has an incident', async () => {
  const ids = async () =>
    (await server.get('/status')).map(({ lineId }) => lineId);
  expect(await ids()).toHaveLength(5);
  await server.publish('x', 'delay', { lineIds: ['t:Bus'] });
  expect(await ids()).toContain('t:Bus');
  for (const status of await server.get('/status'))
    lineStatusSchema.parse(status);
});

describe('a line’s state', () => {
  it('is its worst incident’s', async () => {
    await server.publish('notice', 'info');
    expect(await state()).toBe('info');
    await server.publish('stop', 'suspended');
    await server.publish('slow', 'delay');
    const status = await server.statusOf();
    expect(status.state).toBe('suspended');
    expect(status.incidents.map(({ id }) => id)).toEqual([
      'stop',
      'slow',
      'notice',
    ]);
  });

  it.each([
    ['suspended', 'Running again since 08:30'],
    ['delay', 'Back to normal since 08:30'],
  ])('is resumed for 60 minutes after %s', async (trouble, summaryEn) => {
    await server.publish('x', trouble);
    await server.clockTo('08:30');
    await server.resolve('x');
    await server.clockTo('09:29');
    expect(await server.statusOf()).toMatchObject({
      state: 'resumed',
      summaryEn,
      updatedAt: at('08:30'),
    });
    await server.clockTo('09:30');
    expect(await server.statusOf()).toMatchObject({
      state: 'normal',
      incidents: [],
    });
  });

  it('stays delay when a suspension ends while a delay is open', async () => {
    await server.publish('stop', 'suspended');
    await server.publish('slow', 'delay');
    await server.resolve('stop');
    expect(await state()).toBe('delay');
  });

  it('is resumed on a line that a revision drops, or turns into a notice', async () => {
    await server.publish('x', 'suspended', { lineIds: [RED, BLUE] });
    await server.publish('x', 'suspended', { lineIds: [BLUE] });
    expect([await state(RED), await state(BLUE)]).toEqual([
      'resumed',
      'suspended',
    ]);
    await server.publish('x', 'info', { lineIds: [BLUE] });
    expect(await state(BLUE)).toBe('resumed');
    await server.clockTo('09:00');
    expect(await state(BLUE)).toBe('info');
  });

  it('goes straight to normal after a notice', async () => {
    await server.publish('x', 'info');
    await server.resolve('x');
    expect(await state()).toBe('normal');
  });

  it('stays suspended past the expected resumption, which is no longer promised', async () => {
    await server.publish('x', 'suspended', { expectedResumeAt: at('08:40') });
    expect((await server.statusOf()).expectedResumeAt).toBe(at('08:40'));
    await server.clockTo('08:40');
    const status = await server.statusOf();
    expect(status.state).toBe('suspended');
    expect(status.expectedResumeAt).toBeUndefined();
    expect(status.message).not.toContain('08:40');
  });
});

describe('a planned window', () => {
  const window = { startsAt: at('10:00'), endsAt: at('11:00') };

  it('is announced, then holds, then ends by itself', async () => {
    await server.publish('works', 'suspended', window);
    expect(await server.statusOf()).toMatchObject({
      state: 'normal',
      planned: [{ id: 'works' }],
    });
    await server.clockTo('10:00');
    expect(await server.statusOf()).toMatchObject({
      state: 'suspended',
      updatedAt: at('10:00'),
    });
    await server.clockTo('11:00');
    expect(await state()).toBe('resumed');
    await server.clockTo('12:00');
    expect(await state()).toBe('normal');
  });

  it('leaves no trace when called off', async () => {
    await server.publish('works', 'suspended', window);
    await server.resolve('works');
    expect(await state()).toBe('normal');
    await server.clockTo('10:30');
    expect(await state()).toBe('normal');
  });
});

describe('an incident’s updates', () => {
  const updates = async () =>
    (await server.statusOf()).incidents[0].updates.map(
      update => `${update.at.slice(11, 16)} ${update.state}`,
    );

  it('list each revision and the end, but not a repeated PUT', async () => {
    await server.publish('x', 'delay', { cause: '混雑' });
    await server.clockTo('08:05');
    await server.publish('x', 'delay', { message: '', cause: '混雑' });
    await server.clockTo('08:10');
    await server.publish('x', 'suspended');
    await server.clockTo('08:20');
    await server.resolve('x');
    await server.clockTo('08:25');
    await server.resolve('x');
    expect(await updates()).toEqual([
      '08:00 delay',
      '08:10 suspended',
      '08:20 resumed',
    ]);
  });

  it('start afresh when an id is used again on another day', async () => {
    await server.publish('x', 'delay');
    await server.resolve('x');
    await server.clockTo('2027-01-14T09:00');
    await server.publish('x', 'delay');
    expect(await updates()).toEqual(['09:00 delay']);
  });
});

describe('normal', () => {
  const publishOperator = more =>
    server.backend.records.publish('operators', [
      { operatorId: 't:op', ...more },
    ]);

  it('is worded by the operator’s threshold', async () => {
    expect((await server.statusOf()).summaryEn).toBe('No delay reported');
    await publishOperator({ reportingThresholdMin: 15 });
    expect(await server.statusOf()).toMatchObject({
      summary: '15分以上の遅れなし',
      summaryEn: 'No delay of 15 min or more',
    });
  });

  it('is not claimed outside the operator’s hours', async () => {
    await publishOperator({ reportingFrom: '04:00', reportingTo: '02:00' });
    await server.clockTo('2027-01-14T01:59');
    expect((await server.statusOf()).offHours).toBeUndefined();
    await server.clockTo('2027-01-14T02:00');
    expect(await server.statusOf()).toMatchObject({
      offHours: true,
      summaryEn: 'Reports from 04:00 to 02:00',
    });
  });

  it('is not claimed after ten minutes of silence from a live feed', async () => {
    await server.clockTo('09:00');
    expect((await server.statusOf()).silent).toBe(false);
    await server.backend.status.heardFrom(['t:op']);
    await server.clockTo('09:09');
    expect((await server.statusOf()).silent).toBe(false);
    await server.clockTo('09:10');
    expect(await server.statusOf()).toMatchObject({
      state: 'normal',
      silent: true,
      checkedAt: at('09:00'),
      summaryEn: 'Last heard from at 09:00',
    });
    await server.asEditor('DELETE', '/admin/live-sources/t:op');
    expect((await server.statusOf()).silent).toBe(false);
  });
});

it('warns the lines that a troubled line’s trains run onto, however far', async () => {
  const upstream = async lineId =>
    (await server.statusOf(lineId)).upstreamLineIds;
  await server.publish('x', 'delay');
  expect(await upstream(GREEN)).toEqual([RED]);
  expect(await state(GREEN)).toBe('normal');
  await server.publish('x', 'delay', { lineIds: [RED, BLUE] });
  expect([await upstream(RED), await upstream(BLUE)]).toEqual([
    undefined,
    undefined,
  ]);
  await server.resolve('x');
  expect(await upstream(GREEN)).toBeUndefined();
});

it('reads the same after a restart, even on a clock set back', async () => {
  await server.clockTo('08:10');
  await server.publish('x', 'suspended', {
    fromStationId: 't:B',
    toStationId: 't:C',
  });
  await server.publish('y', 'delay', { lineIds: [BLUE] });
  await server.resolve('y');
  await server.backend.status.heardFrom(['t:op']);
  const before = await server.get('/status');
  await server.close();
  server = await startStatusBackend({ folder: server.folder });
  expect(await server.get('/status')).toEqual(before);
});

it('keeps incidents through imports that renumber or drop their line', async () => {
  const reimport = async path => {
    await importFeed(server.folder, { name: 't', path });
    await server.backend.tick();
  };
  await server.publish('x', 'suspended', {
    fromStationId: 't:B',
    toStationId: 't:C',
  });
  await reimport(tinyFeed(['New n1: Y 08:00, Z 08:05']));
  expect(await server.statusOf()).toBeUndefined();
  expect(server.backend.status.disruptions.current.closures).toEqual([]);
  await reimport(statusFeed());
  expect((await server.statusOf()).summaryEn).toBe('B – C');
});
