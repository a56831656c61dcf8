import type { Named } from '@ttr/contract';
import { idSchema } from '@ttr/contract';
import { z } from 'zod';

interface KindOf<Row, ColumnName> {
  /** As typed in `ttr publish KIND`. */
  name: string;
  title: Named;
  /** The columns that identify a row. Publishing replaces the row that has the same values. */
  key: readonly ColumnName[];
  /**
   * For rows that only make sense together, such as the bands of one fare table: publishing any
   * row of a set that agrees in these columns withdraws the rows of that set which the file lacks.
   */
  set?: readonly ColumnName[];
  /** An instant column that takes the time of publishing when left empty. */
  stamp?: ColumnName;
  /**
   * Turns JSON that is no array into rows, which are then checked like any others.
   * It is given the rows published so far, and throws a Refusal for a file that it cannot read.
   */
  fromForeign?(file: { json: unknown }, published: readonly Row[]): unknown[];
}

/** One sort of record that an editor publishes. It drives the command, the API and the page. */
export interface RecordKind<Row = unknown> extends KindOf<Row, string> {
  /** One flat row of a sheet: text, numbers, booleans, instants, and lists of those. */
  schema: z.ZodObject & z.ZodType<Row>;
}

export function defineKind<Schema extends z.ZodObject>(
  kind: { schema: Schema } & KindOf<
    z.output<Schema>,
    keyof z.output<Schema> & string
  >,
): RecordKind<z.output<Schema>> {
  return kind as RecordKind as RecordKind<z.output<Schema>>;
}

/** A row of any kind. */
export type AnyRow = Readonly<Record<string, unknown>>;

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
