import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { startDesk } from '../../test/editor-desk';

const KIND = 'floor-plans';
const RUNS = { seed: 20270106, numRuns: 150 };

const AWKWARD = [...'=+-@\'",;|、[]\t\r\n 　＝a駅😀'];
const text = fc
  .string({ unit: fc.constantFrom(...AWKWARD), maxLength: 8 })
  .filter(value => value.trim());

const plans = fc.uniqueArray(
  fc.record({
    stationId: fc.constantFrom('t:A', 't:B', 't:C'),
    floors: fc.array(text, { minLength: 1, maxLength: 3 }),
    imageUrl: fc.constant('https://example.com/plan.png'),
    description: fc.option(text, { nil: undefined }),
  }),
  { selector: plan => plan.stationId, minLength: 1 },
);

let desk;
beforeAll(async () => {
  desk = await startDesk();
});

it('an export publishes back unchanged, and holds no formula', () =>
  fc.assert(
    fc.asyncProperty(plans, async rows => {
      expect((await desk.put(KIND, rows, '?replace')).statusCode).toBe(200);
      const sheet = await desk.sheet(KIND);
      const again = (await desk.put(KIND, sheet, '?replace')).json();
      expect(again).toMatchObject({ unchanged: rows.length, withdrawn: [] });
      for (const cell of parse(sheet, { bom: true }).flat()) {
        expect(cell).not.toMatch(/^\s*[=+\-@＝]/);
      }
    }),
    RUNS,
  ));

const cut = fc.record({
  at: fc.nat(),
  length: fc.nat(20),
  bytes: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    text.map(value => Buffer.from(value)),
  ),
});

const damage = (file, { at, length, bytes }) => {
  const start = at % (file.length + 1);
  return Buffer.concat([
    file.subarray(0, start),
    bytes,
    file.subarray(start + length),
  ]);
};

it.each(['CSV', 'JSON'])(
  'damaged %s is applied whole, or refused with its causes',
  async format => {
    const sound = ['t:A', 't:B'].map(stationId => ({
      stationId,
      lockerId: 'a',
      location: '東口, 1階',
      size: 'M',
      free: 1,
      total: 9,
      updatedAt: '2027/1/6 9:00',
    }));
    await desk.put('lockers', sound, '?replace');
    const file = Buffer.from(
      format === 'CSV' ? await desk.sheet('lockers') : JSON.stringify(sound),
    );
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(cut, { minLength: 1, maxLength: 3 }),
        async cuts => {
          const before = await desk.rows('lockers');
          const reply = await desk.put('lockers', cuts.reduce(damage, file));
          const after = await desk.rows('lockers');
          statuses.add(reply.statusCode);
          if (reply.statusCode === 200) {
            expect(after).toHaveLength(
              before.length + reply.json().added.length,
            );
          } else {
            expect(reply.json().error.faults.length).toBeGreaterThan(0);
            expect(after).toEqual(before);
          }
        },
      ),
      { ...RUNS, numRuns: 400 },
    );
    expect(statuses).toEqual(new Set([200, 400]));
  },
);
