// Renders the sample network's drawings to server/assets/sample. Run it after changing one.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '../e2e/support/browser.js';
import { disruptionMap } from './drawings/disruption-map.js';
import { floorPlans } from './drawings/floor-plans.js';

const DRAWINGS = { ...floorPlans, 'disruption-map': disruptionMap };
const FOLDER = new URL('../server/assets/sample/', import.meta.url);

function fontFace(weight, cut) {
  const file = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-jp/${cut}/NotoSansJP_${cut}.ttf`,
  );
  return `@font-face { font-family: Noto; font-weight: ${weight};
    src: url(data:font/ttf;base64,${readFileSync(file, 'base64')}) }`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1300, height: 1100 } });
await page.setContent(`<style>${fontFace(400, '400Regular')}${fontFace(700, '700Bold')}
  body { font-family: Noto }</style><main></main>`);
await page.evaluate(
  'Promise.all([...document.fonts].map(font => font.load()))',
);

for (const [name, svg] of Object.entries(DRAWINGS)) {
  await page
    .locator('main')
    .evaluate((main, html) => (main.innerHTML = html), svg);
  const path = fileURLToPath(new URL(`${name}.png`, FOLDER));
  await page.locator('main > svg').screenshot({ path });
}
await browser.close();
