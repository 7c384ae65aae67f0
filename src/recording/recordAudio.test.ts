import { AppError } from '@/domain/AppError';

import { recordAudio } from './recordAudio';
import { FakeFileSystem } from '../../tests/fakes/FakeFileSystem';
import { FakeRecorder } from '../../tests/fakes/FakeRecorder';

const START_TIME = new Date('2025-06-01T08:00:00.000Z');
const RECORDED_BYTES = Uint8Array.of(1, 2, 3);

let fileSystem: FakeFileSystem;
let recorder: FakeRecorder;

function startRecording() {
  const controller = new AbortController();
  const callbacks = { onStart: jest.fn(), onStatus: jest.fn() };
  const result = recordAudio(recorder, { signal: controller.signal, ...callbacks });
  return { ...callbacks, controller, result };
}

async function recordFor(durationMs: number) {
  const recording = startRecording();
  await jest.advanceTimersByTimeAsync(durationMs);
  return recording;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  fileSystem = new FakeFileSystem();
  recorder = new FakeRecorder(fileSystem);
  recorder.fileBytes = RECORDED_BYTES;
});

afterEach(() => jest.useRealTimers());

test('calls onStart once', async () => {
  const { onStart } = await recordFor(1000);

  expect(onStart).toHaveBeenCalledTimes(1);
});

test('reports the elapsed time and the level', async () => {
  recorder.levelDb = -12;

  const { onStatus } = await recordFor(1000);

  expect(onStatus).toHaveBeenLastCalledWith({ isRecording: true, elapsedMs: 1000, levelDb: -12 });
});

describe('an abort', () => {
  test('resolves to the finished file without waiting for a timer', async () => {
    const { controller, result } = await recordFor(2000);

    controller.abort();

    expect(fileSystem.readFile((await result).path)).toEqual(RECORDED_BYTES);
  });

  test('resolves to the time when the recording started', async () => {
    const { controller, result } = await recordFor(2000);

    controller.abort();

    expect((await result).startedAt).toEqual(START_TIME);
  });

  test('ends the polling', async () => {
    const { controller, result } = await recordFor(2000);

    controller.abort();
    await result;

    expect(jest.getTimerCount()).toBe(0);
  });

  test('releases the microphone when it precedes the start of the recorder', async () => {
    const { controller, result } = startRecording();

    controller.abort();
    await result;

    expect(recorder.isMicrophoneInUse).toBe(false);
  });
});

describe('the 60 s limit', () => {
  test('does not stop the recording before 60,000 ms are captured', async () => {
    await recordFor(59_999);

    expect(recorder.isMicrophoneInUse).toBe(true);
  });

  test('stops the recording within half a second', async () => {
    await recordFor(60_500);

    expect(recorder.isMicrophoneInUse).toBe(false);
  });

  test('is backed by a device limit of 60 s to 62 s, for when timers stall', async () => {
    const start = jest.spyOn(recorder, 'start');

    await recordFor(0);

    const [maxDurationMs] = start.mock.calls[0];
    expect(maxDurationMs).toBeGreaterThanOrEqual(60_000);
    expect(maxDurationMs).toBeLessThanOrEqual(62_000);
  });
});

test('an interruption ends the recording and keeps its audio', async () => {
  const { result } = await recordFor(2000);

  recorder.interrupt();
  await jest.advanceTimersByTimeAsync(100);

  expect(fileSystem.readFile((await result).path)).toEqual(RECORDED_BYTES);
});

describe('a failed start', () => {
  test('rejects with microphone_failed, without calling onStart', async () => {
    recorder.startError = new Error('The microphone is busy');

    const { onStart, result } = startRecording();

    await expect(result).rejects.toMatchObject({ code: 'microphone_failed' });
    expect(onStart).not.toHaveBeenCalled();
  });

  test('keeps the code of an AppError', async () => {
    recorder.startError = new AppError('disk_full', 'No space for the recording');

    await expect(startRecording().result).rejects.toMatchObject({ code: 'disk_full' });
  });
});
