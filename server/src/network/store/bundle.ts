import { getOrAdd } from '../../core/multimap';

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

type ArrayType = keyof typeof ARRAY_TYPES;

/** What stands in the outline for a value that JSON cannot hold. */
interface Marker {
  $array?: [type: ArrayType, offset: number, length: number];
  $number?: string;
}

/** Plain data in two parts: its typed arrays end to end, then all the rest as JSON. */
export interface Bundle {
  /** Where the JSON starts. */
  arrayBytes: number;
  totalBytes: number;
  pieces: Piece[];
}

export interface Piece {
  offset: number;
  bytes: Buffer;
}

/** Small enough that reading one holds up no request. */
const PIECE_BYTES = 2 * 1024 * 1024;

const ALIGNMENT = 8;

function cut(view: ArrayBufferView, offset: number): Piece[] {
  const bytes = Buffer.from(view.buffer, view.byteOffset, view.byteLength);
  return Array.from(
    { length: Math.ceil(bytes.length / PIECE_BYTES) },
    (_, i) => ({
      offset: offset + i * PIECE_BYTES,
      bytes: bytes.subarray(i * PIECE_BYTES, (i + 1) * PIECE_BYTES),
    }),
  );
}

/** The pieces are views of the value's own arrays, not copies. */
export function pack(value: object): Bundle {
  const pieces: Piece[] = [];
  const markers = new Map<ArrayBufferView, Marker>();
  let arrayBytes = 0;

  function place(array: Int32Array): Marker {
    const offset = arrayBytes;
    pieces.push(...cut(array, offset));
    arrayBytes += Math.ceil(array.byteLength / ALIGNMENT) * ALIGNMENT;
    const type = array.constructor.name as ArrayType;
    return { $array: [type, offset, array.length] };
  }

  const json = JSON.stringify(value, (_key, item: unknown) => {
    if (typeof item === 'number' && !Number.isFinite(item)) {
      return { $number: String(item) };
    }
    if (item instanceof Map || item instanceof Set) {
      throw new TypeError('A bundle holds no maps or sets.');
    }
    return ArrayBuffer.isView(item)
      ? getOrAdd(markers, item, () => place(item as Int32Array))
      : item;
  });
  const outline = Buffer.from(json);
  pieces.push(...cut(outline, arrayBytes));
  return { arrayBytes, totalBytes: arrayBytes + outline.length, pieces };
}

/** Several times faster than a reviver, which JSON.parse would call for every string and number. */
function revive(value: object, buffer: SharedArrayBuffer): unknown {
  const { $array, $number } = value as Marker;
  if ($number) return Number($number);
  if ($array) {
    const [type, offset, length] = $array;
    return new (ARRAY_TYPES[type] as Int32ArrayConstructor)(
      buffer,
      offset,
      length,
    );
  }
  const members = value as Record<string, unknown>;
  for (const key of Array.isArray(value) ? value.keys() : Object.keys(value)) {
    const member = members[key];
    if (member && typeof member === 'object') {
      members[key] = revive(member, buffer);
    }
  }
  return value;
}

/** The value that was packed, with its typed arrays as views of one buffer that threads can share. */
export async function unpack(
  { arrayBytes, totalBytes }: Omit<Bundle, 'pieces'>,
  pieces: AsyncIterable<Piece> | Iterable<Piece>,
): Promise<unknown> {
  const buffer = new SharedArrayBuffer(arrayBytes);
  const arrays = new Uint8Array(buffer);
  const outline = Buffer.alloc(totalBytes - arrayBytes);
  for await (const { offset, bytes } of pieces) {
    if (offset < arrayBytes) arrays.set(bytes, offset);
    else outline.set(bytes, offset - arrayBytes);
  }
  return revive(JSON.parse(outline.toString()) as object, buffer);
}
