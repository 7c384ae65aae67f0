/**
 * Returns a copy of an MP4 file with other 32-bit fields in the last box of `type`, which in a
 * generated video belongs to the audio track. Keys are byte offsets from the box's content.
 */
export function patchBox(bytes: Uint8Array, type: string, fields: Record<number, number>) {
  const copy = Buffer.from(bytes);
  const typeOffset = copy.lastIndexOf(type);
  if (typeOffset === -1) throw new Error(`bytes has no ${type} box`);
  for (const [offset, value] of Object.entries(fields)) {
    copy.writeUInt32BE(value, typeOffset + type.length + Number(offset));
  }
  return new Uint8Array(copy);
}

/** The timescale of the edit durations in a generated file. */
export const MOVIE_TIMESCALE = 57_600;

/** Byte offsets for `patchBox`. */
export const FIELD_OFFSETS = {
  boxSize: -8,
  entryCount: 4,
  editDuration: 8,
  editMediaTime: 12,
  uniformSampleSize: 4,
  sampleCount: 8,
};
