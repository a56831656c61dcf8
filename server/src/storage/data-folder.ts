import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Two databases, so that a long import never holds the lock that an incident needs. */
export interface DataFolder {
  path: string;
  /** Imported feeds. Only imports write here. */
  timetableFile: string;
  /** Everything else: records, images, incidents, devices, feedback. */
  serviceFile: string;
  editorTokenFile: string;
}

export const dataFolderAt = (path: string): DataFolder => ({
  path: resolve(path),
  timetableFile: join(path, 'timetable.db'),
  serviceFile: join(path, 'service.db'),
  editorTokenFile: join(path, 'editor-token'),
});

export function createDataFolder(path: string): DataFolder {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  return dataFolderAt(path);
}
