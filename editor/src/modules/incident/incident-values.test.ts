import { expect, it } from 'vitest';
import { incidentOf, problemWith, valuesOf } from './incident-values';

const ZONE = 'Asia/Tokyo';
const filled = values =>
  incidentOf({ ...valuesOf(ZONE), lineIds: ['t:Red'], ...values }, ZONE);

it('sends an open incident back as it was typed, not as it was worded', () => {
  const facts = {
    lineIds: ['t:Red'],
    state: 'suspended',
    fromStationId: 't:A',
    toStationId: 't:B',
    expectedResumeAt: '2027-01-13T08:40:00+09:00',
  };
  const open = {
    ...facts,
    message: 'Generated',
    causeEn: 'Earthquake',
    typed: { cause: '地震' },
  };
  expect(incidentOf(valuesOf(ZONE, open), ZONE)).toEqual({
    ...facts,
    cause: '地震',
  });
});

it('sends a common cause in Japanese, however it was chosen', () => {
  expect(filled({ cause: 'signal failure' }).cause).toBe('信号故障');
  expect(filled({ cause: '鹿と接触' }).cause).toBe('鹿と接触');
});

it('leaves out the fields that the state hides', () => {
  expect(
    filled({
      state: 'delay',
      delayMin: '１５',
      expectedResumeAt: '2027-01-13T08:40',
    }),
  ).toEqual({
    lineIds: ['t:Red'],
    state: 'delay',
    delayMin: 15,
  });
});

it.each([
  [{}, undefined],
  [{ lineIds: [] }, 'lines'],
  [{ fromStationId: 't:A' }, 'section'],
  [{ fromStationId: 't:A', toStationId: 't:A' }, 'section'],
  [{ state: 'delay', delayMin: 'ten' }, 'delayMin'],
  [{ startsAt: '2027-01-13T09:00', endsAt: '2027-01-13T08:00' }, 'endsAt'],
])('finds what is missing from %j', (values, problem) => {
  expect(problemWith(filled(values))).toBe(problem);
});
