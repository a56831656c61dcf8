/** Many distinct texts in three arrays, so that loading them costs nothing until one is read. */
export interface TextTable {
  bytes: Uint8Array;
  /** Where each text starts in `bytes`, and then their end. */
  first: Int32Array;
  /** The texts' places, in the texts' order. */
  sorted: Int32Array;
}

export function buildTextTable(texts: readonly string[]): TextTable {
  const first = new Int32Array(texts.length + 1);
  texts.forEach(
    (text, i) => (first[i + 1] = first[i] + Buffer.byteLength(text)),
  );
  const places = texts.map((_, i) => i);
  return {
    bytes: new TextEncoder().encode(texts.join('')),
    first,
    sorted: new Int32Array(
      places.sort((a, b) => (texts[a] < texts[b] ? -1 : 1)),
    ),
  };
}

export function readTextTable({ bytes, first, sorted }: TextTable) {
  const all = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const at = (place: number): string =>
    all.toString('utf8', first[place], first[place + 1]);

  function find(text: string): number | undefined {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const candidate = at(sorted[middle]);
      if (candidate === text) return sorted[middle];
      if (candidate < text) low = middle + 1;
      else high = middle;
    }
    return undefined;
  }
  return { at, find };
}
