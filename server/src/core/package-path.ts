import { fileURLToPath } from 'node:url';

/** False in the bundle that `npm run build` leaves in `dist/`. */
export const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');

const ROOT = new URL(RUNS_FROM_SOURCE ? '../../../' : '../', import.meta.url);

/** A file of the installed package, by its path from the package's root. */
export const packagePath = (path: string): string =>
  fileURLToPath(new URL(path, ROOT));
