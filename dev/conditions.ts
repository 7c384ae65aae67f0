import type { Condition } from './types';

// The controls and the app's iframe share sessionStorage and the top window.
const INCOMING_CALL_EVENT = 'incomingcall';

export function isConditionActive(condition: Condition): boolean {
  return sessionStorage.getItem(condition) === 'true';
}

export function setCondition(condition: Condition, isActive: boolean): void {
  sessionStorage.setItem(condition, String(isActive));
}

export function assertDiskSpace(): void {
  if (isConditionActive('diskFull')) throw new Error('ENOSPC: No space left on device');
}

export function simulateIncomingCall(): void {
  window.parent.dispatchEvent(new Event(INCOMING_CALL_EVENT));
}

/** Calls `listener` for each incoming call until `signal` aborts. */
export function addIncomingCallListener(listener: () => void, signal: AbortSignal): void {
  window.parent.addEventListener(INCOMING_CALL_EVENT, listener, { signal });
}
