import { isAscii, isUtf8 } from 'node:buffer';
import { TextDecoder } from 'node:util';
import { because, FaultyFile, quote } from './faults';

const NOT_UTF8 = because(
  'The file is not UTF-8 text. If Excel saved it in Shift_JIS, add --encoding shift_jis (over HTTP, ?encoding=shift_jis); otherwise save it as "CSV UTF-8".',
  'UTF-8 のテキストではありません。Excel で保存した CSV は文字コードに Shift_JIS を選ぶか、「CSV UTF-8」形式で保存し直してください。',
);

const IS_UTF8 = because(
  'The file is UTF-8. Leave out --encoding.',
  'このファイルは UTF-8 です。文字コードに UTF-8 を選んでください。',
);

function decoderFor(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new FaultyFile([
      because(
        `There is no encoding ${quote(encoding)}. Try shift_jis, euc-jp or utf-16le.`,
        `${quote(encoding)} という文字コードはありません。`,
      ),
    ]);
  }
}

/** A file's text with plain line ends. Bytes in another encoding are refused, never garbled. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  const decoder = decoderFor(encoding);
  const expectsUtf8 = decoder.encoding === 'utf-8';
  // Much UTF-8 is also valid Shift_JIS, and would read as other characters.
  if (!expectsUtf8 && isUtf8(bytes) && !isAscii(bytes)) {
    throw new FaultyFile([IS_UTF8]);
  }
  try {
    return decoder.decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    const notAsNamed = because(
      `The file is not ${decoder.encoding} text.`,
      `${decoder.encoding} のテキストではありません。`,
    );
    throw new FaultyFile([expectsUtf8 ? NOT_UTF8 : notAsNamed]);
  }
}
