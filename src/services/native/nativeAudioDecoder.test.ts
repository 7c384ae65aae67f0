import type { AudioDecoder } from '../types';

const CHANNELS = [Float32Array.of(0.5), Float32Array.of(-0.25)];

const mockLibrary = {
  decodeAudioData: jest.fn(async () => ({
    numberOfChannels: CHANNELS.length,
    getChannelData: (index: number) => CHANNELS[index],
  })),
  AudioManager: { disableSessionManagement: jest.fn() },
};
const mockEvaluateLibrary = jest.fn(() => mockLibrary);

jest.mock('react-native-audio-api', () => mockEvaluateLibrary());

let decoder: AudioDecoder;

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  decoder = jest.requireActual('./nativeAudioDecoder').nativeAudioDecoder;
});

test('does not evaluate the library before the first decode', () => {
  expect(mockEvaluateLibrary).not.toHaveBeenCalled();
});

test('resolves to the samples of every channel', async () => {
  await expect(decoder.decode(new ArrayBuffer(8), 16_000)).resolves.toEqual(CHANNELS);
});

test('passes the bytes and the sample rate', async () => {
  const bytes = Uint8Array.of(1, 2).buffer;

  await decoder.decode(bytes, 16_000);

  expect(mockLibrary.decodeAudioData).toHaveBeenCalledWith(bytes, 16_000);
});

test('disables session management once', async () => {
  await Promise.all([1, 2].map((size) => decoder.decode(new ArrayBuffer(size), 16_000)));

  expect(mockLibrary.AudioManager.disableSessionManagement).toHaveBeenCalledTimes(1);
});

test('rejects when the data cannot be decoded', async () => {
  mockLibrary.decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode'));

  await expect(decoder.decode(new ArrayBuffer(8), 16_000)).rejects.toThrow('Failed to decode');
});
