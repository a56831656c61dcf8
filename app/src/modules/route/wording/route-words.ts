import type { Instant, Named, Route, Ticket } from '@ttr/contract';
import { joinParts } from '../../../shared/format';
import type { Link } from '../rules/itinerary';
import { routeSpan, type Punctuality, type Ride } from '../rules/journey';
import type { Words } from './words';

type Pricing = Pick<Route, 'currency'> & Partial<Pick<Route, 'fareEstimated'>>;

/** A leg's end has no name when it is where the rider stood. */
export const endName = (
  { t, format }: Words,
  end: Named | undefined,
): string => (end ? format.name(end) : t('mapPoint'));

export const rideName = ({ t, format }: Words, ride: Ride): string =>
  ride.line ? format.name(ride.line) : t(`mode.${ride.mode}`);

export function timesText({ format }: Words, route: Route): string {
  const { start, end } = routeSpan(route);
  return `${format.clock(start)} – ${format.clock(end)}`;
}

export function fareText(
  { t, format }: Words,
  amount: number | null,
  { currency, fareEstimated }: Pricing,
): string {
  if (amount === null) return t('fareUnknown');
  const fare = format.money(amount, currency);
  return fareEstimated ? t('fareEstimate', { fare }) : fare;
}

/** "47 min · 1 transfer · ¥612 (IC)" */
export function routeFacts(
  words: Words,
  route: Route,
  ticket?: Ticket,
): string {
  const { t, format } = words;
  const fare = fareText(words, route.fare, route);
  return joinParts(
    format.duration(route.duration),
    t('transfers', { count: route.transfers }),
    ticket && route.fare ? t(`fareBy.${ticket}`, { fare }) : fare,
  );
}

/** "Express for Oshiage", as the platform's signs would have it. */
export function serviceText({ t, format }: Words, ride: Ride): string {
  const { serviceType = '', serviceTypeEn, loopDirection } = ride;
  const service = format.name(
    loopDirection ?? { name: serviceType, nameEn: serviceTypeEn },
  );
  if (!ride.destination) return service;
  const destination = format.name(ride.destination);
  if (!service) return t('boundFor', { destination });
  return t(loopDirection ? 'loopFor' : 'trainFor', { service, destination });
}

export const spareText = ({ t, format }: Words, minutes: number): string =>
  minutes > 0 ? t('spare', { time: format.duration(minutes) }) : t('noSpare');

export function linkText({ t, format }: Words, link: Link): string {
  if (link.minutes === 0) return t('change');
  return joinParts(
    t(`link.${link.purpose}`, { time: format.duration(link.minutes) }),
    link.metres > 0 && format.distance(link.metres),
  );
}

/** With `asOf`, the live data is old: a delay is dated, and "on time" is no longer claimed. */
export function punctualityText(
  { t, common, format }: Words,
  punctuality: Punctuality,
  asOf?: Instant,
): string {
  if (punctuality.kind !== 'late') {
    const onTime = punctuality.kind === 'on-time' && asOf === undefined;
    return common(onTime ? 'onTime' : 'scheduled');
  }
  const late = {
    delay: common('delayMin', { count: punctuality.minutes }),
    time: format.clock(punctuality.due),
  };
  return asOf === undefined
    ? t('lateDue', late)
    : t('lateAsOf', { ...late, asOf: format.moment(asOf) });
}
