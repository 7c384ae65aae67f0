import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The stored form of typed text: NFC, trimmed, with each run of white space as one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two label names, or two scenes, are the same when their keys are equal. */
export function getComparisonKey(text: string): string {
  return normalizeText(text).toLowerCase();
}

/** The length of the normalized text in grapheme clusters, so that one emoji counts as 1. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** The first grapheme cluster of each of the first two words, in upper case. */
export function getInitials(name: string): string {
  return normalizeText(name)
    .split(' ', 2)
    .map((word) => Array.from(splitGraphemes(word))[0])
    .join('')
    .toUpperCase();
}
