import { stationOfCall } from '@ttr/planner';
import { beforeEach, expect, it } from 'vitest';
import { RED, startStatusBackend } from '../../test/status-network';
import { at } from '../../test/test-backend';

let server;
beforeEach(async () => {
  server = await startStatusBackend();
});

const disruptions = () => server.backend.status.disruptions.current;
const instant = time => Date.parse(at(time));

function closedHops() {
  const { schedule, stations, lines } = server.backend.network.current;
  const name = call => stations[stationOfCall(schedule, call)].name;
  return disruptions()
    .closures.flatMap(({ line, hops }) =>
      hops.map(hop => `${lines[line].name} ${name(hop)}${name(hop + 1)}`),
    )
    .sort();
}

it('closes the section alone, in the direction named', async () => {
  const section = { fromStationId: 't:B', toStationId: 't:C' };
  await server.publish('x', 'suspended', section);
  expect(closedHops()).toEqual(['Red BC', 'Red CB']);
  await server.publish('x', 'suspended', { ...section, direction: 'down' });
  expect(closedHops()).toEqual(['Red CB']);
  await server.publish('x', 'delay', section);
  expect(closedHops()).toEqual([]);
});

it('closes only the shared part of a line that leaves the section', async () => {
  await server.publish('x', 'suspended', {
    lineIds: ['t:Short', RED],
    fromStationId: 't:A',
    toStationId: 't:D',
    direction: 'up',
  });
  expect(closedHops()).toEqual(['Red AB', 'Red BC', 'Red CD', 'Short BC']);
  expect((await server.statusOf('t:Short')).messageEn).toContain(
    'between B and C',
  );
});

it.each([
  [{ endsAt: at('10:00'), expectedResumeAt: at('09:00') }, '10:00'],
  [{ expectedResumeAt: at('09:00') }, '09:00'],
  [{ expectedResumeAt: at('07:00') }, '2027-01-14T03:00'],
  [{}, '2027-01-14T03:00'],
  [{ startsAt: at('2027-01-20T10:00') }, '2027-01-21T03:00'],
])('with %j closes the track until %s', async (times, until) => {
  await server.publish('x', 'suspended', times);
  expect(disruptions().closures[0].until).toBe(instant(until));
});

it('keeps the track closed when the expected resumption passes', async () => {
  await server.publish('x', 'suspended', { expectedResumeAt: at('09:00') });
  await server.clockTo('09:00');
  expect(disruptions().closures).toMatchObject([
    {
      from: instant('08:00'),
      until: instant('2027-01-14T03:00'),
      expectedResumeAt: undefined,
    },
  ]);
});

it('stops through service for a delay too', async () => {
  await server.publish('x', 'delay', { throughServiceStopped: true });
  expect(disruptions().throughServiceStops).toHaveLength(1);
  await server.resolve('x');
  expect(disruptions().throughServiceStops).toEqual([]);
});

it('is replaced only when it differs', async () => {
  await server.publish('x', 'suspended');
  const before = disruptions();
  await server.clockTo('08:30');
  await server.publish('x', 'suspended', { cause: '地震' });
  expect(disruptions()).toBe(before);
});
