import type { Clock } from '../core/clock';
import type { Api } from '../http/api';
import type { RecordKind, RecordStore } from '../records';

export const contentKinds: RecordKind[] = [];

export function contentEndpoints(
  _api: Api,
  _parts: { clock: Clock; records: RecordStore },
): void {}
