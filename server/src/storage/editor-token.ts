import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { DataFolder } from './data-folder';

/** `TTR_EDITOR_TOKEN`, or else the folder's own, made on first use. */
export function editorTokenOf({ editorTokenFile }: DataFolder): string {
  const given = process.env.TTR_EDITOR_TOKEN?.trim();
  if (given) return given;
  const kept = existsSync(editorTokenFile)
    ? readFileSync(editorTokenFile, 'utf8').trim()
    : '';
  if (kept) return kept;
  const made = randomBytes(24).toString('hex');
  writeFileSync(editorTokenFile, `${made}\n`, { mode: 0o600 });
  return made;
}
