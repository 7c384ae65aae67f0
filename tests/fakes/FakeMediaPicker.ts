import type { FilePath, MediaPicker, PhotoSource } from '@/services/types';

import { type FakeFileSystem, PICKER_CACHE_DIRECTORY } from './FakeFileSystem';

/** The bytes of the picked file, null for "Cancel", or the error with which the picker rejects. */
export type PickerResult = Uint8Array | null | Error;

export class FakeMediaPicker implements MediaPicker {
  /** The outcome of each pick. A promise keeps the picker open until it resolves. */
  result: PickerResult | Promise<PickerResult> = null;
  /** Each launch of the picker, in order. */
  readonly history: ('video' | PhotoSource)[] = [];
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  pickVideo(): Promise<FilePath | null> {
    return this.pickFile('video', 'mp4');
  }

  pickPhoto(source: PhotoSource): Promise<FilePath | null> {
    return this.pickFile(source, 'jpg');
  }

  private async pickFile(kind: 'video' | PhotoSource, extension: string) {
    const pickCount = this.history.push(kind);
    const result = await this.result;
    if (result instanceof Error) throw result;
    if (result === null) return null;
    const path = `${PICKER_CACHE_DIRECTORY}/pick-${pickCount}.${extension}`;
    this.fileSystem.faults.assertSpaceAvailable();
    this.fileSystem.writeFile(path, result);
    return path;
  }
}
