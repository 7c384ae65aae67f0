import { AppError, type AppErrorCode } from '@/domain/AppError';
import { MAX_VIDEO_MS } from '@/domain/limits';
import type { Message } from '@/services/types';

const UNREADABLE_VIDEO_TITLE = "Couldn't read this video";

const UNEXPECTED_ERROR: Message = {
  title: 'Something went wrong',
  body: 'Your diary is still on this phone. Please try again.',
};

/** `detail` is the `AppError` field of that name. */
export function getCodeMessage(code: AppErrorCode, detail = ''): Message {
  switch (code) {
    case 'disk_full':
      return {
        title: 'Not enough space',
        body: 'Free up some storage on this phone, then try again.',
      };
    case 'write_failed':
      return {
        title: "Couldn't save the change",
        body: "The phone's storage didn't respond. Please try again.",
      };
    case 'invalid_input':
      return { title: "Couldn't save the change", body: detail };
    case 'diary_unreadable':
      return {
        title: "Couldn't open your diary",
        body: 'Nothing has been changed or deleted. Try again, and restart your phone if this keeps happening.',
      };
    case 'diary_too_new':
      return {
        title: 'This diary needs a newer app',
        body: 'It was saved by a newer version of Cat Meow Diary. Update the app to open it. Nothing has been changed or deleted.',
      };
    case 'microphone_failed':
      return {
        title: "Couldn't start recording",
        body: 'A call or another app may be using the microphone.',
      };
    case 'recording_unreadable':
      return {
        title: "Couldn't keep this recording",
        body: 'The microphone delivered no sound. Please record again.',
      };
    case 'too_short':
      return { title: 'Too short', body: 'A meow needs at least half a second of sound.' };
    case 'no_sound':
      return {
        title: 'This video has no sound',
        body: 'Choose a video in which you can hear your cat.',
      };
    case 'media_unreadable':
      return { title: UNREADABLE_VIDEO_TITLE, body: 'The file may be damaged or incomplete.' };
    case 'draft_unreadable':
      return {
        title: "Couldn't read this sound",
        body: 'Part of it may be damaged. Try selecting another part.',
      };
    case 'unsupported_codec':
      return {
        title: UNREADABLE_VIDEO_TITLE,
        body: `Its sound format (${detail}) isn't supported. Videos from a phone's camera work.`,
      };
    case 'video_too_long':
      return {
        title: 'This video is too long',
        body: `The limit is ${MAX_VIDEO_MS / 60_000} minutes. Shorten it in your photo library first.`,
      };
    case 'video_unavailable':
      return {
        title: UNREADABLE_VIDEO_TITLE,
        body: 'If it is stored only in the cloud, download it in your photo library first.',
      };
    case 'photo_failed':
      return { title: "Couldn't use this photo", body: 'Try again, or choose another photo.' };
    case 'picker_busy':
      return { title: 'Still opening your last choice', body: 'Wait a moment, then try again.' };
    case 'cancelled':
      return { title: 'Cancelled', body: 'Nothing was changed.' };
  }
}

export function getErrorMessage(error: unknown): Message {
  return error instanceof AppError ? getCodeMessage(error.code, error.detail) : UNEXPECTED_ERROR;
}

export const PLAYBACK_FAILED: Message = {
  title: "Couldn't play this sound",
  body: 'Please try again.',
};
