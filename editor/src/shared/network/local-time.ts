import {
  formatInstant,
  instantAt,
  parseDay,
  parseHoursMinutes,
  type Instant,
} from '@ttr/contract';

/** As a `datetime-local` field holds it, but on the network's clocks and not this computer's. */
export const toLocalTime = (instant: Instant, zone: string): string =>
  formatInstant(instant, zone).slice(0, 16);

export function fromLocalTime(local: string, zone: string): string | undefined {
  const [date, time] = local.split('T');
  const day = parseDay(date);
  if (Number.isNaN(day)) return undefined;
  return formatInstant(instantAt(day, parseHoursMinutes(time), zone), zone);
}

export const showTime = (instant: string, zone: string): string =>
  toLocalTime(Date.parse(instant), zone).replaceAll('-', '/').replace('T', ' ');
