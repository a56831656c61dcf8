import { BadRow } from './faults';
import { NONE } from './feed';
import type { Row } from './row';

/** The usable rows of one file, which other files point at by id. */
export class IdList<Item extends { id: string }> {
  readonly items: Item[] = [];
  private readonly places = new Map<string, number>();

  /** `what` ends the sentence "X is not …". */
  constructor(private readonly what: string) {}

  add(item: Item): number {
    if (this.places.has(item.id)) {
      throw new BadRow(`the id ${JSON.stringify(item.id)} is used twice`);
    }
    this.places.set(item.id, this.items.length);
    return this.items.push(item) - 1;
  }

  find(id: string): number {
    return this.places.get(id) ?? NONE;
  }

  named(row: Row, column: string): number {
    return this.places.get(row.text(column)) ?? row.reject(column, this.what);
  }

  namedIfAny(row: Row, column: string): number {
    return row.text(column) ? this.named(row, column) : NONE;
  }
}
