import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { LOAD_TIMEOUT_MS } from './support/PreviewPage';

async function addCat(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Add cat' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).not.toHaveURL(/\/cats\/new/);
}

test('opens as a fresh install by default', async ({ page, preview }) => {
  await preview.open();

  await expect(page.getByText('Add your first cat')).toBeVisible();
});

test('opens the sample scenario with its entries', async ({ page, preview }) => {
  await preview.open('sample');

  await expect(page.getByText('at the balcony door')).toBeVisible();
});

test('stores an audio file for each entry of the large scenario', async ({ preview }) => {
  await preview.open('large');

  expect(await preview.listFiles('audio')).toHaveLength(20_000);
});

test('marks one entry of the stress scenario as missing its audio', async ({ page, preview }) => {
  await preview.open('stress');

  await expect(page.getByText('Audio missing')).toHaveCount(1);
});

test('offers to delete all data in the unreadable scenario', async ({ page, preview }) => {
  await preview.open('unreadable');

  await expect(page.getByText('Delete all data')).toBeVisible();
});

test('keeps the scenario after navigation and a reload', async ({ page, preview }) => {
  await preview.open('sample');
  await page.getByRole('button', { name: 'Cats', exact: true }).click();
  await expect(page).toHaveURL('/cats');

  await preview.reload();

  await expect(page.getByText('28 entries')).toBeVisible();
});

test('keeps the default diary when another scenario opens', async ({ page, preview }) => {
  await preview.open();
  await addCat(page, 'Pepper');

  await preview.open('sample');
  await preview.open('default', '/cats');

  await expect(page.getByText('Pepper').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Miso')).toHaveCount(0);
});

test('discards changes on reset', async ({ page, preview }) => {
  await preview.open();
  await addCat(page, 'Pepper');

  await preview.reset();

  await expect(page.getByText('Add your first cat')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('switches the scenario from the controls', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('radio', { name: 'Sample' }).click();

    const sampleScene = page.frameLocator('iframe').getByText('at the balcony door');
    await expect(sampleScene).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
  });
});
