import type { Column } from '@ttr/contract';
import { because, decodeText, FaultyFile } from '../formats/sheet';
import { draftOfObjects, type Draft } from './draft';
import { draftOfSheet } from './draft-of-sheet';
import type { AnyRow, RecordKind } from './record-kind';
import type { FileReader } from './references';

export interface RecordFile {
  bytes: Uint8Array;
  /** UTF-8 unless named. */
  encoding?: string;
  readBeside?: FileReader;
}

/** An object, or an array of them. A sheet's title may start with a bracket too. */
const STARTS_AS_JSON = /^\s*(\{|\[\s*[{\]])/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const position = /at position (\d+)/.exec(message)?.[1];
    const before = position && text.slice(0, Number(position));
    throw new FaultyFile([
      {
        line: before ? before.split('\n').length : undefined,
        ...because(
          `The file is not valid JSON: ${message}`,
          `JSON として読めません: ${message}`,
        ),
      },
    ]);
  }
}

export function draftOfFile(
  { bytes, encoding }: RecordFile,
  kind: RecordKind,
  columns: readonly Column[],
  published: readonly AnyRow[],
): Draft {
  const text = decodeText(bytes, encoding);
  if (!STARTS_AS_JSON.test(text)) return draftOfSheet(text, columns);
  const json = parseJson(text);
  if (Array.isArray(json)) return draftOfObjects(json, columns);
  const rows = kind.fromForeign?.({ json }, published) ?? [json];
  return draftOfObjects(rows, columns);
}
