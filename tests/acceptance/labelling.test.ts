import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  advanceTime,
  choose,
  getButton,
  getRowNames,
  goBack,
  launchApp,
  pickDate,
  press,
  services,
  typeText,
} from './support/app';
import { chooseLabels, createEntries, MISO, openDraft, recordMeow, TOFU } from './support/flows';
import { createLabel } from '../support/records';

const getRadio = (name: string) => screen.getByRole('radio', { name });

describe('step 1', () => {
  test('preselects the cat of the home filter', async () => {
    await openDraft({ cats: [MISO, TOFU], homeFilter: 'tofu' });

    await press('Next');

    expect(getRadio('Tofu')).toBeChecked();
  });

  test('requires a cat when the filter is "All cats"', async () => {
    await openDraft({ cats: [MISO, TOFU] });

    await press('Next');

    expect(getButton('Next')).toBeDisabled();
  });

  test.each([[[]], [[MISO, TOFU]]])(
    'returns from "Add cat" with that cat selected (%#)',
    async (cats) => {
      await openDraft({ cats });
      await press('Next');

      await press('Add cat');
      typeText('Name', 'Nori');
      await press('Save');

      expect(getRadio('Nori')).toBeChecked();
    },
  );

  test('plays the trimmed clip', async () => {
    await openDraft();
    await press('Next');

    await press('Play clip');

    expect(services.player.playingPaths).toEqual([expect.stringMatching(/^temp\//)]);
  });
});

describe('step 2', () => {
  beforeEach(async () => {
    await openDraft({ cats: [MISO], labels: [createLabel()] });
    await press('Next');
    await press('Next');
  });

  test('lists the ten built-in meanings, then the custom labels', () => {
    expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual([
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
      'Door',
    ]);
  });

  test('does not save for a double tap on Next', async () => {
    await choose('Hungry');

    await press('Next');
    await press('Save');

    expect(screen.getByText('Where and when?')).toBeOnTheScreen();
  });

  test('selects a label that is added inline', async () => {
    await press('New label');
    typeText('Label name', '  Bird  🐦 ');
    await press('Add');

    expect(getRadio('Bird 🐦')).toBeChecked();
  });

  test('offers the existing meaning for a duplicate name', async () => {
    await press('New label');
    typeText('Label name', ' wants  WATER');
    await press('Add');

    await press('Use “Wants water”');

    expect(getRadio('Wants water')).toBeChecked();
  });
});

describe('step 3', () => {
  beforeEach(async () => {
    const entries = createEntries(['sleepy'], { scene: 'on the sofa' });
    await openDraft({ cats: [MISO, TOFU], entries });
    await chooseLabels();
  });

  test("fills in one of the cat's recent scenes", async () => {
    await press('on the sofa');

    expect(screen.getByLabelText('Scene (optional)')).toHaveDisplayValue('on the sofa');
  });

  test('accepts a scene of 100 emoji', async () => {
    typeText('Scene (optional)', '👩‍👩‍👧‍👦'.repeat(100));

    expect(getButton('Save')).toBeEnabled();
  });

  test('refuses a scene of 101 characters', async () => {
    typeText('Scene (optional)', 'a'.repeat(101));

    expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('refuses a future time', async () => {
    pickDate('time', '2027-01-10T12:05:00Z');

    expect(screen.getByText("The time can't be in the future.")).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('goes back one step with the system back action', async () => {
    await goBack();

    expect(getRadio('Hungry')).toBeChecked();
  });

  test('keeps the labels after going back to Trim', async () => {
    typeText('Scene (optional)', 'hallway');

    for (const name of ['Back', 'Back', 'Back', 'Next', 'Next', 'Next']) await press(name);

    expect(screen.getByLabelText('Scene (optional)')).toHaveDisplayValue('hallway');
  });

  test('creates one entry for a double tap on Save', async () => {
    const button = getButton('Save');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(getRowNames()).toHaveLength(2);
  });

  test('keeps the draft and its labels on a full disk, and saves on a retry', async () => {
    services.faults.isDiskFull = true;
    await press('Save');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();

    services.faults.isDiskFull = false;
    await press('Save');

    expect(getRowNames()[0]).toBe('Miso, Hungry, 12:00, 10.0 s');
  });

  test('highlights the saved entry for about 3 s', async () => {
    await press('Save');
    expect(screen.getByTestId('row-highlight')).toBeOnTheScreen();

    await advanceTime(4000);

    expect(screen.queryByTestId('row-highlight')).toBeNull();
  });

  test('does not highlight the entry again after it was opened', async () => {
    await press('Save');
    await press(/^Miso, Hungry/);

    await press('Back');

    expect(screen.queryByTestId('row-highlight')).toBeNull();
  });

  test('announces the saved entry', async () => {
    await press('Save');

    const announce = Platform.select({
      ios: AccessibilityInfo.announceForAccessibilityWithOptions,
      android: AccessibilityInfo.announceForAccessibility,
    });
    expect(announce.mock.calls.map(([text]) => text)).toContain('Meow saved');
  });
});

test("Save switches a filter on another cat to the entry's cat", async () => {
  await openDraft({ cats: [MISO, TOFU], homeFilter: 'tofu' });
  await chooseLabels();

  await press('Save');

  expect(getRadio('Miso')).toBeChecked();
});

test('the default event time is the start of the recording', async () => {
  await launchApp({ cats: [MISO] });
  jest.setSystemTime(new Date('2027-01-10T12:04:58Z'));
  await recordMeow(5000);

  await chooseLabels();

  expect(getButton('Time, 12:04')).toBeOnTheScreen();
});
