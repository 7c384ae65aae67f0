import type { PermissionName, Permissions } from '@/services/types';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export class FakePermissions implements Permissions {
  /** Set a status to stand for an earlier answer, or for a change in the system settings. */
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'undetermined',
    camera: 'undetermined',
    library: 'undetermined',
  };
  /** The answer to each system prompt. Only an undetermined permission shows one. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** The prompts that were shown, in order. */
  readonly prompts: PermissionName[] = [];
  openSettingsCount = 0;

  async isGranted(name: PermissionName): Promise<boolean> {
    return this.statuses[name] === 'granted';
  }

  async request(name: PermissionName): Promise<boolean> {
    if (this.statuses[name] === 'undetermined') {
      this.prompts.push(name);
      this.statuses[name] = this.promptAnswer;
    }
    return this.isGranted(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
