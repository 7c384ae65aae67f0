import type { Recorder } from '@/services/types';

import { encodeAac, SAMPLE_RATE } from '../audio/encodeAac';
import { getPeak } from '../audio/waveform';
import { addIncomingCallListener } from '../conditions';
import { openMicrophone } from './microphone';
import type { PreviewFileSystem } from './PreviewFileSystem';

const LEVEL_SAMPLE_COUNT = 2048;
const SILENCE_DB = -160;

export function createRecorder(fileSystem: PreviewFileSystem): Recorder {
  return {
    async start(maxDurationMs) {
      const samples = new Float32Array(Math.ceil((maxDurationMs / 1000) * SAMPLE_RATE));
      let sampleCount = 0;
      const controller = new AbortController();
      const isRecording = () => !controller.signal.aborted && sampleCount < samples.length;

      const closeMicrophone = await openMicrophone((block) => {
        if (!isRecording()) return;
        const acceptedSamples = block.subarray(0, samples.length - sampleCount);
        samples.set(acceptedSamples, sampleCount);
        sampleCount += acceptedSamples.length;
      });
      addIncomingCallListener(() => controller.abort(), controller.signal);

      return {
        getStatus() {
          const peak = getPeak(samples.subarray(0, sampleCount).subarray(-LEVEL_SAMPLE_COUNT));
          return {
            isRecording: isRecording(),
            elapsedMs: (sampleCount / SAMPLE_RATE) * 1000,
            levelDb: Math.max(SILENCE_DB, 20 * Math.log10(peak)),
          };
        },
        async stop() {
          controller.abort();
          await closeMicrophone();
          const blob =
            sampleCount > 0
              ? await encodeAac(samples.slice(0, sampleCount), SAMPLE_RATE)
              : new Blob();
          return fileSystem.createCacheFile('m4a', blob);
        },
      };
    },
  };
}
