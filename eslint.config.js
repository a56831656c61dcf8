import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

const MAY_IMPORT = {
  contract: [],
  planner: ['contract'],
  server: ['contract', 'planner'],
  app: ['contract'],
  editor: ['contract'],
};

const workspaceZones = Object.entries(MAY_IMPORT).map(([name, allowed]) => ({
  target: `${name}/src`,
  from: Object.keys(MAY_IMPORT).filter(
    other => other !== name && !allowed.includes(other),
  ),
  message: `${name} may import ${allowed.join(' and ') || 'nothing of ours'}.`,
}));

const foldersIn = path =>
  readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

/** Sibling folders meet at their index.ts. */
const meetAtIndex = (parent, folders) =>
  folders.map(folder => ({
    target: foldersIn(parent)
      .filter(other => other !== folder)
      .map(other => `${parent}/${other}`),
    from: `${parent}/${folder}`,
    except: ['./index.ts'],
    message: `Import ${folder} through its index.ts.`,
  }));

const SERVER_PLUMBING = ['core', 'http', 'storage', 'formats'];
const serverFeatures = foldersIn('server/src').filter(
  folder => !SERVER_PLUMBING.includes(folder),
);

const layerZones = [
  ...meetAtIndex('app/src/modules', foldersIn('app/src/modules')),
  ...meetAtIndex('server/src', serverFeatures),
  {
    target: ['app/src/config', 'app/src/core', 'app/src/shared'],
    from: 'app/src/modules',
    message: 'config, core and shared know no module.',
  },
  {
    target: SERVER_PLUMBING.map(folder => `server/src/${folder}`),
    from: serverFeatures.map(folder => `server/src/${folder}`),
    message: 'Plumbing knows no feature.',
  },
];

export default ts.config(
  { ignores: ['**/dist', '**/build', 'app/android', 'app/ios'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    files: ['*/src/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: TESTS,
    extends: [ts.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // An alias such as Seconds says more than the default that it equals.
      '@typescript-eslint/no-unnecessary-type-arguments': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*/src/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-cycle': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...layerZones],
        },
      ],
    },
  },
  {
    files: ['planner/src/**', 'contract/src/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as input.' },
      ],
    },
  },
  {
    files: ['app/src/**', 'contract/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'Segmenter' },
        ].map(member => ({ ...member, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'editor/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro, Babel and Jest load CommonJS.
    files: ['app/*.js', 'app/test/**', 'app/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
