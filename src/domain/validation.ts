import { toCalendarDate } from './calendar';
import { getMeaningName } from './meanings';
import { countCharacters, getComparisonKey } from './text';
import type { CalendarDate, Meaning, Timestamp } from './types';

export const MAX_CAT_NAME_LENGTH = 30;
export const MAX_LABEL_NAME_LENGTH = 20;
export const MAX_SCENE_LENGTH = 100;

// One grapheme cluster can hold any number of combining marks. This bound keeps stored values
// small; the longest emoji sequence has 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// Each function returns the message to show beside the field, or null for a valid value.

function validateLength(text: string, maxLength: number): string | null {
  const isTooLong =
    text.trim().length > maxLength * MAX_CODE_UNITS_PER_CHARACTER ||
    countCharacters(text) > maxLength;
  return isTooLong ? `Use ${maxLength} characters or fewer.` : null;
}

function validateName(name: string, maxLength: number): string | null {
  const hasVisibleCharacter = /[^\s\u200B-\u200F\u2060\uFE0F]/.test(name);
  return hasVisibleCharacter ? validateLength(name, maxLength) : 'Enter a name.';
}

export function validateCatName(name: string): string | null {
  return validateName(name, MAX_CAT_NAME_LENGTH);
}

/** `storedDate` stays valid when travel or a clock change has put it in the future. */
export function validateJoinedDate(
  joinedAt: CalendarDate,
  now: Date,
  storedDate?: CalendarDate,
): string | null {
  return joinedAt !== storedDate && joinedAt > toCalendarDate(now)
    ? "The joined date can't be in the future."
    : null;
}

export function validateScene(scene: string): string | null {
  return validateLength(scene, MAX_SCENE_LENGTH);
}

/** `storedTime` stays valid when a clock change has put it in the future. */
export function validateEventTime(
  occurredAt: Timestamp,
  now: Date,
  storedTime?: Timestamp,
): string | null {
  return occurredAt !== storedTime && occurredAt > now.toISOString()
    ? "The time can't be in the future."
    : null;
}

export function findMeaningByName(name: string, meanings: readonly Meaning[]): Meaning | undefined {
  const key = getComparisonKey(name);
  return meanings.find((meaning) => getComparisonKey(getMeaningName(meaning)) === key);
}

/** `otherMeanings` excludes the label that is being renamed. */
export function validateLabelName(name: string, otherMeanings: readonly Meaning[]): string | null {
  const nameError = validateName(name, MAX_LABEL_NAME_LENGTH);
  if (nameError) return nameError;
  const duplicate = findMeaningByName(name, otherMeanings);
  return duplicate ? `“${getMeaningName(duplicate)}” already exists.` : null;
}
