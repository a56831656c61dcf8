import type { Discount, Tariff } from '@ttr/planner';
import { groupBy } from '../core/multimap';
import type { Network } from '../network';
import type { RowOf } from '../records';
import { bandsOf, metresIn, plainName, pricesOf } from './bands';
import type {
  fareBandsKind,
  fareDiscountsKind,
  fareGroupsKind,
} from './fare-kinds';

type GroupRow = RowOf<typeof fareGroupsKind>;
type DiscountRow = RowOf<typeof fareDiscountsKind>;

function discountOf(
  network: Network,
  groups: readonly GroupRow[],
  row: DiscountRow,
): Discount[] {
  const [a, b] = [row.fareGroup, row.otherGroup].map(name =>
    groups.findIndex(group => plainName(group.fareGroup) === plainName(name)),
  );
  const ids = row.stationIds ?? [];
  const stations = ids.flatMap(id => network.findStation(id) ?? []);
  // With all its stations gone from the timetable, it must not turn into "anywhere".
  if (a < 0 || b < 0 || (ids.length > 0 && stations.length === 0)) return [];
  const upToMetres = metresIn(row.upToKm ?? Infinity);
  return [{ ...pricesOf(row), groups: [a, b], stations, upToMetres }];
}

/** A group that names a line beats one that names its operator. One without bands waits for them. */
export function assignGroups(
  network: Network,
  groupRows: readonly GroupRow[],
  bandRows: readonly RowOf<typeof fareBandsKind>[],
  discountRows: readonly DiscountRow[],
): Pick<Tariff, 'fareGroup' | 'groups' | 'discounts'> {
  const bands = groupBy(bandRows, row => plainName(row.fareGroup));
  const rows = groupRows.filter(row => bands.has(plainName(row.fareGroup)));
  const groupOf = (column: 'lineIds' | 'operatorIds') =>
    new Map(rows.flatMap((row, i) => (row[column] ?? []).map(id => [id, i])));
  const [ofLine, ofOperator] = [groupOf('lineIds'), groupOf('operatorIds')];
  return {
    fareGroup: Int32Array.from(
      network.lines,
      line => ofLine.get(line.id) ?? ofOperator.get(line.operatorId) ?? -1,
    ),
    groups: rows.map(({ fareGroup, perBoarding = false }) => ({
      bands: bandsOf(bands.get(plainName(fareGroup)) ?? []),
      perBoarding,
    })),
    discounts: discountRows.flatMap(row => discountOf(network, rows, row)),
  };
}
