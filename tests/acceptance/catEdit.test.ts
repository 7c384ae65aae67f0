import { screen } from '@testing-library/react-native';

import {
  answerConfirmation,
  getButton,
  goBack,
  launchApp,
  pickDate,
  press,
  relaunchApp,
  services,
  typeText,
} from './support/app';
import { MISO, openProfile } from './support/flows';

const PHOTO_PATH = 'photos/miso.jpg';
const PICKED_BYTES = Uint8Array.of(9, 9);

const getPhotoUri = () =>
  screen.queryAllByTestId('cat-photo', { includeHiddenElements: true }).at(-1)?.props.source.uri;

describe('a new cat', () => {
  beforeEach(async () => {
    await launchApp();
    await press('Add cat');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    typeText('Name', name);

    await press('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('stores the chosen joined date', async () => {
    typeText('Name', 'Miso');
    pickDate('date', '2024-03-12T00:00:00Z');

    await press('Save');
    await press('Cats');

    expect(screen.getByText('Joined Mar 12, 2024')).toBeOnTheScreen();
  });

  test.each([
    ['Take photo', 'camera'],
    ['Choose from library', 'library'],
  ])('"%s" requests only the %s permission', async (action, expectedPermission) => {
    await press(action);

    expect(services.permissions.prompts).toEqual([expectedPermission]);
  });

  test('can be saved with initials after the camera is denied', async () => {
    services.permissions.promptAnswer = 'denied';
    await press('Take photo');
    expect(getButton('Open Settings')).toBeOnTheScreen();
    await press('Not now');

    typeText('Name', 'old tom');
    await press('Save');

    expect(screen.getByText('OT', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('keeps the typed name when discarding is declined', async () => {
    typeText('Name', 'Miso');

    await goBack();
    await answerConfirmation(false);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miso');
  });

  test('closes without a question when nothing changed', async () => {
    await goBack();

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
  });

  test('keeps the form on a full disk', async () => {
    typeText('Name', 'Miso');
    services.faults.isDiskFull = true;

    await press('Save');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miso');
  });

  test('leaves a normal next launch when the process ends with the camera open', async () => {
    services.mediaPicker.result = new Promise(() => {});
    await press('Take photo');

    await relaunchApp();

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
  });
});

describe('a cat with a photo', () => {
  beforeEach(async () => {
    services.mediaPicker.result = PICKED_BYTES;
    await launchApp({ cats: [{ ...MISO, photoUri: PHOTO_PATH }] });
    await openProfile();
    await press('Edit');
  });

  test('shows a replaced photo at once', async () => {
    const oldUri = getPhotoUri();

    await press('Take photo');
    await press('Save');

    expect(getPhotoUri()).not.toBe(oldUri);
    expect(services.fileSystem.readFile(PHOTO_PATH)).toEqual(PICKED_BYTES);
  });

  test('deletes a picked photo that is discarded', async () => {
    await press('Take photo');

    await goBack();
    await answerConfirmation(true);

    expect(services.fileSystem.getPaths()).toEqual([PHOTO_PATH]);
  });

  test('can be renamed after the clock was set back before its joined date', async () => {
    jest.setSystemTime(new Date('2024-03-14T12:00:00Z'));
    typeText('Name', 'Mochi');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Mochi' })).toBeOnTheScreen();
  });

  test('removes the photo and its file', async () => {
    await press('Remove photo');
    await press('Save');

    expect(getPhotoUri()).toBeUndefined();
    expect(services.fileSystem.getPaths()).toEqual([]);
  });
});
