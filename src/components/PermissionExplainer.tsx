import type { ReactNode } from 'react';

import { useMessageAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import type { Message, PermissionName } from '@/services/types';
import type { IconName } from '@/theme/icons';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';

const EXPLANATIONS: Record<PermissionName, Message & { badge: IconName }> = {
  microphone: {
    title: 'Microphone is off',
    body: 'Allow the microphone in Settings to record meows. Recordings stay on this phone.',
    badge: 'microphoneOff',
  },
  camera: {
    title: 'Camera is off',
    body: 'Allow the camera in Settings to take a photo of your cat. It stays on this phone.',
    badge: 'camera',
  },
  library: {
    title: 'Photo library is off',
    body: 'Allow photo access in Settings to choose from your library. What you choose stays on this phone.',
    badge: 'library',
  },
};

type Props = {
  permission: PermissionName;
  /** Called when the user returns from Settings with the permission granted. */
  onGranted: () => void;
  children?: ReactNode;
};

export function PermissionExplainer({ permission, onGranted, children }: Props): ReactNode {
  const { permissions } = useServices();
  const recheck = useTask();
  const settings = useTask();
  const explanation = EXPLANATIONS[permission];
  useMessageAnnouncement(explanation);

  useAppStateChange((isActive) => {
    if (!isActive) return;
    void recheck.runTask(async () => {
      if (await permissions.isGranted(permission)) onGranted();
    });
  });

  return (
    <EmptyState {...explanation}>
      <ErrorNotice message={settings.errorMessage ?? recheck.errorMessage} />
      <Button
        label="Open Settings"
        onPress={() => settings.runTask(() => permissions.openSettings())}
      />
      {children}
    </EmptyState>
  );
}
