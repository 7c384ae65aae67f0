import * as fc from 'fast-check';

import { findLoudestPart } from './findLoudestPart';

/** The level of a sound decays exponentially with the time constant `decayMs`. */
type Sound = { startMs: number; endMs: number; level: number; decayMs?: number };

const NOISE_LEVEL = 0.005;
const MEOW: Sound = { startMs: 20_000, endMs: 20_600, level: 0.1 };

function selectAmong(sounds: Sound[], totalMs = 60_000, noiseLevel = NOISE_LEVEL) {
  const envelope = Float32Array.from({ length: totalMs / 10 }, (_, frameIndex) => {
    const timeMs = frameIndex * 10;
    const levels = sounds
      .filter(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs)
      .map(
        ({ startMs, level, decayMs = Infinity }) => level * Math.exp((startMs - timeMs) / decayMs),
      );
    return Math.max(noiseLevel * (1 + 0.2 * Math.sin(frameIndex)), ...levels);
  });
  return findLoudestPart(envelope, totalMs);
}

test('selects a call with 0.2 s on each side', () => {
  expect(selectAmong([MEOW])).toEqual({ startMs: 19_800, endMs: 20_800 });
});

test('selects the loudest of several calls', () => {
  const louderMeow = { startMs: 40_000, endMs: 40_400, level: 0.2 };

  expect(selectAmong([MEOW, louderMeow])).toEqual({ startMs: 39_800, endMs: 40_600 });
});

test.each([
  ['click', { startMs: 5000, endMs: 5020, level: 1 }],
  ['knock that reverberates', { startMs: 5000, endMs: 6000, level: 1, decayMs: 100 }],
])('prefers a call to a louder %s', (_, transient) => {
  expect(selectAmong([transient, MEOW])).toEqual({ startMs: 19_800, endMs: 20_800 });
});

test('keeps the quiet tail of a long yowl', () => {
  const tail = { startMs: 20_600, endMs: 23_000, level: 0.012 };

  expect(selectAmong([MEOW, tail])).toEqual({ startMs: 19_800, endMs: 23_200 });
});

test('finds a call that is barely above the noise', () => {
  expect(selectAmong([MEOW], 60_000, 0.06)).toEqual({ startMs: 19_800, endMs: 20_800 });
});

test('selects a short sound when no sound is sustained', () => {
  const chirp = { startMs: 5000, endMs: 5080, level: 0.3 };

  expect(selectAmong([chirp])).toEqual({ startMs: 4800, endMs: 5300 });
});

test('widens a selection at the end of the draft to 0.5 s', () => {
  const lastCall = { startMs: 1800, endMs: 2000, level: 0.3 };

  expect(selectAmong([lastCall], 2000)).toEqual({ startMs: 1500, endMs: 2000 });
});

test('selects the 60 s around the loudest moment of a longer sound', () => {
  const hum = { startMs: 10_000, endMs: 110_000, level: 0.05 };
  const call = { startMs: 70_000, endMs: 70_150, level: 0.5 };

  expect(selectAmong([hum, call], 200_000)).toEqual({ startMs: 40_000, endMs: 100_000 });
});

test('selects the start of a silent draft', () => {
  expect(selectAmong([], 3000, 0)).toEqual({ startMs: 0, endMs: 500 });
});

test('always returns a valid selection on the grid', () => {
  const sound = fc
    .tuple(fc.nat(90_000), fc.nat(90_000), fc.nat(100))
    .map(([startMs, durationMs, percent]) => ({
      startMs,
      endMs: startMs + durationMs,
      level: percent / 100,
    }));

  fc.assert(
    fc.property(
      fc.array(sound, { maxLength: 3 }),
      fc.integer({ min: 5, max: 900 }),
      (sounds, stepCount) => {
        const { startMs, endMs } = selectAmong(sounds, stepCount * 100);

        expect([startMs % 100, endMs % 100]).toEqual([0, 0]);
        expect(startMs).toBeGreaterThanOrEqual(0);
        expect(endMs).toBeLessThanOrEqual(stepCount * 100);
        expect(endMs - startMs).toBeGreaterThanOrEqual(500);
        expect(endMs - startMs).toBeLessThanOrEqual(60_000);
      },
    ),
    { seed: 20_270_110, numRuns: 60 },
  );
});
