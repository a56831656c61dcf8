import { describe, expect, it } from 'vitest';
import {
  encodeRealtime,
  liveOf,
  position,
  seconds,
  staySeated,
} from '../../test/live-feeds';
import { at, startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';

const feed = tinyFeed(
  [
    'Red r1: A 08:00, B 08:10, C 08:20, D 08:30, E 08:40',
    'Red r2: A 11:00, B 11:10',
    'Blue b1: E 08:40, F 08:50',
  ],
  staySeated(['r1', 'b1', 'E']),
);

async function start(now = '08:05') {
  const server = await startBackend({ feeds: { t: feed }, now: at(now) });
  return { ...server, ...liveOf(server) };
}

const update = (tripId, ...stopTimeUpdate) => ({
  tripUpdate: { trip: { tripId }, stopTimeUpdate },
});
const late = (stopSequence, minutes) => ({
  stopSequence,
  arrival: { delay: minutes * 60 },
});
const cancel = (tripId, scheduleRelationship = 3) => ({
  tripUpdate: { trip: { tripId, scheduleRelationship } },
});
const vehicle = fields => ({ vehicle: { trip: { tripId: 'r1' }, ...fields } });

describe('trip updates', () => {
  it.each([
    [
      'carries a delay forward and never back',
      [late(3, 4)],
      'A 08:00, B 08:10, C 08:24, D 08:34, E 08:44',
    ],
    [
      'takes each later update',
      [late(2, 4), late(4, 0)],
      'A 08:00, B 08:14, C 08:24, D 08:30, E 08:40',
    ],
    [
      'carries it through a skipped stop',
      [late(2, 4), { stopSequence: 3, scheduleRelationship: 'SKIPPED' }],
      'A 08:00, B 08:14, C 08:24, D 08:34, E 08:44',
    ],
    [
      'ends it at NO_DATA',
      [late(2, 4), { stopSequence: 4, scheduleRelationship: 'NO_DATA' }],
      'A 08:00, B 08:14, C 08:24, D 08:30, E 08:40',
    ],
    [
      'prefers a time to a delay',
      [{ stopId: 'D', arrival: { time: seconds('08:37'), delay: 60 } }],
      'A 08:00, B 08:10, C 08:20, D 08:37, E 08:47',
    ],
    [
      'prefers the stop to a miscounted sequence',
      [{ ...late(1, 2), stopId: 'D' }],
      'A 08:00, B 08:10, C 08:20, D 08:32, E 08:42',
    ],
    [
      'never runs backwards in time',
      [late(2, 15), late(3, 0)],
      'A 08:00, B 08:25, C 08:25, D 08:30, E 08:40',
    ],
  ])('%s', async (_name, calls, expected) => {
    const { send, arrivals } = await start();
    await send('08:05', [update('r1', ...calls)]);
    expect(await arrivals('r1')).toBe(expected);
  });

  it('marks a skipped stop, and keeps it when a position follows', async () => {
    const { send, post, trip } = await start();
    await send('08:04', [
      update('r1', { stopSequence: 3, scheduleRelationship: 'SKIPPED' }),
    ]);
    await post(position('r1', 'A-B', '08:05', { delayMin: 1 }));
    expect((await trip('r1')).calls.filter(call => call.skipped)).toMatchObject(
      [{ name: 'C' }],
    );
  });

  it('places a train by its predictions where no vehicle is reported', async () => {
    const { send, trains } = await start('08:22');
    await send('08:22', [update('r1', late(3, 4)), update('r2', late(1, 0))]);
    expect(await trains()).toMatchObject([
      { tripId: 't:r1', fromStationId: 't:B', toStationId: 't:C', delayMin: 4 },
    ]);
  });

  it('does not believe that the second half of a late train is on time', async () => {
    const { send, arrivals } = await start();
    await send('08:05', [update('b1', late(1, 0)), update('r1', late(2, 20))]);
    expect(await arrivals('b1')).toBe('E 09:00, F 09:10');
  });

  it.each([3, 7])(
    'keeps a cancellation (%i) until the run is over',
    async kind => {
      const { send, trip, moveClockTo } = await start();
      await send('08:05', [cancel('r2', kind)]);
      await moveClockTo(at('10:55'));
      expect((await trip('r2')).cancelled).toBe(true);
    },
  );

  it('withdraws what a later complete message leaves out, for good', async () => {
    const { send, trip } = await start();
    await send('08:01', [cancel('r2')]);
    await send('08:02', [vehicle({ currentStopSequence: 2 })]);
    await send('08:03', [update('r1', late(2, 1))], {
      incrementality: 'DIFFERENTIAL',
    });
    expect((await trip('r2')).cancelled).toBe(true);
    await send('08:04', [update('r1', late(2, 1))]);
    expect(await send('08:01', [cancel('r2')])).toMatchObject({ outdated: 1 });
    expect((await trip('r2')).cancelled).toBe(false);
  });

  it('counts unknown trips and uses the rest', async () => {
    const { send, arrivals } = await start();
    const receipt = await send('08:05', [
      update('ghost', late(1, 1)),
      update('r1', late(5, 2)),
    ]);
    expect(receipt).toMatchObject({
      applied: 1,
      unknownTrips: 1,
      unknownTripIds: ['ghost'],
    });
    expect(await arrivals('r1')).toContain('E 08:42');
  });
});

describe('vehicles', () => {
  it.each([
    ['on its way to a call', { currentStopSequence: 3 }, ['t:B', 't:C']],
    [
      'stopped at a stop',
      { stopId: 'B', currentStatus: 'STOPPED_AT' },
      ['t:B', undefined],
    ],
    [
      'by coordinates between stations',
      { position: { latitude: 35.045, longitude: 139.002 } },
      ['t:C', 't:D'],
    ],
    [
      'by coordinates at a station',
      { position: { latitude: 35.0365, longitude: 139 } },
      ['t:C', undefined],
    ],
  ])('places one %s', async (_name, fields, place) => {
    const { send, trains } = await start('08:12');
    await send('08:12', [vehicle(fields)]);
    const [train] = await trains();
    expect([train.fromStationId, train.toStationId]).toEqual(place);
  });

  it('takes an overdue vehicle as late, unless a trip update says how late', async () => {
    const { send, trains } = await start('08:14');
    await send('08:14', [vehicle({ currentStopSequence: 2 })]);
    expect(await trains()).toMatchObject([{ delayMin: 4 }]);
    await send('08:13', [update('r1', late(2, 6))]);
    expect(await trains()).toMatchObject([{ delayMin: 6 }]);
  });

  it('reads crowding from the front, and voids a list with a gap', async () => {
    const { send, trains } = await start();
    const cars = [
      { carriageSequence: 2, occupancyStatus: 'FULL' },
      { carriageSequence: 1, occupancyStatus: 'EMPTY' },
      { carriageSequence: 3, occupancyStatus: 'NO_DATA_AVAILABLE' },
      { carriageSequence: 4, occupancyPercentage: 70 },
    ];
    await send('08:04', [
      vehicle({ currentStopSequence: 2, multiCarriageDetails: cars }),
    ]);
    expect((await trains())[0].crowding).toEqual([
      'low',
      'high',
      'unknown',
      'mid',
    ]);
    await send('08:05', [
      vehicle({ currentStopSequence: 2, multiCarriageDetails: cars.slice(1) }),
    ]);
    expect((await trains())[0].crowding).toEqual([]);
  });
});

describe('messages that cannot be used', () => {
  const whole = encodeRealtime(seconds('08:05'), [update('r1', late(2, 4))]);

  it.each([
    ['cut short', whole.subarray(0, -3)],
    ['text', Buffer.from('<html>Bad gateway</html>')],
    ['empty', Buffer.alloc(0)],
  ])('refuses one that is %s, and changes nothing', async (_name, bytes) => {
    const { postBytes, backend } = await start();
    const reply = await postBytes(bytes);
    expect([reply.statusCode, reply.json().error.code]).toEqual([
      400,
      'invalid-realtime',
    ]);
    expect(backend.live.runs.current).toEqual([]);
  });

  it('never fails on a damaged byte', async () => {
    const { postBytes } = await start();
    for (const i of whole.keys()) {
      const damaged = Buffer.from(whole);
      damaged[i] ^= 0x5a;
      expect([200, 400]).toContain((await postBytes(damaged)).statusCode);
    }
  });

  it('names the feeds that there are', async () => {
    const reply = await liveOf(await start(), 'other').postBytes(whole);
    expect(reply.json().error.message).toContain('Imported feeds: t.');
  });
});
