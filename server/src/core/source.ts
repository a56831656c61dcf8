/** A value that is replaced whole, never changed in place, so identity tells when it is new. */
export interface Source<Value> {
  readonly current: Value;
}

/** A value worked out from others: on first use, and again after any of them is replaced. */
export function derive<Inputs extends readonly unknown[], Value>(
  sources: { readonly [K in keyof Inputs]: Source<Inputs[K]> },
  compute: (...inputs: Inputs) => Value,
): Source<Value> {
  let last: { inputs: Inputs; value: Value } | undefined;
  return {
    get current() {
      const inputs = sources.map(source => source.current) as unknown as Inputs;
      if (!last?.inputs.every((input, i) => input === inputs[i])) {
        last = { inputs, value: compute(...inputs) };
      }
      return last.value;
    },
  };
}
