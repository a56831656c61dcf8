import { deserialize, serialize } from 'node:v8';

/** A value encoded once into shared memory, so that sending it with every task costs nothing. */
export interface Parcel<Value> {
  id: number;
  bytes: Uint8Array & { holds?: Value };
}

const packed = new WeakMap<object, Parcel<never>>();
let lastId = 0;

/** The same value always gives the same parcel. */
export function pack<Value extends object>(value: Value): Parcel<Value> {
  const known = packed.get(value);
  if (known) return known;
  const encoded = serialize(value);
  const bytes = new Uint8Array(new SharedArrayBuffer(encoded.length));
  bytes.set(encoded);
  const parcel = { id: ++lastId, bytes };
  packed.set(value, parcel);
  return parcel;
}

/** Gives a function that opens parcels, decoding one only when it differs from the last. */
export function parcelOpener<Value>(): (parcel: Parcel<Value>) => Value {
  let last: { id: number; value: Value } | undefined;
  return ({ id, bytes }) => {
    if (last?.id !== id) last = { id, value: deserialize(bytes) as Value };
    return last.value;
  };
}
