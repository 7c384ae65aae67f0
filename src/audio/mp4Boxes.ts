import type { ByteReader } from '@/services/types';

import { readByteRange } from './readByteRange';

/** The byte range of a box's content. */
export type Box = { type: string; start: number; end: number };

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const ESSENTIAL_TYPES = ['moov', 'moof', 'mdat'];

/** The view's getters throw a RangeError beyond `end`, which bounds loops over corrupt counts. */
export function readView(reader: ByteReader, start: number, end: number): DataView {
  const bytes = readByteRange(reader, start, end);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, byteOffset: number): number {
  return view.getUint32(byteOffset) * 2 ** 32 + view.getUint32(byteOffset + 4);
}

function readBox(reader: ByteReader, offset: number, parentEnd: number): Box {
  const header = readView(reader, offset, Math.min(offset + LARGE_HEADER_BYTES, parentEnd));
  const type = String.fromCharCode(...[4, 5, 6, 7].map((index) => header.getUint8(index)));
  const size = header.getUint32(0);
  if (size === 1) {
    return { type, start: offset + LARGE_HEADER_BYTES, end: offset + getUint64(header, 8) };
  }
  return { type, start: offset + HEADER_BYTES, end: size === 0 ? parentEnd : offset + size };
}

/**
 * Lists the children of `parent`, or the top-level boxes. Throws when the file is truncated. Any
 * other invalid box ends the list, because some phones append data that is not a box.
 */
export function listBoxes(reader: ByteReader, parent?: Box): Box[] {
  const end = parent?.end ?? reader.size;
  const boxes: Box[] = [];
  let offset = parent?.start ?? 0;
  while (offset + HEADER_BYTES <= end) {
    const box = readBox(reader, offset, end);
    if (box.end > end && ESSENTIAL_TYPES.includes(box.type)) {
      throw new Error(`The ${box.type} box ends at byte ${box.end}, after the limit of ${end}`);
    }
    if (box.end > end || box.end < box.start) break;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export function findBox(boxes: readonly Box[], type: string): Box | undefined {
  return boxes.find((box) => box.type === type);
}
