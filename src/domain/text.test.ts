import { countCharacters, getComparisonKey, getInitials, normalizeText } from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('normalizeText', () => {
  test.each([
    ['trims both ends', ' \tMiso\u00A0', 'Miso'],
    ['collapses inner spaces', 'by   the bowl', 'by the bowl'],
    ['replaces each line break with a space', 'by\nthe\r\nfood\u2028bowl', 'by the food bowl'],
    ['composes NFD to NFC', 'Zoe\u0308', 'Zo\u00EB'],
    ['keeps letter case', 'McFluff', 'McFluff'],
    ['keeps the joiners of an emoji', FAMILY_EMOJI, FAMILY_EMOJI],
  ])('%s', (_title, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('getComparisonKey', () => {
  test.each([
    ['letter case', 'Door', 'dOOR'],
    ['letter case outside ASCII', 'ЕДА', 'еда'],
    ['spaces', ' front  door ', 'front door'],
    ['Unicode form', 'CAFE\u0301', 'caf\u00E9'],
  ])('ignores %s', (_title, left, right) => {
    expect(getComparisonKey(left)).toBe(getComparisonKey(right));
  });

  test.each([
    ['accents', 'caf\u00E9', 'cafe'],
    ['word boundaries', 'cat nap', 'catnap'],
  ])('distinguishes %s', (_title, left, right) => {
    expect(getComparisonKey(left)).not.toBe(getComparisonKey(right));
  });
});

describe('countCharacters', () => {
  test.each([
    ['a surrogate pair', '🐈'],
    ['a joined emoji', FAMILY_EMOJI],
    ['a flag', '🇯🇵'],
    ['an emoji with a skin tone', '👋🏽'],
    ['a letter with a combining mark that has no composed form', 'q\u0301'],
  ])('counts %s as 1', (_title, text) => {
    expect(countCharacters(text)).toBe(1);
  });

  test('counts after trimming', () => {
    expect(countCharacters('  Mr Bo\n')).toBe(5);
  });
});

describe('getInitials', () => {
  test.each([
    ['miso', 'M'],
    ['  sir   purr a lot', 'SP'],
    ['e\u0301clair', '\u00C9'],
    [`${FAMILY_EMOJI}cat`, FAMILY_EMOJI],
    ['みそ', 'み'],
    ['', ''],
  ])('of "%s" is "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
