// Does as much of a phone build as needs no SDK: autolinking, codegen, the release bundles and hermesc.
/* eslint-disable @typescript-eslint/no-require-imports -- The app's package is CommonJS, for Metro. */
const { execFileSync } = require('node:child_process');
const { existsSync, mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { dirname, join } = require('node:path');

const APP = join(__dirname, '..');
const BACKEND = 'https://backend.example';
const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

const inPackage = (name, path) =>
  join(dirname(require.resolve(`${name}/package.json`)), path);

const run = (file, ...args) =>
  execFileSync(file, args, {
    cwd: APP,
    env: { ...process.env, TTR_BACKEND: BACKEND },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

const reactNative = (...args) =>
  run(process.execPath, inPackage('react-native', 'cli.js'), ...args);

function check(passed, message) {
  if (!passed) throw new Error(message);
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  check(project.android && project.ios, 'A phone project was not found.');
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    check(platforms.android && platforms.ios, `${name} links on one platform.`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
}

/** The projects reach the workspace's packages by relative paths, which no compiler checks here. */
function checkPackagePaths() {
  for (const [file, base] of [
    ['android/settings.gradle', 'android'],
    ['android/build.gradle', 'android'],
    ['android/app/build.gradle', 'android'],
    ['ios/TrainTimetableRoute.xcodeproj/project.pbxproj', 'ios'],
  ]) {
    const text = readFileSync(join(APP, file), 'utf8');
    for (const [path] of text.matchAll(/(\.\.\/)+node_modules[^"']*/g)) {
      check(existsSync(join(APP, base, path)), `${file}: no ${path}`);
    }
  }
}

function checkPlatform(platform, folder) {
  const generated = join(folder, `${platform}-codegen`);
  reactNative('codegen', '--platform', platform, '--outputPath', generated);
  check(existsSync(generated), `Codegen wrote nothing for ${platform}.`);

  const bundle = join(folder, `${platform}.js`);
  reactNative(
    ...['bundle', '--platform', platform, '--dev', 'false'],
    ...['--entry-file', 'index.js', '--minify', 'false'],
    ...['--bundle-output', bundle, '--assets-dest', folder],
  );
  check(
    readFileSync(bundle, 'utf8').includes(BACKEND),
    `The ${platform} bundle lacks the backend's address.`,
  );

  if (HERMESC) {
    const hermesc = inPackage('hermes-compiler', `hermesc/${HERMESC}`);
    run(hermesc, '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  }
  const compiled = HERMESC ? 'bytecode' : 'no hermesc for this machine';
  console.log(`${platform}: codegen, release bundle, ${compiled}`);
}

const folder = mkdtempSync(join(tmpdir(), 'ttr-phone-'));
try {
  checkAutolinking();
  checkPackagePaths();
  checkPlatform('android', folder);
  checkPlatform('ios', folder);
} finally {
  rmSync(folder, { recursive: true });
}
