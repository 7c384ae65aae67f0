import { Alert } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

function openConfirmation() {
  const result = nativeDialogs.confirm({ title: 'Delete?', body: '', confirmLabel: 'Delete' });
  const [, , buttons, options] = showAlert.mock.lastCall!;
  return { result, buttons: buttons!, options: options! };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves to %s', async (label, expected) => {
  const { result, buttons } = openConfirmation();

  buttons.find(({ text }) => text === label)!.onPress!();

  await expect(result).resolves.toBe(expected);
});

test("resolves to false when dismissed with Android's back button", async () => {
  const { result, options } = openConfirmation();

  options.onDismiss!();

  await expect(result).resolves.toBe(false);
});

test('marks the confirming button as destructive', () => {
  expect(openConfirmation().buttons.map(({ style }) => style)).toEqual(['cancel', 'destructive']);
});

test('shows a message', () => {
  nativeDialogs.showMessage({ title: 'Not enough space', body: 'Free some space.' });

  expect(showAlert).toHaveBeenLastCalledWith('Not enough space', 'Free some space.');
});
