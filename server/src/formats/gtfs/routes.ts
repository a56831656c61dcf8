import { brokenFeed } from './faults';
import type { Agency, Route } from './feed';
import { IdList } from './id-list';
import type { Row } from './row';
import type { TableReader } from './table-reader';
import type { Translate } from './translations';

/** A longer short name is a name, and would not fit a line's badge. */
const MAX_CODE_LENGTH = 5;

function timeZoneOf(row: Row): string {
  try {
    const timeZone = row.required('agency_timezone');
    return Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return row.reject('agency_timezone', 'a time zone such as Asia/Tokyo');
  }
}

export async function readAgencies(reader: TableReader, translate: Translate) {
  const agencies = new IdList<Agency>('a usable row of agency.txt');
  let timeZone = '';
  const columns = ['agency_name', 'agency_timezone'];
  await reader.read('agency', { columns, essential: true }, row => {
    const zone = timeZoneOf(row);
    timeZone ||= zone;
    if (zone !== timeZone) {
      throw brokenFeed(
        `agency.txt line ${row.line}: ${zone} differs from ${timeZone}. A feed has one time zone.`,
      );
    }
    const id = row.text('agency_id') || 'agency';
    const at = { table: 'agency', field: 'agency_name', id };
    const { name, nameEn } = translate(row.required('agency_name'), at);
    agencies.add({ id, name, nameEn });
  });
  return { agencies, timeZone };
}

function colourOf(row: Row): string | undefined {
  // A spreadsheet takes 008689 for a number and drops its zeros.
  const hex = row.text('route_color').replace(/^\d+$/, n => n.padStart(6, '0'));
  return /^#?[0-9a-f]{6}$/i.test(hex)
    ? `#${hex.slice(-6).toUpperCase()}`
    : undefined;
}

export async function readRoutes(
  reader: TableReader,
  translate: Translate,
  agencies: IdList<Agency>,
): Promise<IdList<Route>> {
  const routes = new IdList<Route>('a usable row of routes.txt');
  const columns = ['route_id', 'route_type'];
  await reader.read('routes', { columns, essential: true }, row => {
    const id = row.required('route_id');
    const [long, short] = ['route_long_name', 'route_short_name'].map(field =>
      translate(row.text(field), { table: 'routes', field, id }),
    );
    const { name, nameEn } = long.name ? long : short;
    const isCode = short.name !== name || /^[!-~]+$/.test(name);
    routes.add({
      id,
      name: name || id,
      nameEn,
      agency:
        agencies.items.length === 1 ? 0 : agencies.named(row, 'agency_id'),
      type: row.integer('route_type'),
      code:
        (isCode && short.name.length <= MAX_CODE_LENGTH && short.name) ||
        undefined,
      colour: colourOf(row),
    });
  });
  return routes;
}
