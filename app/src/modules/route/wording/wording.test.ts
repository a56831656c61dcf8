import { JAPAN } from '@ttr/contract';
import { at, iso, ride, route, walk } from '../../../../test/sample-routes';
import { createFormat } from '../../../shared/format';
import { punctuality } from '../rules/journey';
import { adviceFor } from './advice';
import { routeAsText } from './route-as-text';
import { routeRemark } from './route-remark';
import { fareText, punctualityText } from './route-words';
import { spokenSummary } from './spoken-summary';
import { wordsFor } from './words';

const en = wordsFor(createFormat('en', JAPAN));
const ja = wordsFor(createFormat('ja', JAPAN));
const allNormal = () => undefined;

const THROUGH = route('r', [
  walk('home 08:00 Futako 08:04', {
    fromPlaceId: 'geo:35.61,139.62',
    from: undefined,
  }),
  ride('DT', 'Futako 08:05 Shibuya 08:20', {
    serviceType: 'Express',
    destination: { name: 'Oshiage' },
    platform: '4',
  }),
  ride('Z', 'Shibuya 08:21 Jimbocho 08:35', { staySeated: true }),
]);

test('the spoken summary tells the times, each leg and its trouble', () => {
  const delayedZ = ({ lineId }) => (lineId === 'Z' ? 'delay' : undefined);
  expect(spokenSummary(en, THROUGH, ['fastest'], delayedZ).split('. ')).toEqual(
    [
      'Depart 08:00, arrive 08:35',
      '35 min · 0 transfers · ¥400',
      'Fastest',
      'Walk 4 min to Futako',
      'Take DT Line from Futako to Shibuya',
      'At Shibuya, stay on board: it continues as Z Line to Jimbocho · Delay',
    ],
  );
  expect(spokenSummary(ja, THROUGH, [], allNormal)).toContain('降りずに');
});

test('shared text lists every step, and no coordinates', () => {
  expect(routeAsText(en, THROUGH, 'ic').split('\n')).toEqual([
    'Chosen location → Jimbocho',
    expect.stringContaining('Wed 13 Jan · 08:00 – 08:35'),
    '35 min · 0 transfers · ¥400 (IC)',
    '',
    '08:00 Chosen location',
    '  ↓ 4 min walk',
    '08:05 Futako · Platform 4',
    '  ↓ DT Line · Express for Oshiage',
    '08:21 Shibuya · stay on board',
    '  ↓ Z Line',
    '08:35 Jimbocho',
  ]);
});

test('a fare is exact, an estimate or unknown', () => {
  const pricing = { currency: 'JPY' };
  expect(fareText(en, 1340, pricing)).toBe('¥1,340');
  expect(fareText(en, 210, { ...pricing, fareEstimated: true })).toBe(
    'about ¥210',
  );
  expect(fareText(en, null, pricing)).toBe('Fare unknown');
});

test('old live data is never worded as current', () => {
  const train = more =>
    punctuality(ride('A', 'a 08:44 b 08:52', { live: true, ...more }));
  const late = train({ scheduledDep: iso('08:42') });
  expect(punctualityText(en, train())).toBe('On time');
  expect(punctualityText(en, train(), at('08:00'))).toBe('Scheduled');
  expect(punctualityText(en, late)).toBe('+2 min (due 08:42)');
  expect(punctualityText(en, late, at('08:00'))).toMatch(
    /^\+2 min as of .*08:00/,
  );
});

test('a card remarks on its gravest trouble', () => {
  const late = ride('M', 'a 08:03 b 08:10', { scheduledDep: iso('08:00') });
  const bike = ride(undefined, 'b 08:12 c 08:20', {
    mode: 'bike',
    line: undefined,
    bikesAvailable: 0,
  });
  const remark = (...legs) => routeRemark(en, route('r', legs), allNormal).text;
  expect(remark(late)).toBe('M Line +3 min');
  expect(remark(late, bike)).toBe('No bikes now');
});

describe('wait or go round', () => {
  const advice = times =>
    adviceFor(
      en,
      {
        kind: 'wait-or-go-round',
        lineId: 'JC',
        line: { name: 'Chuo Line' },
        ...times,
      },
      {},
    )[0];

  test('gives both arrivals, and when waiting would win', () => {
    expect(
      advice({
        goRoundArr: iso('08:28'),
        waitArr: iso('08:59'),
        waitWinsBy: iso('08:08'),
        expectedResumeAt: iso('08:40'),
      }),
    ).toMatchObject({
      title: 'Go round: it is faster.',
      message:
        'Going round arrives 08:28. Waiting arrives 08:59. Waiting wins only if Chuo Line is back by 08:08 (expected back 08:40).',
    });
  });

  test.each([
    [
      { goRoundArr: iso('08:50'), waitArr: iso('08:30') },
      'Wait: it is faster.',
    ],
    [{ goRoundArr: iso('08:50') }, 'Go round.'],
    [{ waitArr: iso('08:30') }, 'There is no way round.'],
  ])('%j: %s', (times, title) => {
    expect(advice(times).title).toBe(title);
  });
});
