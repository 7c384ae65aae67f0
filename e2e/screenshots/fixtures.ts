import path from 'node:path';

import { test as previewTest } from '../support/fixtures';
import { press } from '../support/steps';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_TIME_MS = 450;

type Options = { waitsForAnimations?: boolean };

type Fixtures = {
  /** Writes `screenshots/<width>/<name>-light.png` and `-dark.png`. */
  capture: (name: string, options?: Options) => Promise<void>;
  press: (name: string | RegExp, role?: 'button' | 'radio') => Promise<void>;
};

export const test = previewTest.extend<Fixtures>({
  capture: async ({ page, context }, provide, { project }) => {
    // The insets of a phone with a status bar and, when it is tall, a home indicator.
    const insets = project.name === '320' ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name, { waitsForAnimations = true } = {}) => {
      await page.evaluate(() => document.fonts.ready);
      if (waitsForAnimations) await page.waitForTimeout(ANIMATION_TIME_MS);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        // The app receives the change with the next frame, and renders it before the one after.
        for (let frameIndex = 0; frameIndex < 3; frameIndex++)
          await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.waitForTimeout(150);
        const fileName = `${name}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },

  press: async ({ page }, provide) => {
    await provide((name, role) => press(page, name, role));
  },
});
