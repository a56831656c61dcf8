import {
  MINUTE,
  parseDay,
  SECOND,
  type Instant,
  type PositionReport,
} from '@ttr/contract';
import type { Run } from '@ttr/planner';
import { sequenceAt, stayAt, timesOf, type Spot } from '../state/run-times';
import { tripIndexOf } from '../state/trip-index';
import { pathOf, type Railway } from '../state/places';
import { findRun } from './find-run';
import type { Reading } from './reading';

/** A trip may pass a station twice; the visit that was due nearest to `due` is meant. */
function locate(
  railway: Railway,
  run: Run,
  { from, to }: { from?: string; to?: string },
  due: Instant,
): Spot | undefined {
  const times = timesOf(railway.network.schedule, run);
  const distance = (spot: Spot) => {
    const stay = stayAt(times, spot);
    return Math.max(stay.from - due, due - stay.until);
  };
  const path = pathOf(railway, run);
  const leadsOn = (i: number) =>
    path.some((later, j) => j > i && later.stationId === to);
  return path
    .filter(({ stationId }, i) => stationId === from && (!to || leadsOn(i)))
    .map(({ position, underWay }) => ({ position, underWay: underWay || !!to }))
    .sort((a, b) => distance(a) - distance(b))
    .at(0);
}

export function readPosition(
  railway: Railway,
  record: PositionReport,
): Reading {
  const { network } = railway;
  const observedAt = Date.parse(record.observedAt);
  const due = observedAt - record.delayMin * MINUTE;
  const run = findRun(
    network.schedule,
    tripIndexOf(network, record.tripId),
    record.serviceDate ? parseDay(record.serviceDate) : undefined,
    due,
  );
  if (!run) return { outcome: 'unknown', tripId: record.tripId };

  const stationId = (id: string) => {
    const station = network.findStation(id);
    return station === undefined ? id : network.stations[station].id;
  };
  const from = stationId(record.fromStationId);
  const next = stationId(record.toStationId ?? from);
  const to = next === from ? undefined : next;
  const spot = locate(railway, run, { from, to }, due);
  if (!spot) return { outcome: 'unplaced' };

  const sighting = {
    observedAt,
    since: observedAt,
    sequence: sequenceAt(network.schedule, run, spot.position),
    underWay: spot.underWay,
    fromStationId: from,
    toStationId: to,
    crowding: record.crowding,
    delay: (record.delayMin * MINUTE) / SECOND,
    serviceType: record.serviceType,
    destinationId: record.destinationId,
  };
  return { outcome: 'read', run, sighting };
}
