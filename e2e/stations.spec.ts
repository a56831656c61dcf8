import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  expectAccessible,
  goToTab,
  openApp,
  restartOffline,
  shown,
} from './app.js';
import { expect, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const SHINJUKU = /^Shinjuku 新宿/;
const DEPARTURE = /^08:\d\d · /;

async function search(page, query) {
  await openApp(page);
  await goToTab(page, 'Stations');
  await page.getByLabel('Station name or number').fill(query);
}

async function openShinjuku(page) {
  await search(page, 'しんじゅく');
  await button(page, SHINJUKU).click();
  await expect(button(page, DEPARTURE).first()).toBeVisible();
}

test.describe('with no timetable', () => {
  const data = join(tmpdir(), `ttr-empty-${process.pid}`);
  test.use({ command: { args: ['serve', '--data', data] } });
  test.afterAll(() => rmSync(data, { recursive: true, force: true }));

  test('acceptance check 1: Empty app', async ({ page }) => {
    await openApp(page);
    for (const tab of ['Route', 'Status', 'Positions', 'More', 'Stations']) {
      await goToTab(page, tab);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(
        shown(page, /Sample|Shinjuku|Tokyo|Yamanote|Couldn’t|went wrong/),
      ).toHaveCount(0);
    }
    await expect(shown(page, 'Star a station to keep it here')).toBeVisible();
    await expect(button(page, 'Turn on location')).toBeVisible();
    await page.getByLabel('Station name or number').fill('tokyo');
    await expect(shown(page, 'No stations yet')).toBeVisible();
    await expectAccessible(page);
  });
});

test('acceptance check 9: Full lockers', async ({ page, backend }) => {
  await openShinjuku(page);
  await openTab(page, 'Lockers');
  await expect(shown(page, 'Full', { exact: true })).toHaveCount(1);
  await expect(shown(page, '23 free')).toBeVisible();
  await expect(shown(page, 'May be out of date')).toHaveCount(1);
  const lockers = await backend.get('/lockers?stationId=sample:shinjuku');
  expect(lockers.filter(({ free }) => free === 0)).toHaveLength(1);
  await expectAccessible(page);
});

test('known fault: searching 住吉 lists every station of that name, with its operators and region', async ({
  page,
  backend,
}) => {
  await backend.call('PUT', '/admin/records/stations', [
    { stationId: 'sample:sumiyoshi', region: '東京都', regionEn: 'Tokyo' },
    { stationId: 'sample:sumiyoshi-kobe', region: '兵庫県', regionEn: 'Hyogo' },
  ]);
  await search(page, '住吉');
  await expect(button(page, /^Sumiyoshi 住吉/)).toHaveText([
    /Tokyo · .*Tokyo Metro/,
    /Hyogo · JR West/,
  ]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('known fault: the timetable keeps Japan’s day and hour', async ({
    page,
  }) => {
    await openShinjuku(page);
    await expect(page.getByRole('radio', { name: 'Weekday' })).toBeChecked();
    await expect(button(page, /^07:\d\d · /)).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Earlier trains').click();
    await expect(button(page, /^05:\d\d · /).first()).toBeVisible();
    await button(page, 'Legend').click();
    await expect(page.getByRole('dialog')).toContainText(
      'Wed 13 Jan · Japan time',
    );
  });
});

test('a departure opens its train’s stops, and “From here” the route search', async ({
  page,
}) => {
  await openShinjuku(page);
  await page.getByRole('radio', { name: /Chuo Line/ }).click();
  await page.getByRole('radio', { name: 'For Tokyo' }).click();
  await button(page, DEPARTURE).last().click();
  await expect(shown(page, 'Ochanomizu')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'From here').click();
  await expect(button(page, /From.*Shinjuku/)).toBeVisible();
});

test('platforms and crowding are shown in words and pictures', async ({
  page,
}) => {
  await openShinjuku(page);
  await openTab(page, 'Platforms & exits');
  await expect(
    page.getByRole('img', { name: /A train of 11 cars/ }),
  ).toHaveCount(2);
  await expect(shown(page, 'Step-free access unknown').first()).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Crowding');
  await expect(shown(page, 'Very busy')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Level 4 of 4' })).toBeVisible();
});

test('a tab with nothing published says so', async ({ page }) => {
  await search(page, 'obasute');
  await button(page, /^Obasute/).click();
  for (const [tab, words] of [
    ['Floor plan', 'No floor plan'],
    ['Lockers', 'No locker information'],
    ['Platforms & exits', 'No platform or exit information'],
    ['Crowding', 'No crowding information'],
  ]) {
    await openTab(page, tab);
    await expect(shown(page, words)).toBeVisible();
  }
});

test('a floor plan zooms by double tap and by button, and pans', async ({
  page,
}) => {
  await openShinjuku(page);
  await openTab(page, 'Floor plan');
  const plan = page.getByRole('img', { name: 'Floor plan, 2F' });
  const picture = () => plan.locator('img').boundingBox();
  await plan.dblclick();
  await expect(shown(page, '250%')).toBeVisible();
  await button(page, 'Zoom in').click();
  const frame = await plan.boundingBox();
  await expect
    .poll(async () => (await picture()).width)
    .toBeCloseTo(frame.width * 5, 0);

  const before = await picture();
  await plan.hover();
  await page.mouse.down();
  await page.mouse.move(frame.x + 20, frame.y + 20, { steps: 8 });
  await page.mouse.up();
  await expect
    .poll(async () => (await picture()).x)
    .toBeLessThan(before.x - 50);
  await expectAccessible(page);
});

test('a favourite’s timetable and floor plan open after a restart with no backend', async ({
  page,
}) => {
  await openShinjuku(page);
  const pictures = [];
  page.on(
    'requestfinished',
    request => request.url().includes('/images/') && pictures.push(request),
  );
  await button(page, 'Add to favourites').click();
  await expect.poll(() => pictures.length).toBe(3);

  await restartOffline(page);
  await goToTab(page, 'Stations');
  await expect(button(page, /Scheduled/).first()).toBeVisible();
  await button(page, SHINJUKU).click();
  await expect(
    page
      .getByRole('status')
      .filter({ hasText: /Offline — showing saved data from 08:0\d/ }),
  ).toBeVisible();
  await expect(button(page, DEPARTURE).first()).toBeVisible();
  await openTab(page, 'Floor plan');
  await page.getByRole('radio', { name: 'B1' }).click();
  const picture = page
    .getByRole('img', { name: 'Floor plan, B1' })
    .locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 1200);

  await button(page, 'Back').click();
  await button(page, 'Delete Shinjuku').click();
  await expect(shown(page, 'Star a station to keep it here')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 35.6896, longitude: 139.7006 },
  });

  test('the nearest stations are listed with their distance', async ({
    page,
  }) => {
    await search(page, '');
    await expect(button(page, /\d k?m$/).first()).toHaveAccessibleName(
      SHINJUKU,
    );
  });
});
