import { useState } from 'react';

/** The latest defined `value`, so that a screen keeps showing a deleted record while it closes. */
export function useRetainedValue<T>(value: T | undefined): T | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
