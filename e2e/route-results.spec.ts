import { expectAccessible, openApp, shown } from './app.js';
import { button, routeCards, search, spokenRoutes } from './route-screens.js';
import { expect, test } from './support/test.js';

const numbersIn = (routes, pattern) =>
  routes.map(route => Number(pattern.exec(route)[1].replace(/\D/g, '')));

const ascending = numbers => [...numbers].sort((a, b) => a - b);

const fillOf = block =>
  block.first().evaluate(node => getComputedStyle(node).backgroundColor);

test('acceptance check 3: route comparison', async ({ page }) => {
  await openApp(page);
  await search(page, 'Shinjuku', 'Sapporo');

  const routes = await spokenRoutes(page);
  expect(routes.length).toBeGreaterThan(2);
  expect(routes.length).toBeLessThanOrEqual(10);
  expect(await fillOf(page.getByTestId('rail-leg'))).not.toBe(
    await fillOf(page.getByTestId('air-leg')),
  );
  await expectAccessible(page);

  for (const [name, measure] of [
    ['Cheapest', /(¥[\d,]+)/],
    ['Fewest transfers', /(\d+) transfer/],
    ['Fastest', /arrive (\d\d:\d\d)/],
  ]) {
    await page.getByRole('radio', { name }).click();
    const sorted = await spokenRoutes(page);
    expect([...sorted].sort()).toEqual([...routes].sort());
    const values = numbersIn(sorted, measure);
    expect(values).toEqual(ascending(values));
  }
});

test('acceptance check 4: disruption badge', async ({ page, backend }) => {
  await backend.call('PUT', '/stand-in/lines/sample:chuo-rapid', {
    state: 'suspended',
  });
  await openApp(page);
  await search(page, 'Nakano', 'Tokyo');

  const blocked = routeCards(page).last();
  await expect(blocked).toHaveAccessibleName(
    /^Not running.*Chuo Line \(Rapid\).*Suspended/,
  );
  await expect(blocked.getByTestId('suspended-badge')).toBeVisible();
  await expect(routeCards(page).first().getByTestId(/badge/)).toHaveCount(0);
  await expect(shown(page, /^Go round/).first()).toBeVisible();
  await expectAccessible(page);
});

test('later routes carry on under an axis that stays in view', async ({
  page,
}) => {
  await openApp(page);
  await search(page, 'Nakano', 'Tokyo');
  const departures = async () =>
    numbersIn(await spokenRoutes(page), /Depart (\S+),/);
  const lastDeparture = Math.max(...(await departures()));

  await button(page, 'Later').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('clock-axis')).toBeInViewport();
  await button(page, 'Later').click();
  await expect
    .poll(async () => Math.min(...(await departures())))
    .toBeGreaterThan(lastDeparture);
});

test('a search that takes ten seconds says so, and can be retried', async ({
  page,
  backend,
}) => {
  await backend.call('PUT', '/stand-in/faults', {
    path: '/routes',
    delayMs: 11_000,
  });
  await openApp(page);
  await search(page, 'Nakano', 'Tokyo');
  await expect(shown(page, 'Search is taking too long')).toBeVisible();

  await backend.call('DELETE', '/stand-in/faults');
  await button(page, 'Retry').click();
  await expect(routeCards(page).first()).toBeVisible();
});

test('a late reply to an earlier search is not shown', async ({ page }) => {
  const held = new Promise(hold => page.route(/\/routes\?.*nakano/, hold));
  await openApp(page);
  await search(page, 'Nakano', 'Tokyo');
  await button(page, 'Back').click();
  await search(page, 'Shibuya', 'Ueno');
  const routes = await spokenRoutes(page);

  const late = page.waitForEvent('requestfinished', request =>
    request.url().includes('nakano'),
  );
  await (await held).continue();
  await late;
  expect(await spokenRoutes(page)).toEqual(routes);
  expect(routes[0]).toContain('from Shibuya');
});

test('late at night it names the last train, and then the first', async ({
  page,
  backend,
}) => {
  await backend.call('POST', '/stand-in/clock', {
    now: '2027-01-13T23:15:00+09:00',
  });
  await openApp(page);
  await search(page, 'Tokyo', 'Nakano');
  await expect(shown(page, /^Last train \d\d:\d\d/).first()).toBeVisible();

  await backend.call('POST', '/stand-in/clock', {
    now: '2027-01-14T01:45:00+09:00',
  });
  await openApp(page);
  await search(page, 'Tokyo', 'Takao');
  await expect(shown(page, 'No more trains today')).toBeVisible();
  await button(page, 'Show the first train').click();
  expect((await spokenRoutes(page))[0]).toMatch(/^Depart 0[45]:/);
});
