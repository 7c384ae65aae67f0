import type { FilePath } from '@/services/types';

import { DECODE_SAMPLE_RATE, decodeChunks } from './decodeChunks';
import { type Envelope, ENVELOPE_FRAME_MS } from './envelope';
import type { AudioServices, TaskOptions } from './types';

// Each recording and each clip fits in one chunk.
const CHUNK_MS = 60_000;
const SAMPLES_PER_FRAME = (DECODE_SAMPLE_RATE * ENVELOPE_FRAME_MS) / 1000;

/** Raises each of `frames` to the peak of its samples. */
function accumulatePeaks(frames: Envelope, samples: Float32Array): void {
  for (let frameIndex = 0; frameIndex < frames.length; frameIndex++) {
    const endIndex = Math.min((frameIndex + 1) * SAMPLES_PER_FRAME, samples.length);
    // Hermes does not inline Math.abs or Math.max, and this loop runs for each sample.
    let max = frames[frameIndex];
    let min = -max;
    for (let index = frameIndex * SAMPLES_PER_FRAME; index < endIndex; index++) {
      const sample = samples[index];
      if (sample > max) max = sample;
      else if (sample < min) min = sample;
    }
    frames[frameIndex] = Math.max(max, -min);
  }
}

/** Computes the envelope of the first `totalMs` of a draft or a clip. */
export async function computeEnvelope(
  services: AudioServices,
  path: FilePath,
  totalMs: number,
  options: TaskOptions = {},
): Promise<Envelope> {
  const envelope = new Float32Array(Math.ceil(totalMs / ENVELOPE_FRAME_MS));
  const decodeOptions = { ...options, totalMs, chunkMs: CHUNK_MS };
  await decodeChunks(services, path, decodeOptions, ({ range, channels }) => {
    const frames = envelope.subarray(
      range.startMs / ENVELOPE_FRAME_MS,
      Math.ceil(range.endMs / ENVELOPE_FRAME_MS),
    );
    channels.forEach((samples) => accumulatePeaks(frames, samples));
    return 'continue';
  });
  return envelope;
}
