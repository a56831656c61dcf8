import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const tabBar = page => page.getByRole('tablist').last();

export async function openApp(page) {
  await page.goto('/app/');
  await expect(tabBar(page)).toBeVisible();
}

export const goToTab = (page, name) =>
  tabBar(page).getByRole('tab', { name, exact: true }).click();

/** Text on the screen that is in view: those behind it stay mounted. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

const offlineBanner = page => shown(page, /^(Offline|オフライン)( —|$)/);

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
}

const isBackendCall = url => !url.pathname.startsWith('/app/');

export async function goOnline(page) {
  await page.context().unroute(isBackendCall);
  await page.context().setOffline(false);
  await expect(offlineBanner(page)).toHaveCount(0);
}

/** Waits until the phone's records have stopped changing. */
async function recordsSettled(page) {
  const records = () =>
    page.evaluate(async () => {
      const done = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await done(globalThis.indexedDB.open('ttr'));
      const [name] = database.objectStoreNames;
      const all = await done(
        database.transaction(name).objectStore(name).getAll(),
      );
      database.close();
      return JSON.stringify(all);
    });
  let last;
  await expect
    .poll(async () => last === (last = await records()), { intervals: [250] })
    .toBe(true);
}

export async function restart(page) {
  await recordsSettled(page);
  await openApp(page);
}

/** As on a phone, the app's own files are at hand and the backend is not. */
export async function restartOffline(page) {
  await page
    .context()
    .route(isBackendCall, route => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await restart(page);
  await expect(offlineBanner(page)).toBeVisible();
}

/** Call it before `openApp`. */
export async function doubleTextSize(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(serious).toEqual([]);
}
