import { Refusal } from './refusal';

const DISK_FULL =
  'The disk is full. Nothing was changed; free some space and try again.';

const EXPLANATIONS: Partial<Record<string, string>> = {
  ENOSPC: DISK_FULL,
  SQLITE_FULL: DISK_FULL,
  SQLITE_IOERR_WRITE:
    'The disk refused a write, and may be full. Nothing was changed.',
  SQLITE_BUSY:
    'Another process is writing to the data folder. Try again when it has finished.',
  SQLITE_NOTADB: 'A database in the data folder is damaged. Restore a backup.',
  SQLITE_CORRUPT: 'A database in the data folder is damaged. Restore a backup.',
  SQLITE_CANTOPEN:
    'The data folder cannot be opened. Check its path and permissions.',
  SQLITE_READONLY: 'The data folder is read-only.',
  EADDRINUSE: 'That port is in use. Choose another with --port.',
  EADDRNOTAVAIL: 'This machine has no such address. Check --host.',
};

/** Faults of the machine that an operator can mend, in words that say how. */
export function explainFailure(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error) || !('code' in error)) return undefined;
  const explanation = EXPLANATIONS[String(error.code)];
  return explanation ? new Refusal('unavailable', explanation, 503) : undefined;
}
