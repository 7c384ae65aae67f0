import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  answerConfirmation,
  choose,
  getButton,
  getRowNames,
  launchApp,
  pickDate,
  press,
} from './support/app';
import {
  chooseLabels,
  createEntries,
  getTimeAgo,
  MISO,
  openProfile,
  recordMeow,
  TOFU,
} from './support/flows';

const TIE_EXPLANATION = 'Tied meanings are listed most recent first.';

const getRanking = () => getRowNames('ranking-row');

async function openProfileWith(meaningIds: string[]) {
  await launchApp({ cats: [MISO, TOFU], entries: createEntries(meaningIds) });
  await openProfile();
}

test('a cat without entries invites a recording', async () => {
  await openProfileWith([]);

  expect(screen.getByText('No meows yet')).toBeOnTheScreen();
});

test('recording from a profile preselects that cat', async () => {
  await launchApp({ cats: [MISO, TOFU], homeFilter: 'miso' });
  await openProfile('Tofu');

  await press('Record a meow');
  await press('Record');
  await advanceTime(600);
  await press('Stop recording');
  await press('Next');

  expect(screen.getByRole('radio', { name: 'Tofu' })).toBeChecked();
});

test('2 entries show counts without percentages or tags', async () => {
  await openProfileWith(['angry', 'hungry']);

  expect(screen.getByText('Not enough meows yet')).toBeOnTheScreen();
  expect(getRanking()).toEqual(['Angry, 1 time', 'Hungry, 1 time']);
});

test('tied meanings are tagged and explained', async () => {
  await openProfileWith(['sleepy', 'angry', 'hungry']);

  expect(getRanking()).toEqual([
    'Sleepy, 1 of 3, 33%, tied',
    'Angry, 1 of 3, 33%, tied',
    'Hungry, 1 of 3, 33%, tied',
  ]);
  expect(screen.getByText(TIE_EXPLANATION)).toBeOnTheScreen();
});

test('a ranking without ties has no explanation', async () => {
  await openProfileWith(['hungry', 'hungry', 'angry']);

  expect(screen.queryByText(TIE_EXPLANATION)).toBeNull();
});

describe('a tie at the third row', () => {
  beforeEach(() =>
    openProfileWith([
      ...Array(4).fill('hungry'),
      ...Array(3).fill('greeting'),
      ...['angry', 'sleepy', 'scared', 'angry', 'sleepy', 'scared', 'unwell'],
    ]),
  );

  test('names the hidden meanings', () => {
    expect(getRanking()).toHaveLength(3);
    expect(screen.getByText('Also 2 times: Sleepy, Scared')).toBeOnTheScreen();
  });

  test('expands to every meaning', async () => {
    await press('Show all 6 meanings');

    expect(getRanking()).toHaveLength(6);
    expect(screen.queryByText(/^Also/)).toBeNull();
  });
});

describe('periods', () => {
  beforeEach(async () => {
    const entries = [
      ...createEntries(['angry', 'angry'], { occurredAt: getTimeAgo(10 * 24) }),
      ...createEntries(['hungry', 'hungry', 'hungry'], { occurredAt: getTimeAgo(40 * 24) }),
    ];
    await launchApp({ cats: [MISO], entries });
    await openProfile();
  });

  test('apply the 3-entry threshold within the period', async () => {
    await choose('30 days');

    expect(getRanking()).toEqual(['Angry, 2 times']);
  });

  test('name a period without entries', async () => {
    await choose('7 days');

    expect(screen.getByText('No meows in the last 7 days')).toBeOnTheScreen();
  });
});

describe('the ranking follows at once when an entry is', () => {
  beforeEach(() => openProfileWith(['angry', 'hungry', 'hungry', 'angry']));

  async function editNewestEntry(row: RegExp, edit: () => unknown) {
    await press(/^Miso, Angry, 11:00/);
    await press(row);
    await edit();
    await advanceTime(400);
    await press('Save');
    await press('Back');
  }

  test('saved', async () => {
    await press('Back');
    await press('Back');
    await recordMeow(2000);
    await chooseLabels();
    await press('Save');
    await openProfile();

    expect(getRanking()).toEqual(['Hungry, 3 of 5, 60%', 'Angry, 2 of 5, 40%']);
  });

  test('deleted', async () => {
    await press(/^Miso, Angry, 11:00/);
    await press('Delete');
    await answerConfirmation(true);

    expect(getRanking()).toEqual(['Hungry, 2 of 3, 67%', 'Angry, 1 of 3, 33%']);
  });

  test('re-dated', async () => {
    await editNewestEntry(/^Scene/, () => pickDate('date', '2027-01-02T00:00:00Z'));

    expect(getRanking()).toEqual(['Hungry, 2 of 4, 50%, tied', 'Angry, 2 of 4, 50%, tied']);
  });

  test('relabelled', async () => {
    await editNewestEntry(/^Meaning/, () => choose('Hungry'));

    expect(getRanking()).toEqual(['Hungry, 3 of 4, 75%', 'Angry, 1 of 4, 25%']);
  });

  test('moved to another cat', async () => {
    await editNewestEntry(/^Cat,/, () => choose('Tofu'));

    expect(getRanking()).toEqual(['Hungry, 2 of 3, 67%', 'Angry, 1 of 3, 33%']);
  });
});

describe.each([
  [['hungry', 'hungry', 'angry'], 'Hungry'],
  [['hungry', 'sleepy', 'sleepy', 'hungry'], 'Hungry and Sleepy, tied'],
  [['hungry', 'sleepy', 'angry'], '3 meanings tied'],
])('the summary of %j', (meaningIds, expectedSummary) => {
  beforeEach(() =>
    launchApp({ cats: [MISO], entries: createEntries(meaningIds), homeFilter: 'miso' }),
  );

  test('opens the profile from the Timeline', async () => {
    await press(`Most often says: ${expectedSummary}`);

    expect(screen).toHavePathname('/cats/miso');
  });

  test("is on the cat's card", async () => {
    await press('Cats');

    expect(getButton(/^Miso/)).toHaveTextContent(expectedSummary, { exact: false });
  });
});
