import { subYears } from 'date-fns/subYears';

import { toCalendarDate } from '@/domain/calendar';

import { expect, test } from './support/fixtures';
import { chooseLabels, press, recordMeow } from './support/steps';

test('the Timeline scrolls to a back-dated entry among 20,000', async ({ page, preview }) => {
  await preview.open('large');
  await recordMeow(page, 1);
  await chooseLabels(page, 'Miso', 'Hungry');
  await page.getByLabel('Scene (optional)').fill('two years ago');
  await preview.fillDatePicker('date', toCalendarDate(subYears(new Date(), 2)));

  await press(page, 'Save');

  await expect(page.getByTestId('entry-row').filter({ hasText: 'two years ago' })).toBeInViewport({
    ratio: 1,
  });
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(120);
});
