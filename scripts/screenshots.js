// Takes the README's pictures from the built app. Run `npm run build` first.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { goToTab, openApp } from '../e2e/app.js';
import { button, routeCards, search } from '../e2e/route-screens.js';
import { CHUO, lineRow, publish } from '../e2e/status-page.js';
import { launchOptions } from '../e2e/support/browser.js';
import { RUSH_HOUR } from '../e2e/support/test.js';
import { startTtr } from '../e2e/support/ttr.js';

/** Long enough for fonts to load and a screen to slide in. */
const SETTLE_MS = 1500;

/** Each leads from a fresh app to its screen, and gives what is there once it has loaded. */
const SCENES = {
  async routes(page) {
    await search(page, 'Shinjuku', 'Yokohama');
    return routeCards(page);
  },

  async positions(page) {
    await goToTab(page, 'Positions');
    await page.getByRole('searchbox').fill('Chuo Line (Rapid)');
    await lineRow(page, 'Chuo Line (Rapid)').first().click();
    return page.getByTestId(/^train /);
  },

  async timetable(page) {
    await goToTab(page, 'Stations');
    await page.getByLabel('Station name or number').fill('Shinjuku');
    await button(page, /^Shinjuku 新宿/).click();
    return button(page, /^08:\d\d · /);
  },

  async status(page, backend) {
    await publish(backend, 'signal', {
      lineIds: [CHUO],
      state: 'suspended',
      cause: '信号故障',
      fromStationId: 'sample:nakano',
      toStationId: 'sample:tokyo',
      expectedResumeAt: '2027-01-13T08:40:00+09:00',
    });
    await goToTab(page, 'Status');
    return lineRow(page, 'Suspended');
  },
};

const fileOf = name =>
  fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url));

async function photograph(backend) {
  const browser = await chromium.launch(launchOptions);
  try {
    for (const [name, reach] of Object.entries(SCENES)) {
      const page = await browser.newPage({
        baseURL: backend.url,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Asia/Tokyo',
      });
      await openApp(page);
      await (await reach(page, backend)).first().waitFor();
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: fileOf(name) });
      await page.close();
      console.log(`docs/screenshots/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

const backend = await startTtr(
  'stand-in',
  '--now',
  RUSH_HOUR,
  '--workers',
  '1',
);
try {
  await photograph(backend);
} finally {
  await backend.stop();
}
