import type { Recorder } from '@/services/types';

import { createM4aFile, startAacEncoder } from '../audio/encodeAac';
import { getPeak } from '../audio/waveform';
import { addIncomingCallListener } from '../conditions';
import { openMicrophone } from './microphone';
import type { PreviewFileSystem } from './PreviewFileSystem';

const SAMPLE_RATE = 44_100;
// A block has 128 samples, so the level is the peak of the last 46 ms.
const LEVEL_BLOCK_COUNT = 16;
const SILENCE_DB = -160;

export function createRecorder(fileSystem: PreviewFileSystem): Recorder {
  return {
    async start(maxDurationMs) {
      const encoder = await startAacEncoder(SAMPLE_RATE);
      const controller = new AbortController();
      const blockPeaks: number[] = [];
      let elapsedMs = 0;
      const isRecording = () => !controller.signal.aborted && elapsedMs < maxDurationMs;

      const closeMicrophone = await openMicrophone(SAMPLE_RATE, (block) => {
        if (!isRecording()) return;
        encoder.add(block);
        blockPeaks.push(getPeak(block));
        elapsedMs += (block.length / SAMPLE_RATE) * 1000;
      });
      addIncomingCallListener(() => controller.abort(), controller.signal);

      return {
        getStatus() {
          const peak = Math.max(0, ...blockPeaks.slice(-LEVEL_BLOCK_COUNT));
          const levelDb = Math.max(SILENCE_DB, 20 * Math.log10(peak));
          return { isRecording: isRecording(), elapsedMs, levelDb };
        },
        async stop() {
          controller.abort();
          await closeMicrophone();
          const blob =
            elapsedMs > 0 ? await createM4aFile(await encoder.finish(), elapsedMs) : new Blob();
          return fileSystem.createCacheFile('m4a', blob);
        },
      };
    },
  };
}
