import { expect } from '@playwright/test';
import { button } from './route-screens.js';
import { EDITOR_TOKEN } from './support/ttr.js';

/** A field of the tab in view: the other tabs stay mounted. */
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page) {
  await page.goto('/editor/');
  await field(page, 'Editor token').fill(EDITOR_TOKEN);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Lines')).toBeVisible();
}

export async function chooseLine(page, label, typed) {
  await page.getByRole('combobox', { name: label, exact: true }).fill(typed);
  await page.keyboard.press('Enter');
}

/** Fills in a suspension of the Chuo Line between Shinjuku and Mitaka. */
export async function draftSuspension(page) {
  await chooseLine(page, 'Lines', 'chuo rapid');
  await field(page, 'From').selectOption({ label: 'Shinjuku' });
  await field(page, 'To').selectOption({ label: 'Mitaka' });
  await field(page, 'Cause').fill('Signal failure');
}
