import {
  doubleTextSize,
  expectAccessible,
  goOffline,
  goToTab,
  openApp,
  shown,
} from './app.js';
import { routeCards, search } from './route-screens.js';
import { expect, test } from './support/test.js';

const CHUO = 'sample:chuo-rapid';

const markers = page => page.getByTestId(/^train /);
const markerOf = (page, train) => page.getByTestId(`train ${train.tripId}`);
const trainsOn = (backend, lineId) =>
  backend.get(`/positions?lineId=${lineId}`);
const advance = (backend, advanceSeconds) =>
  backend.call('POST', '/stand-in/clock', { advanceSeconds });
const stopFeed = backend =>
  backend.call('PUT', '/stand-in/feed', { running: false });
const clockOf = instant => instant.slice(11, 16);
const plusMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + (9 * 60 + minutes) * 60_000).toISOString();

async function openLine(page, name) {
  await page.clock.install();
  await openApp(page);
  await goToTab(page, 'Positions');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** Lets the view's 30 seconds pass, and waits for the refresh. */
async function refresh(page) {
  const reply = page.waitForResponse(/\/positions/);
  await page.clock.fastForward(31_000);
  await reply;
}

async function expectNothingCovered(page) {
  const boxesOf = locator =>
    locator.evaluateAll(all =>
      all.map(item => item.getBoundingClientRect().toJSON()),
    );
  const boxes = [
    ...(await boxesOf(markers(page))),
    ...(await boxesOf(page.getByTestId('schematic').getByRole('link'))),
  ];
  const overlap = (a, b) =>
    a.left < b.right - 1 &&
    b.left < a.right - 1 &&
    a.top < b.bottom - 1 &&
    b.top < a.bottom - 1;
  expect(
    boxes.filter((a, i) => boxes.slice(i + 1).some(b => overlap(a, b))),
  ).toEqual([]);
}

test('acceptance check 7: Stale position', async ({ page, backend }) => {
  await openLine(page, 'Chuo Line (Rapid)');
  await expect(markers(page).first()).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );

  await stopFeed(backend);
  const trains = await trainsOn(backend, CHUO);
  await advance(backend, 4 * 60);
  await refresh(page);
  await expect(
    markers(page).filter({ hasText: 'Last updated 08:00' }),
  ).toHaveCount(trains.length);
  await expect(markers(page).first()).toHaveCSS(
    'background-color',
    'rgb(236, 236, 240)',
  );
  await expectAccessible(page);

  await advance(backend, 12 * 60);
  await refresh(page);
  await expect(markers(page)).toHaveCount(0);
  await expect(shown(page, 'No live data.')).toBeVisible();
});

test('acceptance check 8: Delay estimate', async ({ page, backend }) => {
  const train = (await trainsOn(backend, CHUO)).find(
    ({ toRow }) => toRow > 2 && toRow < 12,
  );
  await backend.call('POST', '/admin/positions', [
    { ...train, delayMin: 5, crowding: ['low', 'low', 'high'] },
  ]);
  const { calls } = await backend.get(
    `/trip?tripId=${encodeURIComponent(train.tripId)}`,
  );

  await openLine(page, 'Chuo Line (Rapid)');
  await expect(markerOf(page, train)).toContainText('+5 min');
  await markerOf(page, train).click();

  const downstream = calls.filter(call => call.sequence >= train.nextSequence);
  expect(downstream.length).toBeGreaterThan(1);
  for (const { nameEn, scheduledArr } of downstream) {
    const name = `${nameEn} · ${clockOf(plusMinutes(scheduledArr, 5))} · scheduled ${clockOf(scheduledArr)}`;
    await expect(page.getByRole('link', { name })).toBeAttached();
  }
  await expect(shown(page, 'Seats free: cars 1–2')).toBeVisible();
  await expectAccessible(page);
});

test('known fault: fresh reports, but the train has not moved for 10 minutes', async ({
  page,
  backend,
}) => {
  await stopFeed(backend);
  const train = (await trainsOn(backend, CHUO)).find(
    ({ toRow }) => toRow > 2 && toRow < 12,
  );
  await advance(backend, 10 * 60);
  await backend.call('POST', '/admin/positions', [
    { ...train, observedAt: '2027-01-13T08:10:00+09:00' },
  ]);

  await openLine(page, 'Chuo Line (Rapid)');
  await expect(markerOf(page, train)).toContainText('Held');
  await markerOf(page, train).click();
  await expect(shown(page, 'hasn’t moved since 08:00')).toBeVisible();
  await expect(shown(page, 'or later').first()).toBeVisible();
  await expect(shown(page, /\bin \d+ min|\bDue\b/)).toHaveCount(0);
});

test('refreshes only while visible, and keeps its place', async ({
  page,
  backend,
}) => {
  await openLine(page, 'Yamanote Line');
  const shibuya = page.getByRole('link', { name: 'Shibuya', exact: true });
  await expect(markers(page).first()).toBeAttached();
  await shibuya.evaluate(station => station.scrollIntoView({ block: 'start' }));
  const before = await shibuya.boundingBox();
  await advance(backend, 60);
  await refresh(page);
  await expect(shown(page, 'Live · 08:01')).toBeVisible();
  expect(Math.abs((await shibuya.boundingBox()).y - before.y)).toBeLessThan(2);

  await goToTab(page, 'More');
  await expect(shown(page, 'Card balance')).toBeVisible();
  const asked = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  await page.clock.fastForward(120_000);
  await page.evaluate(() => fetch('/health'));
  expect(asked).not.toContain('/positions');
});

test('draws a suspended section, and keeps the trains when offline', async ({
  page,
  backend,
}) => {
  await backend.call('PUT', '/admin/incidents/x', {
    lineIds: [CHUO],
    state: 'suspended',
    fromStationId: 'sample:kanda',
    toStationId: 'sample:yotsuya',
  });
  await openLine(page, 'Chuo Line (Rapid)');
  await expect(
    page.getByRole('img', { name: /^No service between/ }),
  ).toHaveCount(2);
  await expect(markers(page).first()).toBeAttached();
  await goOffline(page);
  await expect(markers(page).first()).toBeAttached();
});

test('says when the next train sets out, at night', async ({
  page,
  backend,
}) => {
  await backend.call('POST', '/stand-in/clock', {
    now: '2027-01-14T02:45:00+09:00',
  });
  await openLine(page, 'Chuo Line (Rapid)');
  await expect(
    shown(page, /No trains now\. The next one sets out at 0[45]:\d\d/),
  ).toBeVisible();
});

test('nothing is covered at rush hour, on a small phone with large text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await openLine(page, 'Chuo Line (Rapid)');
  await expect(markers(page).first()).toBeAttached();
  await expectNothingCovered(page);
});

test("a partner's line opens its store page", async ({ page, backend }) => {
  const partners = (await backend.get('/lines')).filter(
    line => line.partnerAppUrl,
  );
  expect(new Set(partners.map(line => line.operatorId)).size).toBe(11);
  const [line] = partners;
  await page.addInitScript(() => {
    globalThis.open = url => void (globalThis.opened = url);
  });
  await openApp(page);
  await goToTab(page, 'Positions');
  await expectAccessible(page);
  await page
    .getByRole('textbox')
    .or(page.getByRole('searchbox'))
    .fill(line.nameEn);
  await page
    .getByRole('button', { name: `app for the ${line.nameEn}` })
    .click();
  await expect
    .poll(() => page.evaluate(() => globalThis.opened))
    .toBe(line.playStoreUrl);
});

test('a leg opens the view on its train, or says when it sets out', async ({
  page,
}) => {
  await openApp(page);
  await search(page, 'Shinjuku', 'Mitaka');
  await routeCards(page).first().click();
  await page
    .getByRole('button', { name: 'Where is this train?' })
    .first()
    .click();
  await expect(
    markers(page).and(page.locator('[aria-expanded="true"]')),
  ).toBeInViewport();

  await page.goBack();
  await page.goBack();
  await routeCards(page).last().click();
  await page
    .getByRole('button', { name: 'Where is this train?' })
    .first()
    .click();
  await expect(shown(page, /Sets out from .+ at 08:\d\d/)).toBeVisible();
});
