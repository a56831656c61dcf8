import type { Dock } from '@ttr/planner';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import { readGbfsDocks } from '../formats/gbfs';
import { defineKind, type RowOf } from '../records';

const DEFAULT_PRICE_MINUTES = 30;

export const bikeDocks = defineKind({
  name: 'bike-docks',
  title: { name: 'シェアサイクルのポート', nameEn: 'Shared bicycle docks' },
  schema: z.object({
    id: z.string().min(1).max(300),
    name: z.string().min(1).max(300),
    nameEn: z.string().max(300).optional(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    bikesAvailable: z.number().int().min(0).optional(),
    takesReturns: z.boolean().optional(),
    system: z.string().max(300).optional(),
    price: z.number().int().min(0).optional(),
    priceMinutes: z.number().int().positive().optional(),
  }),
  key: ['id'],
  /** Each of the two GBFS files holds half a row, so it is laid over what is published. */
  fromForeign({ json }, published) {
    const known = new Map(published.map(row => [row.id, row]));
    const docks = readGbfsDocks(json);
    const placed = docks
      .map(dock => ({ ...known.get(dock.id), ...dock }))
      .filter(row => row.lat !== undefined);
    if (docks.length > 0 && placed.length === 0) {
      throw new Refusal(
        'unknown-dock',
        'None of these docks has a position. Publish station_information.json first.',
      );
    }
    return placed;
  },
});

export type DockRow = RowOf<typeof bikeDocks>;

export const dockOf = (row: DockRow): Dock => ({
  lat: row.lat,
  lon: row.lon,
  bikesAvailable: row.bikesAvailable,
  takesReturns: row.takesReturns ?? true,
  system: row.system,
  price: row.price,
  priceMinutes: row.priceMinutes ?? DEFAULT_PRICE_MINUTES,
});
