import type { MediaPicker } from '@/services/types';

import { encodePhoto } from '../encodePhoto';
import type { PreviewFileSystem } from './PreviewFileSystem';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    input.click();
  });
}

export function createMediaPicker(fileSystem: PreviewFileSystem): MediaPicker {
  return {
    async pickVideo() {
      const file = await chooseFile('video/*');
      return file && fileSystem.createCacheFile('mp4', file);
    },
    async pickPhoto() {
      const file = await chooseFile('image/*');
      return file && fileSystem.createCacheFile('jpg', await encodePhoto(file));
    },
  };
}
