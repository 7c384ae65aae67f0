import { AppError, type AppErrorCode } from '@/domain/AppError';

import { getErrorMessage } from './errorMessages';

const getMessage = (code: AppErrorCode, detail?: string) =>
  getErrorMessage(new AppError(code, 'internal message', { detail }));

test.each<[AppErrorCode, string]>([
  ['disk_full', 'Not enough space'],
  ['too_short', 'Too short'],
  ['microphone_failed', "Couldn't start recording"],
  ['no_sound', 'This video has no sound'],
  ['media_unreadable', "Couldn't read this video"],
  ['unsupported_codec', "Couldn't read this video"],
  ['video_unavailable', "Couldn't read this video"],
])('%s has the title "%s"', (code, expectedTitle) => {
  expect(getMessage(code).title).toBe(expectedTitle);
});

test('unsupported_codec names the sound format', () => {
  expect(getMessage('unsupported_codec', 'Opus').body).toMatch(/sound format.*Opus/);
});

test('video_too_long states the limit', () => {
  expect(getMessage('video_too_long').body).toContain('60 minutes');
});

test('video_unavailable suggests a download in the photo library', () => {
  expect(getMessage('video_unavailable').body).toMatch(/download.*photo library/);
});

test('invalid_input shows the violated rule', () => {
  expect(getMessage('invalid_input', 'Enter a name.').body).toBe('Enter a name.');
});

test.each([new TypeError('ENOENT'), 'ENOENT', undefined])(
  'the unexpected error %p gets a general message without its internal text',
  (error) => {
    expect(getErrorMessage(error)).toEqual({
      title: 'Something went wrong',
      body: expect.not.stringContaining('ENOENT'),
    });
  },
);
