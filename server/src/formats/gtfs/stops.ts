import type { Point } from '@ttr/contract';
import { append } from '../../core/multimap';
import { NONE, type Stop } from './feed';
import { IdList } from './id-list';
import type { Row } from './row';
import type { TableReader } from './table-reader';
import type { Translate } from './translations';

export const centreOf = (points: readonly Point[]): Point => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
});

const STATION = 1;
const LAST_LOCATION_TYPE = 4;
const MAX_NESTING = 4;

/** A stop as read, before its parent and zone are known to exist. */
interface Draft extends Omit<Stop, 'parent' | 'lat' | 'lon'> {
  line: number;
  parentId: string;
  point?: Point;
}

function pointOf(row: Row): Point | undefined {
  if (!row.text('stop_lat') && !row.text('stop_lon')) return undefined;
  const [lat, lon] = [row.decimal('stop_lat'), row.decimal('stop_lon')];
  if (Math.abs(lat) > 90) row.reject('stop_lat', 'a latitude');
  if (Math.abs(lon) > 180) row.reject('stop_lon', 'a longitude');
  return lat === 0 && lon === 0 ? undefined : { lat, lon };
}

/** The top of its chain of parents. A parent that is missing, or a circle of them, gives none. */
function stationOf(draft: Draft, drafts: IdList<Draft>): Draft | undefined {
  let top = draft;
  for (let depth = 0; depth <= MAX_NESTING; depth++) {
    const parent = drafts.find(top.parentId);
    if (parent === NONE) return top === draft ? undefined : top;
    top = drafts.items[parent];
  }
  return undefined;
}

/** A station without coordinates lies amid its stops, and a stop without them at its station. */
function fillPoints(drafts: IdList<Draft>) {
  const childPoints = new Map<Draft, Point[]>();
  for (const draft of drafts.items) {
    const station = stationOf(draft, drafts);
    if (station && draft.point) append(childPoints, station, draft.point);
  }
  for (const [station, points] of childPoints) {
    station.point ??= centreOf(points);
  }
  for (const draft of drafts.items) {
    draft.point ??= stationOf(draft, drafts)?.point;
  }
}

function settle(drafts: IdList<Draft>, reader: TableReader): IdList<Stop> {
  fillPoints(drafts);
  const stops = new IdList<Stop>('a usable row of stops.txt');
  for (const { line, parentId, point, ...stop } of drafts.items) {
    if (point) stops.add({ ...stop, ...point, parent: NONE });
    else reader.skipped.add('stops.txt', line, 'it has no coordinates');
  }
  for (const stop of stops.items) {
    const station = stationOf(drafts.items[drafts.find(stop.id)], drafts);
    if (station) stop.parent = stops.find(station.id);
  }
  return stops;
}

export async function readStops(reader: TableReader, translate: Translate) {
  const drafts = new IdList<Draft>('a usable row of stops.txt');
  const zones = new IdList<{ id: string }>("any stop's zone_id");
  const zoneOf = (id: string) =>
    id && zones.find(id) === NONE ? zones.add({ id }) : zones.find(id);

  const columns = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'];
  const rows = await reader.read('stops', { columns }, row => {
    const type = row.code('location_type', LAST_LOCATION_TYPE, 0);
    // Entrances, corridors and boarding areas: no train calls at them.
    if (type > STATION) return;
    const id = row.required('stop_id');
    const at = { table: 'stops', field: 'stop_name', id };
    drafts.add({
      id,
      kana: '',
      ...translate(row.text('stop_name'), at),
      isStation: type === STATION,
      zone: zoneOf(row.text('zone_id')),
      code: row.optional('stop_code'),
      platform: row.optional('platform_code'),
      line: row.line,
      parentId: row.text('parent_station'),
      point: pointOf(row),
    });
  });
  const stops = settle(drafts, reader);
  reader.skipped.refuseIfMany('stops.txt', rows);
  return { stops, zones };
}
