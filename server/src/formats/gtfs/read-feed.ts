import { readServices } from './calendar';
import { readFares } from './fares';
import { brokenFeed, type SkippedRows } from './faults';
import type { Feed } from './feed';
import { findTables } from './feed-files';
import { readAgencies, readRoutes } from './routes';
import { readStopTimes } from './stop-times';
import { readStops } from './stops';
import { TableReader, type ReadOptions } from './table-reader';
import { readTransfers } from './transfers';
import { readTranslations } from './translations';
import { Labels, readFrequencies, readTrips } from './trips';

const REQUIRED = ['agency', 'stops', 'routes', 'trips', 'stop_times'];

function checkComplete(tables: ReadonlyMap<string, unknown>) {
  const missing = REQUIRED.filter(table => !tables.has(table));
  if (!tables.has('calendar') && !tables.has('calendar_dates')) {
    missing.push('calendar');
  }
  if (missing.length > 0) {
    const files = missing.map(table => `${table}.txt`).join(', ');
    throw brokenFeed(`The feed lacks ${files}, which every timetable needs.`);
  }
}

function checkFilled(file: string, rows: readonly unknown[]) {
  if (rows.length === 0) throw brokenFeed(`${file} has no rows.`);
}

async function readTables(reader: TableReader): Promise<Feed> {
  const translate = await readTranslations(reader);
  const { agencies, timeZone } = await readAgencies(reader, translate);
  checkFilled('agency.txt', agencies.items);
  const routes = await readRoutes(reader, translate, agencies);
  checkFilled('routes.txt', routes.items);
  const { stops, zones } = await readStops(reader, translate);
  checkFilled('stops.txt', stops.items);
  const services = await readServices(reader);
  const labels = new Labels(translate);
  const listed = { agencies, routes, stops, zones, services, labels };
  const known = { ...listed, ...(await readTrips(reader, listed)) };
  checkFilled('trips.txt', known.trips.items);
  const { patterns, times } = await readStopTimes(reader, known);
  return {
    timeZone,
    agencies: agencies.items,
    routes: routes.items,
    stops: stops.items,
    services: services.items,
    labels: labels.items,
    patterns,
    trips: known.trips.items,
    times,
    frequencies: await readFrequencies(reader, known.trips, patterns),
    transfers: await readTransfers(reader, known),
    ...(await readFares(reader, known)),
  };
}

/** Reads a GTFS or GTFS-JP zip or folder. A broken feed is refused; stray bad rows are left out. */
export async function readFeed(
  path: string,
  options: ReadOptions = {},
): Promise<{ feed: Feed; skipped: SkippedRows[] }> {
  const tables = await findTables(path);
  checkComplete(tables);
  const reader = new TableReader(tables, options);
  return { feed: await readTables(reader), skipped: reader.skipped.files };
}
