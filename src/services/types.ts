import type { ComponentType, ReactNode } from 'react';

/** The device, as the app sees it. Each entry point hands in its own implementation. */
export type Services = {
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  recorder: Recorder;
  player: Player;
  audioDecoder: AudioDecoder;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns a random lower-case UUID. */
  createId: () => string;
};

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * A path relative to the documents directory, or an absolute URI of a cache file or directory that
 * came from the recorder, the media picker or `FileSystem.cacheDirectories`.
 */
export type FilePath = string;

/** Operations that create a file also create its parent directories, and replace an existing file. */
export interface FileSystem {
  /** The directories in which the recorder and the media picker leave files. */
  readonly cacheDirectories: readonly FilePath[];
  /** A URI that `Image` can load. A new `revision` bypasses the image cache. */
  getImageUri(path: FilePath, revision: number): string;
  getAvailableBytes(): number;
  exists(path: FilePath): Promise<boolean>;
  /** The names of the directory's children. Empty when the directory does not exist. */
  list(directory: FilePath): Promise<string[]>;
  /** Milliseconds since the epoch, or null when unknown. */
  getModifiedTime(path: FilePath): Promise<number | null>;
  openReader(path: FilePath): Promise<ByteReader>;
  openWriter(path: FilePath): Promise<ByteWriter>;
  copy(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes an existing `destination` first, so a replacement is not atomic. */
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: FilePath): Promise<void>;
}

export interface ByteReader {
  readonly size: number;
  read(byteOffset: number, byteCount: number): Uint8Array;
  close(): void;
}

export interface ByteWriter {
  write(byteOffset: number, bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface Recorder {
  /** Starts recording AAC, mono, 44.1 kHz. The device stops by itself after `maxDurationMs`. */
  start(maxDurationMs: number): Promise<Recording>;
}

export type RecordingStatus = {
  /** False after an interruption, and after the device stopped by itself. */
  isRecording: boolean;
  elapsedMs: number;
  /** In dBFS: 0 is full scale, and -160 is silence. */
  levelDb: number;
};

/** No method may be called after `stop`. */
export interface Recording {
  getStatus(): RecordingStatus;
  /** Releases the microphone and resolves to the `.m4a` file, which can be empty or corrupt. */
  stop(): Promise<FilePath>;
}

/** After any event other than `progress`, the playback is released and sends no more events. */
export type PlayerEvent =
  | { type: 'progress'; positionMs: number }
  | { type: 'ended' }
  | { type: 'interrupted' }
  | { type: 'failed'; error: unknown };

export interface Player {
  /**
   * Plays `path` from `startMs`, with a `progress` event about every 50 ms. `onEvent` is never
   * called synchronously. The returned function stops the sound, releases the playback and ends
   * the events; it can be called at any time, and more than once.
   */
  play(path: FilePath, startMs: number, onEvent: (event: PlayerEvent) => void): () => void;
}

export interface AudioDecoder {
  /** Decodes an `.m4a` file that this app wrote, and resolves to the samples of each channel. */
  decode(bytes: ArrayBuffer, sampleRate: number): Promise<Float32Array[]>;
}

export type PhotoSource = 'camera' | 'library';

/** Each method resolves to a cache file that the caller must delete, or to null when cancelled. */
export interface MediaPicker {
  pickVideo(): Promise<FilePath | null>;
  /** The result is a square JPEG of at most 512 px, without metadata. */
  pickPhoto(source: PhotoSource): Promise<FilePath | null>;
}

export type PermissionName = 'microphone' | PhotoSource;

export interface Permissions {
  /** Never shows a prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt when the system allows one, and resolves to whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export type Message = { title: string; body: string };

/** The confirming action is destructive. */
export type Confirmation = Message & { confirmLabel: string; cancelLabel?: string };

export interface Dialogs {
  /** Resolves to false when cancelled or dismissed. `cancelLabel` defaults to "Cancel". */
  confirm(confirmation: Confirmation): Promise<boolean>;
  showMessage(message: Message): void;
}

export type DatePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  accessibilityLabel: string;
  /** Receives `value` with only the date, or only the time, replaced. */
  onChange: (value: Date) => void;
  /** Draws the control on a platform whose picker is a dialog. iOS draws its own control. */
  renderButton: (openPicker: () => void) => ReactNode;
};
