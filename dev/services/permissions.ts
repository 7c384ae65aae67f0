import type { PermissionName, Permissions } from '@/services/types';

import { isConditionActive, setCondition } from '../conditions';
import { showAlert } from './dialogs';
import { isRealMicrophoneUsed } from './microphone';

const PERMISSION_NAMES: PermissionName[] = ['microphone', 'camera', 'library'];

// The browser shows its own prompt when a recording starts, so "not yet asked" counts as granted.
async function isGranted(name: PermissionName): Promise<boolean> {
  if (isConditionActive(`${name}Denied`)) return false;
  if (name !== 'microphone' || !(await isRealMicrophoneUsed())) return true;
  const { state } = await navigator.permissions.query({ name });
  return state !== 'denied';
}

async function showSettings(): Promise<void> {
  const selectedLabel = await showAlert(
    { title: 'Settings', body: 'A phone opens its Settings app here.' },
    [{ label: 'Not now' }, { label: 'Allow access' }],
  );
  if (selectedLabel === 'Allow access') {
    for (const name of PERMISSION_NAMES) setCondition(`${name}Denied`, false);
  }
  // AppState reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const permissions: Permissions = {
  isGranted,
  request: isGranted,
  // As on a phone, this resolves when Settings opens, not when it closes.
  openSettings: async () => void showSettings(),
};
