import { stringify } from 'csv-stringify/sync';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './scratch';

const DAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(
  ' ',
);
const SERVICES = {
  daily: '1111111',
  weekday: '1111100',
  holiday: '0000011',
  friday: '0000100',
};

const unique = values => [...new Set(values)];

function parseTrip(text) {
  const [head, calls] = text.split(/:\s+/);
  const [line, id, ...flags] = head.split(/\s+/);
  return {
    line,
    id,
    service: flags.find(flag => flag in SERVICES) ?? 'daily',
    direction: flags.includes('down') ? 1 : 0,
    calls: calls.split(/,\s*/).map(call => call.split(' ')),
  };
}

/**
 * Writes a GTFS folder from trips such as `Red r1 friday down: A 08:00, B 08:10 08:12, C 24:25`.
 * Stations lie 2 km apart. `tables` adds or replaces whole files, as rows or as text.
 */
export function tinyFeed(tripLines, tables = {}) {
  const trips = tripLines.map(parseTrip);
  const stops = unique(trips.flatMap(trip => trip.calls.map(([stop]) => stop)));
  const files = {
    agency: [
      {
        agency_id: 'op',
        agency_name: 'Op',
        agency_url: 'https://example.invalid/',
        agency_timezone: 'Asia/Tokyo',
      },
    ],
    calendar: Object.entries(SERVICES).map(([service_id, days]) => ({
      service_id,
      ...Object.fromEntries(DAYS.map((day, i) => [day, days[i]])),
      start_date: '20270101',
      end_date: '20271231',
    })),
    stops: stops.map((id, i) => ({
      stop_id: id,
      stop_name: id,
      stop_lat: 35 + i * 0.018,
      stop_lon: 139,
    })),
    routes: unique(trips.map(trip => trip.line)).map(id => ({
      route_id: id,
      agency_id: 'op',
      route_long_name: id,
      route_type: 2,
    })),
    trips: trips.map(trip => ({
      route_id: trip.line,
      service_id: trip.service,
      trip_id: trip.id,
      direction_id: trip.direction,
    })),
    stop_times: trips.flatMap(trip =>
      trip.calls.map(([stop, arr, dep = arr], i) => ({
        trip_id: trip.id,
        arrival_time: `${arr}:00`,
        departure_time: `${dep}:00`,
        stop_id: stop,
        stop_sequence: i + 1,
      })),
    ),
    ...tables,
  };
  const folder = scratchFolder();
  for (const [name, rows] of Object.entries(files)) {
    const text =
      typeof rows === 'string' ? rows : stringify(rows, { header: true });
    writeFileSync(join(folder, `${name}.txt`), text);
  }
  return folder;
}
