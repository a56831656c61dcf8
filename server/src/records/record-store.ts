import { formatInstant, type Publication } from '@ttr/contract';
import type { Clock } from '../core/clock';
import { Refusal } from '../core/refusal';
import { derive, type Source } from '../core/source';
import { FaultyFile } from '../formats/sheet';
import type { Network } from '../network';
import type { Database } from '../storage/database';
import { changesToPublish, identifier, reportOf } from './changes';
import { checkRows } from './check-rows';
import { columnsOf } from './columns';
import { draftOfObjects } from './draft';
import { addressOf, readImage, type Image } from './images';
import { idFindersOf } from './names';
import type { RecordKind } from './record-kind';
import { recordRepository } from './record.repository';
import { referenceResolver } from './references';
import { Shelf } from './shelf';

export interface RecordStore {
  /** The published rows of a kind, held in memory, in the order of their first publication. */
  rows<Row>(kind: RecordKind<Row>): Source<readonly Row[]>;
  /** Checks and stores rows, all or none. */
  publish(kindName: string, rows: readonly unknown[]): Promise<Publication>;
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
  const { db, clock, network, kinds } = parts;
  const repository = recordRepository(db);
  const finders = derive([network], idFindersOf);
  const entries = new Map(
    kinds.map(kind => [
      kind.name,
      { kind, columns: columnsOf(kind), shelf: new Shelf(db, kind.name) },
    ]),
  );

  function entryOf(name: string) {
    const entry = entries.get(name);
    if (entry) return entry;
    const known = [...entries.keys()].join(', ');
    throw new Refusal(
      'unknown-kind',
      `There is no kind "${name}". The kinds are ${known}.`,
      404,
    );
  }

  const store: RecordStore = {
    rows: <Row>(kind: RecordKind<Row>) =>
      entryOf(kind.name).shelf as Source<readonly Row[]>,
    async publish(kindName, objects) {
      const { kind, columns, shelf } = entryOf(kindName);
      const { resolve } = referenceResolver({
        imageNames: await repository.imageNames(),
        finders: finders.current,
        columns,
        published: shelf.current,
      });
      const zone = network.current.timeZone;
      const identify = identifier(columns, network.current);
      const rows = checkRows(draftOfObjects(objects, columns), {
        kind,
        columns,
        zone,
        resolve,
        stamp: formatInstant(clock.now(), zone),
        keyOf: row => identify(row, kind.key),
      });
      const changes = await shelf.change(stored => ({
        changes: changesToPublish(stored, rows, kind, identify),
      }));
      return reportOf(kind, changes, false);
    },
    async storeImage(bytes) {
      const image = readImage(bytes);
      if (!('value' in image)) throw new FaultyFile([image]);
      await repository.putImage(image.value);
      return addressOf(image.value.name);
    },
    findImage: repository.findImage,
    async refresh() {
      for (const { kind, revision } of await repository.revisions()) {
        await entries.get(kind)?.shelf.catchUpTo(revision);
      }
    },
  };
  await store.refresh();
  return store;
}
