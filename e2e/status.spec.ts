import { expectAccessible, goOffline, goToTab, openApp, shown } from './app.js';
import { CHUO, lineRow, openLine, publish } from './status-page.js';
import { expect, test } from './support/test.js';

const at = time => `2027-01-13T${time}:00+09:00`;
const pill = (page, name) => page.getByRole('radio', { name });

const SUSPENSION = {
  lineIds: [CHUO],
  state: 'suspended',
  cause: '人身事故',
  fromStationId: 'sample:nakano',
  toStationId: 'sample:tokyo',
  expectedResumeAt: at('08:40'),
  altTransferLineIds: ['sample:marunouchi', 'sample:tozai'],
};

test('the list finds lines by trouble, area, kind and name', async ({
  page,
  backend,
}) => {
  await publish(backend, 'x', SUSPENSION);
  await publish(backend, 'y', {
    lineIds: ['sample:marunouchi'],
    state: 'delay',
    cause: '混雑',
    delayMin: 5,
  });
  await openApp(page);
  await goToTab(page, 'Status');
  await expect(lineRow(page, 'Chuo Line (Rapid)')).toContainText(
    /Nakano – Tokyo · back about 08:40.*Suspended/,
  );

  await pill(page, /^Disrupted/).click();
  await expect(pill(page, /^Disrupted/)).toContainText('2');
  await expect(lineRow(page, 'Marunouchi Line')).toContainText(
    'Crowding · up to 5 min',
  );
  await expect(lineRow(page, 'Yamanote Line')).toHaveCount(0);

  await pill(page, /^Private & subway/).click();
  await expect(shown(page, /^1 of \d+ affected$/)).toBeVisible();
  await expect(lineRow(page, 'Ginza Line')).toContainText(
    'No delay of 15 min or more',
  );
  await expectAccessible(page);
  await pill(page, 'Monorail').click();
  await expect(lineRow(page, 'Haneda Airport Line')).toBeVisible();
  await expect(lineRow(page, 'Ginza Line')).toHaveCount(0);

  await page.getByRole('searchbox').fill('東北新幹線');
  await expect(lineRow(page, 'Tohoku Shinkansen')).toBeVisible();
  await page.getByRole('searchbox').fill('zzz');
  await expect(shown(page, 'No line matches “zzz”')).toBeVisible();
});

test('a line’s page tells the whole story, and warns the line beyond', async ({
  page,
  backend,
}) => {
  await publish(backend, 'x', {
    lineIds: [CHUO],
    state: 'delay',
    delayMin: 10,
  });
  await publish(backend, 'x', SUSPENSION);
  await openApp(page);
  await openLine(page, 'Ome Line');
  await expect(shown(page, /delays may spread here/)).toBeVisible();
  await lineRow(page, 'Chuo Line (Rapid)').click();

  await expect(
    shown(page, 'Accident involving a person', { exact: true }),
  ).toBeVisible();
  await expect(shown(page, 'About 08:40', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Affected section: Nakano to Tokyo' }),
  ).toBeVisible();
  await expect(lineRow(page, 'Tozai Line')).toContainText('Normal');
  await expect(shown(page, /stored balance aren’t covered/)).toBeVisible();
  await expect(
    shown(page, 'Trains are delayed by up to 10 min.'),
  ).toBeVisible();
  await expectAccessible(page);

  await goOffline(page);
  await expect(shown(page, 'About 08:40', { exact: true })).toBeVisible();
});

test('a silent feed is never shown as Normal', async ({ page, backend }) => {
  await backend.call('PUT', '/stand-in/feed', { running: false });
  await backend.call('POST', '/stand-in/clock', { advanceSeconds: 660 });
  await openApp(page);
  await goToTab(page, 'Status');
  await expect(lineRow(page, 'Yamanote Line')).toContainText(
    /Last heard from at 08:0\d.*No recent news/,
  );
});

test('the disruption display shows the published map, and is calm without one', async ({
  page,
  backend,
}) => {
  const board = await backend.get('/disruption-board');
  await openApp(page);
  await goToTab(page, 'Status');
  await lineRow(page, 'Disruption display').click();
  await expect(
    page.getByRole('img', { name: 'Map of the disrupted lines' }),
  ).toBeVisible();
  await expect(shown(page, /^Published .*\d\d:\d\d/)).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Alternative transfer' }),
  ).toBeVisible();
  await expectAccessible(page);

  await backend.call('PUT', '/admin/records/disruption-boards', [
    { ...board, expiresAt: at('07:59') },
  ]);
  await openApp(page);
  await goToTab(page, 'Status');
  await lineRow(page, 'Disruption display').click();
  await expect(shown(page, 'Nothing on display')).toBeVisible();
});
