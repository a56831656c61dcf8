import { formatHoursMinutes, MINUTE } from '@ttr/contract';
import { expect, it } from 'vitest';
import { liveOf, position } from '../../../test/live-feeds';
import { at, startBackend } from '../../../test/test-backend';
import { tinyFeed } from '../../../test/tiny-feed';
import { simulateTrains } from '.';

/** A train every two minutes from 07:00, five minutes between stations. */
const feed = tinyFeed(
  Array.from({ length: 90 }, (_, n) => {
    const calls = [...'ABCDEFGHIJ'].map(
      (stop, i) =>
        `${stop} ${formatHoursMinutes((420 + 2 * n + 5 * i) * MINUTE)}`,
    );
    return `Red r${n}: ${calls.join(', ')}`;
  }),
);

async function start(now = '08:00') {
  const server = await startBackend({ feeds: { t: feed }, now: at(now) });
  const live = liveOf(server);
  const simulator = simulateTrains(server.backend);
  async function trainsAt(time) {
    await server.moveClockTo(at(time));
    await simulator.tick();
    return live.trains();
  }
  const incident = body =>
    server.asEditor('PUT', '/admin/incidents/x', {
      lineIds: ['t:Red'],
      ...body,
    });
  return { ...live, trainsAt, incident };
}

it('runs the timetable, with most trains on time', async () => {
  const trains = await (await start()).trainsAt('08:00');
  const late = trains.filter(train => train.delayMin > 0);
  expect(trains.length).toBeGreaterThanOrEqual(22);
  expect(late.length).toBeGreaterThan(0);
  expect(late.length).toBeLessThan(trains.length / 3);
});

it('gives the same answer for one time, however the clock got there', async () => {
  const wandering = await start();
  for (const time of ['08:00', '08:20', '08:09'])
    await wandering.trainsAt(time);
  expect(await wandering.trainsAt('08:10')).toEqual(
    await (await start()).trainsAt('08:10'),
  );
});

it('makes every train late under a delay, at once', async () => {
  const { trainsAt, incident } = await start();
  await trainsAt('08:00');
  await incident({ state: 'delay', delayMin: 15 });
  const delays = (await trainsAt('08:00')).map(train => train.delayMin);
  expect(Math.min(...delays)).toBeGreaterThanOrEqual(10);
  expect(Math.max(...delays)).toBe(15);
});

it('holds the trains that a suspension catches, and moves none through it', async () => {
  const { trainsAt, incident } = await start();
  await trainsAt('08:00');
  await incident({
    state: 'suspended',
    fromStationId: 't:C',
    toStationId: 't:E',
  });
  await trainsAt('08:07');
  const trains = await trainsAt('08:20');
  const inSection = trains.filter(train =>
    ['t:C', 't:D'].includes(train.fromStationId),
  );
  expect(inSection.filter(train => train.toStationId)).toEqual([]);
  expect(inSection.some(train => train.heldSince)).toBe(true);
  expect(trains.some(train => train.toStationId === 't:B')).toBe(true);
});

it('leaves a train to whoever else reports it', async () => {
  const { trainsAt, post } = await start();
  await trainsAt('08:00');
  await post(position('r25', 'B-C', '08:00', { delayMin: 37 }));
  const posted = (await trainsAt('08:02')).find(
    train => train.tripId === 't:r25',
  );
  expect(posted).toMatchObject({ delayMin: 37, observedAt: at('08:00') });
});
