import type { Source } from '../core/source';
import type { Database } from '../storage/database';
import { applyChanges, type Changes } from './changes';
import type { Image } from './images';
import type { AnyRow } from './record-kind';
import { recordRepository, type StoredRow } from './record.repository';

export interface Plan {
  changes: Changes;
  images?: Iterable<Image>;
}

/** The published rows of one kind: in the database, and a copy in memory for reading. */
export class Shelf implements Source<readonly AnyRow[]> {
  current: readonly AnyRow[] = [];
  stored: readonly StoredRow[] = [];
  private revision = 0;

  constructor(
    private readonly db: Database,
    private readonly kind: string,
  ) {}

  async catchUpTo(revision: number): Promise<void> {
    if (revision <= this.revision) return;
    this.hold(revision, await recordRepository(this.db).rowsOf(this.kind));
  }

  /** Plans under the write lock, so that no other publisher's rows are missed or overwritten. */
  async change(plan: (stored: readonly StoredRow[]) => Plan): Promise<Changes> {
    const done = await this.db.transaction().execute(async transaction => {
      const repository = recordRepository(transaction);
      const revision = await repository.nextRevision(this.kind);
      const before =
        revision === this.revision + 1
          ? this.stored
          : await repository.rowsOf(this.kind);
      const { changes, images = [] } = plan(before);
      for (const image of images) await repository.putImage(image);
      await repository.deleteRows(this.kind, changes.withdrawn);
      await repository.putRows(this.kind, changes.changed);
      await repository.putRows(this.kind, changes.added);
      return { revision, changes, after: applyChanges(before, changes) };
    });
    this.hold(done.revision, done.after);
    return done.changes;
  }

  private hold(revision: number, stored: readonly StoredRow[]) {
    if (revision <= this.revision) return;
    this.revision = revision;
    this.stored = stored;
    const rows = stored.map(({ row }) => row);
    // Keeping the array spares all that is derived from it.
    const same =
      rows.length === this.current.length &&
      rows.every((row, i) => row === this.current[i]);
    if (!same) this.current = rows;
  }
}
