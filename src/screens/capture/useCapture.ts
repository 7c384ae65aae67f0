import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createRecordingDraft } from '@/actions/drafts';
import { importVideo } from '@/actions/importVideo';
import { hasErrorCode } from '@/domain/AppError';
import { MAX_RECORDING_MS } from '@/domain/limits';
import type { AudioSource, Draft } from '@/domain/types';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { recordAudio, type RecordedAudio } from '@/recording/recordAudio';
import type { Message, PermissionName } from '@/services/types';
import { useAppDispatch } from '@/store/hooks';
import { DISCARD_DRAFT } from '@/utils/confirmations';
import { getErrorMessage } from '@/utils/errorMessages';
import { playHaptic } from '@/utils/haptics';

import { appendLevel } from './levels';

export type CaptureState =
  | { phase: 'idle' | 'starting' | 'recording' | 'finishing' | 'picking' }
  | { phase: 'importing'; progress: number }
  | { phase: 'denied'; permission: PermissionName }
  | { phase: 'failed'; source: AudioSource; message: Message };

type Capture = {
  state: CaptureState;
  elapsedMs: SharedValue<number>;
  levels: SharedValue<number[]>;
  start: (source: AudioSource) => Promise<void>;
  /** Stores the recording that a failed write left behind, or else records again. */
  retryRecording: () => Promise<void>;
  /** Ends a recording and keeps it, or cancels an import. */
  stop: () => void;
};

const PERMISSIONS: Record<AudioSource, PermissionName> = { mic: 'microphone', video: 'library' };

/** Runs one capture at a time, from the permission prompt to opening its draft in Trim. */
export function useCapture(): Capture {
  const dispatch = useAppDispatch();
  const { permissions, recorder, mediaPicker, dialogs } = useServices();
  const [state, setState] = useState<CaptureState>({ phase: 'idle' });
  const elapsedMs = useSharedValue(0);
  const levels = useSharedValue<number[]>([]);
  const activeCapture = useRef<AbortController | null>(null);
  const isMounted = useRef(false);
  const isRecording = useRef(false);
  const [unstoredRecording, setUnstoredRecording] = useState<RecordedAudio | null>(null);
  const stop = () => activeCapture.current?.abort();

  const releaseGuard = useLeaveGuard(unstoredRecording !== null, () =>
    dialogs.confirm(DISCARD_DRAFT),
  );

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      stop();
    };
  }, []);

  // In the background the system pauses the recorder, and can erase its audio when it resumes.
  useAppStateChange((isActive) => {
    if (!isActive && isRecording.current) stop();
  });

  const storeRecording = async (recording: RecordedAudio): Promise<Draft> => {
    setState({ phase: 'finishing' });
    try {
      return await dispatch(createRecordingDraft(recording.path, recording.startedAt));
    } catch (error) {
      const isWriteError = hasErrorCode(error, 'disk_full') || hasErrorCode(error, 'write_failed');
      setUnstoredRecording(isWriteError ? recording : null);
      throw error;
    }
  };

  const captureMicrophone = async (signal: AbortSignal): Promise<Draft> => {
    elapsedMs.set(0);
    levels.set([]);
    const recording = await recordAudio(recorder, {
      signal,
      onStart: () => {
        isRecording.current = true;
        // The app can leave the foreground while the recorder starts.
        if (AppState.currentState === 'background') stop();
        setState({ phase: 'recording' });
      },
      onStatus: (status) => {
        elapsedMs.set(Math.min(status.elapsedMs, MAX_RECORDING_MS));
        levels.set(appendLevel(levels.get(), status.levelDb));
      },
    });
    playHaptic('record');
    return storeRecording(recording);
  };

  const captureVideo = async (signal: AbortSignal): Promise<Draft | null> => {
    setState({ phase: 'picking' });
    const path = await mediaPicker.pickVideo();
    if (!path) return null;
    const onProgress = (progress: number) => setState({ phase: 'importing', progress });
    onProgress(0);
    return dispatch(importVideo(path, { signal, onProgress }));
  };

  const runCapture = async (
    source: AudioSource,
    createDraft: (signal: AbortSignal) => Promise<Draft | null>,
  ) => {
    if (activeCapture.current) return;
    activeCapture.current = new AbortController();
    const { signal } = activeCapture.current;
    try {
      const permission = PERMISSIONS[source];
      if (!(await permissions.request(permission)))
        return setState({ phase: 'denied', permission });
      if (signal.aborted) return;
      setState({ phase: 'starting' });
      const draft = await createDraft(signal);
      if (!draft) return setState({ phase: 'idle' });
      releaseGuard();
      if (isMounted.current) router.replace(`/drafts/${draft.id}/trim`);
    } catch (error) {
      const isCancelled = hasErrorCode(error, 'cancelled');
      setState(
        isCancelled
          ? { phase: 'idle' }
          : { phase: 'failed', source, message: getErrorMessage(error) },
      );
    } finally {
      activeCapture.current = null;
      isRecording.current = false;
    }
  };

  const start = async (source: AudioSource) => {
    if (unstoredRecording && !(await dialogs.confirm(DISCARD_DRAFT))) return;
    setUnstoredRecording(null);
    await runCapture(source, source === 'mic' ? captureMicrophone : captureVideo);
  };

  const retryRecording = () =>
    unstoredRecording ? runCapture('mic', () => storeRecording(unstoredRecording)) : start('mic');

  return { state, elapsedMs, levels, start, retryRecording, stop };
}
