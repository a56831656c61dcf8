import bindings from 'gtfs-realtime-bindings';
import { beforeEach, describe, expect, it } from 'vitest';
import { BLUE, RED, startStatusBackend } from '../../../test/status-network';
import { at } from '../../../test/test-backend';

const { FeedMessage } = bindings.transit_realtime;

let server;
beforeEach(async () => {
  server = await startStatusBackend();
});

async function send(entity, incrementality = 'FULL_DATASET') {
  const header = { gtfsRealtimeVersion: '2.0', incrementality };
  const bytes = FeedMessage.encode(
    FeedMessage.fromObject({ header, entity }),
  ).finish();
  const reply = await server.asEditor(
    'POST',
    '/admin/realtime?feed=t',
    Buffer.from(bytes),
    {
      'content-type': 'application/x-protobuf',
    },
  );
  expect(reply.statusCode).toBeLessThan(300);
}

const alert = (more = {}, id = 'a') => ({
  id,
  alert: {
    effect: 'NO_SERVICE',
    informedEntity: [{ routeId: 'Red' }],
    ...more,
  },
});
const TRAIN = { id: 'v', vehicle: { trip: { tripId: 'r1' } } };
const state = async (lineId = RED) => (await server.statusOf(lineId)).state;
const onRoute = (routeId, ...stops) =>
  stops.map(stopId => ({ routeId, stopId }));

describe('an alert', () => {
  it.each([
    ['NO_SERVICE', 'suspended'],
    ['SIGNIFICANT_DELAYS', 'delay'],
    ['REDUCED_SERVICE', 'delay'],
    ['DETOUR', 'info'],
    [undefined, 'info'],
  ])('with effect %s gives %s', async (effect, expected) => {
    await send([alert({ effect })]);
    expect([await state(RED), await state(BLUE)]).toEqual([expected, 'normal']);
  });

  it.each([
    ['one stop of a route', onRoute('Red', 'B'), { state: 'info' }],
    [
      'stops without a route',
      [{ stopId: 'A' }, { stopId: 'C' }],
      { state: 'info' },
    ],
    ['one train', [{ trip: { tripId: 'r1' } }], { state: 'info' }],
    [
      'several stops',
      onRoute('Red', 'C', 'A', 'B'),
      { fromStationId: 't:A', toStationId: 't:C' },
    ],
    [
      'a direction',
      [{ routeId: 'Red', directionId: 0 }],
      { state: 'suspended', direction: 'up' },
    ],
    ['an agency', [{ agencyId: 'op' }], { state: 'suspended' }],
  ])('on %s reaches no further', async (_name, informedEntity, incident) => {
    await send([alert({ informedEntity })]);
    expect((await server.statusOf()).incidents).toMatchObject([incident]);
  });

  it('on stops of a loop closes the short way round', async () => {
    await send([alert({ informedEntity: onRoute('Ring', 'P', 'S') })]);
    expect((await server.statusOf('t:Ring')).summaryEn).toBe('S – P');
  });

  it('that names nothing known is passed over', async () => {
    const informedEntity = [
      { routeId: 'Pink' },
      {},
      { stopId: 'Z' },
      { trip: { tripId: 'z' } },
    ];
    await send([alert({ informedEntity })]);
    expect(server.backend.status.incidents()).toEqual([]);
  });

  it('brings its texts and cause', async () => {
    const translation = [
      { language: 'en-GB', text: 'No trains' },
      { language: 'ja', text: '運休' },
    ];
    await send([alert({ cause: 'WEATHER', headerText: { translation } })]);
    expect(await server.statusOf()).toMatchObject({
      message: '運休',
      messageEn: 'No trains',
      cause: '悪天候',
      causeEn: 'Bad weather',
    });
  });

  it('holds only within its periods', async () => {
    const seconds = time => Date.parse(at(time)) / 1000;
    const activePeriod = [
      { start: seconds('09:00'), end: seconds('09:30') },
      { start: seconds('12:00'), end: Number.MAX_SAFE_INTEGER },
    ];
    await send([alert({ activePeriod })]);
    const states = [];
    for (const time of ['08:30', '09:00', '09:30', '11:00', '12:00']) {
      await server.clockTo(time);
      states.push(await state());
    }
    expect(states).toEqual([
      'normal',
      'suspended',
      'resumed',
      'normal',
      'suspended',
    ]);
  });
});

describe('a feed', () => {
  it('changes nothing by repeating an alert, and ends it by leaving it out', async () => {
    await send([alert()]);
    await server.clockTo('08:01');
    await send([alert()]);
    expect((await server.statusOf()).updatedAt).toBe(at('08:00'));
    await send([]);
    expect(await state()).toBe('resumed');
  });

  it('that sends trains apart from alerts ends no alert with them', async () => {
    await send([alert()]);
    await send([TRAIN]);
    expect(await state()).toBe('suspended');
  });

  it('that bundles alerts with trains ends them with trains alone', async () => {
    await send([alert(), TRAIN]);
    await send([TRAIN]);
    expect(await state()).toBe('resumed');
  });

  it('that sends differences ends only what it deletes', async () => {
    await send([alert({}, 'a/1')], 'DIFFERENTIAL');
    await send(
      [alert({ informedEntity: [{ routeId: 'Blue' }] }, 'a')],
      'DIFFERENTIAL',
    );
    await send([{ id: 'a', isDeleted: true }], 'DIFFERENTIAL');
    expect([await state(RED), await state(BLUE)]).toEqual([
      'suspended',
      'resumed',
    ]);
  });
});

describe('the editor', () => {
  it('overrules the feed, in route search too, for as long as the incident is open', async () => {
    await server.publish('own', 'delay');
    await server.clockTo('08:01');
    await send([alert()]);
    expect(await state()).toBe('delay');
    expect(server.backend.status.disruptions.current.closures).toEqual([]);
    await server.resolve('own');
    expect(await state()).toBe('suspended');
  });

  it('hides with a notice only what the feed had said before it', async () => {
    await send([alert({ effect: 'SIGNIFICANT_DELAYS' })]);
    await server.publish('own', 'info');
    expect(await state()).toBe('info');
    await server.clockTo('08:01');
    await send([alert()]);
    expect(await state()).toBe('suspended');
  });

  it('can resolve a feed’s alert until the feed says something new', async () => {
    await send([alert()]);
    await server.resolve('t/a');
    await server.clockTo('10:00');
    await send([alert()]);
    expect(await state()).toBe('normal');
    await send([alert({ cause: 'WEATHER' })]);
    expect(await state()).toBe('suspended');
  });
});
