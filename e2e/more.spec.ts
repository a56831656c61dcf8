import {
  doubleTextSize,
  expectAccessible,
  goOffline,
  goOnline,
  goToTab,
  openApp,
  restart,
  restartOffline,
  shown,
} from './app.js';
import { expect, test } from './support/test.js';

const WORDS = 'The last train was easy to find. ありがとう 👨‍👩‍👧';

const press = (page, name) => page.getByRole('button', { name }).click();

async function openFromMore(page, row) {
  await goToTab(page, 'More');
  await press(page, row);
}

async function sendFeedback(page, text) {
  await page.getByRole('textbox', { name: 'Your feedback' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('acceptance check 11: offline feedback', async ({ page, backend }) => {
  await openApp(page);
  await openFromMore(page, 'Feedback');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Stations' }).click();
  await sendFeedback(page, WORDS);
  await expect(shown(page, 'sent when the connection returns')).toBeVisible();

  await restartOffline(page);
  await openFromMore(page, 'Feedback');
  await expect(shown(page, WORDS)).toBeVisible();
  expect(await backend.get('/admin/feedback')).toEqual([]);

  await goOnline(page);
  await expect(shown(page, 'Unsent feedback')).toHaveCount(0);
  expect(await backend.get('/admin/feedback')).toMatchObject([
    { category: 'station', text: WORDS, appVersion: expect.any(String) },
  ]);

  await restartOffline(page);
  await openFromMore(page, 'Feedback');
  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(shown(page, 'Unsent feedback')).toHaveCount(0);
});

test('acceptance check 12: no NFC', async ({ page }) => {
  await openApp(page);
  await openFromMore(page, 'Card balance');
  await expect(shown(page, "This phone can't read cards")).toBeVisible();
  await expectAccessible(page);
});

test('feedback is counted as a person would, and stored once although its reply is lost', async ({
  page,
  backend,
}) => {
  await page.route(
    '**/feedback',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await openApp(page);
  await openFromMore(page, 'Feedback');
  await sendFeedback(page, '👨‍👩‍👧'.repeat(9));
  await expect(page.getByRole('alert')).toContainText('10 to 1000 characters');
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Attach app version' }).click();
  await sendFeedback(page, WORDS);
  await expect(shown(page, 'Your feedback has been sent.')).toBeVisible();
  const received = await backend.get('/admin/feedback');
  expect(received.map(({ text, appVersion }) => [text, !!appVersion])).toEqual([
    [WORDS, false],
  ]);
});

test('refused feedback goes back to the rider, and what is typed outlives a restart', async ({
  page,
}) => {
  let attempts = 0;
  await page.route('**/feedback', route => {
    attempts++;
    const error = { code: 'invalid-request', message: 'No.' };
    return route.fulfill({ status: 400, json: { error } });
  });
  await openApp(page);
  await openFromMore(page, 'Feedback');
  await sendFeedback(page, WORDS);
  await press(page, 'Tap to edit');
  await expect(page.getByRole('textbox')).toHaveValue(WORDS);

  await restart(page);
  await openFromMore(page, 'Feedback');
  await expect(page.getByRole('textbox')).toHaveValue(WORDS);
  expect(attempts).toBe(1);
});

test('the chosen language outlives a restart, and the back button goes back', async ({
  page,
}) => {
  await openApp(page);
  await openFromMore(page, 'Language');
  await page.getByRole('radio', { name: '日本語' }).click();
  await restart(page);

  await goToTab(page, 'その他');
  await press(page, 'ライセンス');
  await expect(shown(page, 'react-native-svg')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'その他' })).toBeVisible();
});

test('a malformed reply offers a retry, and the feed then opens offline', async ({
  page,
  backend,
}) => {
  const [{ title, titleEn = title }] = await backend.get('/content');
  await page.route('**/content', route => route.fulfill({ json: [{ id: 1 }] }));
  await page.emulateMedia({ colorScheme: 'dark' });
  await doubleTextSize(page);
  await openApp(page);
  await goToTab(page, 'More');
  await expect(shown(page, 'couldn’t be read')).toBeVisible();

  await page.unroute('**/content');
  await press(page, 'Retry');
  await expect(shown(page, titleEn)).toBeVisible();

  await restartOffline(page);
  await goToTab(page, 'More');
  await expect(shown(page, titleEn)).toBeVisible();
  await expect(
    shown(page, /^Offline — showing saved data from 08:0\d$/),
  ).toBeVisible();
  await expectAccessible(page);
});
