import type { Tariff } from '@ttr/planner';
import { derive, type Source } from '../core/source';
import type { Network } from '../network';
import type { RecordStore } from '../records';
import { measureHops } from './distances';
import {
  fareBandsKind,
  fareDiscountsKind,
  fareGroupsKind,
  kilometrePostsKind,
  surchargesKind,
} from './fare-kinds';
import { assignGroups } from './groups';
import { assignSurcharges } from './surcharges';

/** The feeds' own fares, under the editor's tables. */
export function openTariff({
  network,
  records,
}: {
  network: Source<Network>;
  records: RecordStore;
}): Source<Tariff> {
  const groups = derive(
    [
      network,
      records.rows(fareGroupsKind),
      records.rows(fareBandsKind),
      records.rows(fareDiscountsKind),
    ],
    assignGroups,
  );
  const hops = derive([network, records.rows(kilometrePostsKind)], measureHops);
  const surcharges = derive(
    [network, records.rows(surchargesKind)],
    assignSurcharges,
  );
  return derive(
    [network, groups, hops, surcharges],
    ({ feedFares }, groups, hops, surcharges) => ({
      currency: feedFares.books.find(book => book.currency)?.currency ?? 'JPY',
      feedFares,
      ...groups,
      ...hops,
      ...surcharges,
    }),
  );
}
