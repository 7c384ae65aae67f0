import { test } from './fixtures';
import { createVideoFile } from '../../tests/media';
import { pickFile } from '../support/steps';

const FAILING_VIDEOS = [
  ['no-sound', () => createVideoFile({ durationMs: 1000, audioCodecs: [] }), /has no sound/],
  ['too-short', () => createVideoFile({ durationMs: 300 }), /Too short/],
  ['unreadable', async () => new Uint8Array(100), /damaged/],
  [
    'unsupported',
    () => createVideoFile({ durationMs: 1000, audioCodecs: ['pcm-s16'], layout: 'mov' }),
    /sound format/,
  ],
  ['too-long', () => createVideoFile({ durationMs: 61 * 60_000, sampleRate: 8000 }), /too long/],
] as const;

test('import states', async ({ preview, page, press, capture }) => {
  await preview.open('default', '/capture');
  await preview.setCondition('libraryDenied');
  await press('Import from video');
  await capture('capture-library-denied');
  await preview.setCondition('libraryDenied', false);
  await preview.reload();

  const chooser = page.waitForEvent('filechooser');
  await press('Import from video');
  await chooser;
  await capture('import-opening');
  await preview.reload();

  for (const [name, createVideo, message] of FAILING_VIDEOS) {
    await pickFile(page, 'Import from video', await createVideo());
    await page.getByText(message).waitFor();
    await capture(`import-${name}`);
  }

  await pickFile(
    page,
    'Import from video',
    await createVideoFile({ durationMs: 59 * 60_000, sampleRate: 16_000 }),
  );
  await page.getByText('Getting the sound').waitFor();
  await capture('import-progress', { waitsForAnimations: false });
});
