import { clockOf, ride, route, walk } from '../../../../test/sample-routes';
import { itinerary } from './itinerary';

function describeStep(step) {
  if (step.kind === 'ride') return step.ride.lineId;
  if (step.kind !== 'link') {
    return `${step.kind} ${step.place.name} ${clockOf(step.at)}`;
  }
  const spare = step.spareMinutes === undefined ? '' : `+${step.spareMinutes}`;
  return `${step.purpose} ${step.minutes}${spare}`;
}

const steps = (...legs) => itinerary(route('r', legs)).map(describeStep);

test('a through train is one boarding, and a change says what is to spare', () => {
  expect(
    steps(
      ride('DT', 'Futako 08:05 Shibuya 08:20'),
      ride('Z', 'Shibuya 08:21 Jimbocho 08:35', { staySeated: true }),
      ride('S', 'Jimbocho 08:42 Hamacho 08:50', { changeSeconds: 200 }),
    ),
  ).toEqual([
    'depart Futako 08:05',
    'DT',
    'stay-on-board Shibuya 08:21',
    'Z',
    'arrive Jimbocho 08:35',
    'change 4+3',
    'depart Jimbocho 08:42',
    'S',
    'arrive Hamacho 08:50',
  ]);
});

test('walks at the ends have nothing to spare, and a flight allows for check-in', () => {
  expect(
    steps(
      walk('home 07:50 a 07:58'),
      ride('MO', 'a 08:00 b 08:20'),
      walk('b 08:20 HND 08:25'),
      ride('NH', 'HND 09:10 ITM 10:15', { mode: 'air', changeSeconds: 2400 }),
      walk('ITM 10:15 hotel 10:21'),
    ),
  ).toEqual([
    'depart home 07:50',
    'walk 8',
    'depart a 08:00',
    'MO',
    'arrive b 08:20',
    'check-in 45+5',
    'depart HND 09:10',
    'NH',
    'arrive ITM 10:15',
    'walk 6',
    'arrive hotel 10:21',
  ]);
});

test('a route may be all on foot', () => {
  expect(steps(walk('a 08:00 b 08:04'))).toEqual([
    'depart a 08:00',
    'walk 4',
    'arrive b 08:04',
  ]);
});
