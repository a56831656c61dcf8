import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { startDesk } from '../../test/editor-desk';
import { scratchFolder } from '../../test/scratch';
import { copyDataFolder } from './copy-data-folder';

const edition = number =>
  Array.from({ length: 300 }, (_, i) => ({
    id: `item-${i}`,
    kind: 'news',
    title: `Edition ${number}`,
    url: 'https://example.com/',
  }));

it('copies one whole moment of a service that is being written to', async () => {
  const desk = await startDesk();
  await desk.put('content', edition(0));
  const writing = (async () => {
    for (let number = 1; number <= 20; number++) {
      await desk.put('content', edition(number));
    }
  })();
  const folder = await copyDataFolder(desk.folder, scratchFolder());
  await writing;

  const restored = await startDesk({ folder, feeds: {} });
  const content = await restored.get('/content');
  expect(content).toHaveLength(300);
  expect(new Set(content.map(item => item.title)).size).toBe(1);
  expect(await restored.get('/stations')).toEqual(await desk.get('/stations'));
});

it('leaves a folder at rest untouched, and keeps the token private', async () => {
  const { folder, close } = await startDesk();
  await close();
  writeFileSync(folder.editorTokenFile, 'secret');
  const contents = ({ path }) =>
    readdirSync(path).map(name => [
      name,
      readFileSync(join(path, name), 'base64'),
    ]);
  const before = contents(folder);
  const copy = await copyDataFolder(folder, scratchFolder());
  expect(contents(folder)).toEqual(before);
  expect(contents(copy)).toEqual(before);
  expect(statSync(copy.editorTokenFile).mode & 0o777).toBe(0o600);
});
