import type { ByteReader } from '@/services/types';

import { type Box, findBox, getUint64, listBoxes, readView } from './mp4Boxes';

/** The part of the movie's timeline in which a track is presented. */
export type EditWindow = { startSeconds: number; endSeconds: number };

type Edit = { duration: number; isEmpty: boolean };

export const UNBOUNDED_WINDOW: EditWindow = { startSeconds: 0, endSeconds: Infinity };

/** The field after the two dates is the timescale in `mvhd`, and the track id in `tkhd`. */
function readFieldAfterDates(reader: ByteReader, box: Box | undefined): number {
  if (!box) throw new Error('An mvhd or tkhd box is missing');
  const view = readView(reader, box.start, box.end);
  return view.getUint32(view.getUint8(0) === 1 ? 20 : 12);
}

function readEdits(reader: ByteReader, editListBox: Box): Edit[] {
  const view = readView(reader, editListBox.start, editListBox.end);
  const is64Bit = view.getUint8(0) === 1;
  const edits: Edit[] = [];
  for (let index = 0; index < view.getUint32(4); index++) {
    const offset = 8 + index * (is64Bit ? 20 : 12);
    edits.push({
      duration: is64Bit ? getUint64(view, offset) : view.getUint32(offset),
      isEmpty: view.getInt32(offset + (is64Bit ? 8 : 4)) === -1,
    });
  }
  return edits;
}

function sumDurations(edits: readonly Edit[]): number {
  return edits.reduce((sum, edit) => sum + edit.duration, 0);
}

/**
 * Reads the edit list of an MP4 or QuickTime track. mediabunny shifts timestamps by the edit list,
 * but still returns the packets outside it, such as those that were trimmed in the photo library.
 */
export function readEditWindow(reader: ByteReader, trackId: number): EditWindow {
  const movieBox = findBox(listBoxes(reader), 'moov');
  if (!movieBox) throw new Error('The moov box is missing');
  const movieChildren = listBoxes(reader, movieBox);
  const trackChildren = movieChildren
    .filter((box) => box.type === 'trak')
    .map((box) => listBoxes(reader, box))
    .find((children) => readFieldAfterDates(reader, findBox(children, 'tkhd')) === trackId);
  const editBox = trackChildren && findBox(trackChildren, 'edts');
  const editListBox = editBox && findBox(listBoxes(reader, editBox), 'elst');
  const edits = editListBox ? readEdits(reader, editListBox) : [];

  const firstMediaIndex = edits.findIndex((edit) => !edit.isEmpty);
  if (firstMediaIndex === -1) return UNBOUNDED_WINDOW;

  const timescale = readFieldAfterDates(reader, findBox(movieChildren, 'mvhd'));
  // The edit list of a fragmented file is written before the fragments, whose length it omits.
  const isOpenEnded = findBox(movieChildren, 'mvex') || edits[edits.length - 1].duration === 0;
  return {
    startSeconds: sumDurations(edits.slice(0, firstMediaIndex)) / timescale,
    endSeconds: isOpenEnded ? Infinity : sumDurations(edits) / timescale,
  };
}
