import type { Confirmation } from '@/services/types';

import { useServices } from './useServices';
import { useTask } from './useTask';

type RunConfirmedTask = (confirmation: Confirmation, operation: () => Promise<void>) => void;

/** Runs a destructive operation after the user confirms it, and shows a failure in a dialog. */
export function useConfirmedTask(): RunConfirmedTask {
  const { dialogs } = useServices();
  const { runTask } = useTask((message) => dialogs.showMessage(message));
  return (confirmation, operation) =>
    void runTask(async () => {
      if (await dialogs.confirm(confirmation)) await operation();
    });
}
