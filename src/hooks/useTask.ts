import { useRef, useState } from 'react';

import type { Message } from '@/services/types';
import { getErrorMessage } from '@/utils/errorMessages';

type Task = {
  /** Ignores the call while an earlier one is pending, so that a double tap acts once. */
  runTask: (operation: () => Promise<void>) => Promise<void>;
  isPending: boolean;
  /** The failure of the latest run. */
  errorMessage: Message | null;
};

/** The state of an asynchronous operation that the user starts. */
export function useTask(onError?: (message: Message) => void): Task {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<Message | null>(null);

  const runTask = async (operation: () => Promise<void>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await operation();
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      onError?.(message);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  };

  return { runTask, isPending, errorMessage };
}
