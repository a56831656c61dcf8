import { z } from 'zod';
import { Refusal } from '../../core/refusal';

/** What one GBFS file says about a dock: where it is, or how it stands now. */
export interface DockFacts {
  id: string;
  name?: string;
  nameEn?: string;
  lat?: number;
  lon?: number;
  bikesAvailable?: number;
  takesReturns?: boolean;
}

/** Version 1 wrote flags as numbers, and some later feeds still do. */
const flag = z.union([z.boolean(), z.number().transform(Boolean)]).optional();
const count = z.number().int().min(0).optional();
const translations = z.array(
  z.object({ language: z.string(), text: z.string() }),
);

const stationSchema = z.object({
  station_id: z.union([z.string(), z.number().transform(String)]),
  name: z.union([z.string(), translations]).optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  num_bikes_available: count,
  num_vehicles_available: count,
  is_installed: flag,
  is_renting: flag,
  is_returning: flag,
});
type Station = z.output<typeof stationSchema>;

const fileSchema = z.object({
  data: z.object({ stations: z.array(stationSchema) }),
});

function namesOf({ name }: Station) {
  if (name === undefined) return {};
  if (typeof name === 'string') return { name };
  const textIn = (code: string) =>
    name.find(({ language }) => language.split('-')[0] === code)?.text;
  return { name: textIn('ja') ?? name.at(0)?.text, nameEn: textIn('en') };
}

function standingOf(station: Station) {
  const bikes = station.num_vehicles_available ?? station.num_bikes_available;
  if (bikes === undefined) return {};
  const installed = station.is_installed !== false;
  return {
    bikesAvailable: installed && station.is_renting !== false ? bikes : 0,
    takesReturns: installed && station.is_returning !== false,
  };
}

/** Reads `station_information.json` or `station_status.json`, of GBFS 2 or 3. */
export function readGbfsDocks(json: unknown): DockFacts[] {
  const file = fileSchema.safeParse(json);
  if (!file.success) {
    const [{ path, message }] = file.error.issues;
    throw new Refusal(
      'invalid-gbfs',
      `Expected a list of rows, or a GBFS station_information or station_status file. At "${path.join('.')}": ${message}`,
    );
  }
  return file.data.data.stations.map(station => ({
    id: station.station_id,
    ...namesOf(station),
    ...(station.lat !== undefined && { lat: station.lat, lon: station.lon }),
    ...standingOf(station),
  }));
}
