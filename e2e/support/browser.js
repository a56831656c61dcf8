import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumOnPath = () =>
  NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  ).find(path => existsSync(path));

/** Without a Chromium on PATH, Playwright uses its own. */
export const launchOptions = {
  executablePath: chromiumOnPath(),
  args: ['--disable-gpu', '--disable-quic'],
};
