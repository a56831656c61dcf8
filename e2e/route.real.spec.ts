import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { realData } from '../server/test/real-data.js';
import { openApp, shown } from './app.js';
import { routeCards, search, spokenRoutes } from './route-screens.js';
import { expect, RUSH_HOUR, test as base } from './support/test.js';
import { ttr } from './support/ttr.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  command: async ({}, provide) => {
    const data = await mkdtemp(join(tmpdir(), 'ttr-route-'));
    await ttr('import', realData('data/gtfs/tokyo-rail.zip'), '--data', data);
    await provide({ args: ['serve', '--data', data, '--now', RUSH_HOUR] });
    await rm(data, { recursive: true });
  },
});

test('a search of the real Tokyo timetable ends in bars', async ({ page }) => {
  await openApp(page);
  await search(page, 'Futako-tamagawa', 'Otemachi');

  const routes = await spokenRoutes(page);
  expect(routes.length).toBeGreaterThan(3);
  expect(routes[0]).toMatch(/^Depart 08:0\d, arrive 08:[34]\d.*Fare unknown/);
  expect(await page.getByTestId('rail-leg').count()).toBeGreaterThan(
    routes.length,
  );

  await routeCards(page).first().click();
  await expect(shown(page, 'Shibuya · stay on board')).toBeVisible();
  await expect(shown(page, 'Scheduled').first()).toBeVisible();
});
