import { parseDay } from '@ttr/contract';
import {
  AIR,
  BUS,
  HIGH_SPEED,
  membersOf,
  RAIL,
  runsOn,
  callAt,
} from '@ttr/planner';
import { describe, expect, it } from 'vitest';
import { tinyFeed } from '../../../test/tiny-feed';
import { readFeed } from '../../formats/gtfs';
import { networkOf } from '../prepared-network';
import { joinFeeds } from './join-feeds';

/** Each feed is `[trips, tables, walkRadius]`; they are named f, g, and so on. */
async function joined(...feeds) {
  const imported = [];
  for (const [i, [trips, tables, walkRadius = 400]] of feeds.entries()) {
    const { feed } = await readFeed(tinyFeed(trips, tables));
    imported.push({ ...feed, name: 'fgh'[i], walkRadius, importNumber: i });
  }
  return networkOf('test', joinFeeds(imported));
}

/** Stops as `id name metres-north [parent]`, with the far ends A and Z added. */
const stopsAt = (...stops) =>
  ['A A -9000', 'Z Z 9000', ...stops].map(text => {
    const [stop_id, stop_name, metres, parent_station = ''] = text.split(' ');
    return {
      stop_id,
      stop_name,
      stop_lat: 35 + metres / 111_195,
      stop_lon: 139,
      parent_station,
    };
  });

function secondsBetween({ schedule: { changes } }, from, to) {
  const change = [...membersOf(changes.leaving, from)].find(
    i => changes.to[i] === to,
  );
  return changes.seconds[change];
}

const changeTime = (network, from, to) =>
  secondsBetween(network, network.findStop(from), network.findStop(to));

const linksOf = ({ schedule: { links }, tripId }) =>
  Array.from(
    links.fromTrip,
    (from, i) =>
      `${tripId(from)}.${links.fromPosition[i]} ${tripId(links.toTrip[i])}.${links.toPosition[i]}${links.dayShift[i] ? ' next day' : ''}`,
  );

const MEETING = ['Red r1: A 08:00, P 08:10', 'Blue b1: Q 08:20, Z 08:30'];

describe('stations', () => {
  it('known fault: 市ｹ谷, 市ヶ谷 and 市ケ谷 are one station, but 霞ケ関 and 霞ヶ関 stay two', async () => {
    const stops = stopsAt(
      'P 市ｹ谷 0',
      'Q 市ヶ谷 200',
      'R 市ケ谷駅 450',
      'S 霞ケ関 2000',
      'T 霞ヶ関 42000',
    );
    const { findStation } = await joined([MEETING, { stops }]);
    expect(['Q', 'R'].map(id => findStation(`f:${id}`))).toEqual(
      Array(2).fill(findStation('f:P')),
    );
    expect(findStation('f:S')).not.toBe(findStation('f:T'));
  });

  it("joins another feed's stop to a station, under the railway's name and id", async () => {
    const bus = {
      stops: stopsAt('P 品川駅 100'),
      routes: 'route_id,route_short_name,route_type\nRed,1,3',
    };
    const rail = { stops: stopsAt('S 品川 0', 'P 品川 0 S', 'Q 品川 50 S') };
    const network = await joined([[MEETING[0]], bus], [MEETING, rail]);
    expect(network.stations[network.findStation('f:P')]).toMatchObject({
      id: 'g:S',
      name: '品川',
    });
  });

  it('keeps apart two stations that the feed declares', async () => {
    const stops = stopsAt(
      'S 浅草 0',
      'P 浅草 0 S',
      'T 浅草 300',
      'Q 浅草 300 T',
    );
    const { findStation } = await joined([MEETING, { stops }]);
    expect(findStation('f:P')).toBe(findStation('f:S'));
    expect(findStation('f:P')).not.toBe(findStation('f:Q'));
  });
});

describe('changes', () => {
  it('take 120 s within a station, or the walk if that is longer', async () => {
    const network = await joined([
      MEETING,
      { stops: stopsAt('P 東京 0', 'Q 東京 450') },
      0,
    ]);
    expect(changeTime(network, 'f:P', 'f:P')).toBe(120);
    expect(changeTime(network, 'f:P', 'f:Q')).toBe(338);
  });

  it.each([
    [400, 225],
    [299, undefined],
    [0, undefined],
  ])(
    'within %i m, give a 300 m walk to another feed %s s',
    async (radius, seconds) => {
      const network = await joined(
        [[MEETING[0]], { stops: stopsAt('P 有楽町 0') }],
        [[MEETING[1]], { stops: stopsAt('Q 日比谷 299.9') }, radius],
      );
      expect(changeTime(network, 'f:P', 'g:Q')).toBe(seconds);
      expect(changeTime(network, 'g:Q', 'f:P')).toBe(seconds);
    },
  );

  it("follow a stop's rule before its station's", async () => {
    const network = await joined([
      MEETING,
      {
        stops: stopsAt('S S 0', 'P S 0 S', 'Q S 0 S'),
        transfers:
          'from_stop_id,to_stop_id,transfer_type,min_transfer_time\nP,Q,3,\nQ,Q,1,\nS,S,2,300',
      },
    ]);
    const times = ['P Q', 'Q P', 'Q Q'].map(pair =>
      changeTime(network, ...pair.split(' ').map(id => `f:${id}`)),
    );
    expect(times).toEqual([undefined, 300, 0]);
  });

  it("follow a trip's rule before its route's, and leave other trains alone", async () => {
    const network = await joined([
      [
        'Red r1: A 08:00, P 08:10',
        'Red r2: A 09:00, P 09:10',
        'Blue b1: P 09:20, Z 09:30',
        'Green g1: P 09:20, Z 09:30',
      ],
      {
        transfers:
          'from_stop_id,to_stop_id,from_route_id,to_route_id,from_trip_id,transfer_type,min_transfer_time\nP,P,,Blue,r2,2,30\nP,P,Red,Blue,,2,600\nP,P,,,,2,200',
      },
    ]);
    const { schedule, findTrip } = network;
    const stopOf = (trip, position) =>
      schedule.calls.stop[callAt(schedule, findTrip(`f:${trip}`), position)];
    const between = (from, to) =>
      secondsBetween(network, stopOf(from, 1), stopOf(to, 0));
    expect([
      between('r1', 'b1'),
      between('r2', 'b1'),
      between('r1', 'g1'),
      between('r2', 'g1'),
    ]).toEqual([600, 30, 200, 200]);
  });
});

describe('through trains', () => {
  const SEATED =
    'from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type\n';
  const block = (trips, tables = {}) =>
    joined([
      trips,
      {
        trips: trips.map(text => {
          const [route_id, trip_id, service_id = 'daily'] = text
            .split(':')[0]
            .split(' ');
          return { route_id, trip_id, service_id, block_id: 'b' };
        }),
        ...tables,
      },
    ]).then(linksOf);
  const OUT = 'Red r1: A 08:00, B 08:05, C 08:10';

  it('split in mid-trip, and run on into the next service day', async () => {
    const network = await joined([
      [
        OUT,
        'Blue b1: B 08:07, D 08:20',
        'Red late: A 23:50, C 24:10',
        'Blue early: C 00:12, D 00:30',
      ],
      { transfers: `${SEATED}B,B,r1,b1,4\n,,late,early,4` },
    ]);
    expect(linksOf(network)).toEqual([
      'f:r1.1 f:b1.0',
      'f:late.1 f:early.0 next day',
    ]);
  });

  it('follow a block that goes on within ten minutes', async () => {
    expect(await block([OUT, 'Blue b1: C 08:20, D 08:30'])).toEqual([
      'f:r1.2 f:b1.0',
    ]);
  });

  it('follow a block round a loop', async () => {
    const laps = [
      'Loop l1: A 08:00, B 08:05, C 08:10, A 08:15',
      'Loop l2: A 08:16, B 08:20, C 08:25, A 08:30',
    ];
    expect(await block(laps)).toEqual(['f:l1.3 f:l2.0']);
  });

  it.each([
    ['waits longer', [OUT, 'Blue b1: C 08:21, D 08:30']],
    ['starts elsewhere', [OUT, 'Blue b1: D 08:12, E 08:30']],
    ['reverses', [OUT, 'Red r2: C 08:12, B 08:17']],
    ['reverses as an express', [OUT, 'Red r2: C 08:12, A 08:17']],
    [
      'runs on other days',
      ['Red r1 weekday: A 08:00, C 08:10', 'Blue b1 holiday: C 08:12, D 08:30'],
    ],
    [
      'must be boarded again',
      [OUT, 'Blue b1: C 08:12, D 08:30'],
      { transfers: `${SEATED},,r1,b1,5` },
    ],
    [
      'is a bus',
      [OUT, 'Red r2: C 08:12, D 08:30'],
      { routes: 'route_id,route_short_name,route_type\nRed,1,3' },
    ],
  ])('do not follow a block that %s', async (_, trips, tables) => {
    expect(await block(trips, tables)).toEqual([]);
  });
});

describe('trips', () => {
  it('repeat by their frequencies, up to but not at the end', async () => {
    const frequencies =
      'trip_id,start_time,end_time,headway_secs\nr1,06:00:00,06:20:00,600';
    const { schedule, tripId, findTrip } = await joined([
      [MEETING[0]],
      { frequencies },
    ]);
    expect([0, 1].map(tripId)).toEqual(['f:r1@06:00:00', 'f:r1@06:10:00']);
    expect(Array.from(schedule.times.dep, time => time / 60)).toEqual([
      360, 370, 370, 380,
    ]);
    expect([findTrip('f:r1@06:10:00'), findTrip('f:r1')]).toEqual([
      1,
      undefined,
    ]);
  });

  it('get a direction from their stops, and a service type unless that is a train number', async () => {
    const names = ['快速', '1234M', '第3便', '特急 踊り子 9号'];
    const {
      schedule: { trips, courses },
      labels,
    } = await joined([
      [
        'Red 0: A 08:00, B 08:05, C 08:10',
        'Red 1: C 08:00, A 08:10',
        'Red 2: B 09:00, C 09:10',
        'Red 3: B 09:00, A 09:10',
      ],
      {
        trips: names.map((trip_short_name, trip_id) => ({
          route_id: 'Red',
          service_id: 'daily',
          trip_id,
          trip_short_name,
        })),
      },
    ]);
    expect(
      Array.from(trips.course, course => courses.direction[course]),
    ).toEqual([0, 1, 0, 1]);
    expect(Array.from(trips.serviceType, label => labels[label].name)).toEqual([
      '快速',
      '',
      '',
      '特急 踊り子 9号',
    ]);
  });

  it("keep the holidays that GTFS-JP's standard service ids imply", async () => {
    const { schedule } = await joined([
      MEETING,
      {
        calendar: `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
平日（月～金）,1,1,1,1,1,0,0,20270101,20271231
日曜・祝日,0,0,0,0,0,0,1,20270101,20271231`,
        trips:
          'route_id,service_id,trip_id\nRed,平日（月～金）,r1\nBlue,日曜・祝日,b1',
      },
    ]);
    const running = date =>
      [0, 1].map(service => runsOn(schedule, service, parseDay(date)));
    expect(running('2027-01-11')).toEqual([false, true]);
    expect(running('2027-01-12')).toEqual([true, false]);
  });

  it.each([
    [0, RAIL],
    [12, RAIL],
    [405, RAIL],
    [101, RAIL | HIGH_SPEED],
    [4, BUS],
    [1501, BUS],
    [1100, AIR],
  ])('of route type %i have traits %i', async (type, traits) => {
    const routes = `route_id,route_short_name,route_type\nRed,R,${type}`;
    const { schedule } = await joined([[MEETING[0]], { routes }]);
    expect([...schedule.lines.traits]).toEqual([traits]);
  });
});
