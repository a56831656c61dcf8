import { describe, expect, it } from 'vitest';
import { at, startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';

async function start(trips, { tables = {}, now = at('08:00') } = {}) {
  const ttr = await startBackend({
    feeds: { f: tinyFeed(trips, tables) },
    now,
  });
  const list = (path, station) => ttr.get(path, { stationId: `f:${station}` });
  return {
    ...ttr,
    list,
    timetables: async station =>
      (await list('/timetable', station)).map(table =>
        [
          table.lineId,
          table.direction,
          table.dayType,
          ...table.departures.map(d => d.time),
        ].join(' '),
      ),
    board: async station =>
      (await list('/departures', station)).map(
        d => `${d.dep.slice(11, 16)} ${d.tripId}`,
      ),
    publish: (kind, rows) => ttr.backend.records.publish(kind, rows),
  };
}

const exception = (service_id, date, exception_type) => ({
  service_id,
  date,
  exception_type,
});

describe('GET /timetable', () => {
  it('has a table for each direction and type of day, with trains after midnight last', async () => {
    const { timetables } = await start([
      'Red a weekday: A 24:25, B 24:35',
      'Red b weekday: A 05:00, B 05:10',
      'Red c holiday: A 06:00, B 06:10',
      'Red d: A 00:40, B 00:50',
      'Red ends down: B 07:00, A 07:10',
    ]);
    expect(await timetables('A')).toEqual([
      'f:Red up weekday 05:00 24:25 24:40',
      'f:Red up holiday 06:00 24:40',
    ]);
  });

  it('lists a through train under its onward line, and names where it really goes', async () => {
    const transfers = [
      {
        from_stop_id: 'B',
        to_stop_id: 'B',
        from_trip_id: 'a',
        to_trip_id: 'b',
        transfer_type: 4,
      },
    ];
    const { timetables, list } = await start(
      ['Red a: A 09:00, B 09:10', 'Blue b: B 09:12, C 09:20'],
      {
        tables: { transfers },
      },
    );
    expect(await timetables('B')).toEqual([
      'f:Blue up weekday 09:12',
      'f:Blue up holiday 09:12',
    ]);
    const [fromA] = await list('/timetable', 'A');
    expect(fromA.departures[0].destinationId).toBe('f:C');
  });

  it('takes each day’s type from the services that run on it', async () => {
    const calendar_dates = [
      exception('weekday', '20270114', 2),
      exception('holiday', '20270114', 1),
      ...['20270116', '20270123', '20270130'].map(date =>
        exception('extra', date, 1),
      ),
    ];
    const trips = [
      { route_id: 'Red', service_id: 'weekday', trip_id: 'a' },
      { route_id: 'Red', service_id: 'holiday', trip_id: 'b' },
      { route_id: 'Red', service_id: 'extra', trip_id: 'c' },
    ];
    const { list } = await start(
      [
        'Red a: A 05:00, B 05:10',
        'Red b: A 06:00, B 06:10',
        'Red c: A 07:00, B 07:10',
      ],
      {
        tables: { calendar_dates, trips },
      },
    );
    const tables = await list('/timetable', 'A');
    expect(
      tables.map(t => [t.dayType, t.dates[0], t.departures.length]),
    ).toEqual([
      ['weekday', '2027-01-13', 1],
      ['saturday', '2027-01-16', 2],
      ['holiday', '2027-01-14', 1],
    ]);
  });

  it('counts a public holiday as one, and is empty outside the timetable’s dates', async () => {
    const ttr = await start(['Red a: A 05:00, B 05:10'], {
      now: at('2027-02-11T08:00'),
    });
    const [, holiday] = await ttr.list('/timetable', 'A');
    expect(holiday).toMatchObject({ dayType: 'holiday' });
    expect(holiday.dates[0]).toBe('2027-02-11');
    await ttr.moveClockTo(at('2028-06-01T08:00'));
    expect(await ttr.timetables('A')).toEqual([]);
  });
});

describe('GET /departures', () => {
  it('known fault: a Friday-only train at 24:25 is listed at 00:20 on Saturday, not on Friday', async () => {
    const ttr = await start(['Red late friday: A 24:25, B 24:35'], {
      now: at('2027-01-15T00:20'),
    });
    expect(await ttr.board('A')).toEqual([]);
    await ttr.moveClockTo(at('2027-01-16T00:20'));
    expect(await ttr.list('/departures', 'A')).toMatchObject([
      { dep: at('2027-01-16T00:25'), serviceDate: '2027-01-15', live: false },
    ]);
  });

  it('known fault: the 11:46 that is 3 minutes late is 11:49 on the station board', async () => {
    const ttr = await start(
      ['Red a: A 11:40, B 11:46, C 11:55', 'Red b: A 11:42, B 11:48, C 11:57'],
      {
        now: at('11:47'),
      },
    );
    await ttr.asEditor('POST', '/admin/positions', [
      {
        tripId: 'f:a',
        lineId: 'f:Red',
        direction: 'up',
        serviceType: '',
        fromStationId: 'f:A',
        toStationId: 'f:B',
        delayMin: 3,
        destinationId: 'f:C',
        crowding: [],
        observedAt: at('11:47'),
      },
    ]);
    expect(await ttr.list('/departures', 'B')).toMatchObject([
      { tripId: 'f:b', dep: at('11:48'), live: false },
      {
        tripId: 'f:a',
        scheduledDep: at('11:46'),
        dep: at('11:49'),
        live: true,
      },
    ]);
  });

  it('marks only the trains that would enter a suspended section', async () => {
    const ttr = await start([
      'Red a: A 08:10, B 08:20, C 08:30',
      'Red b down: C 08:15, B 08:25, A 08:35',
    ]);
    await ttr.asEditor('PUT', '/admin/incidents/x', {
      lineIds: ['f:Red'],
      state: 'suspended',
      fromStationId: 'f:B',
      toStationId: 'f:C',
    });
    const board = await ttr.list('/departures', 'B');
    expect(board.map(train => train.hindrance)).toEqual([
      'suspended',
      undefined,
    ]);
  });

  it('keeps a quiet line on the board beside a busy one', async () => {
    const busy = [1, 2, 3, 4, 5, 6].map(
      n => `Red r${n}: A 08:0${n}, B 08:1${n}`,
    );
    const { board } = await start([...busy, 'Blue rare: A 17:00, C 17:30']);
    expect(await board('A')).toEqual([
      '08:01 f:r1',
      '08:02 f:r2',
      '08:03 f:r3',
      '08:04 f:r4',
      '17:00 f:rare',
    ]);
  });
});

describe('published records', () => {
  const TRIPS = ['Red a: A 08:00, B 08:10', 'Blue b: B 08:20, C 08:30'];

  it.each([
    '/timetable',
    '/departures',
    '/floorplan',
    '/lockers',
    '/platforms',
    '/crowding',
  ])(
    '%s is an empty list where there is nothing, and refuses a bad station',
    async url => {
      const { api, list } = await start(TRIPS);
      expect(await list(url, 'C')).toEqual([]);
      expect((await api.inject({ url })).statusCode).toBe(400);
      const unknown = await api.inject({ url, query: { stationId: 'f:Z' } });
      expect(unknown.json().error.code).toBe('unknown-station');
    },
  );

  it('stamps locker counts, and refuses more free than there are', async () => {
    const { publish, list } = await start(TRIPS);
    const locker = {
      stationId: 'f:A',
      lockerId: '1',
      location: '東口',
      size: 'S',
      free: 0,
      total: 5,
    };
    await publish('lockers', [locker]);
    await expect(publish('lockers', [{ ...locker, free: 6 }])).rejects.toThrow(
      /More lockers are free/,
    );
    const [served] = await list('/lockers', 'A');
    expect(served).toMatchObject(locker);
    expect(Date.parse(served.updatedAt)).toBe(Date.parse(at('08:00')));
  });

  it('gathers hints into platforms, and gives a car only where it is sure', async () => {
    const { publish, list, backend } = await start(TRIPS);
    const row = { stationId: 'f:B', lineId: 'f:Red', direction: 'up', cars: 8 };
    await publish('platform-exits', [
      { ...row, platform: '10', car: 7, exit: '東口' },
      {
        ...row,
        platform: '2',
        car: 5,
        exit: '青線',
        kind: 'transfer',
        toLineId: 'f:Blue',
      },
      { ...row, platform: '2', car: 1, exit: '東口' },
    ]);
    expect(await list('/platforms', 'B')).toMatchObject([
      {
        platform: '2',
        cars: 8,
        carHints: [{ car: 1, stepFree: 'unknown' }, { car: 5 }],
      },
      { platform: '10' },
    ]);

    const hint = more =>
      backend.carHints.current({ ...row, platform: '2', ...more });
    expect(hint({})).toMatchObject({ car: 1, purpose: 'exit' });
    expect(hint({ nextLineId: 'f:Blue' })).toMatchObject({
      car: 5,
      purpose: 'transfer',
    });
    expect(hint({ nextLineId: 'f:Green' })).toBeUndefined();
    expect(hint({ direction: 'down' })).toBeUndefined();
    expect(hint({ platform: undefined })).toBeUndefined();
  });
});
