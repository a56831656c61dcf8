import { beforeAll, describe, expect, it } from 'vitest';
import { priced } from '../../test/priced-rides';
import { startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';

describe("the editor's tables", () => {
  const TRAINS = {
    'Red r1: A 08:00, B 08:05, C 08:10': '普通',
    'Red x1: A 08:00, C 08:06': '特急 踊り子 9号',
    'Red k1: A 08:00, C 08:06': '通勤特急',
    'Blue b1: C 08:20, D 08:30': '普通',
    'Blue x2: C 08:07, D 08:10': '特急 踊り子 9号',
    'Loop l1: A 08:00, B 08:05, C 08:10, A 08:15': '普通',
    'Green g1: C 08:20, D 08:30, E 08:40': '特急',
    'Bus u1: A 08:00, B 08:10, C 08:20': '',
    'Far f1: A 08:00, E 09:00': '',
    'Other o1: D 09:00, E 09:10': '',
  };
  const OPERATOR_OF = {
    Red: 'jr',
    Blue: 'jr',
    Loop: 'jr',
    Far: 'jr',
    Green: 'metro',
    Bus: 'metro',
    Other: 'other',
  };
  let backend;

  beforeAll(async () => {
    const f = tinyFeed(Object.keys(TRAINS), {
      agency: ['jr', 'metro', 'other'].map(id => ({
        agency_id: id,
        agency_name: id,
        agency_timezone: 'Asia/Tokyo',
      })),
      routes: Object.entries(OPERATOR_OF).map(([route_id, agency_id]) => ({
        route_id,
        agency_id,
        route_type: 2,
      })),
      trips: Object.entries(TRAINS).map(([text, trip_short_name]) => {
        const [route_id, trip_id] = text.split(/[ :]/);
        return { route_id, trip_id, service_id: 'daily', trip_short_name };
      }),
    });
    ({ backend } = await startBackend({ feeds: { f } }));
    const { records } = backend;
    const bands = (fareGroup, ...rows) =>
      rows.map(([upToKm, ic, paper]) => ({ fareGroup, upToKm, ic, paper }));
    const posts = (line, kms) =>
      Object.entries(kms).map(([station, [km, closingKm]]) => ({
        lineId: `f:${line}`,
        stationId: `f:${station}`,
        km,
        closingKm,
      }));
    await records.publish('fare-groups', [
      { fareGroup: 'JR', operatorIds: ['f:jr'] },
      { fareGroup: 'Metro', operatorIds: ['f:metro'] },
      { fareGroup: 'Bus', lineIds: ['f:Bus'], perBoarding: true },
    ]);
    await records.publish('fare-bands', [
      ...bands('ＪＲ', [3, 146, 150], [6, 167, 170], [10, 178, 180]),
      ...bands('Metro', [3, 178], [11, 209]),
      ...bands('Bus', [99, 210]),
    ]);
    await records.publish('kilometre-posts', [
      ...posts('Red', { A: [0], B: [3], C: [6.1] }),
      ...posts('Blue', { C: [12], D: [10] }),
      ...posts('Loop', { A: [0, 12], B: [5], C: [9.5] }),
      ...posts('Far', { A: [0], E: [10.1] }),
    ]);
    await records.publish(
      'surcharges',
      [7, 50].map(upToKm => ({
        operatorId: 'f:jr',
        serviceType: '特急',
        upToKm,
        ic: upToKm === 7 ? 500 : 760,
      })),
    );
    await records.publish('fare-discounts', [
      { fareGroup: 'Metro', otherGroup: 'JR', ic: 70, stationIds: ['f:C'] },
    ]);
  });

  const fares = (...rides) => priced(backend, rides).fares;

  it('look up the band by kilometre posts, for IC or paper', () => {
    expect(priced(backend, ['r1 0 1'])).toMatchObject({
      fares: [146],
      estimated: false,
      currency: 'JPY',
    });
    expect(priced(backend, ['r1 1 2'], 'paper').fares).toEqual([170]);
  });

  it('price legs of one group together, and share the price out', () => {
    expect(priced(backend, ['r1', 'b1']).rides).toEqual([
      { fare: 134, surcharge: 0, continues: false },
      { fare: 44, surcharge: 0, continues: true },
    ]);
  });

  it('measure the last hop of a loop to its closing post', () => {
    expect(priced(backend, ['l1 2 3'])).toMatchObject({
      fares: [146],
      estimated: false,
    });
  });

  it('mark a fare worked from the map, unless it is flat', () => {
    expect(priced(backend, ['g1'])).toMatchObject({
      fares: [209],
      estimated: true,
    });
    expect(priced(backend, ['u1'])).toMatchObject({
      fares: [210],
      estimated: false,
    });
  });

  it('charge each boarding of a bus', () => {
    expect(fares('u1 0 1', 'u1 1 2')).toEqual([210, 210]);
  });

  it('add one surcharge for a train, only for the published operator and type', () => {
    expect(priced(backend, ['x1']).rides).toEqual([
      { fare: 678, surcharge: 500, continues: false },
    ]);
    expect(fares('x1', '~x2')).toEqual([134 + 572, 44 + 188]);
    expect(fares('x1', 'x2')).toEqual([134 + 500, 44 + 500]);
    expect([...fares('k1'), ...fares('g1')]).toEqual([178, 209]);
  });

  it('start again for another operator, less the discount at its station', () => {
    expect(fares('r1', '~g1')).toEqual([178, 209 - 70]);
    expect(fares('b1', 'g1 1 2')).toEqual([146, 178]);
  });

  it('leave a fare unknown without a group, or beyond the last band', () => {
    expect(fares('b1', 'o1')).toEqual([146, null]);
    expect(fares('f1')).toEqual([null]);
  });
});

describe("a feed's own fares", () => {
  async function faresUnder(attributes, rules = '') {
    const f = tinyFeed(
      [
        'Red r1: A 08:00, B 08:05, C 08:10',
        'Blue b1: C 08:20, D 08:30',
        'Blue b2: C 10:20, D 10:30',
      ],
      {
        stops: [...'ABCD'].map((id, i) => ({
          stop_id: id,
          stop_name: id,
          stop_lat: 35 + i / 50,
          stop_lon: 139,
          zone_id: id.toLowerCase(),
        })),
        fare_attributes: `fare_id,price,currency_type,transfers,transfer_duration,ic_price\n${attributes}`,
        fare_rules: `fare_id,route_id,origin_id,destination_id,contains_id\n${rules}`,
      },
    );
    const { backend } = await startBackend({ feeds: { f } });
    return (...rides) => priced(backend, rides);
  }

  it('go by route and zones, and an unused fare applies nowhere', async () => {
    const price = await faresUnder(
      'ab,200,JPY,0,,199\nac,300,JPY,0\nspare,10,JPY,0',
      'ab,Red,a,b\nac,Red,a,c\nac,Blue,b,c',
    );
    expect(
      ['r1 0 1', 'r1', 'r1 1 2'].flatMap(ride => price(ride).fares),
    ).toEqual([199, 300, null]);
  });

  it('cover a change within the transfer time, in minor units', async () => {
    const price = await faresUnder('flat,2.25,USD,1,3600');
    expect(price('r1', 'b1')).toMatchObject({
      fares: [150, 75],
      currency: 'USD',
    });
    expect(price('r1', 'b2').fares).toEqual([225, 225]);
  });

  it('need exactly the zones that they contain', async () => {
    const price = await faresUnder(
      'two,100,JPY,0\nthree,150,JPY,0',
      'two,,,,a\ntwo,,,,b\nthree,,,,a\nthree,,,,b\nthree,,,,c',
    );
    expect(['r1 0 1', 'r1', 'b1'].flatMap(ride => price(ride).fares)).toEqual([
      100,
      150,
      null,
    ]);
  });
});
