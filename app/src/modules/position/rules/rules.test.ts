import fc from 'fast-check';
import { createFormat } from '../../../shared/format';
import { tIn } from '../strings';
import { crowdingInWords } from './crowding-words';
import { stopsFrom, stopsOf } from './journey';
import { driftAt, layOutSchematic } from './schematic-layout';
import { strandsOf } from './strands';
import { summarise } from './train-summary';

const diagramOf = (branches, tracks, loop = false) => ({
  lineId: 'line',
  loop,
  tracks,
  rows: branches.map((branch, i) => ({
    stationId: `s${i}`,
    name: `S${i}`,
    branch,
  })),
});
const FORKED = diagramOf(
  [0, 0, 1, 0],
  [
    [0, 1],
    [1, 2],
    [1, 3],
  ],
);
const drawn = diagram =>
  strandsOf(diagram).map(({ stops }) =>
    stops.map(({ row, echo }) => (echo ? `(${row})` : row)).join(' '),
  );

describe('the schematic', () => {
  it('draws a branch from its junction, and a loop back to its start', () => {
    expect(drawn(FORKED)).toEqual(['0 1 3', '(1) 2']);
    expect(
      drawn(
        diagramOf(
          [0, 0, 0],
          [
            [0, 1],
            [1, 2],
            [2, 0],
          ],
          true,
        ),
      ),
    ).toEqual(['0 1 2 (0)']);
  });

  it('never lets markers cover each other or a name', () => {
    const places = [[0], [1], [2], [3], [0, 1], [2, 1], [1, 3]];
    const train = fc.record({
      place: fc.constantFrom(...places),
      direction: fc.constantFrom('up', 'down'),
      hasTag: fc.boolean(),
      stale: fc.boolean(),
    });
    const overlap = (a, b) =>
      a.left < b.left + b.width &&
      b.left < a.left + a.width &&
      a.top < b.top + b.height &&
      b.top < a.top + a.height;
    const holds = (trains, width, scale) => {
      const needs = trains.map(({ place: [fromRow, toRow], ...rest }, i) => ({
        key: `${i}`,
        fromRow,
        toRow,
        ...rest,
      }));
      const { slots, markers, nameWidth } = layOutSchematic(
        strandsOf(FORKED),
        needs,
        width,
        scale,
      );
      const names = slots
        .filter(slot => slot.kind === 'station')
        .map(slot => ({
          ...slot,
          left: (width - nameWidth) / 2,
          width: nameWidth,
        }));
      const boxes = [...markers.values(), ...names];
      expect(markers.size).toBe(trains.length);
      expect(
        boxes.filter((a, i) => boxes.slice(i + 1).some(b => overlap(a, b))),
      ).toEqual([]);
    };
    fc.assert(
      fc.property(
        fc.array(train, { maxLength: 30 }),
        fc.integer({ min: 320, max: 430 }),
        fc.constantFrom(1, 2),
        holds,
      ),
      { seed: 7 },
    );
  });

  it('says how far to scroll when a slot above the view grows', () => {
    const twoAtFirst = ['a', 'b'].map(key => ({
      key,
      direction: 'up',
      fromRow: 0,
      hasTag: false,
      stale: false,
    }));
    const [before, after] = [[], twoAtFirst].map(
      trains => layOutSchematic(strandsOf(FORKED), trains, 390, 1).slots,
    );
    expect([driftAt(before, after, 0), driftAt(before, after, 100)]).toEqual([
      0, 48,
    ]);
  });
});

it('puts crowding into words', () => {
  const words = (cars, language) =>
    crowdingInWords(cars, tIn[language]).map(level => level.words);
  expect(words(['low', 'low', 'high', 'low'], 'en')).toEqual([
    'Seats free: cars 1–2, 4',
    'Packed: car 3',
  ]);
  expect(words(['mid', 'mid'], 'ja')).toEqual(['やや混雑：全車両']);
});

describe("a train's stops", () => {
  const at = minute =>
    `2027-01-13T08:${String(minute).padStart(2, '0')}:00+09:00`;
  const part = (tripId, names, start, rest = {}) => ({
    tripId,
    serviceDate: '2027-01-13',
    lineId: 'red',
    cancelled: false,
    calls: [...names].map((name, i) => {
      const time = at(start + 5 * i);
      return {
        stationId: name,
        name,
        sequence: i,
        arr: time,
        dep: time,
        scheduledArr: time,
        scheduledDep: time,
        live: false,
      };
    }),
    ...rest,
  });
  const trip = {
    ...part('first', 'ABC', 10),
    serviceType: 'Local',
    destination: { name: 'E' },
    onward: [
      part('second', 'CDE', 20, {
        lineId: 'blue',
        afterTripId: 'first',
        afterSequence: 2,
      }),
    ],
  };
  const seen = rest => ({
    ...trip,
    position: {
      ...trip,
      fromStationId: 'A',
      toStationId: 'B',
      nextSequence: 1,
      delayMin: 0,
      observedAt: at(12),
      ...rest,
    },
  });
  const summary = (of, minute) =>
    summarise(
      of,
      name => ({ name }),
      createFormat('en', 'Asia/Tokyo'),
      Date.parse(at(minute)),
    );

  it("runs on to the next operator's line, with the junction once", () => {
    expect(
      stopsOf(trip).map(stop => stop.call.name + (stop.turn ? '*' : '')),
    ).toEqual(['A', 'B', 'C', 'D*', 'E']);
  });

  it('does not split where the next line has a station of its own', () => {
    const onward = [
      { ...trip.onward[0], calls: part('second', 'XE', 22).calls },
    ];
    expect(stopsOf({ ...trip, onward })[3].turn).toBe('continues');
  });

  it('goes once round a loop', () => {
    const laps = {
      ...part('1', 'ABCA', 0, { lapLength: 3 }),
      onward: [
        part('2', 'ABCA', 15, {
          lapLength: 3,
          afterTripId: '1',
          afterSequence: 3,
        }),
      ],
    };
    expect(stopsFrom(stopsOf(laps), 2).map(stop => stop.call.name)).toEqual([
      'C',
      'A',
      'B',
    ]);
  });

  it('says when a train sets out', () => {
    expect(summary(trip, 5).notice.message).toMatch(
      /^Not running yet. Sets out from A at .*08:10/,
    );
  });

  it('known fault: a line has no live feed', () => {
    expect(summary(trip, 12)).toMatchObject({
      tag: { label: 'Scheduled' },
      certainty: 'rough',
      next: 1,
    });
  });

  it('counts down only to a train that is fresh and moving', () => {
    expect(summary(seen(), 13)).toMatchObject({
      tag: { label: 'On time' },
      certainty: 'fresh',
      place: 'Between A and B',
    });
    expect(summary(seen(), 16)).toMatchObject({
      tag: undefined,
      certainty: 'rough',
    });
    expect(summary(seen({ heldSince: at(2) }), 13).certainty).toBe('held');
  });
});
