import type { Column } from './indexes';

/** One list for each owner, laid end to end: `items[first[owner]]` up to `items[first[owner + 1]]`. */
export interface Groups<Owner extends number, Item extends number> {
  readonly first: Column<Owner>;
  readonly items: Column<number, Item>;
}

/** Turns "the owner of each item" into "the items of each owner", keeping their order. */
export function groupByOwner<Owner extends number, Item extends number>(
  ownerOf: Column<Item, Owner>,
  ownerCount: number,
): Groups<Owner, Item> {
  const first = new Int32Array(ownerCount + 1);
  for (const owner of ownerOf) first[owner + 1]++;
  for (let owner = 0; owner < ownerCount; owner++) {
    first[owner + 1] += first[owner];
  }
  const next = first.slice();
  const items = new Int32Array(ownerOf.length);
  let item = 0;
  for (const owner of ownerOf) items[next[owner]++] = item++;
  return { first, items } as unknown as Groups<Owner, Item>;
}

export function membersOf<Owner extends number, Item extends number>(
  { first, items }: Groups<Owner, Item>,
  owner: Owner,
): Column<number, Item> {
  return items.subarray(first[owner], first[(owner + 1) as Owner]);
}
