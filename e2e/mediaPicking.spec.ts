import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import { addCat, chooseLabels, pickFile, press } from './support/steps';
import { createVideoFile } from '../tests/media';

const PHOTO_PATH = path.resolve(__dirname, '../assets/images/icon.png');

test.beforeEach(({ preview }) => preview.open());

test('check 2: a cat added with a library photo is listed with 0 entries', async ({
  page,
  preview,
}) => {
  await press(page, 'Add cat');
  await pickFile(page, 'Choose from library', await readFile(PHOTO_PATH));
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByLabel('Name').fill('Miso');
  await press(page, 'Save');
  await press(page, 'Cats');

  const card = page.getByRole('button', { name: /^Miso, 0 entries/ });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 512);
  expect(await preview.listFiles('photos')).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('check 6: a video without audio shows a message and creates no draft', async ({
  page,
  preview,
}) => {
  const video = await createVideoFile({ durationMs: 2000, audioCodecs: [] });
  await press(page, 'New meow');

  await pickFile(page, 'Import from video', video);

  await expect(page.getByText('This video has no sound')).toBeVisible();
  expect(await preview.listFiles('drafts')).toEqual([]);
});

test('a video longer than 60 s is saved as its first 60 s, on the day it was filmed', async ({
  page,
}) => {
  const video = await createVideoFile({
    durationMs: 90_000,
    createdAt: new Date(2024, 9, 4, 14, 24),
  });
  await addCat(page, 'Miso');
  await press(page, 'New meow');

  await pickFile(page, 'Import from video', video);
  await chooseLabels(page, 'Miso', 'Greeting');
  await press(page, 'Save');

  await expect(page.getByText('Friday, October 4, 2024')).toBeVisible();
  await expect(page.getByTestId('entry-row')).toContainText('60.0 s');
});
