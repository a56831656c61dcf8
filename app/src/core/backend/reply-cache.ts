import type { Instant } from '@ttr/contract';
import { z, type ZodType } from 'zod';
import { readRecord, recordKeys, removeRecord, writeRecord } from '../storage';

export interface Reply<T> {
  value: T;
  /** By the backend's clock. */
  fetchedAt: Instant;
}

/** What the replies that nobody pinned may take up. */
export const CACHE_LIMITS = { replies: 200, characters: 8_000_000 };

const REPLY = 'reply:';
const PINS = 'pins:';
const LEDGER = 'cache:ledger';

const replySchema = z.object({ value: z.unknown(), fetchedAt: z.number() });
const ledgerSchema = z.array(z.tuple([z.string(), z.number()])).catch([]);
const pinsSchema = z.array(z.string()).catch([]);

/** The size of each stored reply, least recently fetched first. */
let ledger: Promise<Map<string, number>> | undefined;

/** The stored keys are the truth, so a damaged ledger loses only sizes and order. */
async function openLedger() {
  const noted = new Map(ledgerSchema.parse(await readRecord(LEDGER)));
  const unnoted = (await recordKeys(REPLY))
    .map(key => key.slice(REPLY.length))
    .filter(key => !noted.has(key));
  return new Map([...unnoted.map(key => [key, 0] as const), ...noted]);
}

async function pinnedKeys() {
  const lists = await Promise.all((await recordKeys(PINS)).map(readRecord));
  return new Set(lists.flatMap(list => pinsSchema.parse(list)));
}

/** The oldest entries, which the limits leave no room for. */
function overflow(entries: [key: string, size: number][]): string[] {
  let characters = 0;
  return entries
    .reverse()
    .filter(([, size], newer) => {
      characters += size;
      return (
        newer >= CACHE_LIMITS.replies || characters > CACHE_LIMITS.characters
      );
    })
    .map(([key]) => key);
}

async function evict(sizes: Map<string, number>) {
  if (overflow([...sizes]).length === 0) return;
  const pinned = await pinnedKeys();
  const evicted = overflow([...sizes].filter(([key]) => !pinned.has(key)));
  evicted.forEach(key => sizes.delete(key));
  await Promise.all(evicted.map(key => removeRecord(REPLY + key)));
}

export async function storeReply(
  key: string,
  reply: Reply<unknown>,
): Promise<void> {
  const size = await writeRecord(REPLY + key, reply);
  const sizes = await (ledger ??= openLedger());
  sizes.delete(key);
  sizes.set(key, size);
  await evict(sizes);
  await writeRecord(LEDGER, [...sizes]);
}

/** Null if there is none, or if it is damaged. */
export async function storedReply<T>(
  key: string,
  schema: ZodType<T>,
): Promise<Reply<T> | null> {
  const stored = replySchema.safeParse(await readRecord(REPLY + key)).data;
  const checked = stored && schema.safeParse(stored.value);
  return stored && checked?.success ? { ...stored, value: checked.data } : null;
}

export async function pinReplies(owner: string, keys: string[]): Promise<void> {
  await writeRecord(PINS + owner, keys);
}
