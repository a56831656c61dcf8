import { describe, expect, it } from 'vitest';
import { hm, network, seated } from '../../test/route-scenario';
import { at, startBackend } from '../../test/test-backend';

const linesOfType = types => ({
  routes: Object.entries(types).map(([id, route_type]) => ({
    route_id: id,
    agency_id: 'op',
    route_long_name: id,
    route_type,
  })),
});

describe('the time of a search', () => {
  const TRIPS = [
    'Red r1: A 05:00, B 05:10',
    'Red r2: A 08:00, B 08:10',
    'Red r3: A 08:05, B 08:15',
    'Red r4: A 23:50, B 24:00',
    'Red r5: A 24:20, B 24:30',
    'Blue b1: B 05:15, C 05:30',
    'Blue b2: B 08:20, C 08:35',
    'Blue b3: B 24:05, C 24:20',
  ];
  const MORNING = 'A 08:05 Red B 08:15 + B 08:20 Blue C 08:35';

  it.each([
    ['depart', '07:30', MORNING],
    ['arrive', '08:35', MORNING],
    ['first', '12:00', 'A 05:00 Red B 05:10 + B 05:15 Blue C 05:30'],
    ['last', '2027-01-14T00:20', 'A 23:50 Red B 00:00 + B 00:05 Blue C 00:20'],
  ])(
    '%s at %s leaves no earlier than it needs to',
    async (timeMode, time, best) => {
      const { search } = await network(TRIPS);
      const { list } = await search('A', 'C', time, { timeMode });
      expect(list[0]).toBe(best);
      expect(list.join()).not.toContain('A 08:00');
    },
  );

  it('names the last train and its tight change late in the evening', async () => {
    const { search } = await network(TRIPS);
    expect((await search('A', 'C', '22:00')).notice).toMatchObject({
      kind: 'last-train',
      dep: at('23:50'),
      tightChange: { name: 'B', spareMin: 3 },
    });
  });

  it('offers the first train and the nearest station instead of a night on the platform', async () => {
    const { search } = await network(TRIPS);
    expect(await search('A', 'C', '23:55')).toMatchObject({
      routes: [],
      notice: {
        kind: 'no-more-today',
        firstTrain: {
          dep: at('2027-01-14T05:00'),
          arr: at('2027-01-14T05:30'),
        },
        nearestTonight: { name: 'B', arr: at('2027-01-14T00:30') },
      },
    });
  });

  it('says when even the first train is too late, and when nothing connects', async () => {
    const { search } = await network(TRIPS);
    const early = await search('A', 'C', '05:20', { timeMode: 'arrive' });
    expect(early.notice.kind).toBe('before-first-train');
    expect((await search('C', 'A', '08:00')).notice).toEqual({
      kind: 'no-route',
    });
  });

  it('says when the date is outside the timetable', async () => {
    const { search } = await network(
      TRIPS,
      {},
      { now: at('2028-02-01T08:00') },
    );
    expect((await search('A', 'C', '2028-02-01T08:00')).notice).toMatchObject({
      kind: 'outside-timetable',
      to: '2027-12-31',
    });
  });

  it.each(['depart', 'last'])(
    'rides through the night, and changes in the morning (%s)',
    async timeMode => {
      const { search } = await network([
        'Night n: A 23:00, B 30:00',
        'Blue b: B 06:20, C 06:40',
      ]);
      expect((await search('A', 'C', '20:00', { timeMode })).list).toEqual([
        'A 23:00 Night B 06:00 + B 06:20 Blue C 06:40',
      ]);
    },
  );

  it('known fault: a Friday-only train at 24:25 is found early on Saturday, not on Friday', async () => {
    const { search } = await network(['Red r friday: A 24:25, B 24:40']);
    expect((await search('A', 'B', '2027-01-16T00:20')).list).toEqual([
      'A 00:25 Red B 00:40',
    ]);
    expect((await search('A', 'B', '2027-01-15T00:20')).list).toEqual([]);
  });
});

describe('the list', () => {
  it('known fault: a trip that runs on as another is one route with no transfer and no walk', async () => {
    const { search } = await network(
      ['Red r: A 08:00, B 08:10', 'Blue b: B 08:10, C 08:20'],
      seated('r', 'b'),
    );
    const { list, routes } = await search('A', 'C', '08:00');
    expect(list).toEqual(['A 08:00 Red B 08:10 = B 08:10 Blue C 08:20']);
    expect(routes[0]).toMatchObject({ transfers: 0, duration: 20, fare: null });
  });

  it('shows seated trips on one line as one leg', async () => {
    const { search } = await network(
      ['Red r: A 08:00, B 08:10', 'Red s: B 08:10, C 08:20'],
      seated('r', 's'),
    );
    const { list, routes } = await search('A', 'C', '08:00');
    expect(list).toEqual(['A 08:00 Red C 08:20']);
    expect(routes[0].legs[0].stops.map(stop => stop.name)).toEqual(['B']);
  });

  it('keeps a fastest route of eleven transfers beside the direct train', async () => {
    const time = minutes => `08:${String(minutes).padStart(2, '0')}`;
    const hops = Array.from(
      { length: 12 },
      (_, i) =>
        `L${i} h${i}: S${i} ${time(4 * i)}, S${i + 1} ${time(4 * i + 2)}`,
    );
    const { search } = await network([...hops, 'Slow s: S0 08:00, S12 08:50']);
    const { routes } = await search('S0', 'S12', '08:00');
    expect(routes.map(route => route.transfers)).toEqual([11, 0]);
  });

  it('holds ten routes, among them a line that is a little slower', async () => {
    const every = Array.from(
      { length: 20 },
      (_, i) => `Red r${i}: A 08:${10 + 2 * i}, B 09:${10 + 2 * i}`,
    );
    const { search } = await network([...every, 'Blue b: A 08:10, B 09:16']);
    const { list } = await search('A', 'B', '08:00');
    expect(list).toHaveLength(10);
    expect(list).toContain('A 08:10 Blue B 09:16');
  });

  it('does not ride past the change and come back', async () => {
    const { search } = await network([
      'Red r: A 08:00, B 08:10, C 08:15',
      'Blue b: C 08:20, B 08:25, D 08:40',
    ]);
    expect((await search('A', 'D', '08:00')).list).toEqual([
      'A 08:00 Red B 08:10 + B 08:25 Blue D 08:40',
    ]);
  });

  it('looks for the cheaper line, though it is beaten on time', async () => {
    const { search, publish } = await network([
      'Dear d: A 08:00, B 08:10',
      'Mid m: A 08:00, B 08:12',
      'Cheap c: A 08:00, B 08:55',
    ]);
    const fares = { Dear: 500, Mid: 450, Cheap: 150 };
    const names = Object.keys(fares);
    await publish(
      'fare-groups',
      names.map(name => ({ fareGroup: name, lineIds: [`t:${name}`] })),
    );
    await publish(
      'fare-bands',
      names.map(name => ({ fareGroup: name, upToKm: 99, ic: fares[name] })),
    );
    const { routes } = await search('A', 'B', '08:00');
    expect(routes.map(route => route.fare)).toEqual([500, 450, 150]);
  });
});

describe('the options', () => {
  const TRIPS = [
    'Jet j: A 09:00, B 10:00',
    'Fast f: A 08:00, B 10:30',
    'Coach c: A 08:00, B 17:00',
  ];
  const TYPES = linesOfType({ Jet: 1100, Fast: 101, Coach: 3 });
  const linesOf = ({ routes }) => routes.map(route => route.legs[0].line.name);

  it.each([
    ['08:00', {}, ['Jet', 'Fast']],
    ['08:21', {}, []],
    ['08:00', { modes: 'bus' }, ['Coach']],
    ['08:00', { avoidHighSpeed: 'true' }, ['Jet', 'Coach']],
  ])(
    'at %s with %o gives %o: flights need check-in, and something ordinary stays',
    async (time, more, lines) => {
      const { search } = await network(TRIPS, TYPES);
      expect(linesOf(await search('A', 'B', time, more))).toEqual(lines);
    },
  );

  it('passes a via station without getting off', async () => {
    const { search } = await network([
      'Red r: A 08:00, C 08:10',
      'Blue b: A 08:00, B 08:20, C 08:40',
    ]);
    expect((await search('A', 'C', '08:00', { via: 't:B' })).list).toEqual([
      'A 08:00 Blue C 08:40',
    ]);
  });

  it('lets a slow walker miss a tight change', async () => {
    const { search } = await network([
      'Red r: A 08:00, B 08:10',
      'Blue b: B 08:12, C 08:20',
      'Blue c: B 08:30, C 08:38',
    ]);
    const arrival = async walkPace =>
      hm((await search('A', 'C', '08:00', { walkPace })).routes[0].legs[1].arr);
    expect([await arrival('normal'), await arrival('slow')]).toEqual([
      '08:20',
      '08:38',
    ]);
  });

  it('walks from the current location just in time', async () => {
    const { search } = await network(['Red r: A 08:30, B 08:35, C 08:40']);
    expect((await search('geo:34.997,139', 'C', '08:00')).list[0]).toBe(
      'here 08:24 walk A 08:30 + A 08:30 Red C 08:40',
    );
  });

  it.each([3, 0])(
    'cycles between docks, and shows %i bikes',
    async bikesAvailable => {
      const { search, publish } = await network(['Red r: A 08:30, B 08:40']);
      await publish('bike-docks', [
        {
          id: '1',
          name: 'A dock',
          lat: 35.001,
          lon: 139,
          bikesAvailable,
          price: 165,
        },
        { id: '2', name: 'B dock', lat: 35.017, lon: 139 },
      ]);
      const [bike, train] = (await search('A', 'B', '08:00')).routes;
      expect(bike.legs[1]).toMatchObject({
        mode: 'bike',
        from: { name: 'A dock' },
        bikesAvailable,
        fare: 165,
      });
      expect(train.legs[0].mode).toBe('rail');
      expect(
        (await search('A', 'B', '08:00', { modes: 'rail' })).routes,
      ).toHaveLength(1);
    },
  );
});

describe('a search that cannot be made', () => {
  const refusal = async ({ api }, query) => {
    const reply = await api.inject({
      url: '/routes',
      query: { from: 't:A', to: 't:B', ...query },
    });
    return [reply.statusCode, reply.json().error.code];
  };

  it('names what is wrong', async () => {
    const stop = (stop_id, stop_name, stop_lat) => ({
      stop_id,
      stop_name,
      stop_lat,
      stop_lon: 139,
    });
    const app = await network(
      ['Red r: A 08:00, B 08:10', 'Red s: A2 08:00, B 08:10'],
      {
        stops: [stop('A', 'A', 35), stop('A2', 'A', 35), stop('B', 'B', 36)],
      },
    );
    for (const [query, expected] of [
      [{ to: 't:A2' }, [400, 'same-place']],
      [{ via: 't:B' }, [400, 'via-is-an-end']],
      [{ when: at('2027-06-01T08:00') }, [400, 'date-out-of-range']],
      [{ modes: '' }, [400, 'no-mode']],
      [{ modes: 'boat' }, [400, 'invalid-request']],
      [{ to: 'geo:99,0' }, [400, 'invalid-place']],
      [{ to: 't:Z' }, [404, 'unknown-station']],
    ]) {
      expect(await refusal(app, query)).toEqual(expected);
    }
  });

  it('says that an empty backend has no timetable', async () => {
    expect(await refusal(await startBackend(), {})).toEqual([
      503,
      'no-timetable',
    ]);
  });
});
