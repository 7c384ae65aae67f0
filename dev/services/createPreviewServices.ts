import type { KeyValueStore, Services } from '@/services/types';

import { audioDecoder } from './audioDecoder';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { createMediaPicker } from './mediaPicker';
import { permissions } from './permissions';
import { createPlayer } from './player';
import type { PreviewFileSystem } from './PreviewFileSystem';
import { createRecorder } from './recorder';

export function createPreviewServices(
  keyValueStore: KeyValueStore,
  fileSystem: PreviewFileSystem,
): Services {
  return {
    keyValueStore,
    fileSystem,
    recorder: createRecorder(fileSystem),
    player: createPlayer(fileSystem),
    audioDecoder,
    mediaPicker: createMediaPicker(fileSystem),
    permissions,
    dialogs,
    DatePicker,
    createId: () => crypto.randomUUID(),
  };
}
