import {
  positionReportSchema,
  trainPositionSchema,
  tripSchema,
} from '@ttr/contract';
import { describe, expect, it } from 'vitest';
import { liveOf, position, staySeated } from '../../test/live-feeds';
import { at, startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';
import { importFeed } from '../network';

const TRIPS = [
  'Red r1: A 08:00, B 08:10, C 08:20, D 08:30',
  'Red express: A 08:05, D 08:23',
  'Red back down: D 08:00, C 08:10, B 08:20, A 08:30',
  'Red night friday: A 24:20, B 24:30',
  'Blue b1: D 08:32, E 08:40, F 08:50',
];

async function start(
  now = '08:15',
  trips = TRIPS,
  links = [['r1', 'b1', 'D']],
) {
  const t = tinyFeed(trips, staySeated(...links));
  const server = await startBackend({ feeds: { t }, now: at(now) });
  return { ...server, ...liveOf(server) };
}

describe('position records', () => {
  it('takes a record with just the documented fields, and reports its unknown trip', async () => {
    const record = JSON.parse(
      '{"tripId":"T1","lineId":"L3","direction":"up","serviceType":"local","fromStationId":"S10","toStationId":"S11","delayMin":5,"destinationId":"S20","crowding":["low","mid"],"observedAt":"2025-01-01T08:00:00Z"}',
    );
    expect(positionReportSchema.parse(record)).toEqual(record);
    const { post, trains } = await start();
    expect(
      await post(
        record,
        position('r1', 'B-C', '08:15'),
        position('back', 'E', '08:15'),
      ),
    ).toEqual({
      applied: 1,
      outdated: 0,
      unplaced: 1,
      unknownTrips: 1,
      unknownTripIds: ['T1'],
    });
    expect(await trains()).toHaveLength(1);
  });

  it('places a train on the diagram and delays its later stops', async () => {
    const { post, trains, arrivals, trip } = await start();
    await post(
      position('r1', 'B-C', '08:15', {
        delayMin: 5,
        crowding: ['low', 'high'],
      }),
    );
    const [train] = await trains();
    expect(trainPositionSchema.parse(train)).toMatchObject({
      fromRow: 1,
      toRow: 2,
      direction: 'up',
      delayMin: 5,
      nextSequence: 3,
      destinationId: 't:F',
      crowding: ['low', 'high'],
    });
    expect(await arrivals('r1')).toBe('A 08:00, B 08:15, C 08:25, D 08:35');
    expect(tripSchema.parse(await trip('r1')).position).toEqual(train);
  });

  it('puts an express by the stations that it passes', async () => {
    const { post, trains } = await start('08:22');
    await post(position('express', 'A-D', '08:14'));
    expect(await trains()).toMatchObject([{ fromRow: 1, toRow: 2 }]);
    await post(position('express', 'C-D', '08:15'));
    expect(await trains()).toMatchObject([{ fromRow: 2, toRow: 3 }]);
  });

  it('shows a train that is turned back short with its new destination', async () => {
    const { post, trains } = await start();
    await post(position('r1', 'B', '08:15', { destinationId: 't:C' }));
    expect(await trains()).toMatchObject([{ destination: { name: 'C' } }]);
  });

  it('never lets an older report replace a newer one', async () => {
    const { post, trains } = await start();
    await post(position('r1', 'B-C', '08:15', { delayMin: 2 }));
    expect(
      await post(position('r1', 'B', '08:14', { delayMin: 4 })),
    ).toMatchObject({ applied: 0, outdated: 1 });
    expect(await trains()).toMatchObject([{ delayMin: 2 }]);
  });

  it('is not shut out by a report that is dated ahead', async () => {
    const { post, trains } = await start();
    await post(position('r1', 'C', '08:45', { delayMin: 25 }));
    await post(position('r1', 'B-C', '08:15', { delayMin: 1 }));
    expect(await trains()).toMatchObject([{ delayMin: 1 }]);
  });

  it("finds a train after midnight on the day before's timetable", async () => {
    const { post, trains } = await start('2027-01-16T00:25');
    await post(position('night', 'A-B', '2027-01-16T00:25'));
    expect(await trains()).toMatchObject([{ serviceDate: '2027-01-15' }]);
  });

  it('drops a marker after 15 minutes, and its delay after 90', async () => {
    const { post, trains, arrivals, moveClockTo } = await start();
    await post(position('r1', 'B-C', '08:15', { delayMin: 5 }));
    await moveClockTo(at('08:29'));
    expect(await trains()).toHaveLength(1);
    await moveClockTo(at('08:30'));
    expect(await trains()).toEqual([]);
    expect(await arrivals('r1')).toContain('D 08:35');
    await moveClockTo(at('09:45'));
    expect(await arrivals('r1')).toContain('D 08:30');
  });

  it('takes an arrived train off a line that is still reporting', async () => {
    const { post, trains, moveClockTo } = await start('08:22');
    await post(position('express', 'C-D', '08:22'));
    await moveClockTo(at('08:26'));
    await post(position('r1', 'C-D', '08:26'));
    expect(await trains()).toMatchObject([{ tripId: 't:r1' }]);
  });

  it('tells a line with no trains from one with no reports', async () => {
    const { get, moveClockTo } = await start();
    expect(await get('/line-service', { lineId: 't:Red' })).toMatchObject({
      scheduledTrains: 3,
    });
    await moveClockTo(at('23:00'));
    expect(await get('/line-service', { lineId: 't:Red' })).toEqual({
      scheduledTrains: 0,
      nextDeparture: at('2027-01-14T08:00'),
    });
  });

  it('refuses strangers, bad records and unknown ids', async () => {
    const { api, asEditor } = await start();
    const url = '/admin/positions';
    expect(
      (await api.inject({ method: 'POST', url, body: [] })).statusCode,
    ).toBe(401);
    const bad = await asEditor('POST', url, [
      position('r1', 'B', '08:15', { delayMin: 'five' }),
    ]);
    expect([bad.statusCode, bad.json().error.message]).toEqual([
      400,
      expect.stringContaining('delayMin'),
    ]);
    for (const path of [
      '/positions?lineId=x',
      '/diagram?lineId=x',
      '/trip?tripId=x',
      '/trip?tripId=t:night&serviceDate=2027-01-13',
    ]) {
      expect((await api.inject(path)).statusCode).toBe(404);
    }
  });
});

describe('through trains', () => {
  it('known fault: the first half of a through train is 20 minutes late', async () => {
    const { post, arrivals, trip } = await start('08:35');
    await post(position('r1', 'B-C', '08:35', { delayMin: 20 }));
    expect(await arrivals('b1')).toBe('D 08:52, E 09:00, F 09:10');
    expect((await trip('r1')).onward).toMatchObject([
      { lineId: 't:Blue', afterTripId: 't:r1' },
    ]);
    expect((await trip('b1')).position.tripId).toBe('t:r1');
  });

  it('is on one line at a time, and believes the trip that it was last seen on', async () => {
    const { post, trains, arrivals } = await start('08:38');
    await post(position('r1', 'C-D', '08:36', { delayMin: 7 }));
    await post(position('b1', 'D-E', '08:38', { delayMin: 5 }));
    expect(await trains()).toEqual([]);
    expect(await arrivals('b1')).toBe('D 08:37, E 08:45, F 08:55');
  });

  it('carries a delay round a loop for 90 minutes and no further', async () => {
    const laps = ['08', '09', '10'].map(
      hour =>
        `Red lap${hour}: A ${hour}:00, B ${hour}:20, C ${hour}:40, A ${Number(hour) + 1}:00`,
    );
    const { post, arrivals, trains } = await start('08:05', laps, [
      ['lap08', 'lap09', 'A'],
      ['lap09', 'lap10', 'A'],
    ]);
    await post(position('lap08', 'A', '08:05', { delayMin: 5 }));
    expect(await trains()).toMatchObject([{ nextSequence: 1 }]);
    expect(await arrivals('lap09')).toBe('A 09:05, B 09:25, C 09:40, A 10:00');
    expect(await arrivals('lap10')).toBe('A 10:00, B 10:20, C 10:40, A 11:00');
  });
});

describe('held trains', () => {
  it.each(['B', 'B-C'])(
    'known fault: fresh reports, but the train has not moved for 10 minutes (%s)',
    async place => {
      const { post, trains, moveClockTo, backend } = await start();
      await post(position('r1', place, '08:15'));
      await moveClockTo(at('08:25'));
      await post(position('r1', place, '08:25'));
      const [train] = await trains();
      expect(train.heldSince).toBe(at('08:15'));
      expect(train.delayMin).toBe(place === 'B' ? 15 : 5);
      expect(backend.live.runs.current.map(backend.live.isHeld)).toEqual([
        true,
        true,
      ]);

      await post(position('r1', 'C', '08:25', { delayMin: 5 }));
      expect((await trains())[0].heldSince).toBeUndefined();
    },
  );

  it('is not held on a long hop, nor while it waits to set out', async () => {
    const { post, trains } = await start('08:20');
    await post(
      position('express', 'A-D', '08:06'),
      position('back', 'D', '07:45'),
    );
    await post(
      position('express', 'A-D', '08:20'),
      position('back', 'D', '07:59'),
    );
    await post(position('back', 'D', '08:01', { delayMin: 1 }));
    expect((await trains()).map(train => train.heldSince)).toEqual([undefined]);
  });
});

describe('what outlives a change', () => {
  it('keeps what it acknowledged over a restart', async () => {
    const before = await start();
    await before.post(position('r1', 'B-C', '08:15', { delayMin: 5 }));
    const trains = await before.trains();
    const after = liveOf(
      await startBackend({ folder: before.folder, now: at('08:16') }),
    );
    expect(await after.trains()).toEqual(trains);
    expect(await after.arrivals('b1')).toContain('F 08:55');
  });

  it('keeps delays with their trips over a new import', async () => {
    const { post, folder, backend, arrivals, trains } = await start();
    await post(
      position('r1', 'B-C', '08:15', { delayMin: 5 }),
      position('back', 'C-B', '08:15'),
    );
    await importFeed(folder, {
      name: 't',
      path: tinyFeed(['Green g1: X 08:00, A 08:30', TRIPS[0]]),
    });
    await backend.tick();
    expect(await trains()).toMatchObject([{ tripId: 't:r1', fromRow: 1 }]);
    expect(await arrivals('r1')).toContain('D 08:35');
    expect(await arrivals('g1')).toBe('X 08:00, A 08:30');
  });
});

describe('one state for every reader', () => {
  it('known fault: the 11:46 is 3 minutes late', async () => {
    const { post, get, trains, trip } = await start(
      '11:44',
      ['Red r1: A 11:40, B 11:46, C 11:55', 'Blue b1: C 12:30, D 12:40'],
      [['r1', 'b1', 'C']],
    );
    await post(position('r1', 'A-B', '11:44', { delayMin: 3 }));
    const { routes } = await get('/routes', {
      from: 't:B',
      to: 't:C',
      when: at('11:44'),
    });
    const [departure] = await get('/departures', { stationId: 't:B' });
    const { calls } = await trip('r1');
    expect([routes[0].legs[0].dep, departure.dep, calls[1].dep]).toEqual(
      Array(3).fill(at('11:49')),
    );
    expect(await trains()).toMatchObject([{ delayMin: 3 }]);
  });

  it('known fault: a line has no live feed', async () => {
    const { trip } = await start();
    expect((await trip('back')).calls.map(call => call.live)).toEqual(
      Array(4).fill(false),
    );
  });

  it('replans a missed connection', async () => {
    const trips = [
      ...TRIPS,
      'Green g1: C 08:24, X 08:40',
      'Green g2: C 08:44, X 09:00',
    ];
    const { post, get } = await start('08:05', trips);
    const arrival = async () =>
      (
        await get('/routes', { from: 't:B', to: 't:X', when: at('08:05') })
      ).routes[0].legs.at(-1).arr;
    expect(await arrival()).toBe(at('08:40'));
    await post(position('r1', 'A-B', '08:05', { delayMin: 5 }));
    expect(await arrival()).toBe(at('09:00'));
  });
});
