import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FilePath } from '../types';

const MAX_SIZE_PX = 512;
const JPEG_QUALITY = 0.85;

/** Writes the center square of `uri` to a new JPEG. Only pixels are copied, so it has no GPS tags. */
export async function encodePhoto(uri: string): Promise<FilePath> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The crop on iOS is not always square. This size, unlike the picker's, is after rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();

    const cropSize = Math.min(width, height);
    const outputSize = Math.min(cropSize, MAX_SIZE_PX);
    const image = await context
      .crop({
        originX: Math.floor((width - cropSize) / 2),
        originY: Math.floor((height - cropSize) / 2),
        width: cropSize,
        height: cropSize,
      })
      .resize({ width: outputSize, height: outputSize })
      .renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}
