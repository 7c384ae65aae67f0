/** A UTC instant in the format of `Date.toISOString()`, so that string order is time order. */
export type Timestamp = string;

/** A local calendar day, `YYYY-MM-DD`. */
export type CalendarDate = string;

export type Cat = {
  id: string;
  name: string;
  /** Relative to the documents directory. */
  photoUri: string | null;
  joinedAt: CalendarDate;
  createdAt: Timestamp;
  sortOrder: number;
};

export type Meaning = {
  id: string;
  kind: 'builtin' | 'custom';
  /** Set for a built-in meaning, and equal to its `id`. */
  key: string | null;
  /** Set for a custom label. */
  name: string | null;
  createdAt: Timestamp;
  archived: boolean;
};

export type AudioSource = 'mic' | 'video';

/** The fields of an entry that the label flow sets. */
export type EntryLabels = {
  catId: string;
  meaningId: string;
  scene: string;
  occurredAt: Timestamp;
};

export type Entry = EntryLabels & {
  id: string;
  createdAt: Timestamp;
  /** Relative to the documents directory. */
  audioUri: string;
  durationMs: number;
  source: AudioSource;
  /** 100 peaks from 0 to 1, normalized per clip and rounded to two decimals. */
  waveform: number[];
};

/** `'all'` or a cat's id. */
export type HomeFilter = string;
export const ALL_CATS: HomeFilter = 'all';

export type TimeRange = { startMs: number; endMs: number };

/** Captured audio that is not yet an entry. Its `id` becomes the entry's id. */
export type Draft = {
  id: string;
  /** Relative to the documents directory. */
  tempUri: string;
  source: AudioSource;
  /** A multiple of 100. */
  totalMs: number;
  capturedAt: Timestamp;
  /** Whether `capturedAt` is the creation date of an imported video. */
  isDateFromVideo: boolean;
};

/** The trimmed audio of a draft. */
export type Clip = {
  /** Relative to the documents directory. */
  path: string;
  durationMs: number;
  waveform: number[];
};
