import type { Named } from '@ttr/contract';
import { idSchema } from '@ttr/contract';
import { z } from 'zod';

/** One sort of record that an editor publishes. It drives the command, the API and the page. */
export interface RecordKind<Row = unknown> {
  /** As typed in `ttr publish KIND`. */
  name: string;
  title: Named;
  /** One flat row of a sheet: text, numbers, booleans, instants, and lists of those. */
  schema: z.ZodObject & z.ZodType<Row>;
  /** The columns that identify a row. Publishing replaces the row that has the same values. */
  key: readonly string[];
}

export function defineKind<Schema extends z.ZodObject>(kind: {
  name: string;
  title: Named;
  schema: Schema;
  key: readonly (keyof z.output<Schema> & string)[];
}): RecordKind<z.output<Schema>> {
  return kind as RecordKind as RecordKind<z.output<Schema>>;
}

export type RowOf<Kind> = Kind extends RecordKind<infer Row> ? Row : never;

export type Referent = 'station' | 'line' | 'operator' | 'image';

export const referents = z.registry<{ to: Referent }>();

const referenceTo = (to: Referent) =>
  idSchema.clone().register(referents, { to });

/**
 * Columns that point at something. Publishing checks them, and turns a unique name into its id and
 * an image file into its `/images/…` address. A later import may leave an id pointing at nothing.
 */
export const reference = {
  station: referenceTo('station'),
  line: referenceTo('line'),
  operator: referenceTo('operator'),
  image: referenceTo('image'),
};
