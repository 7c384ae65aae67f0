import { Platform } from 'react-native';

import { addFile, disk, MODIFIED_TIME, Paths, resetDisk } from './mocks/expoFileSystem';
import { nativeFileSystem as fileSystem } from './nativeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));

const CLIP_PATH = 'audio/1.m4a';
const CLIP_URI = 'file:///documents/audio/1.m4a';

beforeEach(resetDisk);

test('names the cache directories of the recorder, the photo encoder and the picker', () => {
  expect(fileSystem.cacheDirectories).toEqual([
    Platform.OS === 'ios' ? 'file:///cache/ExpoAudio' : 'file:///cache/Audio',
    'file:///cache/ImageManipulator',
    'file:///cache/ImagePicker',
  ]);
});

test('builds an image URI from the current documents directory and the revision', () => {
  Paths.document = 'file:///updated';

  expect(fileSystem.getImageUri('photos/1.jpg', 2)).toBe('file:///updated/photos/1.jpg?revision=2');
});

test.each([
  [CLIP_PATH, true],
  [CLIP_URI, true],
  ['audio', true],
  ['audio/2.m4a', false],
])('exists(%s) is %s', async (path, expected) => {
  addFile(CLIP_URI);

  await expect(fileSystem.exists(path)).resolves.toBe(expected);
});

test('lists the names in a directory', async () => {
  addFile(CLIP_URI);

  await expect(fileSystem.list('audio')).resolves.toEqual(['1.m4a']);
});

test('lists a missing directory as empty', async () => {
  await expect(fileSystem.list('audio')).resolves.toEqual([]);
});

test('returns the modified time in milliseconds', async () => {
  addFile(CLIP_URI);

  await expect(fileSystem.getModifiedTime(CLIP_PATH)).resolves.toBe(MODIFIED_TIME);
});

test('returns null as the modified time of a missing file', async () => {
  await expect(fileSystem.getModifiedTime(CLIP_PATH)).resolves.toBeNull();
});

test('reads ranges in any order', async () => {
  addFile(CLIP_URI, [1, 2, 3, 4, 5]);

  const reader = await fileSystem.openReader(CLIP_PATH);

  expect([...reader.read(3, 2), ...reader.read(0, 1)]).toEqual([4, 5, 1]);
});

test('reports the size of an open file', async () => {
  addFile(CLIP_URI, [1, 2, 3]);

  await expect(fileSystem.openReader(CLIP_PATH)).resolves.toMatchObject({ size: 3 });
});

test('rejects when the file to read is missing', async () => {
  await expect(fileSystem.openReader(CLIP_PATH)).rejects.toThrow('does not exist');
});

test('writes at each offset, in a directory that did not exist', async () => {
  const writer = await fileSystem.openWriter(CLIP_PATH);

  writer.write(0, Uint8Array.of(1, 2, 3));
  writer.write(1, Uint8Array.of(9));

  expect(disk.files.get(CLIP_URI)).toEqual([1, 9, 3]);
});

test('keeps no byte of a longer file that a writer replaces', async () => {
  addFile(CLIP_URI, [1, 2, 3]);

  (await fileSystem.openWriter(CLIP_PATH)).write(0, Uint8Array.of(9));

  expect(disk.files.get(CLIP_URI)).toEqual([9]);
});

test.each(['openReader', 'openWriter'] as const)('closes the handle of %s', async (method) => {
  addFile(CLIP_URI);

  await (await fileSystem[method](CLIP_PATH)).close();

  expect(disk.openHandleCount).toBe(0);
});

test('moves a cache file into a directory that did not exist', async () => {
  await fileSystem.move(addFile('file:///cache/a.m4a', [7]), CLIP_PATH);

  expect([...disk.files]).toEqual([[CLIP_URI, [7]]]);
});

test.each(['copy', 'move'] as const)('%s replaces an existing file', async (method) => {
  addFile(CLIP_URI, [1]);

  await fileSystem[method](addFile('file:///cache/a.m4a', [7]), CLIP_PATH);

  expect(disk.files.get(CLIP_URI)).toEqual([7]);
});

test.each([CLIP_PATH, 'audio'])('deletes %s', async (path) => {
  addFile(CLIP_URI);

  await fileSystem.delete(path);

  expect(disk.files.size).toBe(0);
});

test('accepts the deletion of a missing path', async () => {
  await expect(fileSystem.delete(CLIP_PATH)).resolves.toBeUndefined();
});
