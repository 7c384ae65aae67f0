import { getRecentScenes, getUsualScenes } from './scenes';
import { createEntry } from '../../tests/support/records';

/** One entry for each scene, newest first. */
const createEntries = (...scenes: string[]) =>
  scenes.map((scene, index) =>
    createEntry({ scene, occurredAt: new Date(Date.UTC(2025, 5, 30 - index)).toISOString() }),
  );

describe('getUsualScenes', () => {
  const getNames = (...scenes: string[]) =>
    getUsualScenes(createEntries(...scenes)).map(({ scene }) => scene);

  test('omits a scene that was used once', () => {
    expect(getUsualScenes(createEntries('door', 'bowl', 'bowl'))).toEqual([
      { scene: 'bowl', entryCount: 2 },
    ]);
  });

  test('omits the empty scene', () => {
    expect(getNames('', '', '', 'bowl', 'bowl')).toEqual(['bowl']);
  });

  test('orders by count', () => {
    expect(getNames('bed', 'bed', 'door', 'door', 'door')).toEqual(['door', 'bed']);
  });

  test('orders equal counts by most recent use', () => {
    expect(getNames('door', 'bed', 'bed', 'door')).toEqual(['door', 'bed']);
  });

  test('returns at most three scenes', () => {
    expect(getNames('a', 'a', 'b', 'b', 'c', 'c', 'd', 'd')).toEqual(['a', 'b', 'c']);
  });

  test('groups scenes that differ in letter case, spaces or Unicode form', () => {
    const entries = createEntries('le caf\u00E9', 'LE CAF\u00C9', ' le  cafe\u0301');

    expect(getUsualScenes(entries)).toEqual([{ scene: 'le caf\u00E9', entryCount: 3 }]);
  });

  test('shows the latest spelling, not the most frequent one', () => {
    expect(getNames('By the Bowl', 'by the bowl', 'by the bowl')).toEqual(['By the Bowl']);
  });
});

describe('getRecentScenes', () => {
  test('orders by most recent use, not by count', () => {
    expect(getRecentScenes(createEntries('door', 'bowl', 'bowl'))).toEqual(['door', 'bowl']);
  });

  test('lists a scene once, in its latest spelling', () => {
    expect(getRecentScenes(createEntries('Bowl', 'door', 'bowl'))).toEqual(['Bowl', 'door']);
  });

  test('omits the empty scene', () => {
    expect(getRecentScenes(createEntries('', 'door'))).toEqual(['door']);
  });

  test('returns at most six distinct scenes', () => {
    expect(getRecentScenes(createEntries(...'aabbcdefg'))).toEqual([...'abcdef']);
  });
});
