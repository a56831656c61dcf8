import type { CarHint, Direction } from '@ttr/contract';
import type { Clock } from '../core/clock';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import type { Api } from '../http/api';
import type { RecordKind, RecordStore } from '../records';

export interface Alighting {
  stationId: string;
  lineId: string;
  direction: Direction;
  platform?: string;
  /** The line that the rider changes to; absent when leaving the station. */
  nextLineId?: string;
}

export type CarHintFinder = (alighting: Alighting) => CarHint | undefined;

export const stationKinds: RecordKind[] = [];

export function openCarHints(_parts: {
  directory: Source<Directory>;
  records: RecordStore;
}): Source<CarHintFinder> {
  return { current: () => undefined };
}

export function stationEndpoints(
  _api: Api,
  _parts: { clock: Clock; directory: Source<Directory>; records: RecordStore },
): void {}
