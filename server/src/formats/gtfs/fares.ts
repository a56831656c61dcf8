import { getOrAdd } from '../../core/multimap';
import { LIMITS } from './faults';
import { NONE, type Agency, type Fare, type Feed, type Route } from './feed';
import { IdList } from './id-list';
import { IntList } from './int-list';
import type { Row } from './row';
import type { TableReader } from './table-reader';

interface Known {
  agencies: IdList<Agency>;
  routes: IdList<Route>;
  zones: IdList<{ id: string }>;
}

const MAX_PRICE = 100_000_000;

const minorDigits = new Map<string, number>();

function currencyOf(row: Row): string {
  const currency = row.text('currency_type').toUpperCase();
  return /^[A-Z]{3}$/.test(currency)
    ? currency
    : row.reject('currency_type', 'a currency such as JPY');
}

function minorUnits(row: Row, column: string, currency: string): number {
  const digits = getOrAdd(minorDigits, currency, () => {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    return format.resolvedOptions().maximumFractionDigits ?? 0;
  });
  const price = Math.round(row.decimal(column) * 10 ** digits);
  return price >= 0 && price <= MAX_PRICE
    ? price
    : row.reject(column, 'a price');
}

async function readAttributes(reader: TableReader, { agencies }: Known) {
  const fares = new IdList<Fare & { id: string }>(
    'a usable row of fare_attributes.txt',
  );
  const columns = ['fare_id', 'price', 'currency_type'];
  await reader.read('fare_attributes', { columns }, row => {
    const currency = currencyOf(row);
    const price = minorUnits(row, 'price', currency);
    // GTFS-JP's own column, where -1 says that there is no card price.
    const hasIcPrice = !['', '-1'].includes(row.text('ic_price'));
    fares.add({
      id: row.required('fare_id'),
      price,
      icPrice: hasIcPrice ? minorUnits(row, 'ic_price', currency) : price,
      currency,
      agency:
        agencies.items.length > 1 ? agencies.namedIfAny(row, 'agency_id') : 0,
      transfers: row.integer('transfers', NONE),
      seconds: row.integer('transfer_duration', NONE),
      hasRules: false,
    });
  });
  return fares;
}

export async function readFares(
  reader: TableReader,
  known: Known,
): Promise<Pick<Feed, 'fares' | 'fareRules'>> {
  const fares = await readAttributes(reader, known);
  const lists = Array.from({ length: 5 }, () => new IntList());
  const rules = { columns: ['fare_id'], maxRows: LIMITS.longTableRows };
  await reader.read('fare_rules', rules, row => {
    const fare = fares.named(row, 'fare_id');
    fares.items[fare].hasRules = true;
    [
      fare,
      known.routes.namedIfAny(row, 'route_id'),
      known.zones.namedIfAny(row, 'origin_id'),
      known.zones.namedIfAny(row, 'destination_id'),
      known.zones.namedIfAny(row, 'contains_id'),
    ].forEach((value, i) => lists[i].push(value));
  });
  const [fare, route, origin, destination, contains] = lists.map(
    list => list.values,
  );
  return {
    fares: fares.items,
    fareRules: { fare, route, origin, destination, contains },
  };
}
