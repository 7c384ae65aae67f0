import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { nodeAudioDecoder, type Signal } from '../media';

export const INPUT_PATH = 'input';
export const OUTPUT_PATH = 'output.m4a';

/** Audio services whose file system holds `bytes` at `INPUT_PATH`, and whose decoder is a spy. */
export function createAudioServices(bytes: Uint8Array) {
  const fileSystem = new FakeFileSystem();
  fileSystem.writeFile(INPUT_PATH, bytes);
  return { fileSystem, audioDecoder: { decode: jest.fn(nodeAudioDecoder.decode) } };
}

/** The RMS difference between `samples` and `signal` from `startMs`. */
export function measureError(
  samples: Float32Array,
  sampleRate: number,
  signal: Signal,
  startMs: number,
) {
  const sumOfSquares = samples.reduce(
    (sum, sample, index) => sum + (sample - signal(startMs / 1000 + index / sampleRate, 0)) ** 2,
    0,
  );
  return Math.sqrt(sumOfSquares / samples.length);
}

/** Makes each reading of the clock 1 ms later, so that time slices end at fixed iterations. */
export function mockSteppingClock() {
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => time++);
}
