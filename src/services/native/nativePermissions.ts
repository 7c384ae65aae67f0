import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { Permissions } from '../types';

const PERMISSION_METHODS = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  library: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

export const nativePermissions: Permissions = {
  isGranted: async (name) => (await PERMISSION_METHODS[name].get()).granted,
  // On Android a request pauses the activity, and so changes AppState, even when already granted.
  request: async (name) =>
    (await nativePermissions.isGranted(name)) || (await PERMISSION_METHODS[name].request()).granted,
  openSettings,
};
