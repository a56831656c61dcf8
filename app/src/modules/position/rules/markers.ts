import type { Instant, TrainPosition } from '@ttr/contract';
import { joinParts, type Format } from '../../../shared/format';
import { tIn } from '../strings';
import type { MarkerNeeds } from './schematic-layout';
import {
  delayTag,
  isStale,
  kindOf,
  placeOf,
  runKey,
  titleOf,
  type StationNames,
} from './train-words';

/** All that a marker shows, as plain values, so that an unchanged one is not drawn again. */
export interface MarkerFace {
  tripId: string;
  serviceDate: string;
  direction: TrainPosition['direction'];
  kind: string;
  destination: string;
  delay?: string;
  held: boolean;
  /** Set once the position is stale. */
  lastUpdated?: string;
  label: string;
}

export interface Marker extends MarkerNeeds {
  face: MarkerFace;
}

export function markerOf(
  train: TrainPosition,
  stationNames: StationNames,
  format: Format,
  now: Instant,
): Marker {
  const t = tIn[format.language];
  const { tripId, serviceDate, direction, fromRow, toRow } = train;
  const stale = isStale(train, now);
  const held = train.heldSince !== undefined && !stale;
  const delay = delayTag(train.delayMin, format)?.label;
  const lastUpdated = stale
    ? t('lastUpdated', { time: format.clock(train.observedAt) })
    : undefined;
  return {
    key: runKey(train),
    direction,
    fromRow,
    toRow,
    dueAt: Date.parse(train.dueAt),
    hasTag: delay !== undefined,
    stale,
    face: {
      tripId,
      serviceDate,
      direction,
      kind: held ? t('held') : kindOf(train, format),
      destination: format.name(train.destination),
      delay,
      held,
      lastUpdated,
      label: joinParts(
        titleOf(train, format),
        placeOf(train, stationNames, format),
        held && t('held'),
        delay,
        lastUpdated,
      ),
    },
  };
}
