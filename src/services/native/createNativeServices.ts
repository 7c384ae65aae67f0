import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { nativeAudioDecoder } from './nativeAudioDecoder';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeMediaPicker } from './nativeMediaPicker';
import { nativePermissions } from './nativePermissions';
import { nativePlayer } from './nativePlayer';
import { nativeRecorder } from './nativeRecorder';

export function createNativeServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    fileSystem: nativeFileSystem,
    recorder: nativeRecorder,
    player: nativePlayer,
    audioDecoder: nativeAudioDecoder,
    mediaPicker: nativeMediaPicker,
    permissions: nativePermissions,
    dialogs: nativeDialogs,
    DatePicker: NativeDatePicker,
    createId: randomUUID,
  };
}
