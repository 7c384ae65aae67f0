import * as fc from 'fast-check';

import {
  centerRange,
  getInitialSelection,
  getZoomedRange,
  moveEdge,
  moveRange,
  validateSelection,
} from './selection';
import type { TimeRange } from './types';

const TOTAL_MS = 10_000;
const createRange = (startMs: number, endMs: number): TimeRange => ({ startMs, endMs });
const selection = createRange(2000, 5500);

describe('getInitialSelection', () => {
  test('selects the whole of a draft of up to 60 s', () => {
    expect(getInitialSelection(2200)).toEqual(createRange(0, 2200));
  });

  test('selects the first 60 s of a longer draft', () => {
    expect(getInitialSelection(60_100)).toEqual(createRange(0, 60_000));
  });
});

describe('moveEdge', () => {
  test.each([
    ['snaps down to the nearest 0.1 s', 'start', 1249, createRange(1200, 5500)],
    ['snaps up to the nearest 0.1 s', 'end', 6051, createRange(2000, 6100)],
    ['stops the start at 0', 'start', -700, createRange(0, 5500)],
    ['stops the end at totalMs', 'end', 12_000, createRange(2000, TOTAL_MS)],
    ['stops the start 0.1 s before the end', 'start', 9000, createRange(5400, 5500)],
    ['stops the end 0.1 s after the start', 'end', 0, createRange(2000, 2100)],
  ] as const)('%s', (_title, edge, timeMs, expectedRange) => {
    expect(moveEdge(selection, edge, timeMs, TOTAL_MS)).toEqual(expectedRange);
  });

  test('does not clamp the length at 60 s', () => {
    expect(moveEdge(selection, 'end', 90_000, 120_000)).toEqual(createRange(2000, 90_000));
  });
});

describe('moveRange', () => {
  test.each([
    ['snaps to 0.1 s and keeps the length', 3030, createRange(3000, 6500)],
    ['stops at 0', -500, createRange(0, 3500)],
    ['stops at totalMs', 9000, createRange(6500, TOTAL_MS)],
  ])('%s', (_title, startMs, expectedRange) => {
    expect(moveRange(selection, startMs, TOTAL_MS)).toEqual(expectedRange);
  });
});

test('centerRange puts the middle of the range at centerMs', () => {
  expect(centerRange(createRange(0, 2000), 7000, TOTAL_MS)).toEqual(createRange(6000, 8000));
});

describe('validateSelection', () => {
  test.each([500, 60_000])('accepts %i ms', (lengthMs) => {
    expect(validateSelection(createRange(1000, 1000 + lengthMs))).toBeNull();
  });

  test('rejects 400 ms and names the minimum', () => {
    expect(validateSelection(createRange(1000, 1400))).toContain('0.5 s');
  });

  test('rejects 60,100 ms and names the maximum', () => {
    expect(validateSelection(createRange(1000, 61_100))).toContain('60 s');
  });
});

describe('getZoomedRange', () => {
  test('shows a 0.6 s meow in a 60 s draft on at least a quarter of the width', () => {
    const { startMs, endMs } = getZoomedRange(createRange(30_000, 30_600), 60_000);

    expect(600 / (endMs - startMs)).toBeGreaterThanOrEqual(0.25);
  });

  test('leaves a margin on each side of the selection', () => {
    const { startMs, endMs } = getZoomedRange(selection, TOTAL_MS);

    expect(startMs).toBeLessThan(selection.startMs);
    expect(endMs).toBeGreaterThan(selection.endMs);
  });
});

describe('after any sequence of moves', () => {
  const options = { seed: 2, numRuns: 200 };
  const anyTotalMs = fc
    .oneof(fc.integer({ min: 5, max: 100 }), fc.integer({ min: 5, max: 36_000 }))
    .map((stepCount) => stepCount * 100);
  // `fraction` is a position in the draft, and can be outside it, as a drag can.
  const anyMoves = fc.array(
    fc.record({
      target: fc.constantFrom('start', 'end', 'range', 'center'),
      fraction: fc.integer({ min: -2000, max: 12_000 }).map((value) => value / 9973),
    }),
  );
  const anyTrimState = fc.tuple(anyTotalMs, anyMoves).map(([totalMs, moves]) => ({
    totalMs,
    range: moves.reduce((range, { target, fraction }) => {
      const timeMs = fraction * totalMs;
      if (target === 'range') return moveRange(range, timeMs, totalMs);
      if (target === 'center') return centerRange(range, timeMs, totalMs);
      return moveEdge(range, target, timeMs, totalMs);
    }, getInitialSelection(totalMs)),
  }));

  test('the selection is on the 100 ms grid', () => {
    fc.assert(
      fc.property(anyTrimState, ({ range }) => {
        expect([range.startMs % 100, range.endMs % 100]).toEqual([0, 0]);
      }),
      options,
    );
  });

  test('0 <= startMs < endMs <= totalMs', () => {
    fc.assert(
      fc.property(anyTrimState, ({ range, totalMs }) => {
        expect(range.startMs).toBeGreaterThanOrEqual(0);
        expect(range.endMs).toBeGreaterThan(range.startMs);
        expect(range.endMs).toBeLessThanOrEqual(totalMs);
      }),
      options,
    );
  });

  test('the zoomed range contains the selection', () => {
    fc.assert(
      fc.property(anyTrimState, ({ range, totalMs }) => {
        const zoomedRange = getZoomedRange(range, totalMs);
        expect(zoomedRange.startMs).toBeLessThanOrEqual(range.startMs);
        expect(zoomedRange.endMs).toBeGreaterThanOrEqual(range.endMs);
      }),
      options,
    );
  });

  test('the zoomed range is within the draft', () => {
    fc.assert(
      fc.property(anyTrimState, ({ range, totalMs }) => {
        const zoomedRange = getZoomedRange(range, totalMs);
        expect(zoomedRange.startMs).toBeGreaterThanOrEqual(0);
        expect(zoomedRange.endMs).toBeLessThanOrEqual(totalMs);
      }),
      options,
    );
  });
});
