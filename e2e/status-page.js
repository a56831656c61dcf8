import { expect } from '@playwright/test';
import { goToTab } from './app.js';

export const CHUO = 'sample:chuo-rapid';

export const publish = (backend, id, incident) =>
  backend.call('PUT', `/admin/incidents/${id}`, incident);

export const lineRow = (page, name) =>
  page.getByRole('button').filter({ hasText: name });

export async function openLine(page, name) {
  await goToTab(page, 'Status');
  await page.getByRole('searchbox').fill(name);
  await lineRow(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
