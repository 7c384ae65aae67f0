import * as fc from 'fast-check';

import { getTickTimes, getTrackTimeMs, getTrackX } from './trackGeometry';

const TRACK_WIDTH = 300;
const visibleRange = { startMs: 2000, endMs: 6000 };

describe.each([
  [2000, 0],
  [3000, 75],
  [6000, 300],
  [1000, -75],
])('on a 300 pt track that shows 2 s to 6 s', (timeMs, x) => {
  test(`getTrackX maps ${timeMs} ms to ${x} pt`, () => {
    expect(getTrackX(timeMs, visibleRange, TRACK_WIDTH)).toBe(x);
  });

  test(`getTrackTimeMs maps ${x} pt to ${timeMs} ms`, () => {
    expect(getTrackTimeMs(x, visibleRange, TRACK_WIDTH)).toBe(timeMs);
  });
});

describe('getTickTimes', () => {
  test('returns the whole seconds of a short range', () => {
    expect(getTickTimes({ startMs: 2300, endMs: 5000 })).toEqual([3000, 4000, 5000]);
  });

  test('divides 60 s into quarters', () => {
    expect(getTickTimes({ startMs: 0, endMs: 60_000 })).toEqual([
      0, 15_000, 30_000, 45_000, 60_000,
    ]);
  });

  test('returns 2 to 6 ticks within any range of 2 s to 60 minutes', () => {
    const anyLengthMs = fc
      .oneof(fc.integer({ min: 20, max: 1200 }), fc.integer({ min: 20, max: 36_000 }))
      .map((stepCount) => stepCount * 100);
    const anyStartMs = fc.nat(36_000).map((stepCount) => stepCount * 100);

    fc.assert(
      fc.property(anyStartMs, anyLengthMs, (startMs, lengthMs) => {
        const tickTimes = getTickTimes({ startMs, endMs: startMs + lengthMs });

        expect(tickTimes.length).toBeGreaterThanOrEqual(2);
        expect(tickTimes.length).toBeLessThanOrEqual(6);
        expect(Math.min(...tickTimes)).toBeGreaterThanOrEqual(startMs);
        expect(Math.max(...tickTimes)).toBeLessThanOrEqual(startMs + lengthMs);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
