// expo-audio, as its Swift and Kotlin sources behave on the current platform.
import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const AudioQuality = { MAX: 127 };

const createDevice = () => ({
  mode: {} as Partial<AudioMode>,
  modeChangeCount: 0,
  inputUid: 'headset',
  isInCall: false,
  isMicrophoneBusy: false,
  hasAudioFocus: false,
  recorders: [] as MockRecorder[],
  players: [] as MockPlayer[],
});

export const audioDevice = createDevice();

export function resetAudioDevice(): void {
  Object.assign(audioDevice, createDevice());
}

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  if (isIos && audioDevice.isInCall) throw new Error('Session activation failed');
  audioDevice.mode = mode;
  audioDevice.modeChangeCount += 1;
  if (isIos && !mode.allowsRecording) audioDevice.recorders.forEach((item) => item.finish());
}

/** On Android a call reaches a recorder only when the activity goes to the background. */
export function beginCall(): void {
  audioDevice.isInCall = true;
  [...audioDevice.recorders, ...audioDevice.players].forEach((item) => item.interrupt());
}

export function endCall(): void {
  audioDevice.isInCall = false;
  [...audioDevice.recorders, ...audioDevice.players].forEach((item) => item.resume());
}

class SharedObject {
  isReleased = false;

  protected assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

class MockRecorder extends SharedObject {
  state: 'idle' | 'prepared' | 'recording' | 'paused' | 'stopped' = 'idle';
  recordedMs = 0;
  limitSeconds?: number;
  private readonly fileUri = `file:///cache/recording-${audioDevice.recorders.length}.m4a`;

  constructor(readonly options: object) {
    super();
    audioDevice.recorders.push(this);
  }

  get uri(): string {
    this.assertNotReleased();
    return !isIos && this.state === 'idle' ? '' : this.fileUri;
  }

  get isRecording(): boolean {
    this.assertNotReleased();
    return this.state === 'recording';
  }

  async prepareToRecordAsync(): Promise<void> {
    this.state = 'prepared';
  }

  getAvailableInputs(): { type: string; uid: string }[] {
    return [
      { type: 'BluetoothHFP', uid: 'headset' },
      { type: 'MicrophoneBuiltIn', uid: 'built-in' },
    ];
  }

  setInput(uid: string): void {
    audioDevice.inputUid = uid;
  }

  record({ forDuration }: { forDuration: number }): void {
    if (audioDevice.isMicrophoneBusy && !isIos) throw new Error('start failed');
    if (audioDevice.isMicrophoneBusy || this.state !== 'prepared') return;
    this.limitSeconds = forDuration;
    this.state = 'recording';
  }

  getStatus(): object {
    this.assertNotReleased();
    return {
      isRecording: this.state === 'recording' || (isIos && this.state === 'paused'),
      durationMillis: this.state === 'stopped' ? 0 : this.recordedMs,
      metering: isIos || this.state === 'recording' ? -20 : undefined,
    };
  }

  async stop(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    this.assertNotReleased();
    this.finish();
  }

  release(): void {
    this.isReleased = true;
    this.finish();
  }

  finish(): void {
    this.state = 'stopped';
  }

  interrupt(): void {
    if (this.state === 'recording') this.state = 'paused';
  }

  resume(): void {
    if (this.state === 'paused') this.state = 'recording';
  }
}

export const AudioModule = { AudioRecorder: MockRecorder };

class MockPlayer extends SharedObject {
  isPlaying = false;
  currentTime = 0;
  seekTolerances: number[] = [];
  private isRegistered = true;
  private shouldResume = false;
  private listener?: (status: Partial<AudioStatus>) => void;

  constructor(
    readonly uri: string,
    readonly options: AudioPlayerOptions,
  ) {
    super();
    audioDevice.players.push(this);
  }

  addListener(_name: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listener = listener;
  }

  /** Sends the status of a loaded 3 s file. An event that was queued can arrive after release. */
  emitStatus(overrides: Partial<AudioStatus> = {}): void {
    this.listener?.({
      currentTime: this.currentTime,
      duration: 3,
      isLoaded: true,
      playing: this.isPlaying,
      timeControlStatus: this.isPlaying ? 'playing' : 'paused',
      didJustFinish: false,
      error: null,
      ...overrides,
    });
  }

  async seekTo(seconds: number, ...tolerances: number[]): Promise<void> {
    this.assertNotReleased();
    await Promise.resolve();
    this.currentTime = seconds;
    this.seekTolerances = tolerances;
    this.emitStatus();
  }

  play(): void {
    this.assertNotReleased();
    if (isIos && audioDevice.isInCall) throw new Error('Session activation failed');
    audioDevice.hasAudioFocus = !isIos;
    this.isPlaying = true;
    this.emitStatus();
  }

  pause(): void {
    this.assertNotReleased();
    audioDevice.hasAudioFocus = false;
    this.isPlaying = false;
  }

  remove(): void {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  release(): void {
    this.isReleased = true;
    this.isPlaying = false;
    if (isIos) this.isRegistered = false;
  }

  interrupt(): void {
    if (!this.isPlaying) return;
    this.isPlaying = false;
    this.shouldResume = true;
    this.emitStatus();
  }

  resume(): void {
    if (this.isRegistered && this.shouldResume) this.isPlaying = true;
  }
}

export function createAudioPlayer(
  source: { uri: string },
  options: AudioPlayerOptions,
): MockPlayer {
  return new MockPlayer(source.uri, options);
}
