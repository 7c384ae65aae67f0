import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/domain/AppError';
import { isDiskFull } from '@/services/isDiskFull';

import type { FilePath, MediaPicker } from '../types';
import { encodePhoto } from './encodePhoto';
import { nativeFileSystem, PICKER_DIRECTORY } from './nativeFileSystem';

let isPicking = false;

export const nativeMediaPicker: MediaPicker = {
  pickVideo: () =>
    runPicker('video_unavailable', async () => {
      // The defaults copy the original file, without transcoding or a download from iCloud.
      const result = await launchImageLibraryAsync({ mediaTypes: ['videos'] });
      return result.canceled ? null : result.assets[0].uri;
    }),

  pickPhoto: (source) =>
    runPicker('photo_failed', async () => {
      const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const result = await launch({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] });
      return result.canceled ? null : encodePhoto(result.assets[0].uri);
    }),
};

/** Rejects while another call is pending: on iOS a second launch loses the first result. */
async function runPicker(
  errorCode: 'video_unavailable' | 'photo_failed',
  pick: () => Promise<FilePath | null>,
): Promise<FilePath | null> {
  if (isPicking) throw new AppError('picker_busy', 'An earlier pick is still pending');
  isPicking = true;
  try {
    return await deleteIntermediateFilesAfter(() =>
      pick().catch((cause) => {
        const code = isDiskFull(nativeFileSystem, cause) ? 'disk_full' : errorCode;
        throw new AppError(code, 'Failed to pick or copy the media file', { cause });
      }),
    );
  } finally {
    isPicking = false;
  }
}

/** The picker leaves files that it does not report: Android's crop, and the copy of a bad video. */
async function deleteIntermediateFilesAfter(
  pick: () => Promise<FilePath | null>,
): Promise<FilePath | null> {
  const existingNames = await nativeFileSystem.list(PICKER_DIRECTORY);
  let result: FilePath | null = null;
  try {
    result = await pick();
    return result;
  } finally {
    for (const name of await nativeFileSystem.list(PICKER_DIRECTORY)) {
      if (!existingNames.includes(name) && !result?.endsWith(`/${name}`)) {
        await nativeFileSystem.delete(`${PICKER_DIRECTORY}/${name}`);
      }
    }
  }
}
