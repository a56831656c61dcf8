import {
  expectAccessible,
  goOffline,
  goOnline,
  goToTab,
  openApp,
  restart,
  shown,
} from './app.js';
import { CHUO, lineRow, openLine, publish } from './status-page.js';
import { expect, test } from './support/test.js';

const alerts = page => page.getByRole('alert');
const toggle = (page, name) => page.getByRole('switch', { name });
const setLine = (backend, state) =>
  backend.call('PUT', `/stand-in/lines/${CHUO}`, { state });

/** Resolves once the backend has acknowledged settings that pass `check`. */
const settingsSent = (page, check) =>
  page.waitForResponse(
    reply =>
      reply.request().method() === 'PUT' &&
      reply.ok() &&
      check(reply.request().postDataJSON()),
  );

async function watch(page, ...names) {
  const sent = settingsSent(
    page,
    ({ lineIds }) => lineIds.length === names.length,
  );
  for (const name of names) {
    await openLine(page, name);
    await toggle(page, 'Alerts for this line').click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await sent;
}

async function openSettings(page) {
  await goToTab(page, 'More');
  await page.getByRole('button', { name: 'Notification settings' }).click();
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });
  test.beforeEach(({ page }) => openApp(page));

  test('acceptance check 5: status push', async ({ page, backend }) => {
    await watch(page, 'Chuo Line (Rapid)');
    await goToTab(page, 'More');
    await setLine(backend, 'delay');
    await expect(alerts(page)).toHaveText([/Delay: Chuo Line \(Rapid\)/]);
    await expectAccessible(page);

    await alerts(page).getByText('Delay: Chuo').click();
    await expect(
      page.getByRole('heading', { name: 'Chuo Line (Rapid)' }),
    ).toBeVisible();
    await expect(shown(page, /^Trains are delayed/)).toBeVisible();
    await expect(alerts(page)).toHaveCount(0);

    const collected = page.waitForResponse(/\/device\/messages/);
    await restart(page);
    expect(await (await collected).json()).toEqual([]);
  });

  test('acceptance check 6: quiet hours', async ({ page, backend }) => {
    await watch(page, 'Chuo Line (Rapid)');
    await backend.call('POST', '/stand-in/clock', {
      now: '2027-01-13T23:00:00+09:00',
    });
    await openSettings(page);
    const sent = settingsSent(page, ({ quietStart }) => quietStart === '22:00');
    await toggle(page, /^Quiet hours/).click();
    const { authorization } = (await sent).request().headers();

    await setLine(backend, 'suspended');
    const inbox = await page.request.get('/device/messages', {
      headers: { authorization },
    });
    expect(await inbox.json()).toEqual([]);
    await expect(alerts(page)).toHaveCount(0);

    await backend.call('POST', '/stand-in/clock', {
      now: '2027-01-14T06:00:00+09:00',
    });
    await expect(alerts(page)).toHaveText([/Suspended: Chuo/]);
  });

  test('known fault: incidents X and Y, then X changes', async ({
    page,
    backend,
  }) => {
    await watch(page, 'Ginza Line', 'Tozai Line', 'Yamanote Line');
    const x = { lineIds: ['sample:ginza', 'sample:tozai'] };
    await publish(backend, 'x', { ...x, state: 'delay' });
    await expect(alerts(page)).toHaveText([/Delay: Ginza Line and 1 more/]);
    await publish(backend, 'y', {
      lineIds: ['sample:yamanote'],
      state: 'delay',
    });
    await expect(alerts(page)).toHaveCount(2);
    await publish(backend, 'x', { ...x, state: 'suspended' });
    await expect(alerts(page)).toHaveText([
      /Suspended: Ginza/,
      /Delay: Yamanote/,
    ]);
  });

  test('what happened offline arrives on reconnecting, if it is still true', async ({
    page,
    backend,
  }) => {
    await openLine(page, 'Chuo Line (Rapid)');
    await goOffline(page);
    await toggle(page, 'Alerts for this line').click();
    const sent = settingsSent(page, ({ lineIds }) => lineIds.includes(CHUO));
    await goOnline(page);
    await sent;

    await goOffline(page);
    await setLine(backend, 'delay');
    await setLine(backend, 'suspended');
    await goOnline(page);
    await expect(alerts(page)).toHaveText([/Suspended: Chuo/]);
  });

  test('subscriptions head the list, and can be muted, swiped away and cleared', async ({
    page,
  }) => {
    await watch(page, 'Ginza Line', 'Tozai Line', 'Keio Line');
    await restart(page);
    await goToTab(page, 'Status');
    await expect(page.getByRole('heading', { name: 'My lines' })).toBeVisible();
    await expect(lineRow(page, 'Ginza Line')).toBeVisible();

    await openSettings(page);
    await expectAccessible(page);
    const muted = settingsSent(page, ({ lineIds }) => lineIds.length === 2);
    await toggle(page, /Ginza Line/).click();
    await muted;

    const row = await toggle(page, /Tozai Line/).boundingBox();
    await page.mouse.move(row.x + 250, row.y + 20);
    await page.mouse.down();
    await page.mouse.move(row.x + 20, row.y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(toggle(page, /Tozai Line/)).toHaveCount(0);

    await page.getByRole('button', { name: 'Clear all' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Clear all' })
      .click();
    await expect(shown(page, "Subscribe from a line's page")).toBeVisible();
  });
});

test('a denied permission reverts the master switch and points to settings', async ({
  page,
  context,
}) => {
  // Granting a list of permissions denies all others.
  await context.grantPermissions([]);
  await openApp(page);
  await openSettings(page);
  await toggle(page, /^Push notifications/).click();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(toggle(page, /^Push notifications/)).not.toBeChecked();
});
