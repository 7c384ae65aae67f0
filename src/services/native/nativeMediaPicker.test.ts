import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './encodePhoto';
import { addFile, disk, Paths, resetDisk } from './mocks/expoFileSystem';
import { nativeMediaPicker } from './nativeMediaPicker';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./encodePhoto', () => ({ encodePhoto: jest.fn() }));

const VIDEO_URI = 'file:///cache/ImagePicker/video.mp4';
const JPEG_URI = 'file:///cache/ImageManipulator/photo.jpg';

const launchLibrary = launchImageLibraryAsync as jest.Mock;
const launchCamera = launchCameraAsync as jest.Mock;

const pickFile = (uri: string) => ({ canceled: false, assets: [{ uri: addFile(uri) }] });

async function pickCroppedPhoto() {
  // Android reports a copy of the crop, and keeps the crop itself.
  addFile('file:///cache/ImagePicker/crop.png');
  return pickFile('file:///cache/ImagePicker/copy.png');
}

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
});

afterEach(() => jest.useRealTimers());

describe('pickVideo', () => {
  beforeEach(() => launchLibrary.mockImplementation(async () => pickFile(VIDEO_URI)));

  test('resolves to the copy', async () => {
    await expect(nativeMediaPicker.pickVideo()).resolves.toBe(VIDEO_URI);
  });

  test('keeps the copy, and the file of an earlier pick', async () => {
    const earlierUri = addFile('file:///cache/ImagePicker/earlier.mp4');

    await nativeMediaPicker.pickVideo();

    expect([...disk.files.keys()]).toEqual([earlierUri, VIDEO_URI]);
  });

  test('asks for no editing and no download', async () => {
    await nativeMediaPicker.pickVideo();

    expect(launchLibrary).toHaveBeenCalledWith({ mediaTypes: ['videos'] });
  });

  test('resolves to null when cancelled', async () => {
    launchLibrary.mockResolvedValue({ canceled: true, assets: null });

    await expect(nativeMediaPicker.pickVideo()).resolves.toBeNull();
  });

  test('waits for a picker that takes 90 s', async () => {
    jest.useFakeTimers();
    launchLibrary.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(pickFile(VIDEO_URI)), 90_000)),
    );

    const result = nativeMediaPicker.pickVideo();
    await jest.advanceTimersByTimeAsync(90_000);

    await expect(result).resolves.toBe(VIDEO_URI);
  });

  test('gives the result to the first of two calls', async () => {
    const results = await Promise.allSettled([
      nativeMediaPicker.pickVideo(),
      nativeMediaPicker.pickVideo(),
    ]);

    expect(results).toMatchObject([{ value: VIDEO_URI }, { reason: { code: 'picker_busy' } }]);
  });

  test('rejects with video_unavailable for a video that is only in iCloud', async () => {
    launchLibrary.mockRejectedValue(new Error('PHPhotosErrorDomain error 3164'));

    await expect(nativeMediaPicker.pickVideo()).rejects.toMatchObject({
      code: 'video_unavailable',
    });
  });

  test('opens again after a failure', async () => {
    launchLibrary.mockRejectedValueOnce(new Error('Failed to read the video'));
    await Promise.allSettled([nativeMediaPicker.pickVideo()]);

    await expect(nativeMediaPicker.pickVideo()).resolves.toBe(VIDEO_URI);
  });

  test('deletes the copy of a video that the picker rejects', async () => {
    launchLibrary.mockImplementation(async () => {
      addFile(VIDEO_URI);
      throw new Error('Failed to extract metadata from video file');
    });

    await Promise.allSettled([nativeMediaPicker.pickVideo()]);

    expect(disk.files.size).toBe(0);
  });

  test.each([
    ['the message', 'The file couldn’t be saved because there isn’t enough space.', 1e9],
    ['the free space', 'Failed to write a file', 0],
  ])('detects a full disk from %s', async (_signal, message, availableBytes) => {
    Paths.availableDiskSpace = availableBytes;
    launchLibrary.mockRejectedValue(new Error(message));

    await expect(nativeMediaPicker.pickVideo()).rejects.toMatchObject({ code: 'disk_full' });
  });
});

describe('pickPhoto', () => {
  beforeEach(() => {
    launchLibrary.mockImplementation(pickCroppedPhoto);
    launchCamera.mockImplementation(pickCroppedPhoto);
    jest.mocked(encodePhoto).mockImplementation(async () => addFile(JPEG_URI));
  });

  test.each([
    ['camera', launchCamera],
    ['library', launchLibrary],
  ] as const)('opens the %s with a square crop', async (source, launch) => {
    await nativeMediaPicker.pickPhoto(source);

    expect(launch).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
  });

  test('resolves to the re-encoded JPEG', async () => {
    await expect(nativeMediaPicker.pickPhoto('library')).resolves.toBe(JPEG_URI);
  });

  test('deletes the files that can have GPS tags', async () => {
    await nativeMediaPicker.pickPhoto('library');

    expect([...disk.files.keys()]).toEqual([JPEG_URI]);
  });

  test('resolves to null when cancelled', async () => {
    launchCamera.mockResolvedValue({ canceled: true, assets: null });

    await expect(nativeMediaPicker.pickPhoto('camera')).resolves.toBeNull();
  });

  test('rejects with photo_failed when the photo cannot be decoded', async () => {
    jest.mocked(encodePhoto).mockRejectedValue(new Error('Could not load the image'));

    await expect(nativeMediaPicker.pickPhoto('library')).rejects.toMatchObject({
      code: 'photo_failed',
    });
  });
});
