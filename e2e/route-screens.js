import { expect } from '@playwright/test';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** `field` is From, To or Add via. */
export async function pickStation(page, field, name) {
  await button(page, new RegExp(`^${field}(:|$)`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').or(sheet.getByRole('textbox')).fill(name);
  await button(sheet, new RegExp(`^${name} \\P{ASCII}`, 'iu'))
    .first()
    .click();
  await expect(sheet).toHaveCount(0);
}

export async function pickEnds(page, from, to) {
  await pickStation(page, 'From', from);
  await pickStation(page, 'To', to);
}

export async function pickTime(page, date, time) {
  await button(page, /^Date and time/).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await button(page, 'Done').click();
}

export async function search(page, from, to) {
  await pickEnds(page, from, to);
  await button(page, 'Search').click();
}

const routeList = page => page.getByRole('group', { name: 'Routes' });

export const routeCards = page => routeList(page).getByRole('button');

/** The cards as a screen reader hears them, top to bottom. */
export async function spokenRoutes(page) {
  await expect(routeList(page)).toHaveAttribute('aria-busy', 'false');
  return routeCards(page).evaluateAll(cards =>
    cards.map(card => card.ariaLabel),
  );
}
