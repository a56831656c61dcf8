import { JAPAN, parseDay } from '@ttr/contract';
import { familyOf, marksFor } from './marks';
import { scheduledDepartures } from './next-trains';
import { chooseTable } from './timetable-choice';
import { gridOf, hoursFrom } from './timetable-grid';

const TYPES = [
  { name: '快速', nameEn: 'Rapid' },
  { name: '特急 あずさ 5号', nameEn: 'Limited Express Azusa 5' },
  { name: '特急 かいじ 7号', nameEn: 'Limited Express Kaiji 7' },
];

/** Each train is `time`, or `time type heading`. */
const table = (dayType, dates, trains) => ({
  stationId: 'A',
  lineId: 'Red',
  direction: 'up',
  directionName: { name: '高尾方面' },
  dayType,
  dates,
  serviceTypes: TYPES,
  headings: [
    { destination: { name: '高尾', nameEn: 'Takao' } },
    { destination: { name: '松本', nameEn: 'Matsumoto' } },
  ],
  departures: trains.map(train => {
    const [time, type = 0, heading = 0] = train.split(' ');
    return {
      time,
      tripId: time,
      serviceType: TYPES[type].name,
      destinationId: 'B',
      heading: Number(heading),
    };
  }),
});

const WEEKDAY = table(
  'weekday',
  ['2027-01-15'],
  ['05:00', '05:30 1 1', '23:50', '24:25'],
);
const HOLIDAY = table('holiday', ['2027-01-11', '2027-01-16'], ['06:00']);
const TABLES = [WEEKDAY, HOLIDAY];

it('opens on today’s type of day, by the week once the listed dates run out', () => {
  const typeOn = date => chooseTable(TABLES, {}, parseDay(date)).table.dayType;
  expect(
    ['2027-01-11', '2027-01-15', '2027-03-01', '2027-03-06'].map(typeOn),
  ).toEqual(['holiday', 'weekday', 'weekday', 'holiday']);
  const wish = { dayType: 'holiday', direction: 'down', lineId: 'gone' };
  expect(chooseTable(TABLES, wish, parseDay('2027-01-15'))).toMatchObject({
    table: HOLIDAY,
    isToday: false,
  });
});

it('marks what differs from the usual train, and the last train', () => {
  const { hours } = gridOf(WEEKDAY, 'en');
  expect(hours.map(({ hour }) => hour)).toEqual(['05', '23', '24']);
  expect(hours[0].cells).toMatchObject([
    { minute: '00', typeMark: undefined, colour: 'text', isLast: false },
    { minute: '30', typeMark: 'LE', destinationMark: 'Ma', colour: 'danger' },
  ]);
  expect(hours[2].cells[0].isLast).toBe(true);
  expect(hoursFrom(hours, '08')).toHaveLength(2);
  expect(hoursFrom(hours, '26')).toHaveLength(3);
});

it('never gives two names one mark', () => {
  const { marks } = marksFor(
    ['東京', '東京', '大宮', '大船', '快速町'],
    ['快'],
  );
  expect([...marks.values()]).toEqual(['大', '大船', '快速']);
  expect(familyOf(TYPES[1].name, TYPES)).toEqual({
    name: '特急',
    nameEn: 'Limited Express',
  });
});

it('reads Friday night’s last train and Saturday’s first off a saved timetable', () => {
  const trains = scheduledDepartures(
    TABLES,
    Date.parse('2027-01-16T00:20+09:00'),
    JAPAN,
  );
  expect(trains).toMatchObject([
    {
      dep: '2027-01-16T00:25:00+09:00',
      serviceDate: '2027-01-15',
      live: false,
    },
    { dep: '2027-01-16T06:00:00+09:00', serviceDate: '2027-01-16' },
  ]);
});
