import { groupByOwner, membersOf, NO_DROP_OFF, NO_PICKUP } from '@ttr/planner';
import { getOrAdd } from '../../core/multimap';
import { brokenFeed, LIMITS } from './faults';
import { NONE, type Call, type Feed, type Stop, type Trip } from './feed';
import type { IdList } from './id-list';
import { IntList } from './int-list';
import type { TableReader } from './table-reader';
import { settleTimes, type StopTime } from './trip-times';
import type { Labels } from './trips';

interface Known {
  trips: IdList<Trip>;
  /** Each trip's line in trips.txt. */
  tripLines: readonly number[];
  stops: IdList<Stop>;
  labels: Labels;
}

/** Types 2 and 3 run on request, which still lets a rider on and off. */
const FORBIDDEN = 1;

const RULES = {
  columns: ['trip_id', 'stop_id', 'stop_sequence'],
  maxRows: LIMITS.longTableRows,
};

/** Rows may come in any order, so all are held, as columns, until the file ends. */
async function readRows(reader: TableReader, { trips, stops, labels }: Known) {
  const [owner, stop, sequence, rules, arr, dep, line] = Array.from(
    { length: 7 },
    () => new IntList(),
  );
  const count = await reader.read('stop_times', RULES, row => {
    const trip = trips.named(row, 'trip_id');
    const at = stops.named(row, 'stop_id');
    const place = row.integer('stop_sequence');
    const arrives = row.time('arrival_time');
    const departs = row.time('departure_time');
    const noPickup = row.code('pickup_type', 3, 0) === FORBIDDEN;
    const noDropOff = row.code('drop_off_type', 3, 0) === FORBIDDEN;
    owner.push(trip);
    stop.push(at);
    sequence.push(place);
    rules.push((noPickup ? NO_PICKUP : 0) | (noDropOff ? NO_DROP_OFF : 0));
    arr.push(arrives === NONE ? departs : arrives);
    dep.push(departs === NONE ? arrives : departs);
    line.push(row.line);
    trips.items[trip].headsign ||= labels.of(row.text('stop_headsign'), {
      table: 'stop_times',
      field: 'stop_headsign',
      id: trips.items[trip].id,
    });
  });
  const rowsOf = groupByOwner(owner.values, trips.items.length);
  const callsOf = (trip: number): StopTime[] =>
    Array.from(membersOf(rowsOf, trip), i => ({
      stop: stop.at(i),
      sequence: sequence.at(i),
      rules: rules.at(i),
      arr: arr.at(i),
      dep: dep.at(i),
      line: line.at(i),
    }));
  return { count, callsOf };
}

/** Reads stop_times.txt, and gives each usable trip its pattern and times. */
export async function readStopTimes(
  reader: TableReader,
  known: Known,
): Promise<Pick<Feed, 'patterns' | 'times'>> {
  const { count, callsOf } = await readRows(reader, known);
  if (count === 0) throw brokenFeed('stop_times.txt has no rows.');
  const skip = (line: number, cause: string) =>
    reader.skipped.add('stop_times.txt', line, cause);
  const patterns: Call[][] = [];
  const patternPlaces = new Map<string, number>();
  const [arr, dep] = [new IntList(), new IntList()];

  const patternOf = (calls: readonly Call[]) =>
    getOrAdd(
      patternPlaces,
      calls.map(call => `${call.stop} ${call.sequence} ${call.rules}`).join(),
      () =>
        patterns.push(
          calls.map(({ stop, sequence, rules }) => ({ stop, sequence, rules })),
        ) - 1,
    );

  known.trips.items.forEach((trip, i) => {
    const calls = settleTimes(callsOf(i), known.stops.items, skip);
    if (!calls) return;
    if (calls.length < 2) {
      const cause = `trip ${JSON.stringify(trip.id)} has fewer than two usable stop times`;
      return reader.skipped.add('trips.txt', known.tripLines[i], cause);
    }
    trip.pattern = patternOf(calls);
    trip.firstTime = arr.length;
    for (const call of calls) {
      arr.push(call.arr);
      dep.push(call.dep);
    }
  });
  reader.skipped.refuseIfMany('stop_times.txt', count);
  reader.skipped.refuseIfMany('trips.txt', known.trips.items.length);
  return { patterns, times: { arr: arr.values, dep: dep.values } };
}
