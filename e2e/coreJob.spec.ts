import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import os from 'node:os';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import { addCat, chooseLabels, dragHandle, press, recordMeow } from './support/steps';
import { writeWavFile } from './support/writeWavFile';
import { decodeAac, SWEEP } from '../tests/media';

const SAMPLE_RATE = 44_100;
const PACKET_SAMPLE_COUNT = 1024;
const WAV_PATH = path.join(os.tmpdir(), 'cat-meow-diary-sweep.wav');

/** The time in the input at which `samples` sounded, from the sweep's 200 Hz + 300 Hz/s. */
function getSweepSeconds(samples: Float32Array): number {
  const cycleCount = samples.filter(
    (sample, index) => sample >= 0 && samples[index - 1] < 0,
  ).length;
  return ((cycleCount * SAMPLE_RATE) / samples.length - 200) / 300;
}

test.use({ microphoneWavPath: WAV_PATH });

test.beforeAll(() => {
  const samples = Float32Array.from({ length: 30 * SAMPLE_RATE }, (_, index) =>
    SWEEP(index / SAMPLE_RATE, 0),
  );
  return writeWavFile(WAV_PATH, samples, SAMPLE_RATE);
});

test('a recording trimmed to 2.0-5.5 s is stored as that AAC audio and plays after a reload', async ({
  page,
  preview,
}) => {
  const readOnlyFile = async (directory: string) =>
    preview.readFile(`${directory}/${(await preview.listFiles(directory))[0]}`);
  await preview.open();
  await addCat(page, 'Miso');

  await recordMeow(page, 7);
  const [draftSamples] = (await decodeAac(await readOnlyFile('drafts'))).channels;
  await dragHandle(page, 'Start handle', 2000);
  await dragHandle(page, 'End handle', 5500);
  await chooseLabels(page, 'Miso', 'Hungry');
  await page.getByLabel('Scene (optional)').fill('by the bowl');
  await press(page, 'Save');
  await page.getByTestId('entry-row').waitFor();
  await preview.reload();

  await test.step('the entry plays to its end', async () => {
    await expect(page.getByTestId('entry-row')).toHaveAccessibleName(
      /^Miso, Hungry, by the bowl, .*, 3\.5 s$/,
    );
    await press(page, /^Play Miso/);
    await expect(page.getByRole('button', { name: /^Pause Miso/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Play Miso/ })).toBeEnabled();
  });

  const bytes = await readOnlyFile('audio');
  const { channels, sampleRate } = await decodeAac(bytes);
  const [samples] = channels;

  await test.step('the file is 3.5 s of mono AAC at 44.1 kHz', async () => {
    const track = await new Input({
      formats: ALL_FORMATS,
      source: new BufferSource(bytes),
    }).getPrimaryAudioTrack();
    expect([await track?.getCodec(), channels.length, sampleRate]).toEqual(['aac', 1, SAMPLE_RATE]);
    expect(Math.abs(samples.length - 3.5 * SAMPLE_RATE)).toBeLessThanOrEqual(PACKET_SAMPLE_COUNT);
  });

  await test.step('it holds the samples of the recording from 2.0 s', () => {
    const maxError = samples.reduce(
      (max, sample, index) =>
        Math.max(max, Math.abs(sample - draftSamples[2 * SAMPLE_RATE + index])),
      0,
    );
    expect(maxError).toBeLessThan(0.02);
  });

  await test.step("those samples are the microphone's input", () => {
    // Chromium starts playing the input slightly before or after the recorder starts.
    expect(Math.abs(getSweepSeconds(samples) - 3.75)).toBeLessThan(1);
  });
});
