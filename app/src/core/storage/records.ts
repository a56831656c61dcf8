import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('ttr');

/** Android writes large values that it then cannot read. At three bytes a character, this stays under 500 KB. */
const PIECE_LENGTH = 160_000;

/** Stands in place of a large value. No JSON text starts like this. */
const PIECES = /^pieces:(\d+)$/;

const pieceKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${key}#${index}`);

const pieceCount = (head: string | null) =>
  Number(PIECES.exec(head ?? '')?.[1] ?? 0);

/** Cuts between whole characters, since half a surrogate pair cannot be stored. */
function cut(text: string): string[] {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

const turns = new Map<string, Promise<unknown>>();

/** Work on one key takes turns, so that nobody sees the pieces of two different values. */
function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
  const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
  turns.set(key, turn);
  return turn.finally(() => {
    if (turns.get(key) === turn) turns.delete(key);
  });
}

async function readText(key: string): Promise<string | null> {
  const head = await storage.getItem(key);
  const keys = pieceKeys(key, pieceCount(head));
  if (keys.length === 0) return head;
  const pieces = await storage.getMany(keys);
  const texts = keys.map(piece => pieces[piece]);
  return texts.every(Boolean) ? texts.join('') : null;
}

/** The stored value, or undefined if it is missing or damaged. Rejects if the storage itself fails. */
export async function readRecord(key: string): Promise<unknown> {
  const text = await inTurn(key, () => readText(key));
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Stores a value as JSON, and gives its length in characters. */
export async function writeRecord(
  key: string,
  value: unknown,
): Promise<number> {
  const text = JSON.stringify(value);
  const pieces = text.length > PIECE_LENGTH ? cut(text) : [];
  const entries = { [key]: pieces.length ? `pieces:${pieces.length}` : text };
  pieces.forEach((piece, index) => (entries[`${key}#${index}`] = piece));

  await inTurn(key, async () => {
    const before = pieceCount(await storage.getItem(key));
    await storage.setMany(entries);
    const spare = pieceKeys(key, before).slice(pieces.length);
    if (spare.length > 0) await storage.removeMany(spare);
  });
  return text.length;
}

export const removeRecord = (key: string): Promise<void> =>
  inTurn(key, async () => {
    const count = pieceCount(await storage.getItem(key));
    await storage.removeMany([key, ...pieceKeys(key, count)]);
  });

export async function recordKeys(prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix) && !/#\d+$/.test(key));
}

/** For what the app can do without: a full or failing storage must not stop it. */
export const ignoreStorageFailure = (): undefined => undefined;
