import { AppError } from '@/domain/AppError';
import { MAX_VIDEO_MS, MIN_CLIP_MS } from '@/domain/limits';
import type { FilePath } from '@/services/types';

import { type AacTrack, withAacTrack } from './aacTrack';
import { decodeChunks } from './decodeChunks';
import { mapReadErrors } from './mapReadErrors';
import { getStepOptions } from './task';
import type { AudioServices, TaskOptions } from './types';
import { deleteOnFailure, writeAudioRange } from './writeAudioRange';

export type ExtractedAudio = {
  totalMs: number;
  /** When the video was filmed, or null when the file has no plausible date. */
  createdAt: Date | null;
};

// A camera whose clock was never set writes 1904, 1970 or 2000.
const MIN_CREATION_TIME = Date.UTC(2001, 0, 1);
// The rest is the check for sound, which ends in the first chunk unless that is silent.
const COPY_PROGRESS_FRACTION = 0.9;
const SOUND_CHECK_CHUNK_MS = 5000;

function assertDurationInLimits(totalMs: number): void {
  if (totalMs < MIN_CLIP_MS) {
    throw new AppError('too_short', `totalMs (${totalMs}) is below ${MIN_CLIP_MS}`);
  }
  if (totalMs > MAX_VIDEO_MS) {
    throw new AppError('video_too_long', `totalMs (${totalMs}) exceeds ${MAX_VIDEO_MS}`);
  }
}

function isPlausibleDate(date: Date | null | undefined): boolean {
  return !!date && date.getTime() >= MIN_CREATION_TIME && date.getTime() <= Date.now();
}

async function readCreationDate({ path, input }: AacTrack): Promise<Date | null> {
  const { date, creationTime } = await mapReadErrors(path, () => input.getMetadataTags());
  // An export from the photo library keeps `date`, and sets `creationTime` to the time of export.
  return [date, creationTime].find(isPlausibleDate) ?? null;
}

async function assertHasSound(
  services: AudioServices,
  path: FilePath,
  totalMs: number,
  options: TaskOptions,
): Promise<void> {
  let hasSound = false;
  const decodeOptions = { ...options, totalMs, chunkMs: SOUND_CHECK_CHUNK_MS };
  await decodeChunks(services, path, decodeOptions, ({ channels }) => {
    hasSound = channels.some((samples) => samples.some((sample) => sample !== 0));
    return hasSound ? 'stop' : 'continue';
  });
  if (!hasSound) throw new AppError('no_sound', `Each sample of ${path} is zero`);
}

/**
 * Streams the first AAC track of a video into an `.m4a` at `outputPath`. Rejects with the file
 * system's error when a write fails, and otherwise with an AppError.
 */
export function extractAudio(
  services: AudioServices,
  videoPath: FilePath,
  outputPath: FilePath,
  options: TaskOptions = {},
): Promise<ExtractedAudio> {
  const { fileSystem } = services;
  const copyOptions = getStepOptions(options, 0, COPY_PROGRESS_FRACTION);
  const checkOptions = getStepOptions(options, COPY_PROGRESS_FRACTION, 1);
  return deleteOnFailure(fileSystem, outputPath, async () => {
    const audio = await withAacTrack(fileSystem, videoPath, async (track) => {
      const { totalMs } = track;
      assertDurationInLimits(totalMs);
      const range = { startMs: 0, endMs: totalMs };
      await writeAudioRange(fileSystem, track, range, outputPath, copyOptions);
      return { totalMs, createdAt: await readCreationDate(track) };
    });
    await assertHasSound(services, outputPath, audio.totalMs, checkOptions);
    options.onProgress?.(1);
    return audio;
  });
}
