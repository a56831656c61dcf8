import { JAPAN, MINUTE, withinHours } from '@ttr/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ChangeLog } from './change-log';
import { withSettings } from './device';
import { replay } from './replay';

const START = Date.parse('2027-01-13T08:00:00+09:00');
const QUIET = { from: '08:40', to: '09:10' };
const SETTINGS = {
  lineIds: ['a', 'b'],
  quietStart: QUIET.from,
  quietEnd: QUIET.to,
};

const state = fc.constantFrom(
  'normal',
  'delay',
  'suspended',
  'resumed',
  'info',
);
const story = fc.array(
  fc.record({ wait: fc.nat(15), a: state, b: state, calls: fc.boolean() }),
  { maxLength: 30, size: 'max' },
);

/** What a device is told over a story, when it calls only at the steps that `calls` picks. */
function tell(steps, calls) {
  const log = new ChangeLog([]);
  let device = withSettings('d', undefined, SETTINGS, log, START);
  let now = START;
  const told = [];
  function call() {
    const result = replay(device, log, now, JAPAN);
    device = result.device;
    for (const { at, changes } of result.alerts) {
      told.push(...changes.map(({ lineId, state }) => ({ at, lineId, state })));
    }
  }
  for (const step of steps) {
    now += step.wait * MINUTE;
    const headlines = new Map(
      SETTINGS.lineIds
        .filter(id => step[id] !== 'normal')
        .map(id => [
          id,
          { state: step[id], incidentId: 'x', message: '', messageEn: '' },
        ]),
    );
    log.append(log.changesIn({ at: now, headlines }));
    if (calls(step)) call();
  }
  now += 60 * MINUTE;
  call();
  return SETTINGS.lineIds.map(id => told.filter(({ lineId }) => lineId === id));
}

const holds = check =>
  fc.assert(fc.property(story, check), { seed: 4, numRuns: 300 });

it('tells a device the same however seldom it calls', () => {
  holds(steps => {
    const always = tell(steps, () => true);
    expect(tell(steps, () => false)).toEqual(always);
    expect(tell(steps, step => step.calls)).toEqual(always);
  });
});

it('keeps quiet hours and the ten minutes, and leaves nobody misinformed', () => {
  holds(steps => {
    tell(steps, step => step.calls).forEach((told, line) => {
      told.forEach(({ at, state }, i) => {
        expect(withinHours(at, QUIET, JAPAN)).toBe(false);
        const before = told
          .slice(0, i)
          .findLast(other => other.state === state);
        expect(at - (before?.at ?? 0)).toBeGreaterThanOrEqual(10 * MINUTE);
      });
      const trouble = state => (/delay|suspended/.test(state) ? state : 'none');
      expect(trouble(told.at(-1)?.state)).toBe(
        trouble(steps.at(-1)?.[SETTINGS.lineIds[line]]),
      );
    });
  });
});
