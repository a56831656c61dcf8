/** A fault that its sender can mend. HTTP answers with it; commands print it without a trace. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status = 400,
  ) {
    super(message);
  }
}

export const notFound = (kind: string, id: string): Refusal =>
  new Refusal(`unknown-${kind}`, `There is no ${kind} "${id}".`, 404);
