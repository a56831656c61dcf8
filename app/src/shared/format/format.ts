import {
  calendarDay,
  DAY,
  formatClock,
  formatInstant,
  JAPAN,
  MINUTE,
  textIn,
  weekday,
  zoneOffset,
  type Day,
  type Instant,
  type Language,
  type Named,
} from '@ttr/contract';
import { now } from '../../core/clock';
import { commonTIn } from '../i18n';

type Time = Instant | string;

const instantOf = (time: Time) =>
  typeof time === 'string' ? Date.parse(time) : time;

/** "a · b", without the parts that are missing. */
export const joinParts = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');

const withThousands = (whole: number) =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

function money(minorUnits: number, currency = 'JPY'): string {
  if (currency === 'JPY') return `¥${withThousands(minorUnits)}`;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = format.resolvedOptions();
  return format.format(minorUnits / 10 ** maximumFractionDigits);
}

function distance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  return `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;
}

function phoneDiffersFrom(zone: string) {
  const instant = now();
  const phoneOffset = -new Date(instant).getTimezoneOffset() * MINUTE;
  return phoneOffset !== zoneOffset(instant, zone);
}

/** Words times, amounts and names in one language, with times in the network's zone. */
export function createFormat(language: Language, zone: string) {
  const t = commonTIn[language];
  const weekdays = t('weekdays').split(' ');
  const months = t('months').split(' ');

  const partsOf = (day: Day) => {
    const date = new Date(day * DAY);
    return {
      weekday: weekdays[weekday(day)],
      date: date.getUTCDate(),
      month: months[date.getUTCMonth()],
      year: date.getUTCFullYear(),
    };
  };
  const dayOf = (time: Time) => calendarDay(instantOf(time), zone);
  const clock = (time: Time) => formatClock(instantOf(time), zone);
  const day = (time: Time) => t('day', partsOf(dayOf(time)));
  const dayAndClock = (time: Time) => `${day(time)} ${clock(time)}`;

  const zoneName =
    zone === JAPAN
      ? t('japanTime')
      : `UTC${formatInstant(now(), zone).slice(-6)}`;

  return {
    language,
    zone,
    /** Set only if the phone's own clock shows another time. */
    zoneLabel: phoneDiffersFrom(zone) ? zoneName : undefined,
    clock,
    day,
    dayAndClock,
    fullDate: (date: Day) => t('fullDate', partsOf(date)),
    /** The time, with the date if it is not today. */
    moment: (time: Time) =>
      dayOf(time) === dayOf(now()) ? clock(time) : dayAndClock(time),
    duration(totalMinutes: number) {
      const whole = Math.round(totalMinutes);
      const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
      if (hours === 0) return t('minutes', { minutes });
      return t(minutes === 0 ? 'hours' : 'hoursMinutes', { hours, minutes });
    },
    money,
    distance,
    name: (named: Named) => textIn(language, named, 'name'),
    text: <Field extends string>(
      record: Parameters<typeof textIn<Field>>[1],
      field: Field,
    ) => textIn(language, record, field),
  };
}

export type Format = ReturnType<typeof createFormat>;
