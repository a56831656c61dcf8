import { lineOf, type Tariff } from '@ttr/planner';
import { memoise } from '../core/memoise';
import { groupBy } from '../core/multimap';
import type { Network } from '../network';
import type { RowOf } from '../records';
import { bandsOf, plainName } from './bands';
import type { surchargesKind } from './fare-kinds';

/** 特急 covers 特急 踊り子 9号 and はやぶさ covers はやぶさ1号, but 快速 does not cover 快速急行. */
const covers = (published: string, label: string) =>
  label.startsWith(published) &&
  /^(?:$|[ \d(])/.test(label.slice(published.length));

/** Gives each trip the table of its operator and service type; the longest name that fits wins. */
export function assignSurcharges(
  { schedule, lines, labels }: Network,
  rows: readonly RowOf<typeof surchargesKind>[],
): Pick<Tariff, 'surcharged' | 'surcharges'> {
  const sets = groupBy(
    rows,
    row => `${row.operatorId}\n${plainName(row.serviceType)}`,
  );
  const tables = [...sets.values()]
    .map(set => ({
      operatorId: set[0].operatorId,
      serviceType: plainName(set[0].serviceType),
      bands: bandsOf(set),
    }))
    .sort((a, b) => b.serviceType.length - a.serviceType.length);

  const tableOn = lines.map(line =>
    memoise((label: number) => {
      const name = plainName(labels[label].name);
      const table = tables.findIndex(
        ({ operatorId, serviceType }) =>
          operatorId === line.operatorId && covers(serviceType, name),
      );
      return tables[table]?.bands.some(band => band.ic + band.paper > 0)
        ? table + 1
        : 0;
    }),
  );
  const surcharged = new Uint16Array(schedule.trips.course.length);
  for (let trip = 0; tables.length > 0 && trip < surcharged.length; trip++) {
    surcharged[trip] = tableOn[lineOf(schedule, trip)](
      schedule.trips.serviceType[trip],
    );
  }
  return { surcharged, surcharges: tables.map(table => table.bands) };
}
