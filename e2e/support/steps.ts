import { expect, type Page } from '@playwright/test';

import { getLengthMs, getZoomedRange } from '@/domain/selection';
import { TRACK_INSET } from '@/screens/trim/trackGeometry';

export function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).first().click();
}

/** Presses a button that opens the file chooser, and answers it with `bytes`. */
export async function pickFile(page: Page, buttonName: string, bytes: Uint8Array): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  const file = { name: 'picked', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file, { timeout: 60_000 });
}

export async function addCat(page: Page, name: string): Promise<void> {
  await press(page, 'Add cat');
  await page.getByLabel('Name').fill(name);
  await press(page, 'Save');
}

/** From the Timeline to Trim, with a recording of at least `seconds`. */
export async function recordMeow(page: Page, seconds: number): Promise<void> {
  await press(page, 'New meow');
  await press(page, 'Record');
  await expect
    .poll(async () => parseFloat(await page.getByRole('timer').innerText()), {
      timeout: 60_000,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(seconds);
  await press(page, 'Stop recording');
  await page.getByTestId('trim-waveform').waitFor();
}

/** From Trim to the last step of the label flow. */
export async function chooseLabels(
  page: Page,
  catName: string,
  meaningName: string,
): Promise<void> {
  await press(page, 'Next');
  await press(page, catName, 'radio');
  await press(page, 'Next');
  await press(page, meaningName, 'radio');
  await press(page, 'Next');
}

/** Drags a trim handle with the mouse to `targetMs`, which must be within the visible range. */
export async function dragHandle(
  page: Page,
  name: 'Start handle' | 'End handle',
  targetMs: number,
): Promise<void> {
  const parseMs = (text: string | null) => Math.round(Number(text?.match(/[\d.]+/)?.[0]) * 1000);
  const getHandleMs = async (handleName: string) =>
    parseMs(await page.getByRole('slider', { name: handleName }).getAttribute('aria-valuetext'));
  const selection = {
    startMs: await getHandleMs('Start handle'),
    endMs: await getHandleMs('End handle'),
  };
  const totalMs = parseMs(await page.getByText('selected of').innerText());
  const trackWidth =
    (await page.getByTestId('trim-waveform').boundingBox())!.width - 2 * TRACK_INSET;
  const distance =
    ((targetMs - (await getHandleMs(name))) / getLengthMs(getZoomedRange(selection, totalMs))) *
    trackWidth;

  // Hovering waits until the zoom of an earlier drag has ended.
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => getHandleMs(name)).toBe(targetMs);
}
