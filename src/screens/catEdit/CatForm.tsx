import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { saveCat, type PhotoChange } from '@/actions/cats';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { Separator } from '@/components/Separator';
import { TextField } from '@/components/TextField';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendar';
import type { Cat } from '@/domain/types';
import { MAX_CAT_NAME_LENGTH, validateCatName, validateJoinedDate } from '@/domain/validation';
import { useFocusGuard } from '@/hooks/useFocusGuard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { DISCARD_CHANGES } from '@/utils/confirmations';
import { playHaptic } from '@/utils/haptics';

import { PhotoField } from './PhotoField';

type Props = { cat: Omit<Cat, 'createdAt'> };

export function CatForm({ cat }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigateIfFocused = useFocusGuard();

  const { dialogs } = useServices();
  const { runTask, isPending, errorMessage } = useTask();
  const scrollView = useRef<ScrollView>(null);
  const isNameFocused = useRef(false);
  const [name, setName] = useState(cat.name);
  const [joinedAt, setJoinedAt] = useState(cat.joinedAt);
  const [photo, setPhoto] = useState<PhotoChange>({ type: 'keep' });
  const [isSubmitted, setIsSubmitted] = useState(false);

  const nameError = validateCatName(name);
  const dateError = validateJoinedDate(joinedAt, new Date(), cat.joinedAt);
  const hasChanges = name !== cat.name || joinedAt !== cat.joinedAt || photo.type !== 'keep';
  const releaseGuard = useLeaveGuard(hasChanges, () => dialogs.confirm(DISCARD_CHANGES));

  const handleSave = () => {
    setIsSubmitted(true);
    if (nameError || dateError) return;
    void runTask(async () => {
      await dispatch(saveCat({ id: cat.id, name, joinedAt, photo }));
      playHaptic('save');
      releaseGuard();
      navigateIfFocused(router.back);
    });
  };

  return (
    <Screen
      ref={scrollView}
      // The keyboard shrinks the scroll view, which would hide the name below the photo.
      onLayout={() => isNameFocused.current && scrollView.current?.scrollToEnd()}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button label="Save" isPending={isPending} onPress={handleSave} />
        </>
      }
    >
      <PhotoField cat={{ ...cat, name }} photo={photo} onChange={setPhoto} />
      <Card style={{ gap: spacing.lg }}>
        <TextField
          label="Name"
          value={name}
          error={isSubmitted || name.trim() !== '' ? nameError : null}
          maxCharacterCount={MAX_CAT_NAME_LENGTH}
          placeholder="Your cat's name"
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => (isNameFocused.current = true)}
          onBlur={() => (isNameFocused.current = false)}
          onChangeText={setName}
        />
        <Separator />
        <DateField
          label="Joined"
          mode="date"
          value={parseCalendarDate(joinedAt)}
          onChange={(date) => setJoinedAt(toCalendarDate(date))}
        />
        <FieldError message={dateError} />
      </Card>
    </Screen>
  );
}
