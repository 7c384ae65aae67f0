import type { AudioSource, Draft, Timestamp } from '@/domain/types';

// Every path is relative to the documents directory, whose absolute path changes with iOS updates.

export const AUDIO_DIRECTORY = 'audio';
export const PHOTO_DIRECTORY = 'photos';
export const DRAFT_DIRECTORY = 'drafts';
export const TEMP_DIRECTORY = 'temp';

export function getAudioPath(entryId: string): string {
  return `${AUDIO_DIRECTORY}/${entryId}.m4a`;
}

export function getPhotoPath(catId: string): string {
  return `${PHOTO_DIRECTORY}/${catId}.jpg`;
}

/** Holds the output of an extraction until it is a draft, and then the draft's trimmed clip. */
export function getTempAudioPath(draftId: string): string {
  return `${TEMP_DIRECTORY}/${draftId}.m4a`;
}

/** `createdAt` orders the drafts and starts the 24 h until the purge. */
export type StoredDraft = Draft & { createdAt: Timestamp };
export type DraftFields = Omit<StoredDraft, 'tempUri'>;

const DRAFT_PATH_PATTERN = /\/([^/]+)_(mic|video)_(\d+)_(\d+)_(\d+)_([01])\.m4a$/;

/** The name holds the draft's fields, so one move creates a draft, also on a full disk. */
export function getDraftPath(draft: DraftFields): string {
  const fields = [
    draft.id,
    draft.source,
    draft.totalMs,
    Date.parse(draft.createdAt),
    Date.parse(draft.capturedAt),
    Number(draft.isDateFromVideo),
  ];
  return `${DRAFT_DIRECTORY}/${fields.join('_')}.m4a`;
}

/** The inverse of `getDraftPath`. Returns null for any other path. */
export function parseDraftPath(path: string): StoredDraft | null {
  const match = DRAFT_PATH_PATTERN.exec(path);
  if (!match) return null;
  const [, id, source, totalMs, createdAtMs, capturedAtMs, isDateFromVideo] = match;
  return {
    id,
    tempUri: path,
    source: source as AudioSource,
    totalMs: Number(totalMs),
    createdAt: new Date(Number(createdAtMs)).toISOString(),
    capturedAt: new Date(Number(capturedAtMs)).toISOString(),
    isDateFromVideo: isDateFromVideo === '1',
  };
}
