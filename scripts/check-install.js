// Installs the package as an operator would, outside the checkout, and asks it for a route.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startTtrAt } from '../e2e/support/ttr.js';

const NOW = '2027-01-13T08:00:00+09:00';

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=warn'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const SOURCES = {
  tarball(folder) {
    npm('.', 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find(name => name.endsWith('.tgz')),
    );
  },
  git: () => `git+${pathToFileURL('.')}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  const folder = mkdtempSync(join(tmpdir(), 'ttr-install-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', sourceIn(folder));
  const backend = await startTtrAt(join(folder, 'node_modules/.bin/ttr'), [
    'stand-in',
    '--now',
    NOW,
  ]);
  try {
    const page = await fetch(backend.url);
    assert.match(await page.text(), /<script[^>]+\/app\/assets\//);
    const { routes } = await backend.get(
      '/routes?from=sample:nakano&to=sample:tokyo',
    );
    assert.notEqual(routes.length, 0);
    console.log(
      `Installed from ${name}: serves the app and ${routes.length} routes.`,
    );
  } finally {
    await backend.stop();
    rmSync(folder, { recursive: true });
  }
}
