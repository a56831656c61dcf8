import type { Tariff } from '@ttr/planner';
import { derive, type Source } from '../core/source';
import type { Network } from '../network';
import type { RecordKind, RecordStore } from '../records';

export const fareKinds: RecordKind[] = [];

export function openTariff(parts: {
  network: Source<Network>;
  records: RecordStore;
}): Source<Tariff> {
  return derive([parts.network], ({ schedule }) => ({
    currency: 'JPY',
    fareGroup: new Int32Array(schedule.lines.traits.length).fill(-1),
    surcharged: new Uint8Array(schedule.trips.course.length),
  }));
}
