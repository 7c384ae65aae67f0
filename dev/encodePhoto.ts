const PHOTO_SIZE = 512;

/** Crops the center square of `imageFile`, and encodes it as a 512 px JPEG. */
export async function encodePhoto(imageFile: Blob): Promise<Blob> {
  const image = new Image();
  image.src = URL.createObjectURL(imageFile);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const scale = PHOTO_SIZE / Math.min(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  canvas
    .getContext('2d')
    ?.drawImage(image, (PHOTO_SIZE - width) / 2, (PHOTO_SIZE - height) / 2, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
