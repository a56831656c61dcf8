import { readFileSync } from 'node:fs';
import { tinyPng } from '../server/test/tiny-png';
import { expectAccessible, shown } from './app.js';
import { chooseLine, draftSuspension, field, signIn } from './editor-page.js';
import { button } from './route-screens.js';
import { expect, test } from './support/test.js';

// The editor's computer need not be in the network's zone.
test.use({
  viewport: { width: 1280, height: 800 },
  timezoneId: 'America/Los_Angeles',
});

const HOSTILE =
  '=<img src=x onerror="document.title=1"><script>document.title=1</script>';

const upload = (page, label, name, content) =>
  field(page, label).setInputFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });

const chuoIncidents = async backend =>
  (await backend.get('/admin/incidents')).filter(({ lineIds }) =>
    lineIds.includes('sample:chuo-rapid'),
  );

const chuoCard = page =>
  page.getByRole('article').filter({ hasText: 'Chuo Line (Rapid)' });

test('the page is behind the token', async ({ page }) => {
  await page.goto('/editor/');
  await field(page, 'Editor token').fill('guess');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not the editor token.',
  );
  await signIn(page);
  await button(page, 'Sign out').click();
  await page.reload();
  await expect(field(page, 'Editor token')).toBeVisible();
});

test('a double click publishes once, and the incident is updated and resolved', async ({
  page,
  backend,
}) => {
  const sent = [];
  page.on(
    'request',
    request => request.method() === 'PUT' && sent.push(request.url()),
  );
  await signIn(page);
  await draftSuspension(page);
  await button(page, 'Add Chuo-Sobu Line (Local)').click();
  await field(page, 'Expected to resume').fill('2027-01-13T08:40');
  const wording = page.getByRole('region', { name: 'What riders will read' });
  await expect(wording).toContainText('信号故障');
  await expect(wording).toContainText('08:40');
  await button(page, 'Publish').dblclick();

  await expect(chuoCard(page)).toContainText('Suspended');
  expect(sent).toHaveLength(1);
  expect(await chuoIncidents(backend)).toMatchObject([
    {
      lineIds: ['sample:chuo-rapid', 'sample:chuo-sobu'],
      fromStationId: 'sample:shinjuku',
      toStationId: 'sample:mitaka',
      expectedResumeAt: '2027-01-13T08:40:00+09:00',
    },
  ]);

  await button(chuoCard(page), 'Update').click();
  await expect(field(page, 'To')).toHaveValue('sample:mitaka');
  await field(page, 'Delay').check();
  await field(page, 'Delay in minutes').fill('20');
  await button(page, 'Publish').click();
  await expect(chuoCard(page)).toContainText('20 min');
  expect(await chuoIncidents(backend)).toMatchObject([
    { state: 'delay', toStationId: 'sample:mitaka' },
  ]);

  await button(chuoCard(page), 'Resolve').click();
  await button(page.getByRole('dialog'), 'Resolve').click();
  await expect(chuoCard(page)).toHaveCount(0);
});

test('a lost reply keeps the form, and sending again adds nothing', async ({
  page,
  backend,
}) => {
  await signIn(page);
  await draftSuspension(page);
  await page.route(
    /\/admin\/incidents\/(?!preview)/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Published. Riders can see it now.')).toBeVisible();
  expect(await chuoIncidents(backend)).toHaveLength(1);
});

test('the disruption display is put up and taken down', async ({
  page,
  backend,
}) => {
  await signIn(page);
  await button(page, 'Display').click();
  await upload(page, 'Map image', 'map.png', 'not a picture');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('not a whole PNG');

  await upload(page, 'Map image', 'map.png', tinyPng());
  await chooseLine(page, 'Alternative-transfer lines', 'tozai');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Published.', { exact: true })).toBeVisible();
  expect(await backend.get('/disruption-board')).toMatchObject({
    altTransferLineIds: ['sample:tozai'],
  });

  await expect(page.getByRole('article').getByRole('img')).toHaveAttribute(
    'alt',
    'Map image',
  );
  await button(page, 'Take down').click();
  await button(page.getByRole('dialog'), 'Take down').click();
  await expect(shown(page, 'No display is on show.')).toBeVisible();
});

test('a sheet is checked, published and withdrawn', async ({
  page,
  backend,
}) => {
  const crowding = async () =>
    (await backend.get('/admin/records/station-crowding')).filter(
      row => row.stationId === 'sample:ome',
    );
  const sheet = level =>
    `station;level;updatedAt\r\n青梅;${level};2027/1/13 7:55\r\n`;
  await signIn(page);
  await button(page, 'Records').click();
  await field(page, 'Kind of record').selectOption('station-crowding');
  await upload(page, 'CSV or JSON file', 'crowds.csv', sheet('many'));
  await expect(page.getByRole('alert')).toContainText(
    'Line 2 · level "many" is not a number.',
  );
  await expect(button(page, 'Publish')).toBeDisabled();

  await upload(page, 'CSV or JSON file', 'crowds.csv', sheet('３'));
  await expect(shown(page, '1 added')).toBeVisible();
  expect(await crowding()).toEqual([]);
  await button(page, 'Publish').click();
  const row = page.getByRole('row').filter({ hasText: 'sample:ome' });
  await expect(row).toBeVisible();
  expect(await crowding()).toMatchObject([{ level: 3 }]);

  await button(row, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(row).toHaveCount(0);
});

test('hostile text stays text, on the page and in the export', async ({
  page,
  backend,
}) => {
  await backend.call('POST', '/feedback', {
    id: 'a',
    category: 'other',
    text: HOSTILE,
  });
  await backend.call('PUT', '/admin/incidents/a', {
    lineIds: ['sample:chuo-rapid'],
    state: 'info',
    messageEn: HOSTILE,
  });
  await signIn(page);
  await expect(chuoCard(page)).toContainText(HOSTILE);
  await button(page, 'Feedback').click();
  await expect(shown(page, HOSTILE, { exact: true })).toBeVisible();
  await expect(page.locator('main script, img[src=x]')).toHaveCount(0);

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const sheet = readFileSync(await (await download).path(), 'utf8');
  expect(sheet).toMatch(/^\ufeffnumber,/);
  expect(sheet).toContain(`,"'=<img`);
});

test('every tab is accessible on a small phone, in Japanese and in the dark', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page);
  await draftSuspension(page);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, '日本語').click();
  for (const tab of ['案内画面', 'データ', 'ご意見', '運行情報']) {
    await button(page, tab).click();
    await expectAccessible(page);
    expect(await page.locator('html').evaluate(root => root.scrollWidth)).toBe(
      320,
    );
  }
  await expect(field(page, '原因')).toHaveValue('Signal failure');
});
