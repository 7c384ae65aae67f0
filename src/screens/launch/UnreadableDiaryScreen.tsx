import { useState, type ReactNode } from 'react';

import { loadDiary } from '@/actions/launch';
import { Button } from '@/components/Button';
import type { AppErrorCode } from '@/domain/AppError';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import { getCodeMessage } from '@/utils/errorMessages';

import { FailureLayout } from './FailureLayout';
import { DeleteAllDialog } from '../settings/DeleteAllDialog';

export function UnreadableDiaryScreen({ errorCode }: { errorCode: AppErrorCode }): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { runTask, isPending } = useTask();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <FailureLayout message={getCodeMessage(errorCode)}>
      <Button
        label="Try again"
        isPending={isPending}
        onPress={() => runTask(() => dispatch(loadDiary()))}
      />
      <Button
        label="Delete all data"
        variant="plain"
        color={palette.destructive}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteAllDialog contents="the whole diary" onClose={() => setIsDeleting(false)} />
      )}
    </FailureLayout>
  );
}
