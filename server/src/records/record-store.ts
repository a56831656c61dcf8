import type { Publication } from '@ttr/contract';
import type { Clock } from '../core/clock';
import { Refusal } from '../core/refusal';
import { derive, type Source } from '../core/source';
import { FaultyFile } from '../formats/sheet';
import type { Network } from '../network';
import type { Database } from '../storage/database';
import { Collection } from './collection';
import { addressOf, readImage, type Image } from './images';
import { idFindersOf } from './names';
import type { RecordKind } from './record-kind';
import { recordRepository } from './record.repository';

export interface RecordStore {
  /** The published rows of a kind, held in memory, in the order of their first publication. */
  rows<Row>(kind: RecordKind<Row>): Source<readonly Row[]>;
  /** Checks and stores rows, all or none. */
  publish(kindName: string, rows: readonly unknown[]): Promise<Publication>;
  readonly collections: readonly Collection[];
  collection(kindName: string): Collection;
  /** Checks and stores a picture, and gives its address. */
  storeImage(bytes: Uint8Array): Promise<string>;
  findImage(name: string): Promise<Image | undefined>;
  /** Picks up what another process published. */
  refresh(): Promise<void>;
}

export async function openRecords(parts: {
  db: Database;
  clock: Clock;
  network: Source<Network>;
  kinds: readonly RecordKind[];
}): Promise<RecordStore> {
  const repository = recordRepository(parts.db);
  const finders = derive([parts.network], idFindersOf);
  const byName = new Map(
    parts.kinds.map(kind => [
      kind.name,
      new Collection(kind, { ...parts, finders }),
    ]),
  );

  function collection(name: string) {
    const found = byName.get(name);
    if (found) return found;
    const known = [...byName.keys()].join(', ');
    const message = `There is no kind "${name}". The kinds are ${known}.`;
    throw new Refusal('unknown-kind', message, 404);
  }

  async function refresh() {
    for (const { kind, revision } of await repository.revisions()) {
      await byName.get(kind)?.shelf.catchUpTo(revision);
    }
  }

  await refresh();
  return {
    rows: <Row>(kind: RecordKind<Row>) =>
      collection(kind.name).shelf as Source<readonly Row[]>,
    publish: async (kindName, rows) => collection(kindName).publishRows(rows),
    collections: [...byName.values()],
    collection,
    async storeImage(bytes) {
      const image = readImage(bytes);
      if (!('value' in image)) throw new FaultyFile([image]);
      await repository.putImage(image.value);
      return addressOf(image.value.name);
    },
    findImage: repository.findImage,
    refresh,
  };
}
