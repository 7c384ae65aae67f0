import { AppError } from '@/domain/AppError';

function createInputError(detail: string): AppError {
  return new AppError('invalid_input', `Invalid input: ${detail}`, { detail });
}

/** `validationMessage` is the result of a function in `domain/validation`. */
export function assertValid(validationMessage: string | null): void {
  if (validationMessage !== null) throw createInputError(validationMessage);
}

/** `detail` is the text that the user sees when `condition` is falsy. */
export function assertInput(condition: unknown, detail: string): asserts condition {
  if (!condition) throw createInputError(detail);
}
