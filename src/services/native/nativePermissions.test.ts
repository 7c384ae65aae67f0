import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { nativePermissions } from './nativePermissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['camera', getCameraPermissionsAsync, requestCameraPermissionsAsync],
  ['library', getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync],
] as const)('%s', (name, getMethod, requestMethod) => {
  const getPermission = getMethod as jest.Mock;
  const requestPermission = requestMethod as jest.Mock;

  test.each([true, false])('isGranted resolves to %s', async (granted) => {
    getPermission.mockResolvedValue({ granted });

    await expect(nativePermissions.isGranted(name)).resolves.toBe(granted);
  });

  test.each([true, false])('request resolves to the answer %s', async (granted) => {
    getPermission.mockResolvedValue({ granted: false });
    requestPermission.mockResolvedValue({ granted });

    await expect(nativePermissions.request(name)).resolves.toBe(granted);
  });

  test('request does not ask the system when already granted', async () => {
    getPermission.mockResolvedValue({ granted: true });

    await nativePermissions.request(name);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

test('counts limited library access as granted', async () => {
  (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  await expect(nativePermissions.isGranted('library')).resolves.toBe(true);
});
