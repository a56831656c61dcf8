import { goToTab, openApp, shown } from './app.js';
import { draftSuspension, signIn } from './editor-page.js';
import { button, routeCards, search } from './route-screens.js';
import { lineRow, openLine } from './status-page.js';
import { expect, test } from './support/test.js';

const LINE = 'Chuo Line (Rapid)';

test.use({ permissions: ['notifications'] });

test('an editor publishes a suspension, and a rider’s open app shows it, is notified and routes round it', async ({
  page: rider,
  browser,
  backend,
}) => {
  await openApp(rider);
  await openLine(rider, LINE);
  const watching = rider.waitForResponse(
    reply =>
      reply.request().method() === 'PUT' &&
      reply.request().postDataJSON().lineIds.length > 0,
  );
  await rider.getByRole('switch', { name: 'Alerts for this line' }).click();
  await watching;
  await button(rider, 'Back').click();

  const editor = await browser.newPage({ baseURL: backend.url, locale: 'en' });
  await signIn(editor);
  await draftSuspension(editor);
  await expect(shown(editor, '1 rider will be told')).toBeVisible();
  await button(editor, 'Publish').click();
  await expect(shown(editor, /^Published/)).toBeVisible();
  await editor.close();

  await expect(rider.getByRole('alert')).toContainText(`Suspended: ${LINE}`);
  await expect(lineRow(rider, LINE).last()).toContainText('Suspended');
  await button(rider, 'Dismiss alert').click();

  await goToTab(rider, 'Route');
  await search(rider, 'Nakano', 'Shinjuku');
  await expect(routeCards(rider).last()).toHaveAccessibleName(
    /^Not running.*Chuo Line \(Rapid\)/,
  );
  await expect(routeCards(rider).first()).not.toHaveAccessibleName(
    /Not running|Chuo Line \(Rapid\)/,
  );
});
