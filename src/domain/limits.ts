/** Trim handles, and the length of a draft, are on this grid. */
export const TIME_STEP_MS = 100;
export const MIN_CLIP_MS = 500;
export const MAX_CLIP_MS = 60_000;
export const MAX_RECORDING_MS = 60_000;
export const MAX_VIDEO_MS = 60 * 60_000;
export const WAVEFORM_PEAK_COUNT = 100;
