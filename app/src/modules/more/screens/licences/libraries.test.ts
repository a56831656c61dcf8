import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIBRARIES } from './libraries';

const ROOT = join(__dirname, '../../../../../..');

const manifestIn = (...folders) =>
  JSON.parse(
    readFileSync(
      folders
        .map(folder => join(ROOT, folder, 'package.json'))
        .find(existsSync),
    ),
  );

test('every library of the app is listed under its licence', () => {
  const used = ['app', 'contract']
    .flatMap(workspace => Object.keys(manifestIn(workspace).dependencies))
    .filter(name => !name.startsWith('@ttr/'))
    .map(name => [
      name,
      manifestIn(`app/node_modules/${name}`, `node_modules/${name}`).license,
    ]);
  const listed = Object.entries(LIBRARIES).flatMap(([licence, names]) =>
    names.map(name => [name, licence]),
  );
  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(used));
});
