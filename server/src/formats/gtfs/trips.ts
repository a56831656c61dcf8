import type { Named } from '@ttr/contract';
import { getOrAdd } from '../../core/multimap';
import { feedTooLarge, LIMITS } from './faults';
import {
  NONE,
  type Call,
  type Frequency,
  type Route,
  type Service,
  type Trip,
} from './feed';
import { IdList } from './id-list';
import type { TableReader } from './table-reader';
import type { Field, Translate } from './translations';

/** Gives each distinct headsign and short name a number. */
export class Labels {
  readonly items: Named[] = [{ name: '' }];
  private readonly places = new Map<string, number>();

  constructor(private readonly translate: Translate) {}

  of(text: string, at: Field): number {
    if (!text) return 0;
    const { name, nameEn } = this.translate(text, at);
    return getOrAdd(
      this.places,
      `${name}\n${nameEn ?? ''}`,
      () => this.items.push({ name, nameEn }) - 1,
    );
  }
}

export async function readTrips(
  reader: TableReader,
  known: { routes: IdList<Route>; services: IdList<Service>; labels: Labels },
) {
  const trips = new IdList<Trip>('a usable row of trips.txt');
  const tripLines: number[] = [];
  const columns = ['route_id', 'service_id', 'trip_id'];
  await reader.read('trips', { columns, essential: true }, row => {
    const id = row.required('trip_id');
    const label = (field: string) =>
      known.labels.of(row.text(field), { table: 'trips', field, id });
    trips.add({
      id,
      route: known.routes.named(row, 'route_id'),
      service: known.services.named(row, 'service_id'),
      // Anything else is worked out from the stops, like an empty cell.
      direction: ['0', '1'].indexOf(row.text('direction_id').normalize('NFKC')),
      shortName: label('trip_short_name'),
      headsign: label('trip_headsign'),
      block: row.optional('block_id'),
      pattern: NONE,
      firstTime: 0,
    });
    tripLines.push(row.line);
  });
  return { trips, tripLines };
}

export async function readFrequencies(
  reader: TableReader,
  trips: IdList<Trip>,
  patterns: readonly Call[][],
): Promise<Frequency[]> {
  const frequencies: Frequency[] = [];
  const repeated = new Set<number>();
  const total = { trips: 0, calls: 0 };
  const columns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await reader.read('frequencies', { columns, essential: true }, row => {
    const trip = trips.named(row, 'trip_id');
    const { pattern } = trips.items[trip];
    if (pattern === NONE) row.reject('trip_id', 'a trip with usable times');
    repeated.add(trip);
    const [start, end] = [row.time('start_time'), row.time('end_time')];
    const headway = row.integer('headway_secs');
    if (start === NONE) row.reject('start_time', 'a time');
    if (end < start) row.reject('end_time', 'after start_time');
    if (headway === 0) row.reject('headway_secs', 'above 0');

    const count = Math.ceil((end - start) / headway);
    total.trips += count;
    total.calls += count * patterns[pattern].length;
    if (total.trips > LIMITS.rows || total.calls > LIMITS.longTableRows) {
      throw feedTooLarge(
        `frequencies.txt line ${row.line}: it makes more than ${LIMITS.rows} trips or ${LIMITS.longTableRows} stop times, which are the limits.`,
      );
    }
    frequencies.push({ trip, start, end, headway });
  });
  // Such a trip's own times only give its running times: it must not run at them.
  for (const { trip } of frequencies) repeated.delete(trip);
  for (const trip of repeated) trips.items[trip].pattern = NONE;
  return frequencies;
}
