import { TIMETABLE_FORMAT, type StationIndex } from '@ttr/planner';
import type { Network } from './network';
import { readTextTable, type TextTable } from './text-table';

/** Raise it whenever `PreparedNetwork` or the rules of joining change: it is then prepared again. */
const JOIN_FORMAT = 2;

export const NETWORK_FORMAT = `${JOIN_FORMAT}.${TIMETABLE_FORMAT}`;

/** A network as plain data, ready to store. */
export interface PreparedNetwork extends Pick<
  Network,
  | 'feeds'
  | 'timetable'
  | 'feedFares'
  | 'operators'
  | 'lines'
  | 'stations'
  | 'stops'
  | 'labels'
> {
  tripIds: TextTable;
}

/** Finds an item's place by its id, and the first such place where ids repeat. */
function finderOf(items: readonly { id: string }[]) {
  let places: Map<string, number> | undefined;
  return (id: string) => {
    places ??= new Map(items.map(({ id }, i) => [id, i] as const).reverse());
    return places.get(id);
  };
}

export function networkOf(version: string, prepared: PreparedNetwork): Network {
  const { tripIds, ...facts } = prepared;
  const { schedule } = prepared.timetable;
  const trips = readTextTable(tripIds);
  const findStop = finderOf(prepared.stops);
  const findOwnId = finderOf(prepared.stations);
  return {
    ...facts,
    version,
    timeZone: schedule.timeZone,
    schedule,
    tripId: trips.at,
    findTrip: trips.find,
    findLine: finderOf(prepared.lines),
    findStop,
    findStation(id): StationIndex | undefined {
      const stop = findStop(id);
      return stop === undefined ? findOwnId(id) : schedule.stops.station[stop];
    },
  };
}
