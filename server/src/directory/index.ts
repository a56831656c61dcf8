import type { Line, Operator, Station } from '@ttr/contract';
import { derive, type Source } from '../core/source';
import type { Api } from '../http/api';
import type { Network } from '../network';
import type { RecordKind, RecordStore } from '../records';

/** The network as riders see it: the feeds' facts under the editor's records. */
export interface Directory {
  readonly network: Network;
  /** Stations and lines are in the order of the schedule's indexes. */
  readonly stations: readonly Station[];
  readonly lines: readonly Line[];
  readonly operators: readonly Operator[];
}

export const directoryKinds: RecordKind[] = [];

export function openDirectory(parts: {
  network: Source<Network>;
  records: RecordStore;
}): Source<Directory> {
  return derive([parts.network], network => ({
    network,
    stations: [],
    lines: [],
    operators: [],
  }));
}

export function directoryEndpoints(
  _api: Api,
  _parts: {
    directory: Source<Directory>;
    routes: { hasBikes: Source<boolean> };
    standIn: boolean;
  },
): void {}
