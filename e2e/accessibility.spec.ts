import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { press } from './support/steps';

const MIN_TARGET_SIZE = 44;

/** The visible controls that have no accessible name, or are too small to tap. */
function findInaccessibleControls(page: Page): Promise<string[]> {
  return page
    .locator('[role=button], [role=radio], [role=slider], input:not([type=date], [type=time])')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return !control.ariaLabel || Math.round(Math.min(width, height)) < minSize;
          })
          .map((control) => control.ariaLabel ?? control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

test.use({ viewport: { width: 320, height: 568 } });

test('each control has a name and a target of 44 pt', async ({ page, preview }) => {
  const screenPaths = [
    ['Cats', /^Sir Bartholomew/, /^Wants the window up/, /^(Today|Yesterday) at/, /^Scene/],
    ['Cats', 'Add cat'],
    ['Settings', /^Labels/, 'Add label'],
    ['New meow'],
    [/unfinished meows/, 'Loudest part', 'Next'],
  ];
  for (const buttonNames of screenPaths) {
    await preview.open('stress');
    await page.getByText('2 unfinished meows').waitFor();
    expect(await findInaccessibleControls(page), 'Timeline').toEqual([]);
    for (const name of buttonNames) {
      await press(page, name);
      await page.waitForTimeout(300);
      expect(await findInaccessibleControls(page), `after ${name}`).toEqual([]);
    }
  }
});
