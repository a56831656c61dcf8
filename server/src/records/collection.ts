import {
  formatInstant,
  type Column,
  type KindSummary,
  type Publication,
} from '@ttr/contract';
import type { Clock } from '../core/clock';
import { Refusal } from '../core/refusal';
import type { Source } from '../core/source';
import { FaultyFile, writeSheet } from '../formats/sheet';
import type { Network } from '../network';
import type { Database } from '../storage/database';
import { changesToPublish, identifier, keyLabel, reportOf } from './changes';
import { checkRows, readCells, type RowRules } from './check-rows';
import { columnsOf } from './columns';
import { draftOfObjects, type Draft } from './draft';
import { draftOfFile, type RecordFile } from './draft-of-file';
import type { IdFinders } from './names';
import type { AnyRow, RecordKind } from './record-kind';
import { recordRepository, type StoredRow } from './record.repository';
import { referenceResolver, type FileReader } from './references';
import { Shelf, type Plan } from './shelf';

interface ChangeOptions {
  /** Reports what would change, and changes nothing. */
  dryRun?: boolean;
}

export interface PublishOptions extends ChangeOptions {
  /** Also withdraws every row that is not given. */
  replace?: boolean;
}

export interface WithdrawOptions extends ChangeOptions {
  /** Said outright, so that a forgotten key never empties a kind. */
  all?: boolean;
}

interface Parts {
  db: Database;
  clock: Clock;
  network: Source<Network>;
  finders: Source<IdFinders>;
}

/** All that an editor does with the records of one kind. */
export class Collection {
  readonly shelf: Shelf;
  readonly columns: Column[];

  constructor(
    readonly kind: RecordKind,
    private readonly parts: Parts,
  ) {
    this.shelf = new Shelf(parts.db, kind.name);
    this.columns = columnsOf(kind);
  }

  summary(): KindSummary {
    const { name, title, key } = this.kind;
    const count = this.shelf.current.length;
    return { name, title, key: [...key], columns: this.columns, count };
  }

  keys(): string[] {
    return this.shelf.current.map(row => keyLabel(this.kind, row));
  }

  /** A sheet that publishes back unchanged. */
  toSheet(): string {
    const names = this.columns.map(column => column.name);
    return writeSheet(names, this.shelf.current);
  }

  async publishRows(rows: readonly unknown[]): Promise<Publication> {
    return this.publish(draftOfObjects(rows, this.columns), {});
  }

  async publishFile(
    file: RecordFile,
    options: PublishOptions = {},
  ): Promise<Publication> {
    const { kind, columns, shelf } = this;
    const draft = draftOfFile(file, kind, columns, shelf.current);
    return this.publish(draft, options, file.readBeside);
  }

  /** Withdraws the rows that have these values in their key columns. */
  async withdraw(
    match: AnyRow,
    options: WithdrawOptions = {},
  ): Promise<Publication> {
    const names = Object.keys(match);
    if (Boolean(options.all) === names.length > 0) {
      const message = `Either name the rows by ${this.kind.key.join(', ')}, or ask for all (--all; over HTTP, ?all).`;
      throw new Refusal('invalid-key', message);
    }
    const { rules, identify } = await this.prepare();
    const { values, faults } = readCells(match, this.keyColumns(names), rules);
    if (faults.length) throw new FaultyFile(faults);
    const wanted = identify(values, names);
    return this.carryOut(options, stored => {
      const withdrawn = stored.filter(
        ({ row }) => identify(row, names) === wanted,
      );
      if (names.length && !withdrawn.length) {
        const message = `No row of ${this.kind.name} has that key.`;
        throw new Refusal('unknown-record', message, 404);
      }
      const unchanged = stored.length - withdrawn.length;
      return { changes: { added: [], changed: [], withdrawn, unchanged } };
    });
  }

  private keyColumns(names: readonly string[]): Column[] {
    const { key, name: kindName } = this.kind;
    const stranger = names.find(name => !key.includes(name));
    if (stranger !== undefined) {
      throw new Refusal(
        'invalid-key',
        `"${stranger}" is no part of the key of ${kindName}, which is ${key.join(', ')}.`,
      );
    }
    return this.columns.filter(({ name }) => names.includes(name));
  }

  private async publish(
    draft: Draft,
    options: PublishOptions,
    readBeside?: FileReader,
  ) {
    const { rules, identify, newImages } = await this.prepare(readBeside);
    const rows = checkRows(draft, rules);
    return this.carryOut(options, stored => ({
      changes: changesToPublish(stored, rows, this.kind, identify, options),
      images: newImages.values(),
    }));
  }

  private async prepare(readBeside?: FileReader) {
    const { kind, columns, parts } = this;
    const { resolve, newImages } = referenceResolver({
      imageNames: await recordRepository(parts.db).imageNames(),
      finders: parts.finders.current,
      published: this.shelf.current,
      columns,
      readBeside,
    });
    const zone = parts.network.current.timeZone;
    const identify = identifier(columns, parts.network.current);
    const rules: RowRules = {
      kind,
      columns,
      zone,
      resolve,
      stamp: formatInstant(parts.clock.now(), zone),
      keyOf: row => identify(row, kind.key),
    };
    return { rules, identify, newImages };
  }

  private async carryOut(
    { dryRun = false }: ChangeOptions,
    plan: (stored: readonly StoredRow[]) => Plan,
  ) {
    const changes = dryRun
      ? plan(this.shelf.stored).changes
      : await this.shelf.change(plan);
    return reportOf(this.kind, changes, dryRun);
  }
}
