import {
  expectAccessible,
  goOnline,
  openApp,
  restartOffline,
  shown,
} from './app.js';
import { button, routeCards, search } from './route-screens.js';
import { expect, test } from './support/test.js';

const throughRoute = page =>
  button(page, /0 transfers.*At Shibuya, stay on board/).first();

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await search(page, 'Futako-tamagawa', 'Jimbocho');
  await throughRoute(page).click();
});

test('known fault: a screen reader hears to stay on board', async ({
  page,
}) => {
  await expect(shown(page, 'Shibuya · stay on board')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(throughRoute(page)).toHaveAccessibleName(
    /continues as Hanzomon Line to Jimbocho/,
  );
});

test('acceptance check 10: offline saved route', async ({ page }) => {
  await button(page, 'Save route').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('To work');
  await button(page, 'Save').click();

  await restartOffline(page);
  await button(page, /^To work/).click();
  await expect(
    shown(page, /^Offline — showing saved data from 08:0\d$/),
  ).toBeVisible();
  await expect(shown(page, 'Shibuya · stay on board')).toBeVisible();
  await expect(shown(page, 'On time')).toHaveCount(0);

  await goOnline(page);
  await button(page, 'Search for now').click();
  await expect(routeCards(page).first()).toBeVisible();
});

test('a leg lists its stops and leads to its train', async ({ page }) => {
  await button(page, /^\d+ stops/)
    .last()
    .click();
  await expect(shown(page, 'Nagatacho')).toBeVisible();

  await button(page, 'Where is this train?').last().click();
  await expect(
    page.getByRole('heading', { name: 'Hanzomon Line' }),
  ).toBeVisible();
});

test.describe('with the clipboard and notifications allowed', () => {
  test.use({
    permissions: ['clipboard-read', 'clipboard-write', 'notifications'],
  });

  test('a route is shared as text, and its lines are watched', async ({
    page,
  }) => {
    await button(page, 'Share').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/^Futako-tamagawa → Jimbocho\n.*Shibuya · stay on board/is);

    await button(page, 'Watch lines').click();
    await button(page, 'Watching').click();
    await expect(
      page.getByRole('switch', { name: /Hanzomon Line/ }),
    ).toBeChecked();
  });
});
