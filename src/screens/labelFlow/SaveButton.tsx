import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '@/utils/doubleTap';

type Props = Pick<ComponentProps<typeof Button>, 'isDisabled' | 'isPending' | 'onPress'>;

/** It replaces Next at the same position, so it starts disabled: a double tap on Next must not save. */
export function SaveButton({ isDisabled, ...props }: Props): ReactNode {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button label="Save" isDisabled={isDisabled || isNew} {...props} />;
}
