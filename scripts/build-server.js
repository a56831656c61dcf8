import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const workers = readdirSync('server/src', { recursive: true })
  .filter(path => path.endsWith('.worker.ts'))
  .map(path => ({ in: `server/src/${path}`, out: basename(path, '.ts') }));

await build({
  entryPoints: [{ in: 'server/src/main.ts', out: 'ttr' }, ...workers],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // One is native and the other loads its own files, so both stay dependencies.
  external: ['better-sqlite3', 'piscina'],
  // The bundled CommonJS libraries call require.
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as bundleRequire } from 'node:module';
const require = bundleRequire(import.meta.url);`,
  },
  logLevel: 'warning',
});
