import type { Page } from '@playwright/test';

import type { Condition, ScenarioName } from '../../dev/types';

/** A scenario is generated when it first opens. */
export const LOAD_TIMEOUT_MS = 120_000;

/** The preview's controls, for a narrow window. */
export class PreviewPage {
  constructor(private readonly page: Page) {}

  async open(scenario: ScenarioName = 'default', route = '/'): Promise<void> {
    await this.page.goto(`${route}?scenario=${scenario}`);
    await this.waitUntilLoaded();
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  async reset(): Promise<void> {
    const loadEvent = this.page.waitForEvent('load');
    await this.page.evaluate(() => void window.preview.reset());
    await loadEvent;
    await this.waitUntilLoaded();
  }

  /** Takes effect at once, and lasts across reloads and scenarios. */
  async setCondition(condition: Condition, isActive = true): Promise<void> {
    await this.page.evaluate((args) => window.preview.setCondition(args.condition, args.isActive), {
      condition,
      isActive,
    });
  }

  async simulateIncomingCall(): Promise<void> {
    await this.page.evaluate(() => window.preview.simulateIncomingCall());
  }

  /** `value` is `YYYY-MM-DD` for a date, and `HH:MM` for a time. */
  async fillDatePicker(mode: 'date' | 'time', value: string): Promise<void> {
    await this.page.locator(`input[type=${mode}]`).filter({ visible: true }).fill(value);
  }

  listFiles(directory: string): Promise<string[]> {
    return this.page.evaluate((path) => window.preview.listFiles(path), directory);
  }

  /** `path` is relative to the documents directory. */
  readFile(path: string): Promise<Uint8Array> {
    return this.page.evaluate(
      async (filePath) => new Uint8Array(await window.preview.getFile(filePath).arrayBuffer()),
      path,
    );
  }

  private async waitUntilLoaded(): Promise<void> {
    await this.page.waitForFunction(() => 'preview' in window, null, { timeout: LOAD_TIMEOUT_MS });
  }
}
