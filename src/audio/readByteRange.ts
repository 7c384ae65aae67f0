import type { ByteReader } from '@/services/types';

// The largest valid read is the moov box: about 15 MB for 60 minutes at 240 frames a second.
const MAX_READ_BYTES = 64 * 2 ** 20;

/** Reads from `start` to `end`. A corrupt size cannot make it load gigabytes of a video. */
export function readByteRange(reader: ByteReader, start: number, end: number): Uint8Array {
  const byteCount = end - start;
  if (byteCount > MAX_READ_BYTES) {
    throw new Error(`byteCount (${byteCount}) exceeds MAX_READ_BYTES (${MAX_READ_BYTES})`);
  }
  return reader.read(start, byteCount);
}
