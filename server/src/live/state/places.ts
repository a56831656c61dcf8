import { lineOf, stationAt, type Position, type Run } from '@ttr/planner';
import type { Diagrams } from '../../diagram';
import type { Network } from '../../network';
import type { Spot } from './run-times';

/** What reports are read against. */
export interface Railway {
  network: Network;
  diagrams: Diagrams;
}

/** A station that a run stops at or, if `underWay`, passes. */
export interface Waypoint extends Spot {
  stationId: string;
}

/** Every station along a run, in order. */
export function pathOf({ network, diagrams }: Railway, run: Run): Waypoint[] {
  const { schedule } = network;
  const { rows } = diagrams.of(lineOf(schedule, run.trip));
  const way = diagrams.wayOf(schedule.trips.course[run.trip]);
  const path: Waypoint[] = [];
  way.rows.forEach((row, position) => {
    path.push({ stationId: rows[row].stationId, position, underWay: false });
    for (const passed of way.hops.at(position)?.slice(1, -1) ?? []) {
      path.push({
        stationId: rows[passed].stationId,
        position,
        underWay: true,
      });
    }
  });
  return path;
}

export interface Place extends Spot {
  fromStationId: string;
  toStationId?: string;
}

/** A spot, named by the stops on either side of it. */
export function placeOf(network: Network, run: Run, spot: Spot): Place {
  const idAt = (position: Position) =>
    network.stations[stationAt(network.schedule, run.trip, position)].id;
  return {
    ...spot,
    fromStationId: idAt(spot.position),
    toStationId: spot.underWay ? idAt(spot.position + 1) : undefined,
  };
}
