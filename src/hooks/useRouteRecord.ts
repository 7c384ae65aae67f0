import { useLocalSearchParams } from 'expo-router';

import type { RootState } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';

import { useRetainedValue } from './useRetainedValue';

/** The record whose id is the route parameter `paramName`, or undefined when there is none. */
export function useRouteRecord<T>(
  paramName: string,
  selectRecord: (state: RootState, id: string) => T | undefined,
): T | undefined {
  const id = useLocalSearchParams<Record<string, string>>()[paramName];
  return useRetainedValue(useAppSelector((state) => selectRecord(state, id)));
}
