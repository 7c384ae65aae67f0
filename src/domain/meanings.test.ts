import { createBuiltinMeanings, getMeaningName } from './meanings';
import { createLabel } from '../../tests/support/records';

test('names the ten built-in meanings in display order', () => {
  expect(createBuiltinMeanings('2025-01-01T00:00:00.000Z').map(getMeaningName)).toEqual([
    'Hungry',
    'Wants water',
    'Wants attention',
    'Greeting',
    'Wants to go out',
    'Angry',
    'Unwell',
    'Scared',
    'Sleepy',
    'Hunting excitement',
  ]);
});

test('names a custom label as the owner spelled it', () => {
  expect(getMeaningName(createLabel({ name: 'at the DOOR' }))).toBe('at the DOOR');
});
