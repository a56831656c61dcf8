import { DAY_SECONDS } from '@ttr/contract';
import {
  NONE,
  TransferType,
  type Route,
  type Stop,
  type Transfer,
  type TransferEnd,
  type Trip,
} from './feed';
import type { IdList } from './id-list';
import type { Row } from './row';
import type { TableReader } from './table-reader';

interface Known {
  stops: IdList<Stop>;
  routes: IdList<Route>;
  trips: IdList<Trip>;
}

function endOf(row: Row, side: string, type: number, known: Known) {
  const onBoard = type >= TransferType.staySeated;
  row.required(onBoard ? `${side}_trip_id` : `${side}_stop_id`);
  return {
    stop: known.stops.namedIfAny(row, `${side}_stop_id`),
    route: known.routes.namedIfAny(row, `${side}_route_id`),
    trip: known.trips.namedIfAny(row, `${side}_trip_id`),
  } satisfies TransferEnd;
}

export async function readTransfers(
  reader: TableReader,
  known: Known,
): Promise<Transfer[]> {
  const transfers: Transfer[] = [];
  await reader.read('transfers', { columns: ['transfer_type'] }, row => {
    const type = row.code('transfer_type', TransferType.reboard, 0);
    transfers.push({
      type,
      seconds: row.code('min_transfer_time', DAY_SECONDS, NONE),
      from: endOf(row, 'from', type, known),
      to: endOf(row, 'to', type, known),
    });
  });
  return transfers;
}
