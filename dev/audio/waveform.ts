import { normalizePeaks } from '@/audio/envelope';
import { WAVEFORM_PEAK_COUNT } from '@/domain/limits';

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function getWaveform(samples: Float32Array): number[] {
  const bucketSize = samples.length / WAVEFORM_PEAK_COUNT;
  return normalizePeaks(
    Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) =>
      getPeak(samples.subarray(index * bucketSize, (index + 1) * bucketSize)),
    ),
  );
}
