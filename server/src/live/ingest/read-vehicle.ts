import { metresBetween, type Point } from '@ttr/contract';
import type { Run } from '@ttr/planner';
import type { VehicleUpdate } from '../../formats/gtfs-realtime';
import { sequenceAt, spotAt, timesOf } from '../state/run-times';
import { pathOf, placeOf, type Place, type Railway } from '../state/places';
import type { FeedReferences } from './feed-references';
import type { Reading } from './reading';

const AT_STATION_METRES = 200;
/** A vehicle that would add more than this to the nearest stretch is somewhere else. */
const OFF_THE_LINE_METRES = 20_000;
/** Decides between two visits to one place, and is too slight to decide anything else. */
const METRES_PER_CALL_FROM_SCHEDULE = 1;

function placeNear(
  railway: Railway,
  run: Run,
  { point, observedAt }: VehicleUpdate & { point: Point },
): Place | undefined {
  const { network } = railway;
  const { lat, lon } = network.schedule.stations;
  const path = pathOf(railway, run);
  const points = path.map(({ stationId }) => {
    const station = network.findStation(stationId) ?? 0;
    return { lat: lat[station], lon: lon[station] };
  });
  const away = points.map(other => metresBetween(point, other));
  const due = spotAt(timesOf(network.schedule, run), observedAt).position;

  let best: { cost: number; place?: Place } = { cost: OFF_THE_LINE_METRES };
  path.forEach(({ stationId: fromStationId, position, underWay }, i) => {
    const bias = Math.abs(position - due) * METRES_PER_CALL_FROM_SCHEDULE;
    const next = path.at(i + 1);
    if (!underWay && away[i] < AT_STATION_METRES) {
      const cost = away[i] - OFF_THE_LINE_METRES + bias;
      if (cost < best.cost) {
        best = { cost, place: { position, underWay, fromStationId } };
      }
    } else if (next) {
      const detour =
        away[i] + away[i + 1] - metresBetween(points[i], points[i + 1]);
      const place = {
        position,
        underWay: true,
        fromStationId,
        toStationId: next.stationId,
      };
      if (detour + bias < best.cost) best = { cost: detour + bias, place };
    }
  });
  return best.place;
}

function locate(
  railway: Railway,
  references: FeedReferences,
  run: Run,
  vehicle: VehicleUpdate,
): Place | undefined {
  const { network } = railway;
  const { point, stopped, observedAt } = vehicle;
  // A stop alone is ambiguous on a loop, so the visit still to come is tried first.
  const due = spotAt(timesOf(network.schedule, run), observedAt).position;
  const ahead =
    vehicle.sequence === undefined
      ? references.callOf(run, vehicle, Math.floor(due / 2))
      : undefined;
  const call = ahead ?? references.callOf(run, vehicle);
  if (call === undefined) {
    return point && placeNear(railway, run, { ...vehicle, point });
  }
  const underWay = !stopped && call > 0;
  return placeOf(network, run, { position: call - Number(underWay), underWay });
}

export function readVehicle(
  railway: Railway,
  references: FeedReferences,
  vehicle: VehicleUpdate,
): Reading {
  const run = references.runOf(vehicle);
  if (!run) return { outcome: 'unknown', tripId: vehicle.tripId };
  const place = locate(railway, references, run, vehicle);
  if (!place) return { outcome: 'unplaced' };

  const { position, ...where } = place;
  const { observedAt, point, crowding } = vehicle;
  const sequence = sequenceAt(railway.network.schedule, run, position);
  return {
    outcome: 'read',
    run,
    sighting: {
      ...where,
      sequence,
      observedAt,
      since: observedAt,
      point,
      crowding,
    },
  };
}
