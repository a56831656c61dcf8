import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { localFile } from '.';
import { startDesk } from '../../test/editor-desk';
import { scratchFolder } from '../../test/scratch';
import { RECORD_KINDS } from '../backend';
import { packagePath } from '../core/package-path';
import { writeSampleGtfs } from '../stand-in/sample/write-gtfs';

const manual = readFileSync(packagePath('docs/records.md'), 'utf8').split('\n');

let desk;
beforeAll(async () => {
  const sample = scratchFolder();
  writeSampleGtfs(sample);
  desk = await startDesk({ feeds: { sample } });
});

describe.each(RECORD_KINDS.map(kind => kind.name))('%s', kind => {
  const collection = () => desk.backend.records.collection(kind);

  it('has an example that publishes, and whose export publishes back unchanged', async () => {
    const example = localFile(packagePath(`examples/records/${kind}.csv`));
    const { added } = await collection().publishFile(example);
    expect(added.length).toBeGreaterThan(0);
    const again = await desk.put(kind, await desk.sheet(kind), '?replace');
    expect(again.json()).toMatchObject({ unchanged: added.length, added: [] });
  });

  it('is in the manual with all its columns', () => {
    const entry = manual.find(line => line.includes(`/${kind}.csv)`));
    for (const { name } of collection().columns) {
      expect(entry).toMatch(new RegExp(`\\b${name}\\b`));
    }
  });
});
