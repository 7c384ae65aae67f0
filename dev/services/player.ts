import type { Player, PlayerEvent } from '@/services/types';

import { addIncomingCallListener } from '../conditions';
import type { PreviewFileSystem } from './PreviewFileSystem';

const PROGRESS_INTERVAL_MS = 50;

export function createPlayer(fileSystem: PreviewFileSystem): Player {
  return {
    play(path, startMs, onEvent) {
      const audio = new Audio();
      const controller = new AbortController();
      const progressTimer = setInterval(
        () => onEvent({ type: 'progress', positionMs: audio.currentTime * 1000 }),
        PROGRESS_INTERVAL_MS,
      );

      function release(): void {
        controller.abort();
        clearInterval(progressTimer);
        audio.pause();
      }

      function finishPlayback(event: PlayerEvent): void {
        if (controller.signal.aborted) return;
        release();
        onEvent(event);
      }

      async function startPlayback(): Promise<void> {
        audio.src = fileSystem.getObjectUrl(path);
        audio.currentTime = startMs / 1000;
        await audio.play();
      }

      audio.onended = () => finishPlayback({ type: 'ended' });
      audio.onerror = () => finishPlayback({ type: 'failed', error: audio.error });
      addIncomingCallListener(() => finishPlayback({ type: 'interrupted' }), controller.signal);
      startPlayback().catch((error: unknown) => finishPlayback({ type: 'failed', error }));
      return release;
    },
  };
}
