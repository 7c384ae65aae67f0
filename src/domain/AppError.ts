export type AppErrorCode =
  | 'disk_full'
  | 'write_failed'
  | 'invalid_input'
  | 'diary_unreadable'
  | 'diary_too_new'
  | 'microphone_failed'
  | 'recording_unreadable'
  | 'too_short'
  | 'no_sound'
  | 'media_unreadable'
  | 'draft_unreadable'
  | 'unsupported_codec'
  | 'video_too_long'
  | 'video_unavailable'
  | 'photo_failed'
  | 'picker_busy'
  | 'cancelled';

type Options = {
  cause?: unknown;
  /** Text for the user: the sound format of `unsupported_codec`, the rule of `invalid_input`. */
  detail?: string;
};

/** A failure that the app expects. `code` selects the text that the user sees. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly detail?: string;

  constructor(code: AppErrorCode, message: string, { cause, detail }: Options = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.detail = detail;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
