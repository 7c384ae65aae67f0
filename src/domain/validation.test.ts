import { createBuiltinMeanings } from './meanings';
import {
  findMeaningByName,
  validateCatName,
  validateEventTime,
  validateJoinedDate,
  validateLabelName,
  validateScene,
} from './validation';
import { createLabel } from '../../tests/support/records';
import { setTimeZone } from '../../tests/support/timeZone';

const builtinMeanings = createBuiltinMeanings('2025-01-01T00:00:00.000Z');
const doorLabel = createLabel({ name: 'Door' });
const meanings = [...builtinMeanings, doorLabel, createLabel({ name: 'Caf\u00E9' })];

const validateNewLabelName = (name: string) => validateLabelName(name, meanings);

describe.each([
  ['a cat name', 30, validateCatName],
  ['a label name', 20, validateNewLabelName],
  ['a scene', 100, validateScene],
])('the length of %s', (_field, maxLength, validate) => {
  test('can be 1', () => {
    expect(validate('a')).toBeNull();
  });

  test(`can be ${maxLength} after trimming`, () => {
    expect(validate(`  ${'a'.repeat(maxLength)}\n`)).toBeNull();
  });

  test(`cannot be ${maxLength + 1}`, () => {
    expect(validate('a'.repeat(maxLength + 1))).toContain(`${maxLength} characters`);
  });

  test('counts the longest emoji sequence as 1', () => {
    expect(validate('👩🏻‍❤️‍💋‍👨🏼'.repeat(maxLength))).toBeNull();
  });

  test('cannot be evaded with thousands of combining marks', () => {
    expect(validate(`a${'\u0301'.repeat(5000)}`)).toContain(`${maxLength} characters`);
  });
});

describe.each([
  ['a cat name', validateCatName],
  ['a label name', validateNewLabelName],
])('%s', (_field, validate) => {
  test.each([
    ['empty', ''],
    ['only white space', ' \n\u3000'],
    ['only zero-width characters', '\u200B\u200D'],
  ])('cannot be %s', (_title, name) => {
    expect(validate(name)).toBe('Enter a name.');
  });
});

test('a scene can be empty', () => {
  expect(validateScene('')).toBeNull();
});

describe('a duplicate label name', () => {
  test.each([
    ['in another letter case', 'door', 'Door'],
    ['of a built-in meaning', 'HUNGRY', 'Hungry'],
    ['with other spaces', ' wants   water ', 'Wants water'],
    ['in another Unicode form', 'Cafe\u0301', 'Caf\u00E9'],
  ])('is rejected %s', (_title, name, existingName) => {
    expect(validateNewLabelName(name)).toBe(`“${existingName}” already exists.`);
  });

  test('resolves to the existing label', () => {
    expect(findMeaningByName(' DOOR', meanings)).toBe(doorLabel);
  });

  test('is not detected in a name that only contains an existing one', () => {
    expect(validateNewLabelName('Back door')).toBeNull();
  });
});

describe.each([
  ['Pacific/Kiritimati', '2025-06-15T00:00+14:00'],
  ['Pacific/Honolulu', '2025-06-15T23:59-10:00'],
])('the joined date in %s at %s', (timeZone, now) => {
  beforeEach(() => setTimeZone(timeZone));

  test('can be the local today', () => {
    expect(validateJoinedDate('2025-06-15', new Date(now))).toBeNull();
  });

  test('cannot be the local tomorrow', () => {
    expect(validateJoinedDate('2025-06-16', new Date(now))).toContain('future');
  });
});

describe('the event time', () => {
  const now = new Date('2025-06-15T12:00:00.000Z');

  test('can be now', () => {
    expect(validateEventTime('2025-06-15T12:00:00.000Z', now)).toBeNull();
  });

  test('cannot be 1 ms in the future', () => {
    expect(validateEventTime('2025-06-15T12:00:00.001Z', now)).toContain('future');
  });
});
