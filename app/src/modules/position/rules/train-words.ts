import {
  POSITION_GONE_AFTER,
  POSITION_STALE_AFTER,
  type Instant,
  type Named,
  type TrainPosition,
  type TrainSign,
} from '@ttr/contract';
import type { Format } from '../../../shared/format';
import { commonTIn } from '../../../shared/i18n';
import type { Tone } from '../../../shared/theme';
import type { RunId } from '../repositories/position.repository';
import { tIn } from '../strings';

export type StationNames = (stationId: string) => Named | undefined;

const ageOf = ({ observedAt }: TrainPosition, now: Instant) =>
  now - Date.parse(observedAt);

export const isStale = (train: TrainPosition, now: Instant): boolean =>
  ageOf(train, now) > POSITION_STALE_AFTER;

export const isGone = (train: TrainPosition, now: Instant): boolean =>
  ageOf(train, now) >= POSITION_GONE_AFTER;

export const runKey = ({ tripId, serviceDate = '' }: RunId): string =>
  `${serviceDate} ${tripId}`;

/** A loop train is known by its direction, and any other by its service type. */
export function kindOf(sign: TrainSign, format: Format): string {
  if (sign.loopDirection) return format.name(sign.loopDirection);
  return format.text(sign, 'serviceType') || tIn[format.language]('train');
}

export function titleOf(sign: TrainSign, format: Format): string {
  const t = tIn[format.language];
  const destination = format.name(sign.destination);
  const kind = kindOf(sign, format);
  return sign.loopDirection
    ? t('loopTrainFor', { direction: kind, destination })
    : t('trainFor', { type: kind, destination });
}

export function placeOf(
  { fromStationId, toStationId, heldSince }: TrainPosition,
  stationNames: StationNames,
  format: Format,
): string | undefined {
  const t = tIn[format.language];
  const [from, to] = [fromStationId, toStationId].map(id => {
    const station = id === undefined ? undefined : stationNames(id);
    return station && format.name(station);
  });
  if (!from) return undefined;
  if (!to) return t('at', { station: from });
  return t(heldSince ? 'heldBetween' : 'between', { from, to });
}

export function delayTag(
  delayMin: number,
  format: Format,
): { label: string; tone: Tone } | undefined {
  if (delayMin < 1) return undefined;
  const label = commonTIn[format.language]('delayMin', { count: delayMin });
  return { label, tone: 'warning' };
}
