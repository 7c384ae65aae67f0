import type { Services } from '@/services/types';

import { FakeDatePicker } from './FakeDatePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakePermissions } from './FakePermissions';
import { FakePlayer } from './FakePlayer';
import { FakeRecorder } from './FakeRecorder';
import { FaultInjector } from './FaultInjector';
import { nodeAudioDecoder } from '../media/nodeAudioDecoder';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One fake phone. Pass the same object to a new store, after `restartProcess`, to relaunch. */
export function createFakeServices() {
  const faults = new FaultInjector();
  const fileSystem = new FakeFileSystem(faults);
  let idCount = 0;
  const services = {
    keyValueStore: new FakeKeyValueStore(faults),
    fileSystem,
    recorder: new FakeRecorder(fileSystem),
    player: new FakePlayer(fileSystem),
    audioDecoder: nodeAudioDecoder,
    mediaPicker: new FakeMediaPicker(fileSystem),
    permissions: new FakePermissions(),
    dialogs: new FakeDialogs(),
    DatePicker: FakeDatePicker,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  } satisfies Services;

  /** Keeps only what is on disk, and ends every injected fault. */
  function restartProcess(): void {
    faults.reset();
    services.keyValueStore.restartProcess();
    services.recorder.restartProcess();
    services.player.restartProcess();
    services.dialogs.restartProcess();
  }

  return { ...services, faults, restartProcess };
}
