import { WAVEFORM_PEAK_COUNT } from '@/domain/limits';
import type { Clip, TimeRange } from '@/domain/types';
import type { FilePath } from '@/services/types';

import { withAacTrack } from './aacTrack';
import { computeEnvelope } from './computeEnvelope';
import { getPeaks, normalizePeaks } from './envelope';
import type { AudioServices } from './types';
import { deleteOnFailure, writeAudioRange } from './writeAudioRange';

/** Writes `range` of a draft to `outputPath`. The waveform is that of the written file. */
export function trimAudio(
  services: AudioServices,
  inputPath: FilePath,
  outputPath: FilePath,
  range: TimeRange,
): Promise<Clip> {
  const { fileSystem } = services;
  const durationMs = range.endMs - range.startMs;
  return deleteOnFailure(fileSystem, outputPath, async () => {
    await withAacTrack(fileSystem, inputPath, (track) =>
      writeAudioRange(fileSystem, track, range, outputPath),
    );
    const envelope = await computeEnvelope(services, outputPath, durationMs);
    const peaks = getPeaks(envelope, { startMs: 0, endMs: durationMs }, WAVEFORM_PEAK_COUNT);
    return { path: outputPath, durationMs, waveform: normalizePeaks(peaks) };
  });
}
