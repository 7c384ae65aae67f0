import { router, Stack } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CaptureButton } from '@/components/CaptureButton';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { PermissionExplainer } from '@/components/PermissionExplainer';
import { Screen } from '@/components/Screen';
import { useMessageAnnouncement } from '@/hooks/useAnnouncement';
import { DOUBLE_TAP_INTERVAL_MS } from '@/utils/doubleTap';
import { playHaptic } from '@/utils/haptics';

import { ImportProgress } from './ImportProgress';
import { RecordingMeter } from './RecordingMeter';
import { useCapture } from './useCapture';

const renderCloseButton = () => (
  <HeaderButtonGroup>
    <HeaderButton label="Close" icon="close" onPress={() => router.back()} />
  </HeaderButtonGroup>
);

export function CaptureScreen({ startsImmediately }: { startsImmediately: boolean }): ReactNode {
  const { state, elapsedMs, levels, start, retryRecording, stop } = useCapture();
  const startTapTime = useRef(0);
  const isRecording = state.phase === 'recording' || state.phase === 'finishing';
  const isImporting = state.phase === 'picking' || state.phase === 'importing';
  useMessageAnnouncement(state.phase === 'failed' ? state.message : null);

  const startRecording = () => {
    startTapTime.current = Date.now();
    playHaptic('record');
    void start('mic');
  };
  const stopRecording = () => {
    if (Date.now() - startTapTime.current >= DOUBLE_TAP_INTERVAL_MS) stop();
  };

  const handleOpen = useEffectEvent(() => {
    if (startsImmediately) startRecording();
  });
  useEffect(() => handleOpen(), []);

  const importButton = (
    <Button
      label="Import from video"
      icon="video"
      variant="neutral"
      onPress={() => start('video')}
    />
  );

  const renderBody = () => {
    switch (state.phase) {
      case 'recording':
      case 'finishing':
        return <RecordingMeter elapsedMs={elapsedMs} levels={levels} />;
      case 'picking':
        return <ImportProgress progress={null} />;
      case 'importing':
        return <ImportProgress progress={state.progress} />;
      case 'denied':
        return (
          <PermissionExplainer
            permission={state.permission}
            onGranted={() => start(state.permission === 'microphone' ? 'mic' : 'video')}
          >
            {state.permission === 'microphone' && importButton}
          </PermissionExplainer>
        );
      case 'failed':
        return (
          <EmptyState {...state.message} badge={state.source === 'mic' ? 'microphone' : 'video'}>
            {state.source === 'mic' && <Button label="Try again" onPress={retryRecording} />}
            {importButton}
          </EmptyState>
        );
      default:
        return (
          <EmptyState
            title="Catch a meow"
            body="Record up to 60 seconds, then keep just the meow."
            expression="meowing"
          >
            {importButton}
          </EmptyState>
        );
    }
  };

  const recordControls = (
    <>
      <AppText variant="secondary" isMuted isCentered aria-hidden>
        {isRecording ? 'Tap to stop' : 'Record'}
      </AppText>
      <CaptureButton
        label={isRecording ? 'Stop recording' : 'Record'}
        elapsedMs={isRecording ? elapsedMs : undefined}
        onPress={isRecording ? stopRecording : startRecording}
      />
    </>
  );
  const cancelButton = (
    <Button
      label="Cancel"
      variant="neutral"
      onPress={state.phase === 'picking' ? () => router.back() : stop}
    />
  );

  return (
    <Screen footer={isImporting ? cancelButton : recordControls}>
      <Stack.Screen options={{ headerLeft: renderCloseButton }} />
      {renderBody()}
    </Screen>
  );
}
