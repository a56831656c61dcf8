import { expectAccessible, goOffline, openApp, restart, shown } from './app.js';
import {
  button,
  pickEnds,
  pickStation,
  pickTime,
  routeCards,
  search,
  spokenRoutes,
} from './route-screens.js';
import { expect, test } from './support/test.js';

function watchSearches(page) {
  const searches = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/routes') searches.push(Object.fromEntries(searchParams));
  });
  return searches;
}

test('acceptance check 2: invalid route search', async ({ page }) => {
  const searches = watchSearches(page);
  await openApp(page);
  await expect(shown(page, 'Recent searches')).toHaveCount(0);

  await search(page, 'Tokyo', 'Tokyo');
  const fault = page.getByRole('alert');
  await expect(fault).toContainText('From and To must be different.');
  await expectAccessible(page);

  await pickStation(page, 'From', 'Nakano');
  await expect(fault).toHaveCount(0);

  await pickTime(page, '2027-03-15', '08:00');
  await button(page, 'Search').click();
  await expect(fault).toContainText('from yesterday to 60 days ahead');
  await button(page, 'Now').click();

  for (const mode of await page.getByRole('checkbox').all()) await mode.click();
  await button(page, 'Search').click();
  await expect(fault).toContainText('at least one way to travel');
  expect(searches).toEqual([]);
});

test('the form and its options reach the backend, and one tap repeats the trip', async ({
  page,
}) => {
  const searches = watchSearches(page);
  await openApp(page);
  await pickEnds(page, 'Tokyo', 'Nakano');
  await button(page, 'Swap From and To').click();
  await pickStation(page, 'Add via', 'Iidabashi');
  await page.getByRole('radio', { name: 'Last' }).click();
  await page.getByRole('checkbox', { name: 'Air' }).click();
  await button(page, 'Options').click();
  await page.getByRole('radio', { name: 'Slow' }).click();
  await page.getByRole('switch', { name: 'Avoid Shinkansen' }).click();
  await button(page, 'Done').click();
  await button(page, 'Search').click();
  await expect(routeCards(page).first()).toBeVisible();

  const trip = {
    from: 'sample:nakano',
    to: 'sample:tokyo',
    via: 'sample:iidabashi',
    modes: 'rail,bus,bike',
    walkPace: 'slow',
    avoidHighSpeed: 'true',
  };
  expect(searches).toMatchObject([{ ...trip, timeMode: 'last' }]);

  await restart(page);
  await button(page, /^Nakano → Tokyo/).click();
  await expect(routeCards(page).first()).toBeVisible();
  expect(searches.at(-1)).toMatchObject({ ...trip, timeMode: 'depart' });

  await button(page, 'Back').click();
  await goOffline(page);
  await expect(button(page, 'Search')).toBeDisabled();
  await button(page, 'Clear all').click();
  await button(page.getByRole('dialog'), 'Clear all').click();
  await expect(shown(page, 'Recent searches')).toHaveCount(0);
});

test.describe('with the location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 35.7085, longitude: 139.6635 },
  });

  test('a search from the current location starts with getting to the station', async ({
    page,
  }) => {
    await openApp(page);
    await button(page, /^From/).click();
    await button(page, 'Current location').click();
    await pickStation(page, 'To', 'Tokyo');
    await button(page, 'Search').click();

    await expect(
      page.getByRole('heading', { name: 'Current location → Tokyo' }),
    ).toBeVisible();
    expect((await spokenRoutes(page))[0]).toMatch(/Walk \d+ min to Nakano/);
  });
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('known fault: Friday 08:00 in Japan stays Friday 08:00', async ({
    page,
  }) => {
    const searches = watchSearches(page);
    await openApp(page);
    await pickTime(page, '2027-01-15', '08:00');
    await expect(shown(page, 'Fri 15 Jan 08:00 · Japan time')).toBeVisible();
    await search(page, 'Nakano', 'Tokyo');

    expect((await spokenRoutes(page))[0]).toMatch(/^Depart 08:0\d/);
    await expect(
      shown(page, 'Fri 15 Jan · depart 08:00 · Japan time'),
    ).toBeVisible();
    expect(Date.parse(searches[0].when)).toBe(
      Date.parse('2027-01-15T08:00+09:00'),
    );
  });
});
