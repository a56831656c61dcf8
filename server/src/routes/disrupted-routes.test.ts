import { describe, expect, it } from 'vitest';
import { network, seated } from '../../test/route-scenario';
import { at } from '../../test/test-backend';

describe('disruption', () => {
  const TRIPS = [
    'Red r1: A 08:00, B 08:05, C 08:10, D 08:15',
    'Red r2: A 08:20, B 08:25, C 08:30, D 08:35',
    'Red r3: A 09:00, B 09:05, C 09:10, D 09:15',
    'Blue b: A 08:02, E 08:20, D 08:45',
  ];
  const CLOSED = {
    lineIds: ['t:Red'],
    state: 'suspended',
    fromStationId: 't:B',
    toStationId: 't:C',
  };

  it('known fault: with B–C closed, A→D offers the detour first and labels the blocked route; A→B still runs', async () => {
    const { search, asEditor } = await network(TRIPS);
    await asEditor('PUT', '/admin/incidents/x', CLOSED);
    const { list, routes } = await search('A', 'D', '08:00');
    expect(list).toEqual(['A 08:02 Blue D 08:45', 'A 08:00 Red D 08:15']);
    expect(routes.map(route => route.rideable)).toEqual([true, false]);
    expect(routes[1].legs[0]).toMatchObject({
      lineState: 'suspended',
      blocked: true,
    });
    expect((await search('A', 'B', '08:00')).routes[0].rideable).toBe(true);
    expect((await search('C', 'D', '08:00')).routes[0].rideable).toBe(true);
  });

  it('weighs waiting against going round', async () => {
    const { search, asEditor } = await network(TRIPS);
    await asEditor('PUT', '/admin/incidents/x', {
      ...CLOSED,
      expectedResumeAt: at('09:00'),
    });
    expect((await search('A', 'D', '08:00')).notice).toMatchObject({
      kind: 'wait-or-go-round',
      lineId: 't:Red',
      expectedResumeAt: at('09:00'),
      goRoundArr: at('08:45'),
      waitArr: at('09:15'),
      waitWinsBy: at('08:25'),
    });
  });

  it('lets nobody stay seated where through service is stopped', async () => {
    const { search, asEditor } = await network(
      ['Red r: A 08:00, B 08:10', 'Blue b: B 08:15, C 08:20'],
      seated('r', 'b'),
    );
    await asEditor('PUT', '/admin/incidents/x', {
      lineIds: ['t:Blue'],
      state: 'delay',
      throughServiceStopped: true,
    });
    expect((await search('A', 'C', '08:00')).list).toEqual([
      'A 08:00 Red B 08:10 + B 08:15 Blue C 08:20',
    ]);
  });

  it.each([0, 1])(
    'replans a connection that a delay breaks (%i workers)',
    async workers => {
      const trips = [
        'Red r: A 07:55, B 08:00, C 08:10',
        'Blue b: C 08:13, D 08:20',
        'Blue c: C 08:30, D 08:37',
      ];
      const { search, asEditor } = await network(
        trips,
        {},
        { now: at('07:58'), workers },
      );
      expect((await search('B', 'D', '07:58')).list[0]).toContain('D 08:20');
      await asEditor('POST', '/admin/positions', [
        {
          tripId: 't:r',
          lineId: 't:Red',
          direction: 'up',
          serviceType: 'local',
          fromStationId: 't:A',
          toStationId: 't:B',
          delayMin: 3,
          destinationId: 't:C',
          crowding: [],
          observedAt: at('07:58'),
        },
      ]);
      const { list, routes } = await search('B', 'D', '07:58');
      expect(list).toEqual(['B 08:03 Red C 08:13 + C 08:30 Blue D 08:37']);
      expect(routes[0].legs.map(leg => leg.live)).toEqual([true, false]);
      expect(routes[0].legs[0].scheduledDep).toBe(at('08:00'));
    },
  );
});
